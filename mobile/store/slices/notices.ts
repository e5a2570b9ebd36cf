import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changeRefused } from '../queue/queueSlice';
import { ownerChanged } from './session';

/** What went wrong in the background, where no screen was waiting for an answer. */
export type Notice = 'changeRefused' | 'listFull' | 'storageFailed' | 'queueFull';

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { unseen: null as Notice | null },
  reducers: {
    noticeRaised(state, { payload }: PayloadAction<Notice>) {
      state.unseen = payload;
    },
    noticeShown(state) {
      state.unseen = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeRefused, (state, { payload }) => {
        state.unseen = payload.code === 'limit_reached' ? 'listFull' : 'changeRefused';
      })
      .addCase(ownerChanged, () => ({ unseen: null })),
  selectors: { selectUnseenNotice: (state) => state.unseen },
});

export const { noticeRaised, noticeShown } = noticesSlice.actions;
export const { selectUnseenNotice } = noticesSlice.selectors;
