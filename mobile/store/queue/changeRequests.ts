import type { Reaction } from '@gift-discovery/domain/api/reactions';

import { path, type Tag } from '../api/api';
import type { ApiError } from '../api/apiError';
import type { ApiRequest } from '../api/baseQuery';
import type { Change, QueuedChange } from './changes';

/** Each of these requests has the same effect sent once or twice. */
export function requestFor(change: Change): ApiRequest {
  const { productId } = change;
  switch (change.type) {
    case 'react': {
      const { id, eventId, kind, at } = change;
      return { method: 'PUT', url: '/reactions', data: { id, productId, eventId, kind, at } };
    }
    case 'unreact':
      return { method: 'DELETE', url: path`/reactions/${change.id}` };
    case 'save': {
      const { note, relationIds, fromEventId, restore } = change;
      const data = { note, relationIds, fromEventId, restore };
      return { method: 'PUT', url: path`/favorites/${productId}`, data };
    }
    case 'unsave':
      return { method: 'DELETE', url: path`/favorites/${productId}` };
    case 'wish':
      return { method: 'PUT', url: path`/wishlist/${productId}`, data: { note: change.note } };
    case 'unwish':
      return { method: 'DELETE', url: path`/wishlist/${productId}` };
  }
}

/** A tag whose person was deleted meanwhile must not cost the favorite or its note. */
export function salvage(change: QueuedChange, { code }: ApiError): QueuedChange | undefined {
  const tagged = change.type === 'save' && Boolean(change.relationIds?.length);
  return tagged && code === 'not_found' ? { ...change, relationIds: undefined } : undefined;
}

/** The lists where only the server knows what a confirmed change did. The rest need no refetch. */
export function listsInDoubt(change: Change, answer: unknown): Tag[] {
  if ('eventId' in change && change.eventId !== null) {
    return ['ideas', 'sharedList', 'suggestions', 'suggestionCounts'];
  }
  switch (change.type) {
    case 'react': {
      const overruled = (answer as Reaction).id !== change.id;
      if (overruled || (!change.product && change.kind !== 'pass')) return ['likes', 'wishlist'];
      return change.kind === 'superlike' ? ['suggestions', 'suggestionCounts'] : [];
    }
    case 'save':
      return change.product ? [] : ['favorites'];
    case 'wish':
    case 'unwish':
      return ['wishlist', 'suggestions', 'suggestionCounts'];
    default:
      return [];
  }
}
