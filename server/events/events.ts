import { randomUUID } from 'node:crypto';

import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import {
  type EventInput,
  eventInputSchema,
  type EventPatch,
  type GiftEvent,
} from '@gift-discovery/domain/api/events';
import { type Day, shiftDay } from '@gift-discovery/domain/days';
import { limits } from '@gift-discovery/domain/limits';

import { requireOwnList, requireOwnRelations } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { eventPeople, events } from '../db/schema/events';
import { limitReached, notFound, Refusal } from '../http/refusal';
import { parseInput } from '../http/schemas';
import { recordErasure } from '../privacy/ledger';

const linkedPeople = sql`
  select ${eventPeople.relationId}::text from ${eventPeople}
  where ${eventPeople.eventId} = ${events.id} order by ${eventPeople.position}`;

/** By date: all of the caller's events, or the one with this id. */
export function listEvents(db: Db, caller: Caller, id?: string): Promise<GiftEvent[]> {
  return db
    .select({ ...getTableColumns(events), relationIds: sql<string[]>`array(${linkedPeople})` })
    .from(events)
    .where(and(eq(events.userId, caller.id), id ? eq(events.id, id) : undefined))
    .orderBy(events.date, events.createdAt, events.id);
}

export async function readEvent(db: Db, caller: Caller, id: string): Promise<GiftEvent> {
  const [event] = await listEvents(db, caller, id);
  if (!event) throw notFound('event');
  return event;
}

/** It may still be yesterday where the device is. */
function requireNotPast(date: Day, now: Date): void {
  const todayInUtc = now.toISOString().slice(0, 10);
  if (date < shiftDay(todayInUtc, -1)) {
    throw new Refusal('invalid_input', 'date: must be today or later');
  }
}

async function linkPeople(tx: Db, caller: Caller, eventId: string, ids: string[]): Promise<void> {
  await requireOwnRelations(tx, caller, ids);
  await tx.delete(eventPeople).where(eq(eventPeople.eventId, eventId));
  const links = ids.map((relationId, position) => ({ eventId, relationId, position }));
  if (links.length > 0) await tx.insert(eventPeople).values(links);
}

async function applyPatch(
  tx: Db,
  caller: Caller,
  { event, patch, now }: { event: GiftEvent; patch: EventPatch; now: Date },
): Promise<GiftEvent> {
  const { id, relationIds, ...fields } = parseInput(eventInputSchema, { ...event, ...patch });
  if (fields.date !== event.date) requireNotPast(fields.date, now);
  await tx.update(events).set(fields).where(eq(events.id, event.id));
  if (patch.relationIds) await linkPeople(tx, caller, event.id, patch.relationIds);
  return readEvent(tx, caller, event.id);
}

/** Sent again with the same id, it changes the event that it made. */
export function addEvent(
  { db, now }: Context,
  caller: Caller,
  { id = randomUUID(), ...input }: EventInput,
): Promise<GiftEvent> {
  return writeAs(db, caller, async (tx) => {
    const [event] = await listEvents(tx, caller, id);
    if (event) return applyPatch(tx, caller, { event, patch: input, now: now() });

    const { relationIds = [], ...fields } = input;
    requireNotPast(fields.date, now());
    if ((await tx.$count(events, eq(events.userId, caller.id))) >= limits.events) {
      throw limitReached(limits.events, 'events');
    }
    const [added] = await tx
      .insert(events)
      .values({ ...fields, id, userId: caller.id, createdAt: now().toISOString() })
      .onConflictDoNothing()
      .returning();
    if (!added) throw notFound('event');
    await linkPeople(tx, caller, id, relationIds);
    return { ...added, relationIds };
  });
}

export function changeEvent(
  { db, now }: Context,
  caller: Caller,
  id: string,
  patch: EventPatch,
): Promise<GiftEvent> {
  return writeAs(db, caller, async (tx) =>
    applyPatch(tx, caller, { event: await readEvent(tx, caller, id), patch, now: now() }),
  );
}

/** The schema's cascades take its reactions, links, members, suggestions and reservations. */
export function removeEvent(context: Context, caller: Caller, id: string): Promise<void> {
  return writeAs(context.db, caller, async (tx) => {
    await requireOwnList(tx, caller, id);
    await tx.delete(events).where(eq(events.id, id));
    await recordErasure(context, { kind: 'event', id });
  });
}
