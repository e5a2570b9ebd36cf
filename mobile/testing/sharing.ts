import type { Entry, SharedList } from '@gift-discovery/domain/api/invites';
import type { Suggestion } from '@gift-discovery/domain/api/suggestions';

import { aCard } from './fakeDeck';

export const TOKEN = 'k3Yq8mZ2vN5rT7wB1xC4dF';
export const INVITE_URL = `https://gifts.test/app/invite/${TOKEN}`;

export const leasBirthday = {
  id: '00000000-0000-4000-8000-0000000000e1',
  title: 'Léa’s birthday',
  occasion: 'birthday',
  date: '2099-01-18',
  budgetMinCents: 3000,
  budgetMaxCents: 6000,
} as const;

export function anEntry(number: number, fields: Partial<Entry> = {}): Entry {
  const unliked = { likedBy: [], likedByAll: false, myLike: null, top: false };
  return { product: aCard(number), note: null, reservation: null, ...unliked, ...fields };
}

export function aSuggestion(
  number: number,
  name: string,
  fields: Partial<Suggestion> = {},
): Suggestion {
  const plain = { note: null, surprise: false, mine: false, reservation: null };
  return { id: `${name}-${number}`, product: aCard(number), name, ...plain, ...fields };
}

export function aSharedList(fields: Partial<SharedList> = {}): SharedList {
  return {
    target: fields.event ? 'event' : 'wishlist',
    ownerName: 'Pieter',
    isOwner: false,
    event: null,
    items: [anEntry(1)],
    suggestions: [],
    ...fields,
  };
}
