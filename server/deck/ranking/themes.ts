import type { CatalogIndex } from '../index/catalog-index';
import type { Term } from '../index/lists';
import type { Slot } from '../slots';

const FEWEST_LIKES = 3;
const MOST_THEMES = 4;
/** A word such as "with" is as common among the likes as anywhere else. */
const LEAST_LIFT = 1.5;

function countTerms({ content }: CatalogIndex, slots: Slot[]): Map<Term, number> {
  const counts = new Map<Term, number>();
  for (const slot of slots) {
    for (const term of content.termsOf(slot)) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** The categories, brands and words that a recipient clearly likes, the most liked first. */
export function themesOf(index: CatalogIndex, liked: Slot[], passed: Slot[]): Term[] {
  const passes = countTerms(index, passed);
  const isClear = ([term, likes]: [Term, number]): boolean =>
    likes >= FEWEST_LIKES &&
    likes > (passes.get(term) ?? 0) &&
    likes / liked.length >= (LEAST_LIFT * index.content.slotsWith(term).length) / index.size;
  return [...countTerms(index, liked)]
    .filter(isClear)
    .sort(([, one], [, other]) => other - one)
    .slice(0, MOST_THEMES)
    .map(([term]) => term);
}
