import type { ReactNode } from 'react';

import { ReauthSheet } from '@/components/account/ReauthSheet';
import { useCrashReporting } from '@/hooks/app/useCrashReporting';
import { useReminderSchedule } from '@/hooks/events/useReminderSchedule';
import { useSyncNotices } from '@/hooks/app/useSyncNotices';

import { RootStack } from './RootStack';

/** The screens, and what runs beside them whichever one is open. */
export function Root(): ReactNode {
  return (
    <>
      <RootStack />
      <ReauthSheet />
      <BackgroundWork />
    </>
  );
}

/** A component of its own, so that what these hooks watch redraws no screen. */
function BackgroundWork(): null {
  useCrashReporting();
  useSyncNotices();
  useReminderSchedule();
  return null;
}
