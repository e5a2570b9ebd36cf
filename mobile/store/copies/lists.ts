import type { GiftEvent } from '@gift-discovery/domain/api/events';
import type { Favorite } from '@gift-discovery/domain/api/favorites';
import type { Entry, Link, Membership, SharedList } from '@gift-discovery/domain/api/invites';
import type { Like } from '@gift-discovery/domain/api/reactions';
import type { Relation } from '@gift-discovery/domain/api/relations';
import type { GiftToBuy } from '@gift-discovery/domain/api/reservations';
import type { Suggestion, SuggestionCount } from '@gift-discovery/domain/api/suggestions';
import type { Wish } from '@gift-discovery/domain/api/wishlist';

/** Every list of which the device keeps a copy. */
export interface Lists {
  events: GiftEvent[];
  relations: Relation[];
  memberships: Membership[];
  invites: Link[];
  suggestionCounts: SuggestionCount[];
  reservations: GiftToBuy[];
  favorites: Favorite[];
  wishlist: Wish[];
  ideas: Entry[];
  suggestions: Suggestion[];
  sharedList: SharedList;
  likes: Like[];
}

export type ListName = keyof Lists;
export type ListData = Lists[ListName];

/** In the order in which they claim room on the device. */
export const listNames = [
  'events',
  'relations',
  'memberships',
  'invites',
  'suggestionCounts',
  'reservations',
  'favorites',
  'wishlist',
  'ideas',
  'suggestions',
  'sharedList',
  'likes',
] as const satisfies ListName[];

/** `id` is the event or the link, for the lists of which there are several. */
export function listKey(name: ListName, id?: string | null): string {
  return id ? `${name}/${id}` : name;
}

export function parseListKey(key: string): { name: ListName; id?: string } {
  const [name, id] = key.split('/') as [ListName, string?];
  return { name, id };
}
