import { sql, type SQL } from 'drizzle-orm';

import type { ReactionKind, Relationship } from '@gift-discovery/domain/vocabulary';

import type { Db } from '../db/database';
import { together } from '../db/together';
import { remembered, type Evidence } from './ranking/evidence';
import { slotInSql, unpackSlots } from './slots';

/** Read afresh for every page, so that no process holds anything of a user's that could go stale. */
interface History {
  catalogRevision: number;
  /** Every product with a reaction of the caller's in this context. */
  answered: Int32Array;
  evidence: Evidence;
  /** That of the event's first linked person. */
  relationship: Relationship | null;
}

type ReadHistory = (asker: { userId: string; eventId: string | undefined }) => Promise<History>;

const MOST_GROUP_LIKES = 500;
/** Few, so that Postgres reads the next ones on its other cores while these are ranked. */
const HISTORIES_PER_STATEMENT = 4;

// Hidden in subqueries, the values give Postgres no reason to plan each call anew.
const askers = sql`unnest(
  (select ${sql.placeholder('userIds')}::uuid[]), (select ${sql.placeholder('eventIds')}::uuid[])
) with ordinality as asker (asker_id, asked_event_id, turn)`;
const user = sql`asker_id`;
const event = sql`asked_event_id`;
const slot = slotInSql(sql`product_id`);
const most = (count: number): SQL => sql.raw(`limit ${count}`);

/** Told the limit, Postgres would sort a whole history whenever it expects a short one. */
function latest(rows: SQL, kind: ReactionKind, count: number): SQL {
  return sql`array(
    select ${slot} from ${rows} and kind = ${sql.raw(`'${kind}'`)}
    order by event_id desc, at desc limit (select ${sql.raw(String(count))})
  )`;
}

const forMe = sql`reactions where user_id = ${user} and event_id is null`;
/** A Save on a "For me" card makes a wish. */
const savedForMe = sql`array(
  select ${slot} from wishes where user_id = ${user} and source = 'manual'
  order by created_at desc ${most(remembered.saved)}
)`;

const forEvent = sql`reactions where user_id = ${user} and event_id = ${event}`;
const linkedPeople = sql`select relation_id from event_people where event_id = ${event}`;
/** Relations are their owner's alone, so that a member learns nothing through them. */
const savedForEvent = sql`array(
  select ${slot} from favorites
  where user_id = ${user} and (from_event_id = ${event} or product_id in (
    select product_id from favorite_people
    where user_id = ${user} and relation_id in (${linkedPeople})
  ))
  order by created_at desc ${most(remembered.saved)}
)`;
const likedEarlier = sql`array(
  select ${slot} from reactions
  where user_id = ${user} and kind <> 'pass' and event_id = any(array(
    select other.id from event_people link
    join events other on other.id = link.event_id
    where link.relation_id in (${linkedPeople}) and other.user_id = ${user} and other.id <> ${event}
  ))
  order by at desc ${most(remembered.likedEarlier)}
)`;
const likedByGroup = sql`array(
  select ${slot} from reactions
  where event_id = ${event} and kind <> 'pass' and user_id <> ${user}
  group by product_id order by count(*) desc, max(at) desc ${most(MOST_GROUP_LIKES)}
)`;
const firstRelationship = sql`(
  select relationship from event_people join relations on relations.id = relation_id
  where event_id = ${event} order by position limit 1
)`;

type Particulars = Record<'saved' | 'likedEarlier' | 'likedByGroup' | 'relationship', SQL>;

type Columns = Record<'answered', SQL<Uint8Array>> & Record<'rest', SQL<Omit<History, 'answered'>>>;

/** The answered products come packed, since there can be tens of thousands. */
function historyOf(reactions: SQL, particulars: Particulars): Columns {
  return {
    answered: sql`(select coalesce(string_agg(int4send(${slot}), ''), '') from ${reactions})`,
    rest: sql`json_build_object(
      'catalogRevision', coalesce((select revision from catalog_revision), 0),
      'relationship', ${particulars.relationship},
      'evidence', json_build_object(
        'superLiked', ${latest(reactions, 'superlike', remembered.superLiked)},
        'liked', ${latest(reactions, 'like', remembered.liked)},
        'passed', ${latest(reactions, 'pass', remembered.passed)},
        'saved', ${particulars.saved},
        'likedEarlier', ${particulars.likedEarlier},
        'likedByGroup', ${particulars.likedByGroup}
      )
    )`,
  };
}

function prepareRead(db: Db, name: string, columns: Columns): ReadHistory {
  const statement = db
    .select(columns)
    .from(askers)
    .orderBy(sql`turn`)
    .prepare(name);
  return together(async (batch) => {
    const rows = await statement.execute({
      userIds: batch.map(({ userId }) => userId),
      eventIds: batch.map(({ eventId }) => eventId ?? null),
    });
    return rows.map(({ answered, rest }) => ({ ...rest, answered: unpackSlots(answered) }));
  }, HISTORIES_PER_STATEMENT);
}

export function historyReader(db: Db): ReadHistory {
  const none = sql`'{}'::int[]`;
  const ofMe = historyOf(forMe, {
    saved: savedForMe,
    likedEarlier: none,
    likedByGroup: none,
    relationship: sql`null`,
  });
  const ofEvent = historyOf(forEvent, {
    saved: savedForEvent,
    likedEarlier,
    likedByGroup,
    relationship: firstRelationship,
  });
  const readOfMe = prepareRead(db, 'history_for_me', ofMe);
  const readOfEvent = prepareRead(db, 'history_for_event', ofEvent);
  return (asker) => (asker.eventId ? readOfEvent : readOfMe)(asker);
}
