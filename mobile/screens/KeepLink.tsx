import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { linkKept } from '@/store/slices/pendingLink';

interface KeepLinkProps extends StackProps<'SharedList'> {
  /** Who was signed in when the link was opened. */
  userId: string | null;
}

/** Stands in for a shared list until there is a profile: keeps its link, and leads to sign-in. */
export function KeepLink({ route, navigation, userId }: KeepLinkProps): null {
  const dispatch = useAppDispatch();
  const { token } = route.params;
  // When a login expires, the navigator learns of its new first screen a render after this mounts.
  const entrance = useNavigationState(({ routeNames }) => routeNames[0]);

  useEffect(() => {
    dispatch(linkKept({ token, userId }));
    if (entrance === 'Welcome' || entrance === 'ProfileSetup') navigation.popTo(entrance);
  }, [token, userId, entrance, dispatch, navigation]);
  return null;
}
