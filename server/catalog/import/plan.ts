import { sql, type SQL } from 'drizzle-orm';

import { countries, type Country } from '@gift-discovery/domain/vocabulary';

import type { Db } from '../../db/database';
import type { Scope } from '../feed/offer';

export type Changes = {
  added: number;
  changed: number;
  unchanged: number;
  withdrawn: number;
  /** How many products of this scope were on offer before. */
  offeredBefore: number;
  demoWithdrawn: number;
};

/** An SQL array of the countries that meet a condition, always in the same order. */
export function countriesWhere(condition: (country: Country) => SQL): SQL {
  const cases = countries.map(
    (country) => sql`case when ${condition(country)} then ${country} end`,
  );
  return sql`array_remove(array[${sql.join(cases, sql`, `)}], null)`;
}

export const countriesOf = (scope: Scope): SQL => sql`${sql.param(scope.countries)}::text[]`;

const fromSource = ({ source }: Scope): SQL =>
  source === 'demo' ? sql`p.demo` : sql`not p.demo and p.retailer = ${source}`;

const offeredIn = (scope: Scope): SQL =>
  sql`${fromSource(scope)} and p.active and p.countries && ${countriesOf(scope)}`;

/** Rows that share a group, or a title and picture, are one card. The cheapest stands for it. */
const cards = sql`
  create temporary table feed_cards on commit drop as
  select (array_agg(position order by price_cents, position))[1] as position,
    (array_agg(fingerprint order by price_cents, position))[1] as fingerprint,
    (array_agg(buy_url order by price_cents, position))[1] as buy_url,
    retailer, feed_key, array_agg(item_id order by item_id) as feed_ids,
    min(coalesce(group_id, item_id)) as sort_key,
    ${countriesWhere((country) => sql`bool_or(${country} = any(countries))`)} as countries
  from (
    select *, coalesce('group ' || min(group_id) over (partition by look), look) as feed_key
    from feed_rows
  ) keyed
  group by feed_key, retailer`;

/**
 * The products that a card may be: those with its key or, once its title or picture has changed,
 * one of its row ids. Separate feeds for two countries have their own prices and links, and so
 * their own products. One that is also on offer elsewhere is rewritten only from the same page.
 */
const claims = (scope: Scope): SQL => sql`
  create temporary table feed_claims on commit drop as
  with known as not materialized (
    select p.*, p.active and not p.countries <@ ${countriesOf(scope)} as is_shared
    from products p where ${fromSource(scope)} and p.feed_countries && ${countriesOf(scope)}
  ), by_key as (
    select c.position, p.id from feed_cards c join known p using (retailer, feed_key)
    where not p.is_shared or p.buy_url = c.buy_url
  ), new_ids as (
    select position, retailer, buy_url, unnest(feed_ids) as item_id from feed_cards c
    where not exists (select from by_key where by_key.position = c.position)
  ), old_ids as (
    select id, retailer, buy_url, is_shared, unnest(feed_ids) as item_id from known p
    where not exists (select from by_key where by_key.id = p.id)
  )
  select * from by_key
  union all
  select min(c.position), p.id from new_ids c join old_ids p using (retailer, item_id)
  where not p.is_shared or p.buy_url = c.buy_url
  group by p.id`;

/** In each of its countries a card goes to one product, by choice the one that was sold there. */
const updates = (scope: Scope): SQL => sql`
  create temporary table feed_updates on commit drop as
  with owners as (
    select distinct on (position, country) position, country, id
    from feed_claims join feed_cards c using (position) join products p using (id),
      unnest(c.countries) as country
    order by position, country, country = any(p.feed_countries) desc, p.active desc, id desc
  ), owned as (
    select id, position, array_agg(country) as countries from owners group by id, position
  )
  select id, position, c.feed_key, c.feed_ids, next.countries, next.feed_countries,
    (p.fingerprint, p.countries, p.active) <> (c.fingerprint, next.countries, true) as is_changed,
    (p.feed_key, p.feed_ids) <> (c.feed_key, c.feed_ids) as is_rekeyed
  from owned join feed_cards c using (position) join products p using (id), lateral (
    select ${countriesWhere((country) =>
      scope.countries.includes(country)
        ? sql`${country} = any(owned.countries)`
        : sql`p.active and ${country} = any(p.countries)`,
    )} as countries,
    ${countriesWhere((country) => sql`${country} = any(owned.countries || p.feed_countries)`)} as feed_countries
  ) next`;

const withdrawals = (scope: Scope): SQL => sql`
  create temporary table feed_withdrawals on commit drop as
  select id from products p
  where ${offeredIn(scope)} and not exists (select from feed_updates u where u.id = p.id)`;

const additions = sql`
  create temporary table feed_additions on commit drop as
  select position, feed_key, feed_ids, countries,
    row_number() over (order by sort_key, position)::integer as rank
  from feed_cards c where not exists (select from feed_updates u where u.position = c.position)`;

/** Compares the staged rows with the catalog, into temporary tables. It changes no product. */
export async function planChanges(tx: Db, scope: Scope): Promise<Changes> {
  const steps = {
    feed_cards: cards,
    feed_claims: claims(scope),
    feed_updates: updates(scope),
    feed_withdrawals: withdrawals(scope),
    feed_additions: additions,
  };
  for (const [table, creation] of Object.entries(steps)) {
    await tx.execute(creation);
    await tx.execute(sql`analyze ${sql.identifier(table)}`);
  }
  const count = (from: SQL): SQL => sql`(select count(*)::integer from ${from})`;
  const { rows } = await tx.execute<Changes>(sql`
    select ${count(sql`feed_additions`)} as added,
      ${count(sql`feed_updates where is_changed`)} as changed,
      ${count(sql`feed_updates where not is_changed`)} as unchanged,
      ${count(sql`feed_withdrawals`)} as withdrawn,
      ${count(sql`products p where ${offeredIn(scope)}`)} as "offeredBefore",
      ${count(sql`products where demo and active and ${scope.source !== 'demo'}`)} as "demoWithdrawn"`);
  return rows[0] as Changes;
}
