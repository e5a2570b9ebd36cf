import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import type { Occasion } from '@gift-discovery/domain/occasions';
import type { Country, Language, Relationship, Retailer } from '@gift-discovery/domain/vocabulary';

import { FIRST_PRODUCT_ID, productId } from './columns';

export type Translations = Partial<Record<Language, { title?: string; description?: string }>>;

export const productIds = pgSequence('product_ids', { startWith: FIRST_PRODUCT_ID });

export const products = pgTable(
  'products',
  {
    id: productId()
      .primaryKey()
      .default(sql`nextval('product_ids')`),
    retailer: text().$type<Retailer>().notNull(),
    /** What the retailer's feed knows the product by, so that its id survives imports. */
    feedKey: text().notNull(),
    /** The ids of its rows in the feed, which identify it when its title or picture changes. */
    feedIds: text().array().notNull().default([]),
    /** The countries whose feed it came from. Unlike `countries`, a withdrawal leaves these. */
    feedCountries: text().array().$type<Country[]>().notNull().default([]),
    /** A digest of its contents, so that an import rewrites only what changed. */
    fingerprint: text().notNull().default(''),
    title: text().notNull(),
    brand: text().notNull().default(''),
    description: text().notNull().default(''),
    category: text().notNull().default(''),
    translations: jsonb().$type<Translations>().notNull().default({}),
    imageUrl: text().notNull(),
    buyUrl: text().notNull(),
    priceCents: integer().notNull(),
    countries: text().array().$type<Country[]>().notNull(),
    occasions: text().array().$type<Occasion[]>().notNull(),
    relationships: text().array().$type<Relationship[]>().notNull(),
    adultsOnly: boolean().notNull().default(false),
    demo: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
  },
  (product) => [
    check('products_price', sql`${product.priceCents} >= 0`),
    // Anyone may open a sample's page, which must not cost a scan of a real catalog.
    index('products_demo_page')
      .on(product.buyUrl)
      .where(sql`${product.demo}`),
  ],
);

/** One row, raised in the transaction of every catalog change, so that servers know to reload. */
export const catalogRevision = pgTable('catalog_revision', {
  only: boolean().primaryKey().default(true),
  revision: bigint({ mode: 'number' }).notNull(),
});
