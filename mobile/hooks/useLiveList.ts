import { useIsFocused } from '@react-navigation/native';

import type { ListName, Lists } from '@/store/copies/lists';

import { useList, type LoadedList } from './useList';

/** A list that follows other people's changes for as long as its screen is in front. */
export function useLiveList<Name extends ListName>(
  name: Name,
  id?: string | null,
): LoadedList<Lists[Name]> {
  return useList(name, { id, poll: useIsFocused() });
}
