import type { FavoriteInput } from '@gift-discovery/domain/api/favorites';
import type { Product } from '@gift-discovery/domain/api/products';
import type { WishInput } from '@gift-discovery/domain/api/wishlist';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

/** What an undo needs to know of a reaction. */
export interface ReactionRef {
  id: string;
  productId: string;
  eventId: string | null;
  kind: ReactionKind;
}

interface Addition {
  productId: string;
  at: string;
  /** Lets a list show the change before the server has it. It is never sent. */
  product?: Product;
}

export type Change =
  | ({ type: 'react' } & ReactionRef & Addition)
  | ({ type: 'unreact' } & ReactionRef)
  | ({ type: 'save' } & FavoriteInput & Addition)
  | { type: 'unsave'; productId: string }
  | ({ type: 'wish' } & WishInput & Addition)
  | { type: 'unwish'; productId: string };

/** `epoch` is the user's `dataEpoch` when the change was made. */
export type QueuedChange = Change & { epoch: number };
