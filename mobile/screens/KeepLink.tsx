import { useEffect } from 'react';

import type { StackProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { linkKept } from '@/store/slices/pendingLink';

/** Stands in for a shared list until there is a profile: keeps its link, and leads to sign-in. */
export function KeepLink({ route, navigation }: StackProps<'SharedList'>): null {
  const dispatch = useAppDispatch();
  const { token } = route.params;

  useEffect(() => {
    dispatch(linkKept(token));
    const signedOut = navigation.getState().routeNames.includes('Welcome');
    navigation.popTo(signedOut ? 'Welcome' : 'ProfileSetup');
  }, [token, dispatch, navigation]);
  return null;
}
