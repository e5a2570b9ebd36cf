import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectIsRestored } from '@/store/slices/session';
import { fontFiles } from '@/theme/type';

/** True once the fonts and what the device keeps have been read. The splash stays until then. */
export function useIsReady(): boolean {
  const [fontsLoaded, fontFailure] = useFonts({ ...fontFiles, ...Ionicons.font });
  const restored = useAppSelector(selectIsRestored);
  const ready = restored && (fontsLoaded || fontFailure !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  return ready;
}
