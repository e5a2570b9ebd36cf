import { and, count, desc, eq, min, sql, type SQL } from 'drizzle-orm';

import type { Entry } from '@gift-discovery/domain/api/invites';

import { isCurrentMember } from '../access/access';
import type { Caller } from '../access/caller';
import { suitsAge } from '../catalog/adults-only';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { reactions } from '../db/schema/lists';
import { invites, members } from '../db/schema/sharing';
import type { Outline } from '../http/outlines';
import { isLiking, userName } from './columns';

export type UnreservedEntry = Outline<Omit<Entry, 'reservation'>>;
type Idea = Pick<UnreservedEntry, 'productId' | 'top' | 'myLike'>;

interface Liker {
  id: string;
  name: string;
  likes: Set<number>;
}

const isLikeOn = (eventId: string): SQL | undefined =>
  and(eq(reactions.eventId, eventId), isLiking);

function rankIdeas(db: Db, caller: Caller, eventId: string): Promise<Idea[]> {
  const isTop = sql`${reactions.kind} = 'superlike'`;
  const isMine = eq(reactions.userId, caller.id);
  const pooled = db
    .select({
      productId: reactions.productId,
      top: sql<boolean>`bool_or(${isTop})`.as('top'),
      likes: count().as('likes'),
      firstLikedAt: min(reactions.createdAt).as('first_liked_at'),
      myLike: sql<Entry['myLike']>`(
        min(json_build_object('id', ${reactions.id}, 'top', ${isTop})::text) filter (where ${isMine})
      )::json`.as('my_like'),
    })
    .from(reactions)
    .where(isLikeOn(eventId))
    .groupBy(reactions.productId)
    .as('pooled');
  return db
    .select({ productId: products.id, top: pooled.top, myLike: pooled.myLike })
    .from(pooled)
    .innerJoin(products, eq(products.id, pooled.productId))
    .where(suitsAge(caller))
    .orderBy(desc(pooled.top), desc(pooled.likes), desc(pooled.firstLikedAt), products.id);
}

/** In the order of their first like. Grouping by person spares sorting names for every product. */
async function listLikers(db: Db, eventId: string): Promise<Liker[]> {
  const byUser = db
    .select({
      userId: reactions.userId,
      likes: sql<number[]>`to_json(array_agg(${reactions.productId}))`.as('likes'),
      firstLikedAt: min(reactions.createdAt).as('first_liked_at'),
    })
    .from(reactions)
    .where(isLikeOn(eventId))
    .groupBy(reactions.userId)
    .as('by_user');
  const rows = await db
    .select({ id: users.id, name: userName, likes: byUser.likes })
    .from(byUser)
    .innerJoin(users, eq(users.id, byUser.userId))
    .orderBy(byUser.firstLikedAt, users.id);
  return rows.map((row) => ({ ...row, likes: new Set(row.likes) }));
}

/** Everyone's Likes and Super Likes on an event: top ideas first, then the most liked. */
export async function listIdeas(
  db: Db,
  caller: Caller,
  { ownerId, eventId }: { ownerId: string; eventId: string },
): Promise<UnreservedEntry[]> {
  const [ideas, likers, friends] = await Promise.all([
    rankIdeas(db, caller, eventId),
    listLikers(db, eventId),
    db
      .select({ id: members.userId })
      .from(members)
      .innerJoin(invites, eq(invites.token, members.inviteToken))
      .where(and(eq(invites.eventId, eventId), isCurrentMember)),
  ]);
  const group = new Set([ownerId, ...friends.map(({ id }) => id)]);

  return ideas.map((idea) => {
    const product = Number(idea.productId);
    const fans = likers.filter(({ likes }) => likes.has(product));
    const fansInGroup = fans.filter(({ id }) => group.has(id));
    return {
      ...idea,
      note: null,
      likedBy: fans.map(({ name }) => name),
      likedByAll: friends.length > 0 && fansInGroup.length === group.size,
    };
  });
}
