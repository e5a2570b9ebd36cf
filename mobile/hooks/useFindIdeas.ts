import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { eventChosen } from '@/store/slices/deckPrefsSlice';

/** Opens Discover on an event, the user's own or one they joined. */
export function useFindIdeas(): (eventId: string) => void {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (eventId) => {
    dispatch(eventChosen(eventId));
    navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
  };
}
