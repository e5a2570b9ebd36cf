import { sql, type SQL } from 'drizzle-orm';

import type { Relationship } from '@gift-discovery/domain/vocabulary';

import type { Db } from '../db/database';
import { remembered, type Evidence } from './ranking/evidence';
import { slotInSql, type Slot } from './slots';

/** Read afresh for every page, so that no process holds anything of a user's that could go stale. */
export interface History {
  catalogRevision: number;
  /** Every product with a reaction of the caller's in this context. */
  answered: Slot[];
  evidence: Evidence;
  /** That of the event's first linked person. */
  relationship: Relationship | null;
}

type ReadHistory = (userId: string, eventId: string | undefined) => Promise<History>;

const MOST_GROUP_LIKES = 500;

const user = sql.placeholder('userId');
const event = sql.placeholder('eventId');
const slot = slotInSql(sql`product_id`);
const most = (count: number): SQL => sql.raw(`limit ${count}`);

function latest(rows: SQL, kind: string, count: number): SQL {
  return sql`array(
    select ${slot} from ${rows} and kind = ${sql.raw(`'${kind}'`)}
    order by event_id desc, at desc ${most(count)}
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
/** Relations are their owner's alone, so these two lists are empty for a member. */
const savedForPeople = sql`array(
  select ${slot} from favorites
  where user_id = ${user} and product_id in (
    select product_id from favorite_people
    where user_id = ${user} and relation_id in (${linkedPeople})
  )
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

function historyOf(reactions: SQL, particulars: Particulars): SQL<History> {
  return sql`json_build_object(
    'catalogRevision', coalesce((select revision from catalog_revision), 0),
    'answered', array(select ${slot} from ${reactions}),
    'relationship', ${particulars.relationship},
    'evidence', json_build_object(
      'superLiked', ${latest(reactions, 'superlike', remembered.superLiked)},
      'liked', ${latest(reactions, 'like', remembered.liked)},
      'passed', ${latest(reactions, 'pass', remembered.passed)},
      'saved', ${particulars.saved},
      'likedEarlier', ${particulars.likedEarlier},
      'likedByGroup', ${particulars.likedByGroup}
    )
  )`;
}

export function historyReader(db: Db): ReadHistory {
  const none = sql`'{}'::int[]`;
  const oneRow = sql`(select) as one_row`;
  const ofMe = historyOf(forMe, {
    saved: savedForMe,
    likedEarlier: none,
    likedByGroup: none,
    relationship: sql`null`,
  });
  const ofEvent = historyOf(forEvent, {
    saved: savedForPeople,
    likedEarlier,
    likedByGroup,
    relationship: firstRelationship,
  });
  const readOfMe = db.select({ history: ofMe }).from(oneRow).prepare('history_for_me');
  const readOfEvent = db.select({ history: ofEvent }).from(oneRow).prepare('history_for_event');

  return async (userId, eventId) => {
    const [row] = await (eventId ? readOfEvent : readOfMe).execute({ userId, eventId });
    return (row as { history: History }).history;
  };
}
