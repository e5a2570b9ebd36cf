import type { User } from '@gift-discovery/domain/api/accounts';
import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api/apiError';
import { deletionConfirmed, ownerChanged, selectUser, type SessionState } from '../slices/session';
import type { QueuedChange } from './changes';

export interface QueueState {
  /** By user id, oldest first. A user's queue outlasts their login. */
  waiting: Record<string, QueuedChange[]>;
}

export interface Outcome {
  user: User;
  change: QueuedChange;
}

interface Refusal extends Outcome {
  code: ApiErrorCode;
  /** What is worth sending in its place. */
  instead?: QueuedChange;
}

export const changesQueued = createAction<{ user: User; changes: QueuedChange[] }>('queue/queued');
export const changeConfirmed = createAction<Outcome>('queue/confirmed');
export const changeRefused = createAction<Refusal>('queue/refused');
/** The queue is empty, or its first change cannot be sent for now. */
export const sendingRested = createAction('queue/sendingRested');

function edit(
  state: QueueState,
  userId: string,
  next: (changes: QueuedChange[]) => QueuedChange[],
): QueueState {
  const { [userId]: before = [], ...others } = state.waiting;
  const changes = next(before);
  return { waiting: changes.length > 0 ? { ...others, [userId]: changes } : others };
}

/** A plain reducer: a change is known by its identity, which Immer's drafts would hide. */
export function queueReducer(
  state: QueueState = { waiting: {} },
  action: UnknownAction,
): QueueState {
  if (changesQueued.match(action)) {
    const { user, changes } = action.payload;
    return edit(state, user.id, (waiting) => [...waiting, ...changes]);
  }
  if (changeConfirmed.match(action) || changeRefused.match(action)) {
    const { user, change } = action.payload;
    const instead = (changeRefused.match(action) && action.payload.instead) || [];
    return edit(state, user.id, (waiting) =>
      waiting.flatMap((one) => (one === change ? instead : one)),
    );
  }
  if (ownerChanged.match(action) && action.payload) {
    const { id, dataEpoch } = action.payload;
    return edit(state, id, (waiting) => waiting.filter(({ epoch }) => epoch >= dataEpoch));
  }
  if (deletionConfirmed.match(action)) return edit(state, action.payload.userId, () => []);
  return state;
}

/** Puts what an earlier run left in front of what this one has queued. */
export function withStoredQueue(stored: QueueState, state: QueueState): QueueState {
  return Object.entries(stored.waiting).reduce(
    (merged, [userId, earlier]) => edit(merged, userId, (waiting) => [...earlier, ...waiting]),
    state,
  );
}

const NONE: QueuedChange[] = [];

export function selectWaitingChanges(state: {
  queue: QueueState;
  session: SessionState;
}): QueuedChange[] {
  const user = selectUser(state);
  return (user && state.queue.waiting[user.id]) ?? NONE;
}

/** The products of one context whose reaction the server has not confirmed, and may deal again. */
export const selectSeenProductIds = createSelector(
  [selectWaitingChanges, (_state: unknown, eventId: string | null) => eventId],
  (changes, eventId): ReadonlySet<string> => {
    const seen = new Set<string>();
    for (const change of changes) {
      if (change.type === 'react' && change.eventId === eventId) seen.add(change.productId);
      if (change.type === 'unreact' && change.eventId === eventId) seen.delete(change.productId);
    }
    return seen;
  },
);
