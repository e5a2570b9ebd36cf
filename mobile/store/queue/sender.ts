import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { api, type Tag } from '../api/api';
import type { ApiError } from '../api/apiError';
import { baseQuery } from '../api/baseQuery';
import type { AppThunk, Listen, ListenerApi } from '../createStore';
import { nextAction } from '../nextAction';
import type { DurableQueue } from '../persistence/durableQueue';
import { deviceRestored, selectIsRestored, selectUser, signedIn } from '../slices/session';
import { listsInDoubt, requestFor, salvage } from './changeRequests';
import {
  changeConfirmed,
  changeRefused,
  changesQueued,
  selectWaitingChanges,
  sendingRested,
} from './queueSlice';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;
/** How often new changes wait for older ones that could not be read, before they go first. */
const READ_ATTEMPTS = 3;

/** A refusal often means that another device deleted something. */
const DOUBTED_AFTER_REFUSAL: Tag[] = ['me', 'events', 'relations', 'memberships'];

const sendRequested = createAction('queue/sendRequested');

const { onOnline, onFocus } = api.internalActions;
const worthTryingNow = isAnyOf(sendRequested, signedIn, onOnline, onFocus);

type HoldUp = Pick<ApiError, 'retryAfterSeconds'> & { madeProgress?: boolean };

function mayPassLater({ status }: ApiError): boolean {
  return status === null || status >= 500 || [401, 408, 429].includes(status);
}

function pauseAfter(failures: number, { retryAfterSeconds = 0 }: HoldUp): number {
  const backOff = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  // The jitter keeps every phone from returning to a recovering server at once.
  return Math.max(backOff * (0.5 + Math.random() / 2), retryAfterSeconds * 1000);
}

/** Sends in order until the queue is empty, or returns what holds it up. */
async function sendInOrder(listener: ListenerApi, queue: DurableQueue): Promise<HoldUp | null> {
  const { dispatch, getState } = listener;
  const inDoubt = new Set<Tag>();
  const maybeStillStored = new Set<string>();
  let holdUp: HoldUp | null = null;
  let madeProgress = false;

  while (!holdUp) {
    const user = selectUser(getState());
    const [change] = selectWaitingChanges(getState());
    if (!user || !change) break;

    // After a crash, sending a product's last change again is harmless. Its last few, it is not.
    if (maybeStillStored.has(change.productId)) {
      await listener.pause(queue.flush(dispatch));
      maybeStillStored.clear();
      continue;
    }

    const request = { ...requestFor(change), epoch: change.epoch };
    const { data, error } = await listener.pause(baseQuery(request, listener));
    if (error && mayPassLater(error)) {
      if (error.code !== 'cancelled') holdUp = { ...error, madeProgress };
      continue;
    }
    if (error) {
      dispatch(changeRefused({ user, change, code: error.code, instead: salvage(change, error) }));
    } else {
      dispatch(changeConfirmed({ user, change }));
    }
    (error ? DOUBTED_AFTER_REFUSAL : listsInDoubt(change, data)).forEach((tag) => inDoubt.add(tag));
    maybeStillStored.add(change.productId);
    madeProgress = true;
  }

  if (inDoubt.size > 0) dispatch(api.util.invalidateTags([...inDoubt]));
  return holdUp;
}

export function keepSending(listen: Listen, queue: DurableQueue): void {
  let sending = false;
  const mayHaveWork = isAnyOf(changesQueued, deviceRestored, worthTryingNow);

  listen({
    matcher: isAnyOf(changesQueued, sendingRested),
    effect: (_action, { dispatch }) => queue.flush(dispatch),
  });
  listen({
    predicate: (action, state) => !sending && selectIsRestored(state) && mayHaveWork(action),
    async effect(_action, listener) {
      sending = true;
      try {
        let failures = 0;
        let holdUp: HoldUp | null;
        do {
          const whole = await listener.pause(queue.recover(listener.dispatch));
          holdUp = whole || failures >= READ_ATTEMPTS ? await sendInOrder(listener, queue) : {};
          if (holdUp?.madeProgress) failures = 0;
          const pause =
            holdUp && listener.condition(worthTryingNow, pauseAfter(failures++, holdUp));
          listener.dispatch(sendingRested());
          await pause;
        } while (holdUp || selectWaitingChanges(listener.getState()).length > 0);
      } finally {
        sending = false;
      }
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
