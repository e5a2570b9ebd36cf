import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { api, type Tag } from '../api/api';
import type { ApiError } from '../api/apiError';
import { baseQuery } from '../api/baseQuery';
import type { AppThunk, Listen, ListenerApi } from '../createStore';
import { nextAction } from '../nextAction';
import { deviceRestored, selectIsRestored, selectUser, signedIn } from '../slices/session';
import { listsInDoubt, requestFor } from './changeRequests';
import { changeConfirmed, changeRefused, changesQueued, selectWaitingChanges } from './queueSlice';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

export const sendRequested = createAction('queue/sendRequested');
/** The queue is empty, or its first change cannot be sent for now. */
export const sendingRested = createAction('queue/sendingRested');

const { onOnline, onFocus } = api.internalActions;
const worthTryingNow = isAnyOf(sendRequested, signedIn, onOnline, onFocus);

function mayPassLater({ status }: ApiError): boolean {
  return status === null || status >= 500 || [401, 408, 429].includes(status);
}

function pauseAfter(failures: number, { retryAfterSeconds = 0 }: ApiError): number {
  const backOff = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  // The jitter keeps every phone from returning to a recovering server at once.
  return Math.max(backOff * (0.5 + Math.random() / 2), retryAfterSeconds * 1000);
}

/** Sends in order until the queue is empty, or returns the failure that holds it up. */
async function sendInOrder(listener: ListenerApi, inDoubt: Set<Tag>): Promise<ApiError | null> {
  const { dispatch, getState } = listener;
  for (;;) {
    const user = selectUser(getState());
    const [change] = selectWaitingChanges(getState());
    if (!user || !change) return null;

    const request = { ...requestFor(change), epoch: change.epoch };
    const { data, error } = await listener.pause(baseQuery(request, listener));
    if (!error) {
      dispatch(changeConfirmed({ user, change }));
      listsInDoubt(change, data).forEach((tag) => inDoubt.add(tag));
    } else if (!mayPassLater(error)) {
      dispatch(changeRefused({ user, change, code: error.code }));
      for (const tag of ['me', 'events', 'relations', 'memberships'] as const) inDoubt.add(tag);
    } else if (error.code !== 'cancelled') {
      return error;
    }
  }
}

export function keepSending(listen: Listen, beforeSending: () => Promise<void>): void {
  let sending = false;
  const mayHaveWork = isAnyOf(changesQueued, deviceRestored, worthTryingNow);

  listen({
    predicate: (action, state) => !sending && selectIsRestored(state) && mayHaveWork(action),
    async effect(_action, listener) {
      sending = true;
      const inDoubt = new Set<Tag>();
      try {
        let failures = 0;
        do {
          await listener.pause(beforeSending());
          const waiting = selectWaitingChanges(listener.getState())[0];
          const failure = await sendInOrder(listener, inDoubt);
          if (!failure) continue;
          if (selectWaitingChanges(listener.getState())[0] !== waiting) failures = 0;
          const pause = listener.condition(worthTryingNow, pauseAfter(failures++, failure));
          listener.dispatch(sendingRested());
          await pause;
        } while (selectWaitingChanges(listener.getState()).length > 0);
      } finally {
        sending = false;
      }
      if (inDoubt.size > 0) listener.dispatch(api.util.invalidateTags([...inDoubt]));
      listener.dispatch(sendingRested());
    },
  });
}

/** Tries to send the queue now, and resolves with the number of changes that are left. */
export const sendWaitingChanges = (): AppThunk<Promise<number>> => async (dispatch, getState) => {
  if (selectWaitingChanges(getState()).length === 0) return 0;
  const rested = dispatch(nextAction(sendingRested.match));
  dispatch(sendRequested());
  await rested;
  return selectWaitingChanges(getState()).length;
};
