import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ownerChanged } from './session';

/** The invite link that was opened before signing in, until its list has been reached. */
interface PendingLinkState {
  token: string | null;
  /** Who was signed in when it was opened, if anyone. It then opens for nobody else. */
  userId: string | null;
}

const initialState: PendingLinkState = { token: null, userId: null };

export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkKept: (_state, { payload }: PayloadAction<PendingLinkState>) => payload,
    linkSettled: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (link, { payload: user }) =>
      user && link.userId && link.userId !== user.id ? initialState : link,
    ),
  selectors: { selectPendingToken: (state) => state.token },
});

export const { linkKept, linkSettled } = pendingLinkSlice.actions;
export const { selectPendingToken } = pendingLinkSlice.selectors;
