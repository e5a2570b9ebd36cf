import type { Country, Custom } from '@gift-discovery/domain/vocabulary';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const REMEMBERED_HINTS = 100;

interface CalendarPrefs {
  /** By the profile's country, so that the calendar follows someone who moves. */
  customs: Partial<Record<Country, Custom>>;
  dismissedHints: string[];
  remindersOn: boolean;
}

const initialState: CalendarPrefs = { customs: {}, dismissedHints: [], remindersOn: false };

const slice = createSlice({
  name: 'calendarPrefs',
  initialState,
  reducers: {
    customChosen(prefs, { payload }: PayloadAction<{ country: Country; custom: Custom }>) {
      prefs.customs[payload.country] = payload.custom;
    },
    hintDismissed(prefs, { payload: key }: PayloadAction<string>) {
      prefs.dismissedHints = [...prefs.dismissedHints, key].slice(-REMEMBERED_HINTS);
    },
    remindersSwitched(prefs, { payload: on }: PayloadAction<boolean>) {
      prefs.remindersOn = on;
    },
  },
});

export const { customChosen, hintDismissed, remindersSwitched } = slice.actions;
export const calendarPrefsReducer = slice.reducer;
