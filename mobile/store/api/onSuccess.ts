import type { UnknownAction } from '@reduxjs/toolkit';

interface Lifecycle<Result> {
  dispatch(action: UnknownAction): unknown;
  queryFulfilled: Promise<{ data: Result }>;
}

/** An `onQueryStarted` that dispatches actions once the server has agreed. */
export function onSuccess<Result, Input>(
  actionsFor: (result: Result, input: Input) => UnknownAction[],
): (input: Input, lifecycle: Lifecycle<Result>) => Promise<void> {
  return (input, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => actionsFor(data, input).forEach((action) => dispatch(action)),
      // Whoever made the call shows its error.
      () => undefined,
    );
}
