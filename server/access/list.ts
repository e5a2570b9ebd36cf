import { type Column, sql, type SQL } from 'drizzle-orm';

/** An event's ideas or, with no event, its owner's wishlist. */
export interface List {
  ownerId: string;
  eventId: string | null;
}

interface ListColumns {
  ownerId: Column;
  eventId: Column;
}

/** A given list, or the one that each row of a table names. */
export type ListInSql = List | ListColumns;

export function onList(table: ListColumns, { ownerId, eventId }: ListInSql): SQL {
  // The long form, because `is not distinct from` cannot use an index.
  return sql`(
    ${table.ownerId} = ${ownerId}
    and (${table.eventId} = ${eventId} or ${table.eventId} is null and ${eventId}::uuid is null)
  )`;
}

export function targetOf({ eventId }: Pick<List, 'eventId'>): 'event' | 'wishlist' {
  return eventId ? 'event' : 'wishlist';
}
