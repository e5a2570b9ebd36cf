import { useIsFocused } from '@react-navigation/native';

import { useList } from '../useList';

/** How many suggested products await an answer, on the wishlist and on all events. */
export function useSuggestionNews(): { wishlist: number; events: number } {
  const focused = useIsFocused();
  const { data: links = [] } = useList('invites');
  // Nothing can arrive for someone who shares nothing, so they never poll.
  const { data: counts = [] } = useList('suggestionCounts', { poll: focused && links.length > 0 });

  const total = counts.reduce((sum, { count }) => sum + count, 0);
  const wishlist = counts.find(({ eventId }) => eventId === null)?.count ?? 0;
  return { wishlist, events: total - wishlist };
}
