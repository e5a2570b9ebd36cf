import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Reaction, ReactionInput } from '@gift-discovery/domain/api/reactions';

import { mayUseEvent, requireEventAccess, requireProduct } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { onlyRow } from '../db/only-row';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { productNumber } from '../db/schema/columns';
import { reactions } from '../db/schema/lists';
import { violates } from '../http/database-errors';
import { notFound } from '../http/refusal';
import { storeWish } from '../wishlist/wishes';
import { inContext } from './reactions';

type React = (caller: Caller, input: ReactionInput) => Promise<Reaction>;
type Upsert = (caller: Caller, reaction: Reaction) => Promise<Reaction | undefined>;

const given = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/**
 * Every swipe comes here, so one prepared statement checks the data epoch, the product and the
 * event, and writes. It gives nothing when a check fails or a later reaction stands.
 */
function prepareUpsert(db: Db): Upsert {
  const [userId, eventId] = [given('userId', 'uuid'), given('eventId', 'uuid')];
  const allowed = db
    .select({
      id: given('id', 'uuid').as('id'),
      userId: users.id,
      productId: products.id,
      createdAt: given('createdAt', 'timestamptz').as('created_at'),
      eventId: eventId.as('event_id'),
      kind: given('kind', 'text').as('kind'),
      at: given('at', 'timestamptz').as('at'),
    })
    .from(users)
    .innerJoin(products, eq(products.id, given('productId', 'int')))
    .where(
      and(
        eq(users.id, userId),
        eq(users.dataEpoch, given('dataEpoch', 'int')),
        sql`(${given('adult', 'boolean')} or not ${products.adultsOnly})`,
        sql`(${eventId} is null or ${mayUseEvent(userId, eventId)})`,
      ),
    )
    .for('share', { of: users });
  const statement = db
    .insert(reactions)
    .select(allowed)
    .onConflictDoUpdate({
      target: [reactions.userId, reactions.eventId, reactions.productId],
      set: { id: sql`excluded.id`, kind: sql`excluded.kind`, at: sql`excluded.at` },
      setWhere: sql`excluded.at >= ${reactions.at}`,
    })
    .returning({ createdAt: reactions.createdAt })
    .prepare('upsert_reaction');

  return async ({ dataEpoch, adult }, reaction) => {
    const productId = productNumber(reaction.productId);
    const [written] = await statement.execute({ ...reaction, productId, dataEpoch, adult });
    return written && { ...reaction, ...written };
  };
}

/** Within `writeAs`: the careful way, which says why it refuses and keeps the wishlist in step. */
async function reactInTurn(tx: Db, caller: Caller, reaction: Reaction): Promise<Reaction> {
  const { userId, productId, eventId, createdAt } = reaction;
  const written = await prepareUpsert(tx)(caller, reaction);
  if (written) {
    if (makesWish(reaction))
      await storeWish(tx, { userId, productId, source: 'superlike', createdAt });
    return written;
  }
  if (eventId) await requireEventAccess(tx, caller, eventId);
  await requireProduct(tx, caller, productId);
  const isSame = and(inContext(caller, eventId), eq(reactions.productId, productId));
  return onlyRow(await tx.select().from(reactions).where(isSame));
}

function makesWish({ kind, eventId }: Reaction): boolean {
  return kind === 'superlike' && eventId === null;
}

/** A device whose clock runs far ahead must not outrank the others for ever. */
function plausibleInstant(at: string | undefined, now: Date): string {
  const claimed = at === undefined ? now.getTime() : Date.parse(at);
  return new Date(Math.min(claimed, now.getTime() + millisecondsInDay)).toISOString();
}

/** Gives the function that records a reaction, and answers with the one that then stands. */
export function reactor({ db, now }: Context): React {
  const upsert = prepareUpsert(db);
  const unlessIdIsTaken = (error: unknown): undefined => {
    if (!violates(error, 'unique')) throw error;
  };

  return async (caller, { id = randomUUID(), productId, eventId, kind, at }) => {
    const received = now();
    const times = { at: plausibleInstant(at, received), createdAt: received.toISOString() };
    const reaction = { id, userId: caller.id, productId, eventId, kind, ...times };

    // Two copies of one request can collide on the id. The second finds the first in its turn.
    const quick = !makesWish(reaction) && (await upsert(caller, reaction).catch(unlessIdIsTaken));
    const standing =
      quick ||
      (await writeAs(db, caller, (tx) => reactInTurn(tx, caller, reaction)).catch(unlessIdIsTaken));
    if (!standing) throw notFound('reaction of yours to this product');
    return standing;
  };
}
