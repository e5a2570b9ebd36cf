import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { products } from './catalog';
import { instant, productId } from './columns';
import { events } from './events';

/** A list is an event's ideas or, with no event, its owner's wishlist. */
const list = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
};

/** What one user adds to a list about one product. */
const contribution = {
  id: uuid().primaryKey().defaultRandom(),
  ...list,
  productId: productId()
    .notNull()
    .references(() => products.id),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
};

/** A revoked link stays, so that its former members can be told from strangers. */
export const invites = pgTable(
  'invites',
  {
    token: text().primaryKey(),
    ...list,
    revoked: boolean().notNull().default(false),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (invite) => [
    uniqueIndex('invites_one_per_event')
      .on(invite.eventId)
      .where(sql`not ${invite.revoked}`),
    uniqueIndex('invites_one_per_wishlist')
      .on(invite.ownerId)
      .where(sql`not ${invite.revoked} and ${invite.eventId} is null`),
    index().on(invite.ownerId),
    index().on(invite.eventId),
  ],
);

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    inviteToken: text()
      .notNull()
      .references(() => invites.token, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinedAt: instant()
      .notNull()
      .default(sql`now()`),
    /** A removed member's row stays, so that they cannot rejoin through the same link. */
    removed: boolean().notNull().default(false),
  },
  (member) => [
    unique('members_once').on(member.inviteToken, member.userId),
    index().on(member.userId),
  ],
);

export const suggestions = pgTable(
  'suggestions',
  { ...contribution, note: text(), surprise: boolean().notNull().default(false) },
  (row) => [
    unique('suggestions_once')
      .on(row.ownerId, row.eventId, row.productId, row.userId)
      .nullsNotDistinct(),
    index().on(row.eventId),
    index().on(row.userId),
  ],
);

export const reservations = pgTable(
  'reservations',
  { ...contribution, bought: boolean().notNull().default(false) },
  (row) => [
    unique('reservations_one_giver').on(row.ownerId, row.eventId, row.productId).nullsNotDistinct(),
    index().on(row.eventId),
    index().on(row.userId),
  ],
);
