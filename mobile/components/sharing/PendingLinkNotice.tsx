import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectPendingToken } from '@/store/slices/pendingLink';

/** Tells someone who came by a link what signing in leads to. */
export function PendingLinkNotice(): ReactNode {
  const { t } = useTranslation();
  if (useAppSelector(selectPendingToken) === null) return null;
  return (
    <Notice
      icon="gift-outline"
      tone="brand"
      title={t('sharing.arrival.title')}
      message={t('sharing.arrival.notice')}
    />
  );
}
