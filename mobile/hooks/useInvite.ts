import type { Link } from '@gift-discovery/domain/api/invites';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useCreateInviteMutation } from '@/store/api/invitesApi';

import { useIsOnline } from './useIsOnline';
import { useList } from './useList';

export interface Invite {
  target: Link['target'];
  /** The list's active link, if it has one. */
  link: Link | undefined;
  /** The link as the server confirmed it for this opening of the sheet. */
  linkToShare: Link | undefined;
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
  const { data: links = [] } = useList('invites', { poll: focused });
  const target = eventId ? 'event' : 'wishlist';

  function open(): void {
    if (!online) return showToast({ tone: 'error', message: t('common.offline.title') });
    void create({ target, eventId });
    setOpen(true);
  }

  return {
    target,
    link: links.find((link) => link.eventId === eventId),
    linkToShare: created && (links.find(({ token }) => token === created.token) ?? created),
    error,
    isOpen,
    open,
    close: () => setOpen(false),
  };
}
