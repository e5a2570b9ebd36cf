import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { onReminderOpened } from '@/services/reminders';

/** A reminder names nothing, so tapping it leads to the Events screen, which does. */
export function useReminderLanding(): void {
  const navigation = useNavigation();
  useEffect(
    () => onReminderOpened(() => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true })),
    [navigation],
  );
}
