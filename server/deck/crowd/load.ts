import { count, countDistinct, desc, eq, ne, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { reactions } from '../../db/schema/lists';
import { slotInSql } from '../slots';
import type { RemoteRanker } from '../thread/start';
import type { Basket } from './crowd';

/** With fewer, one person's likes would steer everyone's decks, and show through in them. */
const FEWEST_PEOPLE = 10;
const MOST_BASKETS = 20_000;
const BASKETS_PER_PERSON = 3;
const LIKES_PER_BASKET = 500;
const MOST_PASSED = 20_000;

const isLike = ne(reactions.kind, 'pass');
const slot = slotInSql(reactions.productId);

async function readBaskets(db: Db): Promise<Basket[]> {
  const latest = sql`max(${reactions.at})`;
  const baskets = db
    .select({
      slots: sql<Basket>`to_json(
        (array_agg(${slot} order by ${reactions.at} desc))[:${sql.raw(String(LIKES_PER_BASKET))}]
      )`.as('slots'),
      latest: sql`${latest}`.as('latest'),
      recency: sql`row_number() over (partition by ${reactions.userId} order by ${latest} desc)`.as(
        'recency',
      ),
    })
    .from(reactions)
    .where(isLike)
    .groupBy(reactions.userId, reactions.eventId)
    .as('baskets');
  const rows = await db
    .select({ slots: baskets.slots })
    .from(baskets)
    .where(sql`${baskets.recency} <= ${BASKETS_PER_PERSON}`)
    .orderBy(desc(baskets.latest))
    .limit(MOST_BASKETS);
  return rows.map(({ slots }) => slots);
}

/** Learns afresh from the reactions that exist now, so that deleted ones stop counting. */
export async function loadCrowd(db: Db, ranker: RemoteRanker): Promise<void> {
  const people = db
    .selectDistinct({ id: reactions.userId })
    .from(reactions)
    .where(isLike)
    .limit(FEWEST_PEOPLE);
  if ((await people).length < FEWEST_PEOPLE) return ranker.learnCrowd([], new Map());

  const passes = await db
    .select({ slot, people: countDistinct(reactions.userId) })
    .from(reactions)
    .where(eq(reactions.kind, 'pass'))
    .groupBy(reactions.productId)
    .orderBy(desc(count()))
    .limit(MOST_PASSED);
  return ranker.learnCrowd(
    await readBaskets(db),
    new Map(passes.map((row) => [row.slot, row.people])),
  );
}
