import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Offer } from '../feed/offer';
import { Skip } from '../feed/skip';
import { EXAMPLES_PER_REASON, type SkippedRows } from './skipped';

/** An offer with its rank in the whole feed, the index of its file, and its line there. */
export type PlacedOffer = Offer & { position: number; file: number; line: number };

/** The columns that `feed_rows` and `products` share, and that the fingerprint covers. */
export const contentColumns = [
  'title',
  'brand',
  'description',
  'category',
  'translations',
  'image_url',
  'buy_url',
  'price_cents',
  'occasions',
  'relationships',
  'adults_only',
];

/** A feed is gathered and compared in the database, so that its size costs us no memory. */
export async function createStaging(tx: Db): Promise<void> {
  await tx.execute(sql`
    create temporary table feed_rows (
      position integer, file integer, line integer, retailer text, countries text[],
      item_id text collate "C", group_id text collate "C", look text collate "C",
      fingerprint text, title text, brand text, description text, category text,
      translations jsonb, image_url text, buy_url text, price_cents integer, occasions text[],
      relationships text[], adults_only boolean
    ) on commit drop`);
}

export async function stage(tx: Db, offers: PlacedOffer[]): Promise<void> {
  const content = sql.raw(contentColumns.join());
  await tx.execute(sql`
    insert into feed_rows
    select position, file, line, retailer, countries, item_id, group_id,
      md5(title || image_url), md5(row(${content})::text), ${content}
    from rows from (json_to_recordset(${JSON.stringify(offers)}::text::json) as (
      position integer, file integer, line integer, retailer text, countries text[],
      "itemId" text, "groupId" text, title text, brand text, description text, category text,
      translations jsonb, "imageUrl" text, "buyUrl" text, "priceCents" integer, occasions text[],
      relationships text[], "adultsOnly" boolean
    )) as offer (position, file, line, retailer, countries, item_id, group_id, ${content})`);
}

type Repeat = { file: number; line: number; id: string; total: number };

/** The first row with an id stands. */
export async function dropRepeats(tx: Db, skipped: SkippedRows): Promise<void> {
  await tx.execute(sql`analyze feed_rows (position, retailer, item_id, group_id, look)`);
  const { rows } = await tx.execute<Repeat>(sql`
    with repeated as (
      select item_id, min(position) as first from feed_rows group by item_id having count(*) > 1
    ), dropped as (
      delete from feed_rows using repeated
      where feed_rows.item_id = repeated.item_id and position > first
      returning position, file, line, feed_rows.item_id
    )
    select file, line, item_id as id, count(*) over ()::integer as total
    from dropped order by position limit ${EXAMPLES_PER_REASON}`);
  rows.forEach(({ file, line, id, total }, index) => {
    const { reason, detail } = new Skip('an earlier row has the same id', id);
    skipped.add(reason, { file, line }, detail, index === 0 ? total : 0);
  });
}
