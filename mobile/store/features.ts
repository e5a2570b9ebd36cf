import type { Persistence } from './persistence/persistence';
import { preferencesSlice } from './slices/preferences';

/** The slices that features own, and how long the device keeps each. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the state's type is inferred from it
export function featureReducers({ forDevice }: Persistence) {
  return {
    preferences: forDevice('preferences', preferencesSlice.reducer),
  };
}
