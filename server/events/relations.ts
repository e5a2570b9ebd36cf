import { randomUUID } from 'node:crypto';

import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Relation, RelationInput, RelationPatch } from '@gift-discovery/domain/api/relations';
import { limits } from '@gift-discovery/domain/limits';

import { requireOwnRelations } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { relations } from '../db/schema/events';
import { limitReached, notFound } from '../http/refusal';
import { recordErasure } from '../privacy/ledger';

const ownedBy = (caller: Caller): SQL => eq(relations.userId, caller.id);

export function listRelations(db: Db, caller: Caller): Promise<Relation[]> {
  return db
    .select()
    .from(relations)
    .where(ownedBy(caller))
    .orderBy(sql`lower(${relations.name})`, relations.id);
}

/** Sent again with the same id, it changes the relation that it made. */
export function addRelation(
  db: Db,
  caller: Caller,
  { id = randomUUID(), ...fields }: RelationInput,
): Promise<Relation> {
  return writeAs(db, caller, async (tx) => {
    const others = and(ownedBy(caller), ne(relations.id, id));
    if ((await tx.$count(relations, others)) >= limits.relations) {
      throw limitReached(limits.relations, 'relations');
    }
    const [relation] = await tx
      .insert(relations)
      .values({ id, userId: caller.id, ...fields })
      .onConflictDoUpdate({ target: relations.id, set: fields, setWhere: ownedBy(caller) })
      .returning();
    if (!relation) throw notFound('relation');
    return relation;
  });
}

export function changeRelation(
  db: Db,
  caller: Caller,
  id: string,
  patch: RelationPatch,
): Promise<Relation> {
  return writeAs(db, caller, async (tx) => {
    const [relation] = await tx
      .update(relations)
      // The owner is set too, because an empty patch is allowed and an empty `set` is not.
      .set({ ...patch, userId: caller.id })
      .where(and(ownedBy(caller), eq(relations.id, id)))
      .returning();
    if (!relation) throw notFound('relation');
    return relation;
  });
}

/** The schema's cascades unlink them from events and favorites. */
export function removeRelation(context: Context, caller: Caller, id: string): Promise<void> {
  return writeAs(context.db, caller, async (tx) => {
    await requireOwnRelations(tx, caller, [id]);
    await tx.delete(relations).where(eq(relations.id, id));
    await recordErasure(context, { kind: 'relation', id });
  });
}
