import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Occasion } from '@gift-discovery/domain/occasions';
import type { Custom, Relationship } from '@gift-discovery/domain/vocabulary';

import { users } from './accounts';
import { instant } from './columns';

export const relations = pgTable(
  'relations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    relationship: text().$type<Relationship>().notNull(),
    birthday: text(),
  },
  (relation) => [index().on(relation.userId)],
);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    occasion: text().$type<Occasion>().notNull(),
    custom: text().$type<Custom>(),
    date: date().notNull(),
    budgetMinCents: integer().notNull(),
    budgetMaxCents: integer().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (event) => [
    index().on(event.userId),
    check('events_budget', sql`${event.budgetMinCents} between 0 and ${event.budgetMaxCents}`),
  ],
);

export const eventPeople = pgTable(
  'event_people',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    relationId: uuid()
      .notNull()
      .references(() => relations.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
  },
  (link) => [primaryKey({ columns: [link.eventId, link.relationId] }), index().on(link.relationId)],
);
