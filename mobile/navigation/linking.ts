import { eventPatchSchema, type EventPatch } from '@gift-discovery/domain/api/events';
import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

function readPrefill(text: string): EventPatch | undefined {
  try {
    return eventPatchSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['giftdiscovery://', 'https://*', 'http://*'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      ProfileSetup: 'welcome/profile',
      Tabs: {
        screens: {
          Discover: '',
          Events: 'events',
          Wishlist: 'wishlist',
          Favorites: 'favorites',
          Settings: 'settings',
        },
      },
      EditProfile: 'settings/profile',
      Privacy: 'privacy',
      ProductDetail: {
        path: 'products/:productId',
        parse: { fromDeck: (text) => text === 'true' },
      },
      EventDetail: 'events/:eventId',
      EventEditor: {
        path: 'event-editor/:eventId?',
        parse: { prefill: readPrefill },
        stringify: { prefill: (prefill) => JSON.stringify(prefill) },
      },
      Relations: 'relations',
      Occasions: 'occasions',
      Liked: 'liked',
      SharedList: 'invite/:token',
      SharedWithMe: 'shared',
      GiftsToBuy: 'gifts-to-buy',
    },
  },
};
