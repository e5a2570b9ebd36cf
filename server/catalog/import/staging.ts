import { sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Offer } from '../feed/offer';
import { Skip } from '../feed/skip';
import { EXAMPLES_PER_REASON, type SkippedRows } from './skipped';

/** An offer with its rank in the whole feed, the index of its file, and its line there. */
export type PlacedOffer = Offer & { position: number; file: number; line: number };

type Column = [type: string, cellOf: (offer: PlacedOffer) => string | number | boolean];

const list = (names: string[]): string => `{${names.join()}}`;

/** The columns that `feed_rows` and `products` share, and that the fingerprint covers. */
const content: Record<string, Column> = {
  title: ['text', (offer) => offer.title],
  brand: ['text', (offer) => offer.brand],
  description: ['text', (offer) => offer.description],
  category: ['text', (offer) => offer.category],
  translations: ['jsonb', (offer) => JSON.stringify(offer.translations)],
  image_url: ['text', (offer) => offer.imageUrl],
  buy_url: ['text', (offer) => offer.buyUrl],
  price_cents: ['integer', (offer) => offer.priceCents],
  occasions: ['text[]', (offer) => list(offer.occasions)],
  relationships: ['text[]', (offer) => list(offer.relationships)],
  adults_only: ['boolean', (offer) => offer.adultsOnly],
};
export const contentColumns = Object.keys(content);

const sent = Object.entries<Column>({
  position: ['integer', (offer) => offer.position],
  file: ['integer', (offer) => offer.file],
  line: ['integer', (offer) => offer.line],
  retailer: ['text', (offer) => offer.retailer],
  countries: ['text[]', (offer) => list(offer.countries)],
  item_id: ['text collate "C"', (offer) => offer.itemId],
  ...content,
});

/** No offer holds a control character. Splitting on one costs Postgres half of what JSON does. */
const SEPARATOR = '\x1f';

/** A feed is gathered and compared in the database, so that its size costs us no memory. */
export async function createStaging(tx: Db): Promise<void> {
  const columns = sent.map(([name, [type]]) => `${name} ${type}`);
  await tx.execute(sql`
    create temporary table feed_rows (
      ${sql.raw(columns.join())}, group_id text collate "C", look text collate "C", fingerprint text
    ) on commit drop`);
}

export async function stage(tx: Db, offers: PlacedOffer[]): Promise<void> {
  if (offers.length === 0) return;
  // The leading separator keeps a lone blank cell from being read as no cell.
  const column = (name: string, cellOf: Column[1]): SQL => {
    const cells = SEPARATOR + offers.map(cellOf).join(SEPARATOR);
    return sql`unnest((string_to_array(${cells}, ${SEPARATOR}))[2:]) as ${sql.raw(name)}`;
  };
  const columns = [
    ...sent.map(([name, [, cellOf]]) => column(name, cellOf)),
    column('group_id', (offer) => offer.groupId ?? ''),
  ];
  await tx.execute(sql`
    insert into feed_rows
    select ${sql.raw(sent.map(([name, [type]]) => `${name}::${type}`).join())},
      nullif(group_id, ''), md5(title || image_url),
      md5(concat_ws(${SEPARATOR}::text, ${sql.raw(contentColumns.join())}))
    from (select ${sql.join(columns, sql`, `)}) cells`);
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
