import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { selectList, selectWishesByProduct } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  noRefinements,
  refineFavorites,
  searchFavorites,
  searchTextOf,
  type Refinements,
} from '@/utils/findFavorites';

/** `'all'`, `'me'`, or a relation's id. */
export type Audience = string;

interface Criteria {
  typed: string;
  audience: Audience;
  refinements: Refinements;
}

const SETTLE_MS = 500;

const everything: Criteria = { typed: '', audience: 'all', refinements: noRefinements };

export interface FavoriteFinder {
  criteria: Criteria;
  /** The text that `found` answers. It trails the typing, so that no key waits for the grid. */
  searched: string;
  found: Favorite[];
  change(criteria: Partial<Criteria>): void;
  showAll(): void;
}

/** Each new `arrival`, from a link that names a person, shows all of that person's ideas. */
export function useFavoriteFinder(
  favorites: Favorite[],
  arrival?: { relationId?: string },
): FavoriteFinder {
  const [criteria, setCriteria] = useState(everything);
  const [lastArrival, setLastArrival] = useState<typeof arrival>();
  if (arrival !== lastArrival) {
    setLastArrival(arrival);
    if (arrival?.relationId) setCriteria({ ...everything, audience: arrival.relationId });
  }

  const wishes = useAppSelector(selectWishesByProduct);
  const personExists = useAppSelector((state) =>
    selectList(state, 'relations')?.some(({ id }) => id === criteria.audience),
  );
  const audience = criteria.audience === 'me' || personExists ? criteria.audience : 'all';

  const searched = useDeferredValue(criteria.typed);
  const { refinements } = criteria;
  const found = useMemo(() => {
    const meant = favorites.filter(
      ({ product, relationIds }) =>
        audience === 'all' ||
        (audience === 'me' ? wishes.has(product.id) : relationIds.includes(audience)),
    );
    return searchFavorites(refineFavorites(meant, refinements), searched);
  }, [favorites, wishes, audience, refinements, searched]);

  useEffect(() => {
    const beforeTheFirstKey = setTimeout(() => favorites.forEach(searchTextOf), SETTLE_MS);
    return () => clearTimeout(beforeTheFirstKey);
  }, [favorites]);

  return {
    criteria: { ...criteria, audience },
    searched,
    found,
    change: (changed) => setCriteria((before) => ({ ...before, ...changed })),
    showAll: () => setCriteria(everything),
  };
}
