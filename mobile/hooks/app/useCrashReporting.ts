import { useEffect, useRef } from 'react';

import { crashReports } from '@/services/crashReports';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/slices/preferences';
import { selectOwner, selectUser } from '@/store/slices/session';

/** Keeps crash reports in step with the switch in Settings, and with who is signed in. */
export function useCrashReporting(): void {
  const enabled = useAppSelector((state) => selectPreferences(state).crashReports);
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const owner = useAppSelector(selectOwner);
  const lastOwner = useRef(owner);

  useEffect(() => {
    // The owner changes on sign-out and on both kinds of deletion.
    if (lastOwner.current && lastOwner.current !== owner) crashReports.forgetUser();
    lastOwner.current = owner;
    crashReports.configure({ enabled, userId });
  }, [enabled, owner, userId]);
}
