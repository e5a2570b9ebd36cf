import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { FavoriteSheet } from '@/components/favorites/FavoriteSheet';
import { EditProfile } from '@/screens/EditProfile';
import { EventDetail } from '@/screens/EventDetail';
import { EventEditor } from '@/screens/EventEditor';
import { GiftsToBuy } from '@/screens/GiftsToBuy';
import { Liked } from '@/screens/Liked';
import { Occasions } from '@/screens/Occasions';
import { Privacy } from '@/screens/Privacy';
import { ProductDetail } from '@/screens/ProductDetail';
import { ProfileSetup } from '@/screens/ProfileSetup';
import { Relations } from '@/screens/Relations';
import { SharedList } from '@/screens/SharedList';
import { SharedWithMe } from '@/screens/SharedWithMe';
import { Welcome } from '@/screens/Welcome';
import { useAppSelector } from '@/store/hooks';
import { selectHasProfile, selectUser } from '@/store/slices/session';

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

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!signedIn && <Stack.Screen name="Welcome" component={Welcome} />}
      {signedIn && !hasProfile && <Stack.Screen name="ProfileSetup" component={ProfileSetup} />}
      {hasProfile && (
        <Stack.Group screenLayout={withFavoriteSheet}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="EditProfile" component={EditProfile} />
          <Stack.Screen name="ProductDetail" component={ProductDetail} />
          <Stack.Screen name="EventDetail" component={EventDetail} />
          <Stack.Screen name="EventEditor" component={EventEditor} />
          <Stack.Screen name="Relations" component={Relations} />
          <Stack.Screen name="Occasions" component={Occasions} />
          <Stack.Screen name="Liked" component={Liked} />
          <Stack.Screen name="SharedList" component={SharedList} />
          <Stack.Screen name="SharedWithMe" component={SharedWithMe} />
          <Stack.Screen name="GiftsToBuy" component={GiftsToBuy} />
        </Stack.Group>
      )}
      <Stack.Screen name="Privacy" component={Privacy} navigationKey={String(signedIn)} />
    </Stack.Navigator>
  );
}
