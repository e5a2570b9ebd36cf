import type { GiftEvent } from '@gift-discovery/domain/api/events';
import type { Favorite } from '@gift-discovery/domain/api/favorites';
import type { Product } from '@gift-discovery/domain/api/products';
import type { Relation } from '@gift-discovery/domain/api/relations';

import { aCard } from './fakeDeck';
import { camille } from './fakeServices';

export function aProduct(number: number, fields: Partial<Product> = {}): Product {
  const { reason, likedBy, ...product } = aCard(number, fields);
  return product;
}

/** A lower number is a newer favorite. */
export function aFavorite(number: number, product?: Partial<Product>, fields?: Partial<Favorite>) {
  const saved = aProduct(number, product);
  return {
    product: saved,
    note: null,
    relationIds: [],
    savedPriceCents: saved.priceCents,
    createdAt: new Date(Date.UTC(2025, 5, 1) - number * 1000).toISOString(),
    ...fields,
  } satisfies Favorite;
}

export const lea: Relation = {
  id: '00000000-0000-4000-8000-000000001ea0',
  userId: camille.id,
  name: 'Léa',
  relationship: 'sibling',
  birthday: null,
};

export const leasBirthday: GiftEvent = {
  id: '00000000-0000-4000-8000-00000000b1da',
  userId: camille.id,
  title: 'Léa’s birthday',
  occasion: 'birthday',
  date: '2099-01-18',
  budgetMinCents: 3000,
  budgetMaxCents: 6000,
  relationIds: [lea.id],
  custom: null,
  createdAt: camille.createdAt,
};
