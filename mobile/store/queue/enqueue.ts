import type { FavoriteInput } from '@gift-discovery/domain/api/favorites';
import { productSchema, type Product } from '@gift-discovery/domain/api/products';
import type { Wish, WishInput } from '@gift-discovery/domain/api/wishlist';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

import type { AppThunk } from '../createStore';
import { selectUser } from '../slices/session';
import type { Change, ReactionRef } from './changes';
import { changesQueued } from './queueSlice';

/** Queues changes as one step: one redraw and one write to the device, however many they are. */
export const enqueue =
  (changes: Change[]): AppThunk =>
  (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user || changes.length === 0) return;
    const stamped = changes.map((change) => ({ ...change, epoch: user.dataEpoch }));
    dispatch(changesQueued({ user, changes: stamped }));
  };

let latestInstant = 0;

/** Never the same instant twice, since the later of two reactions is the one that stands. */
function now(): string {
  latestInstant = Math.max(Date.now(), latestInstant + 1);
  return new Date(latestInstant).toISOString();
}

function addition(product: Product): { productId: string; product: Product; at: string } {
  // Parsing leaves out what a deck's card carries beyond its product.
  return { productId: product.id, product: productSchema.parse(product), at: now() };
}

export function reacting(id: string, { product, eventId, kind }: NewReaction): Change {
  return { type: 'react', id, eventId, kind, ...addition(product) };
}

export function saving(product: Product, input: FavoriteInput = {}): Change {
  return { type: 'save', ...input, ...addition(product) };
}

export function wishing(product: Product, input: WishInput = {}): Change {
  return { type: 'wish', ...input, ...addition(product) };
}

interface NewReaction {
  product: Product;
  eventId: string | null;
  kind: ReactionKind;
}

export const react =
  (reaction: NewReaction): AppThunk<ReactionRef> =>
  (dispatch, _getState, { newId }) => {
    const id = newId();
    dispatch(enqueue([reacting(id, reaction)]));
    return { id, productId: reaction.product.id, eventId: reaction.eventId, kind: reaction.kind };
  };

export const undoReaction = (reaction: ReactionRef): AppThunk =>
  enqueue([{ type: 'unreact', ...reaction }]);

/** Adds a `manual` item, or changes the note of one that is listed. */
export const wish = (product: Product, input?: WishInput): AppThunk =>
  enqueue([wishing(product, input)]);

export const removeWish = (productId: string): AppThunk => enqueue([{ type: 'unwish', productId }]);

/** The undo of `removeWish`. */
export const restoreWish =
  ({ product, source, note }: Wish): AppThunk =>
  (dispatch) => {
    if (source === 'superlike') dispatch(react({ product, eventId: null, kind: 'superlike' }));
    if (source === 'manual' || note !== null) dispatch(wish(product, { note }));
  };
