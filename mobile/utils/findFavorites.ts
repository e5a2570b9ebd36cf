import type { EventOutline } from '@gift-discovery/domain/api/events';
import type { Favorite } from '@gift-discovery/domain/api/favorites';
import type { Product } from '@gift-discovery/domain/api/products';
import { limits } from '@gift-discovery/domain/limits';
import type { Occasion } from '@gift-discovery/domain/occasions';
import { foldText } from '@gift-discovery/domain/text';

export const favoriteOrders = ['newest', 'cheapest', 'dearest'] as const;

export interface Refinements {
  order: (typeof favoriteOrders)[number];
  occasion: Occasion | null;
  minCents: number;
  maxCents: number;
}

export const noRefinements: Refinements = {
  order: 'newest',
  occasion: null,
  minCents: 0,
  maxCents: limits.budgetCents,
};

const searchTexts = new WeakMap<Favorite, string>();

/** Folding is most of a search's cost, so each favorite pays it once. */
export function searchTextOf(favorite: Favorite): string {
  const { product, note } = favorite;
  const text =
    searchTexts.get(favorite) ?? foldText(`${product.title} ${product.brand} ${note ?? ''}`);
  searchTexts.set(favorite, text);
  return text;
}

/** Keeps the favorites whose title, brand or note hold every typed word, in any order. */
export function searchFavorites(favorites: Favorite[], typed: string): Favorite[] {
  const words = foldText(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return favorites;
  return favorites.filter((favorite) => {
    const text = searchTextOf(favorite);
    return words.every((word) => text.includes(word));
  });
}

/** `favorites` come newest first. The highest maximum that can be typed means no maximum. */
export function refineFavorites(
  favorites: Favorite[],
  { order, occasion, minCents, maxCents }: Refinements,
): Favorite[] {
  const ceiling = maxCents === limits.budgetCents ? Infinity : maxCents;
  const kept = favorites.filter(
    ({ product }) =>
      product.priceCents >= minCents &&
      product.priceCents <= ceiling &&
      (occasion === null || product.occasions.includes(occasion)),
  );
  if (order === 'newest') return kept;
  const direction = order === 'cheapest' ? 1 : -1;
  return kept.sort((a, b) => direction * (a.product.priceCents - b.product.priceCents));
}

export function fitsBudget({ priceCents }: Product, event: EventOutline): boolean {
  return priceCents >= event.budgetMinCents && priceCents <= event.budgetMaxCents;
}

/** What is saved for one person: first what fits the event's budget, last what cannot be bought. */
export function savedFor(
  favorites: Favorite[],
  relationId: string,
  event: EventOutline,
  canBuy: (product: Product) => boolean,
): Favorite[] {
  const rank = ({ product }: Favorite): number =>
    canBuy(product) ? Number(!fitsBudget(product, event)) : 2;
  return favorites
    .filter(({ relationIds }) => relationIds.includes(relationId))
    .sort((a, b) => rank(a) - rank(b));
}
