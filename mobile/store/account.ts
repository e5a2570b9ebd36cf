import { accountsApi } from './api/accountsApi';
import { baseQuery } from './api/baseQuery';
import type { AppThunk } from './createStore';
import { deletionConfirmed, selectUser, signedOut, userReceived } from './slices/session';

const { eraseData, eraseAccount } = accountsApi.endpoints;

/** Works offline too. What is still queued is sent when the same user next signs in here. */
export const signOut = (): AppThunk => (dispatch, getState, extra) => {
  void baseQuery({ method: 'POST', url: '/auth/signout' }, { dispatch, getState, extra });
  dispatch(signedOut());
};

/** Rejects with an `ApiError`, leaving the device as it was, unless the server confirms. */
export const deleteMyData = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const user = selectUser(getState());
  if (!user) return;
  await dispatch(eraseData.initiate(undefined, { track: false })).unwrap();
  dispatch(deletionConfirmed({ userId: user.id }));
  dispatch(userReceived({ ...user, dataEpoch: user.dataEpoch + 1 }));
};

/** As `deleteMyData`. It stays pending while the user is asked for their password. */
export const deleteMyAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const user = selectUser(getState());
  if (!user) return;
  await dispatch(eraseAccount.initiate(undefined, { track: false })).unwrap();
  dispatch(deletionConfirmed({ userId: user.id }));
  dispatch(signedOut());
};
