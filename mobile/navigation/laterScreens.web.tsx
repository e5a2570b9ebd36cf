import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

import type { secondaryScreens } from './secondaryScreens';

type Screens = typeof secondaryScreens;

const RETRY_MS = 3000;

let fetched: Screens | undefined;

export async function fetchLaterScreens(): Promise<void> {
  try {
    fetched ??= (await import('./secondaryScreens')).secondaryScreens;
  } catch {
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    await fetchLaterScreens();
  }
}

function awaiting(name: keyof Screens): ComponentType<object> {
  return function LaterScreen(props): ReactNode {
    const [screens, setScreens] = useState(fetched);
    useEffect(() => void fetchLaterScreens().then(() => setScreens(fetched)), []);
    const Ready = screens?.[name] as ComponentType<object> | undefined;
    return Ready ? (
      <Ready {...props} />
    ) : (
      <Screen contentStyle={{ justifyContent: 'center' }}>
        <SkeletonRows />
      </Screen>
    );
  };
}

export const laterScreens: Record<keyof Screens, ComponentType<object>> = {
  EditProfile: awaiting('EditProfile'),
  EventDetail: awaiting('EventDetail'),
  EventEditor: awaiting('EventEditor'),
  Events: awaiting('Events'),
  Favorites: awaiting('Favorites'),
  GiftsToBuy: awaiting('GiftsToBuy'),
  Liked: awaiting('Liked'),
  Occasions: awaiting('Occasions'),
  Privacy: awaiting('Privacy'),
  ProductDetail: awaiting('ProductDetail'),
  Relations: awaiting('Relations'),
  Settings: awaiting('Settings'),
  SharedList: awaiting('SharedList'),
  SharedWithMe: awaiting('SharedWithMe'),
  Wishlist: awaiting('Wishlist'),
};
