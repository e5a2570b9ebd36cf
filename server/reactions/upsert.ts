import { sql } from 'drizzle-orm';

import type { Reaction } from '@gift-discovery/domain/api/reactions';

import { mayUseEvent } from '../access/access';
import type { Caller } from '../access/caller';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { products } from '../db/schema/catalog';
import { productNumber } from '../db/schema/columns';
import { reactions } from '../db/schema/lists';

export type Swipe = Reaction & Pick<Caller, 'dataEpoch' | 'adult'>;

/** For each swipe, the reaction that it wrote: none when a check fails or a later reaction stands. */
type Upsert = (swipes: readonly Swipe[]) => Promise<(Reaction | undefined)[]>;

// The share lock holds off "Delete my data". A busy user is skipped, so that the others need not wait.
const allowedSwipes = sql`
  select swipe.id, "userId", "productId", "createdAt", "eventId", kind, at
  from json_to_recordset(${sql.placeholder('swipes')}::text::json) as swipe (
    id uuid, "userId" uuid, "productId" int, "createdAt" timestamptz, "eventId" uuid,
    kind text, at timestamptz, "dataEpoch" int, adult boolean
  ),
  lateral (
    select from ${users}
    where ${users.id} = "userId" and ${users.dataEpoch} = "dataEpoch"
    for share skip locked
  ) as author
  where (select adult or not ${products.adultsOnly} from ${products} where ${products.id} = "productId")
    and ("eventId" is null or ${mayUseEvent(sql`"userId"`, sql`"eventId"`)})`;

const identity = ({ id, userId, productId, eventId, kind }: Reaction): string =>
  `${id} ${userId} ${productId} ${eventId} ${kind}`;

/** Every swipe comes here, so one statement checks the data epoch, product and event, and writes. */
export function prepareUpsert(db: Db): Upsert {
  const { id, userId, productId, eventId, kind, at } = reactions;
  // A retry that names no time must not make the reaction younger.
  const isRetry = sql`(excluded.id, excluded.kind) = (${id}, ${kind})`;
  const statement = db
    .insert(reactions)
    .select(allowedSwipes)
    .onConflictDoUpdate({
      target: [userId, eventId, productId],
      set: {
        id: sql`excluded.id`,
        kind: sql`excluded.kind`,
        at: sql`case when ${isRetry} then ${at} else excluded.at end`,
      },
      setWhere: sql`excluded.at >= ${at}`,
    })
    .returning()
    .prepare('upsert_reactions');

  return async (swipes) => {
    const rows = swipes.map((swipe) => ({ ...swipe, productId: productNumber(swipe.productId) }));
    const written = await statement.execute({ swipes: JSON.stringify(rows) });
    const byIdentity = new Map(written.map((row) => [identity(row), row]));
    return swipes.map((swipe) => byIdentity.get(identity(swipe)));
  };
}
