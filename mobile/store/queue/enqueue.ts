import type { FavoriteInput } from '@gift-discovery/domain/api/favorites';
import { productSchema, type Product } from '@gift-discovery/domain/api/products';
import type { Wish, WishInput } from '@gift-discovery/domain/api/wishlist';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

import type { AppThunk } from '../createStore';
import { noticeRaised } from '../slices/notices';
import { selectOwner, selectUser } from '../slices/session';
import type { Change, ReactionRef } from './changes';
import { changesQueued, selectWaitingChanges } from './queueSlice';

/** Room to remove every favorite offline and undo it, in an entry that Android can read back. */
const MOST_WAITING = 4500;

/** Queues changes as one step: one redraw and one write to the device, however many they are. */
export const enqueue =
  (changes: Change[]): AppThunk =>
  (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user || changes.length === 0) return;
    if (selectWaitingChanges(getState()).length + changes.length > MOST_WAITING) {
      dispatch(noticeRaised('queueFull'));
      return;
    }
    const stamped = changes.map((change) => ({ ...change, epoch: user.dataEpoch }));
    dispatch(changesQueued({ user, changes: stamped }));
  };

export type Undo = () => void;

/** Queues changes, and returns the function that queues their opposites for the same owner. */
export const enqueueWithUndo =
  (changes: Change[], opposites: () => Change[]): AppThunk<Undo> =>
  (dispatch, getState) => {
    const owner = selectOwner(getState());
    dispatch(enqueue(changes));
    return () => {
      if (selectOwner(getState()) === owner) dispatch(enqueue(opposites()));
    };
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

/** The opposite of removing a wish. */
export function rewishing({ product, source, note }: Wish, newId: () => string): Change[] {
  if (source === 'manual') return [wishing(product, { note })];
  const superLike = reacting(newId(), { product, eventId: null, kind: 'superlike' });
  return note === null ? [superLike] : [superLike, wishing(product, { note })];
}
