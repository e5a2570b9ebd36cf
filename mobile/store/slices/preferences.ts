import type { Language } from '@gift-discovery/domain/vocabulary';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '@/theme/useTheme';

import { deletionConfirmed } from './session';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  appearance: Appearance;
  crashReports: boolean;
}

const initialState: Preferences = { language: null, appearance: 'system', crashReports: true };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    // Deleting data must not switch reporting back on.
    builder.addCase(deletionConfirmed, ({ crashReports }) => ({ ...initialState, crashReports })),
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
