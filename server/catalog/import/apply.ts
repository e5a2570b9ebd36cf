import { sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { FIRST_PRODUCT_ID } from '../../db/schema/columns';
import type { Scope } from '../feed/offer';
import { raiseRevision } from '../revision';
import { countriesOf, countriesWhere, type Changes } from './plan';
import { contentColumns } from './staging';

const written = [...contentColumns, 'fingerprint'];
const columns = sql.raw(written.join());
const values = sql.raw(written.map((column) => `r.${column}`).join());

const update = sql`
  update products p
  set (${columns}, feed_key, feed_ids, countries, feed_countries, active) =
    (${values}, u.feed_key, u.feed_ids, u.countries, u.feed_countries, true)
  from feed_updates u join feed_rows r using (position)
  where p.id = u.id and (u.is_changed or u.is_rekeyed)`;

/** Ids follow the highest in use, so that an import that was cut short leaves no gap. */
const insert = (scope: Scope): SQL => sql`
  insert into products (id, ${columns}, retailer, feed_key, feed_ids, countries, feed_countries, demo)
  select (select coalesce(max(id), ${FIRST_PRODUCT_ID - 1}) from products) + a.rank, ${values},
    r.retailer, a.feed_key, a.feed_ids, a.countries, ${countriesOf(scope)}, ${scope.source === 'demo'}
  from feed_additions a join feed_rows r using (position)`;

/** A product that is sold elsewhere loses these countries. Any other becomes inactive. */
function withdraw(scope: Scope): SQL {
  const isSoldElsewhere = sql`not countries <@ ${countriesOf(scope)}`;
  const remaining = countriesWhere((country) =>
    scope.countries.includes(country) ? sql`false` : sql`${country} = any(countries)`,
  );
  return sql`
    update products set active = ${isSoldElsewhere},
      countries = case when ${isSoldElsewhere} then ${remaining} else countries end
    where id in (select id from feed_withdrawals)`;
}

/** Carries out what `planChanges` found, in the same transaction. */
export async function applyChanges(tx: Db, scope: Scope, changes: Changes): Promise<void> {
  await tx.execute(update);
  await tx.execute(withdraw(scope));
  if (changes.demoWithdrawn > 0) {
    await tx.execute(sql`update products set active = false where demo and active`);
  }
  if (changes.added > 0) {
    await tx.execute(insert(scope));
    await tx.execute(sql`select setval('product_ids', max(id)) from products`);
    await tx.execute(sql`set local default_statistics_target to default`);
    await tx.execute(sql`analyze products (id, retailer, feed_key, feed_countries, demo, active)`);
  }
  if (changes.added + changes.changed + changes.withdrawn + changes.demoWithdrawn > 0) {
    await raiseRevision(tx);
  }
}
