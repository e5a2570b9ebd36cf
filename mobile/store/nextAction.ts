import { addListener, type Dispatch, type UnknownAction } from '@reduxjs/toolkit';

/** A thunk that resolves with the next action that matches. */
export const nextAction =
  (matches: (action: UnknownAction) => boolean) =>
  (dispatch: Dispatch): Promise<UnknownAction> =>
    new Promise((resolve) => {
      dispatch(
        addListener({
          predicate: matches,
          effect(action, { unsubscribe }) {
            unsubscribe();
            resolve(action);
          },
        }),
      );
    });
