import type { Custom } from '@gift-discovery/domain/vocabulary';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { customChosen } from '@/store/slices/calendarPrefsSlice';
import { selectUser } from '@/store/slices/session';

/** Whose calendar the app follows: the profile's country, until the user chooses another. */
export function useCustom(): [Custom, (custom: Custom) => void] {
  const dispatch = useAppDispatch();
  const country = useAppSelector((state) => selectUser(state)?.country ?? 'FR');
  const chosen = useAppSelector((state) => state.calendarPrefs.customs[country]);
  return [chosen ?? country, (custom) => dispatch(customChosen({ country, custom }))];
}
