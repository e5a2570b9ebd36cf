import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before a screen with unsaved input is left. If `when` turns false while the question is
 * pending, as it does just after a save, the user leaves without it.
 */
export function DiscardPrompt({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState<NavigationAction>();

  usePreventRemove(when, ({ data }) => setDeparture(data.action));
  useEffect(() => {
    if (departure && !when) navigation.dispatch(departure);
  }, [departure, navigation, when]);

  return (
    <DiscardSheet
      open={when && departure !== undefined}
      onKeep={() => setDeparture(undefined)}
      onDiscard={() => departure && navigation.dispatch(departure)}
    />
  );
}
