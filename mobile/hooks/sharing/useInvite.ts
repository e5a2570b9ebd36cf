import type { Link } from '@gift-discovery/domain/api/invites';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useCreateInviteMutation } from '@/store/api/invitesApi';
import { selectList } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';

import { useIsOnline } from '../useIsOnline';
import { useList } from '../useList';

export interface Invite {
  target: Link['target'];
  /** The list's active link, if it has one. */
  link: Link | undefined;
  /** The link as the server confirmed it for this opening of the sheet. */
  linkToShare: Link | undefined;
  /** Friends may be changing the list while the user looks at it. */
  isLive: boolean;
  error: unknown;
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The link of an event, or of the wishlist when `eventId` is null. Opening the sheet makes it. */
export function useInvite(eventId: string | null): Invite {
  const { t } = useTranslation();
  const online = useIsOnline();
  const focused = useIsFocused();
  const [isOpen, setOpen] = useState(false);
  const [create, { data: created, error }] = useCreateInviteMutation();
  const link = useAppSelector((state) =>
    selectList(state, 'invites')?.find((one) => one.eventId === eventId),
  );
  const isLive = focused && link !== undefined;
  useList('invites', { poll: isLive });
  const target = eventId ? 'event' : 'wishlist';

  function open(): void {
    if (!online) return showToast({ tone: 'error', message: t('common.offline.title') });
    void create({ target, eventId });
    setOpen(true);
  }

  return {
    target,
    link,
    isLive,
    linkToShare: created && (link?.token === created.token ? link : created),
    error,
    isOpen,
    open,
    close: () => setOpen(false),
  };
}
