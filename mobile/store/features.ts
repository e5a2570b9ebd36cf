import { deckPrefsReducer } from './deck/deckPrefsSlice';
import { deckReducer } from './deck/deckSlice';
import type { Persistence } from './persistence/persistence';
import { calendarPrefsReducer } from './slices/calendarPrefsSlice';
import { pendingLinkSlice } from './slices/pendingLink';
import { preferencesSlice } from './slices/preferences';

/** The slices that features own, and how long the device keeps each. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the state's type is inferred from it
export function featureReducers({ forAccount, forDevice }: Persistence) {
  return {
    calendarPrefs: forAccount('calendarPrefs', calendarPrefsReducer),
    deck: forAccount('deck', deckReducer, { whitelist: ['hands'] }),
    deckPrefs: forAccount('deckPrefs', deckPrefsReducer),
    pendingLink: forDevice('pendingLink', pendingLinkSlice.reducer),
    preferences: forDevice('preferences', preferencesSlice.reducer),
  };
}
