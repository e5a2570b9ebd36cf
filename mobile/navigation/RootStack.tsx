import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { FavoriteSheet } from '@/components/favorites/FavoriteSheet';
import { ProfileSetup } from '@/screens/ProfileSetup';
import { Welcome } from '@/screens/Welcome';
import { useAppSelector } from '@/store/hooks';
import { selectHasProfile, selectUser } from '@/store/slices/session';

import { InviteRoute } from './InviteRoute';
import { fetchLaterScreens, laterScreens } from './laterScreens';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A product can be saved from any screen, and the sheet that follows belongs to that screen. */
function withFavoriteSheet({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <FavoriteSheet />
    </>
  );
}

export function RootStack(): ReactNode {
  const signedIn = useAppSelector((state) => selectUser(state) !== null);
  const hasProfile = useAppSelector(selectHasProfile);
  // Before they are asked for, so that they are there if the connection drops.
  useEffect(() => void fetchLaterScreens(), []);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!signedIn && <Stack.Screen name="Welcome" component={Welcome} />}
      {signedIn && !hasProfile && <Stack.Screen name="ProfileSetup" component={ProfileSetup} />}
      {hasProfile && (
        <Stack.Group screenLayout={withFavoriteSheet}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="EditProfile" component={laterScreens.EditProfile} />
          <Stack.Screen name="ProductDetail" component={laterScreens.ProductDetail} />
          <Stack.Screen name="EventDetail" component={laterScreens.EventDetail} />
          <Stack.Screen name="EventEditor" component={laterScreens.EventEditor} />
          <Stack.Screen name="Relations" component={laterScreens.Relations} />
          <Stack.Screen name="Occasions" component={laterScreens.Occasions} />
          <Stack.Screen name="Liked" component={laterScreens.Liked} />
          <Stack.Screen name="SharedWithMe" component={laterScreens.SharedWithMe} />
          <Stack.Screen name="GiftsToBuy" component={laterScreens.GiftsToBuy} />
        </Stack.Group>
      )}
      <Stack.Screen name="SharedList" component={InviteRoute} layout={withFavoriteSheet} />
      <Stack.Screen
        name="Privacy"
        component={laterScreens.Privacy}
        navigationKey={String(signedIn)}
      />
    </Stack.Navigator>
  );
}
