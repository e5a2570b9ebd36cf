import { useState, type ReactNode } from 'react';

import { KeepLink } from '@/screens/KeepLink';
import { useAppSelector } from '@/store/hooks';
import { selectHasProfile, selectUser } from '@/store/slices/session';

import { laterScreens } from './laterScreens';
import type { StackProps } from './routes';

/** Where an invite link leads. It outlasts a login that expires, and so knows whose list was open. */
export function InviteRoute(props: StackProps<'SharedList'>): ReactNode {
  const hasProfile = useAppSelector(selectHasProfile);
  const userId = useAppSelector((state) => selectUser(state)?.id ?? null);
  const [openedBy] = useState(userId);
  return hasProfile ? (
    <laterScreens.SharedList {...props} />
  ) : (
    <KeepLink {...props} userId={openedBy} />
  );
}
