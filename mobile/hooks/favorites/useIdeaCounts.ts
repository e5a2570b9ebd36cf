import { useList } from '../useList';

/** How many favorites are tagged with each relation, by the relation's id. */
export function useIdeaCounts(): ReadonlyMap<string, number> {
  const { data: favorites = [] } = useList('favorites');
  const counts = new Map<string, number>();
  for (const id of favorites.flatMap(({ relationIds }) => relationIds)) {
    counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}
