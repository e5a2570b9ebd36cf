import { type Column, sql, type SQL } from 'drizzle-orm';

import type { ListInSql } from '../access/list';
import { users } from '../db/schema/accounts';
import { events } from '../db/schema/events';
import { reactions, wishes } from '../db/schema/lists';

/** Never null here: nobody shares or joins before saving a profile. */
export const userName = sql<string>`${users.name}`;

/** What an event's members may know of it. */
export const eventOutline = {
  id: events.id,
  title: events.title,
  occasion: events.occasion,
  date: events.date,
  budgetMinCents: events.budgetMinCents,
  budgetMaxCents: events.budgetMaxCents,
};

export const isLiking = sql`${reactions.kind} <> 'pass'`;

/** Whether the product is among the wishes, or the event's ideas. */
export function isListed({ ownerId, eventId }: ListInSql, productId: Column): SQL<boolean> {
  return sql`case when ${eventId}::uuid is null
    then exists (
      select from ${wishes}
      where ${wishes.userId} = ${ownerId} and ${wishes.productId} = ${productId}
    )
    else exists (
      select from ${reactions}
      where ${reactions.eventId} = ${eventId} and ${reactions.productId} = ${productId} and ${isLiking}
    )
  end`;
}
