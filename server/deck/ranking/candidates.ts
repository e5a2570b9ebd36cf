import type { Content } from '../index/content';
import type { Term } from '../index/lists';
import type { Matches } from '../index/matches';
import type { Slot } from '../slots';
import { tuning } from './tuning';

/** Keeps a common term cheap under filters that few of its products pass. */
const MOST_LOOKED_AT = 4000;

/** Takes a few matching products for each term. `shift`, from 0 to 1, says where to start looking. */
export function takeWithTerms(
  content: Content,
  matches: Matches,
  terms: Term[],
  shift: number,
): Slot[] {
  const taken: Slot[] = [];
  for (const term of terms) {
    const slots = content.slotsWith(term);
    const start = Math.floor(shift * Math.max(0, slots.length - MOST_LOOKED_AT));
    const looked = slots.subarray(start, start + MOST_LOOKED_AT);
    taken.push(...matches.takeAmong(looked, tuning.candidatesPerTerm));
  }
  return taken;
}
