import type { Card, DeckPage, Reason } from '@gift-discovery/domain/api/deck';

import { requireEventAccess } from '../access/access';
import type { Caller } from '../access/caller';
import { toProduct } from '../catalog/products';
import type { Viewer } from '../catalog/viewer';
import type { Db } from '../db/database';
import { decodeCursor, encodeCursor, withHeld, type Cursor } from './cursor';
import { historyReader } from './history';
import { passesFilters } from './index/filters';
import type { Learner } from './learner';
import type { Why } from './ranking/reasons';
import type { Row, Rows } from './rows';
import { filtersForEvent, filtersForMe, type Query } from './scope';
import { slotOf, type Slot } from './slots';

type Deal = (caller: Caller, query: Query, viewer: Viewer) => Promise<DeckPage>;

function cursorOf({ cursor, exclude }: Query): Cursor {
  const held = (exclude?.split(',') ?? []).map(slotOf).filter((slot) => slot >= 0);
  return withHeld(cursor ? decodeCursor(cursor) : { dealt: [] }, held);
}

function reasonOf(why: Why, found: Map<Slot, Row>, caller: Caller, viewer: Viewer): Reason | null {
  if (why?.kind !== 'similar') return why;
  const liked = found.get(why.to);
  if (!liked || (liked.adultsOnly && !caller.adult)) return null;
  return { kind: 'similar', title: toProduct(liked, viewer).title };
}

export function dealer(db: Db, learner: Learner, rows: Rows): Deal {
  const readHistory = historyReader(db);

  return async (caller, query, viewer) => {
    const cursor = cursorOf(query);
    const event = query.eventId ? await requireEventAccess(db, caller, query.eventId) : undefined;
    const history = await readHistory({ userId: caller.id, eventId: event?.id });
    const filters = event
      ? filtersForEvent(caller, query, event, history.relationship)
      : filtersForMe(caller, query);

    const ranker = await learner.soonestRankerAt(history.catalogRevision);
    const { cards, next } = await ranker.choosePage({
      answered: history.answered,
      evidence: history.evidence,
      filters,
      cursor,
      limit: query.limit,
      seed: parseInt((event ?? caller).id.slice(0, 7), 16),
    });

    const slots = cards.map(({ slot }) => slot);
    const cited = cards.flatMap(({ why }) => (why?.kind === 'similar' ? why.to : []));
    const hasGroup = event && history.evidence.likedByGroup.length > 0;
    const [found, likers] = await Promise.all([
      rows.products([...slots, ...cited], history.catalogRevision),
      hasGroup ? rows.likers(slots, event.id, caller.id) : undefined,
    ]);
    const items = cards.flatMap(({ slot, why }): Card[] => {
      const row = found.get(slot);
      // The index may be seconds behind an import, and the row is not.
      if (!row || !passesFilters(row, filters)) return [];
      const reason = reasonOf(why, found, caller, viewer);
      return [Object.assign(toProduct(row, viewer), { reason, likedBy: likers?.get(slot) ?? [] })];
    });
    return {
      items,
      nextCursor: next && encodeCursor(next),
      relationship: filters.relationship ?? null,
    };
  };
}
