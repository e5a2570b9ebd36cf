import { useNavigation } from '@react-navigation/native';

import { eventChosen } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch } from '@/store/hooks';

/** Opens Discover on an event, the user's own or one they joined. */
export function useFindIdeas(): (eventId: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (eventId) => {
    dispatch(eventChosen(eventId));
    navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
  };
}
