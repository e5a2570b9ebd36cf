import type { SharedList } from '@gift-discovery/domain/api/invites';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Takes an owner who opened their own link to their own screen. */
export function useOwnerLanding(list: SharedList | undefined): void {
  const navigation = useNavigation();
  const isOwner = list?.isOwner;
  const eventId = list?.event?.id;

  useEffect(() => {
    if (!isOwner) return;
    navigation.dispatch(
      eventId
        ? StackActions.replace('EventDetail', { eventId })
        : StackActions.popTo('Tabs', { screen: 'Wishlist' }),
    );
  }, [isOwner, eventId, navigation]);
}
