import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectPendingToken } from '@/store/slices/pendingLink';

/** For the first screen after sign-in: goes on to the list whose link was opened before it. */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const token = useAppSelector(selectPendingToken);

  useEffect(() => {
    if (token && focused) navigation.navigate('SharedList', { token });
  }, [token, focused, navigation]);
}
