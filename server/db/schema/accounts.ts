import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Country, Gender } from '@gift-discovery/domain/vocabulary';

import { instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text(),
    country: text().$type<Country>(),
    gender: text().$type<Gender>(),
    birthDate: date(),
    dataEpoch: integer().notNull().default(0),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (user) => [
    check(
      'users_whole_profile',
      sql`num_nulls(${user.name}, ${user.country}, ${user.gender}, ${user.birthDate}) in (0, 4)`,
    ),
  ],
);

/** The row that a signed token names. Deleting it ends the token. */
export const logins = pgTable(
  'logins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    authenticatedAt: instant()
      .notNull()
      .default(sql`now()`),
    lastUsedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (login) => [index().on(login.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash, so that no email or address is stored. */
  key: text().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: instant().notNull(),
});
