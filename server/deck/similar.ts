import type { CatalogIndex } from './index/catalog-index';
import type { Filters } from './index/filters';
import { takeWithTerms } from './ranking/candidates';
import type { Slot } from './slots';

const MOST_SIMILAR = 12;

/** The matching products that say most nearly the same of themselves, at about the same price. */
export function similarTo(
  { shelves, content }: CatalogIndex,
  slot: Slot,
  filters: Filters,
): Slot[] {
  const matches = shelves.matching(filters);
  matches.take(slot);

  const closeness = (other: Slot): number => {
    const priceRatio = (1 + shelves.priceOf(other)) / (1 + shelves.priceOf(slot));
    return content.similarity(slot, other) / (2 + Math.abs(Math.log2(priceRatio)));
  };
  return takeWithTerms(content, matches, [...content.termsOf(slot)], 0)
    .sort((one, other) => closeness(other) - closeness(one))
    .slice(0, MOST_SIMILAR);
}
