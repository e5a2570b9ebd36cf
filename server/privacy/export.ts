import { eq, getTableColumns } from 'drizzle-orm';

import type { Db } from '../db/database';
import { logins, users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { eventPeople, events, relations } from '../db/schema/events';
import { favoritePeople, favorites, reactions, wishes } from '../db/schema/lists';
import { invites, members, reservations, suggestions } from '../db/schema/sharing';

/**
 * All that is stored about a user. What others added to their lists is those people's data, and
 * holds the surprises. Password hashes and link tokens are keys, and stay out.
 */
export async function exportUser(db: Db, userId: string): Promise<Record<string, unknown>> {
  const { passwordHash: _hash, ...profile } = getTableColumns(users);
  const { token: _token, ...link } = getTableColumns(invites);
  const { inviteToken: _inviteToken, ...membership } = getTableColumns(members);

  const data: Record<string, unknown> = {
    user: (await db.select(profile).from(users).where(eq(users.id, userId)))[0],
    links: await db.select(link).from(invites).where(eq(invites.ownerId, userId)),
    memberships: await db.select(membership).from(members).where(eq(members.userId, userId)),
    eventPeople: await db
      .select(getTableColumns(eventPeople))
      .from(eventPeople)
      .innerJoin(events, eq(events.id, eventPeople.eventId))
      .where(eq(events.userId, userId)),
  };
  for (const [name, table] of Object.entries({ logins, relations, events, favoritePeople })) {
    data[name] = await db.select().from(table).where(eq(table.userId, userId));
  }
  for (const [name, table] of Object.entries({
    reactions,
    favorites,
    wishes,
    suggestions,
    reservations,
  })) {
    data[name] = await db
      .select({ ...getTableColumns(table), productTitle: products.title })
      .from(table)
      .innerJoin(products, eq(products.id, table.productId))
      .where(eq(table.userId, userId));
  }
  return data;
}
