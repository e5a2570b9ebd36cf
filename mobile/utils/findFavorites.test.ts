import { aFavorite } from '@/testing/favorites';

import { noRefinements, refineFavorites, searchFavorites } from './findFavorites';

const favorites = [2000, 150_000, 500].map((priceCents, place) => aFavorite(place, { priceCents }));
const prices = (refinements) =>
  refineFavorites(favorites, { ...noRefinements, ...refinements }).map(
    ({ product }) => product.priceCents,
  );

test('sorts by age or by price, and by default hides no price however high', () => {
  expect(prices({})).toEqual([2000, 150_000, 500]);
  expect(prices({ order: 'cheapest' })).toEqual([500, 2000, 150_000]);
  expect(prices({ order: 'dearest' })).toEqual([150_000, 2000, 500]);
});

test('a budget includes both of its ends', () => {
  expect(prices({ minCents: 500, maxCents: 2000 })).toEqual([2000, 500]);
});

test.each(['coeur', "d'or  CŒUR ", '(50%)'])('“%s” is found as it was typed', (typed) => {
  const heart = aFavorite(9, { title: 'Cœur d’or (50%)' });
  expect(searchFavorites([...favorites, heart], typed)).toEqual([heart]);
});
