import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ReactionKind, WishSource } from '@gift-discovery/domain/vocabulary';

import { users } from './accounts';
import { products } from './catalog';
import { instant, productId } from './columns';
import { events, relations } from './events';

const userAndProduct = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  productId: productId()
    .notNull()
    .references(() => products.id),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
};

export const reactions = pgTable(
  'reactions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...userAndProduct,
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    kind: text().$type<ReactionKind>().notNull(),
    at: instant().notNull(),
  },
  (reaction) => [
    unique('reactions_once')
      .on(reaction.userId, reaction.eventId, reaction.productId)
      .nullsNotDistinct(),
    index('reactions_latest').on(reaction.userId, reaction.eventId, reaction.at),
    index()
      .on(reaction.eventId)
      .where(sql`${reaction.eventId} is not null`),
  ],
);

export const wishes = pgTable(
  'wishes',
  { ...userAndProduct, source: text().$type<WishSource>().notNull(), note: text() },
  (wish) => [primaryKey({ columns: [wish.userId, wish.productId] })],
);

export const favorites = pgTable(
  'favorites',
  {
    ...userAndProduct,
    note: text(),
    savedPriceCents: integer().notNull(),
    fromEventId: uuid().references(() => events.id, { onDelete: 'set null' }),
  },
  (favorite) => [
    primaryKey({ columns: [favorite.userId, favorite.productId] }),
    index()
      .on(favorite.fromEventId)
      .where(sql`${favorite.fromEventId} is not null`),
  ],
);

export const favoritePeople = pgTable(
  'favorite_people',
  {
    userId: uuid().notNull(),
    productId: productId().notNull(),
    relationId: uuid()
      .notNull()
      .references(() => relations.id, { onDelete: 'cascade' }),
    position: smallint().notNull().default(0),
  },
  (tag) => [
    primaryKey({ columns: [tag.userId, tag.productId, tag.relationId] }),
    foreignKey({
      name: 'favorite_people_favorite',
      columns: [tag.userId, tag.productId],
      foreignColumns: [favorites.userId, favorites.productId],
    }).onDelete('cascade'),
    index().on(tag.relationId),
  ],
);
