import type { SignedIn, User } from '@gift-discovery/domain/api/accounts';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** False until everything kept on the device has been read. */
  restored: boolean;
  login: SignedIn | null;
  /** Whose login the server ended, so that sign-in can say why it is asked for. */
  expiredEmail: string | null;
  reauthAsked: boolean;
}

const initialState: SessionState = {
  restored: false,
  login: null,
  expiredEmail: null,
  reauthAsked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceRestored(state) {
      state.restored = true;
    },
    signedIn: ({ restored }, { payload }: PayloadAction<SignedIn>) => ({
      ...initialState,
      restored,
      login: payload,
    }),
    signedOut: ({ restored }) => ({ ...initialState, restored }),
    loginExpired: ({ restored, login }) => ({
      ...initialState,
      restored,
      expiredEmail: login?.user.email ?? null,
    }),
    userReceived({ login }, { payload }: PayloadAction<User>) {
      if (login?.user.id === payload.id && payload.dataEpoch >= login.user.dataEpoch) {
        login.user = payload;
      }
    },
    reauthRequested(state) {
      state.reauthAsked = true;
    },
    reauthEnded(state, _action: PayloadAction<{ confirmed: boolean }>) {
      state.reauthAsked = false;
    },
  },
  selectors: {
    selectIsRestored: (state) => state.restored,
    selectLogin: (state) => state.login,
    selectUser: (state) => state.login?.user ?? null,
    selectHasProfile: (state) => Boolean(state.login?.user.name),
    selectExpiredEmail: (state) => state.expiredEmail,
    selectIsReauthAsked: (state) => state.reauthAsked,
    /** Whose data the device holds. Deleting one's data makes a new owner, with nothing yet. */
    selectOwner: ({ login }) => login && `${login.user.id}.${login.user.dataEpoch}`,
  },
});

/** Reaches every reducer in the same step as a sign-in, a sign-out or a deletion. */
export const ownerChanged = createAction<User | null>('session/ownerChanged');

/** The server has confirmed "Delete my data" or "Delete my account", asked from this device. */
export const deletionConfirmed = createAction<{ userId: string }>('session/deletionConfirmed');

export const {
  deviceRestored,
  signedIn,
  signedOut,
  loginExpired,
  userReceived,
  reauthRequested,
  reauthEnded,
} = sessionSlice.actions;

export const {
  selectIsRestored,
  selectLogin,
  selectUser,
  selectHasProfile,
  selectExpiredEmail,
  selectIsReauthAsked,
  selectOwner,
} = sessionSlice.selectors;
