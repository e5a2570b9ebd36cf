import { afterRankedPage, type Cursor } from './cursor';
import type { Filters } from './index/filters';
import type { Evidence } from './ranking/evidence';
import type { Knowledge } from './ranking/taste';
import { rankPage, type RankedPage } from './ranking/rank';

export interface Choice {
  filters: Filters;
  cursor: Cursor;
  answered: Int32Array;
  evidence: Evidence;
  limit: number;
  seed: number;
}

export interface ChosenPage {
  cards: RankedPage['cards'];
  next?: Cursor;
}

/** Chooses a page from memory alone. */
export function choosePage(knowledge: Knowledge, choice: Choice): ChosenPage {
  const { filters, cursor, answered, evidence, limit, seed } = choice;
  const matches = knowledge.index.shelves.matching(filters);
  matches.drop(answered);
  const ahead = matches.takeAmong(cursor.dealt, Infinity);

  if (cursor.sweepFrom !== undefined) {
    const slots = matches.takeInOrder(limit + 1, cursor.sweepFrom);
    const sweepFrom = slots[limit];
    return {
      cards: slots.slice(0, limit).map((slot) => ({ slot, why: null })),
      next: sweepFrom === undefined ? undefined : { ...cursor, sweepFrom },
    };
  }
  const { cards, hasMore } = rankPage(knowledge, { matches, evidence, ahead, limit, seed });
  const dealt = cards.map(({ slot }) => slot);
  return { cards, next: hasMore ? afterRankedPage(cursor, dealt, answered) : undefined };
}
