import type { EventPatch } from '@gift-discovery/domain/api/events';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Discover: undefined;
  Events: undefined;
  Wishlist: undefined;
  Favorites: { relationId?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EditProfile: undefined;
  ProductDetail: { productId: string; fromDeck?: boolean };
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string; prefill?: EventPatch } | undefined;
  Relations: undefined;
  Occasions: undefined;
  Liked: undefined;
  SharedList: { token: string };
  SharedWithMe: undefined;
  GiftsToBuy: undefined;
  Privacy: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
