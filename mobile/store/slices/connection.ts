import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  online: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true } as ConnectionState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.online },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
