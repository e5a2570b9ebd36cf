import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The invite link that was opened before signing in, until its list has been reached. */
interface PendingLinkState {
  token: string | null;
}

const initialState: PendingLinkState = { token: null };

export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkKept(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    linkSettled(state) {
      state.token = null;
    },
  },
  selectors: { selectPendingToken: (state) => state.token },
});

export const { linkKept, linkSettled } = pendingLinkSlice.actions;
export const { selectPendingToken } = pendingLinkSlice.selectors;
