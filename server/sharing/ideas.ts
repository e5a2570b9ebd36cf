import { and, count, desc, eq, inArray, min, sql } from 'drizzle-orm';

import type { Entry } from '@gift-discovery/domain/api/invites';

import { isCurrentMember } from '../access/access';
import type { Caller } from '../access/caller';
import { suitsAge } from '../catalog/adults-only';
import { productColumns, toProduct } from '../catalog/products';
import type { Viewer } from '../catalog/viewer';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { reactions } from '../db/schema/lists';
import { invites, members } from '../db/schema/sharing';
import { isLiking } from './columns';

export type UnreservedEntry = Omit<Entry, 'reservation'>;

/** Everyone's Likes and Super Likes on an event: top ideas first, then the most liked. */
export async function listIdeas(
  db: Db,
  caller: Caller,
  viewer: Viewer,
  { ownerId, eventId }: { ownerId: string; eventId: string },
): Promise<UnreservedEntry[]> {
  const friends = await db
    .select({ id: members.userId })
    .from(members)
    .innerJoin(invites, eq(invites.token, members.inviteToken))
    .where(and(eq(invites.eventId, eventId), isCurrentMember));
  const group = [ownerId, ...friends.map(({ id }) => id)];

  const isTop = sql`${reactions.kind} = 'superlike'`;
  // Likes are pooled before products are joined, so that the wide rows are never sorted per like.
  const pooled = db
    .select({
      productId: reactions.productId,
      top: sql<boolean>`bool_or(${isTop})`.as('top'),
      likes: count().as('likes'),
      firstLikedAt: min(reactions.createdAt).as('first_liked_at'),
      likedBy: sql<
        string[]
      >`json_agg(${users.name} order by ${reactions.createdAt}, ${users.id})`.as('liked_by'),
      groupLikes: sql<number>`(count(*) filter (where ${inArray(users.id, group)}))::int`.as(
        'group_likes',
      ),
      myLike: sql<Entry['myLike']>`(
        json_agg(json_build_object('id', ${reactions.id}, 'top', ${isTop}))
        filter (where ${users.id} = ${caller.id})
      ) -> 0`.as('my_like'),
    })
    .from(reactions)
    .innerJoin(users, eq(users.id, reactions.userId))
    .where(and(eq(reactions.eventId, eventId), isLiking))
    .groupBy(reactions.productId)
    .as('pooled');
  const { top, likedBy, groupLikes, myLike } = pooled;
  const rows = await db
    .select({ product: productColumns, top, likedBy, groupLikes, myLike })
    .from(pooled)
    .innerJoin(products, eq(products.id, pooled.productId))
    .where(suitsAge(caller))
    .orderBy(desc(top), desc(pooled.likes), desc(pooled.firstLikedAt), products.id);

  return rows.map(({ product, groupLikes, ...idea }) => ({
    ...idea,
    product: toProduct(product, viewer),
    note: null,
    likedByAll: friends.length > 0 && groupLikes === group.length,
  }));
}
