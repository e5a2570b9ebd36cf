import type { Membership } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipRow } from '@/components/sharing/MembershipRow';
import { RowList } from '@/components/sharing/RowList';
import { awaitedRows, row, type Row } from '@/components/sharing/rows';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLiveList } from '@/hooks/useLiveList';

function section(target: Membership['target'], title: string, all: Membership[]): Row[] {
  const memberships = all.filter((membership) => membership.target === target);
  return [
    ...row(`${target} title`, memberships.length > 0 && <SectionHeader title={title} />),
    ...memberships.map((membership) => ({
      key: membership.token,
      kind: target,
      content: <MembershipRow {...membership} />,
    })),
  ];
}

export function SharedWithMe(): ReactNode {
  const { t } = useTranslation();
  const memberships = useLiveList('memberships');

  const rowsOf = (all: Membership[]): Row[] => [
    ...section('wishlist', t('sharing.joined.wishlists'), all),
    ...section('event', t('sharing.joined.events'), all),
    ...row(
      'empty',
      all.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('sharing.joined.emptyTitle')}
          message={t('sharing.joined.emptyMessage')}
        />
      ),
    ),
  ];

  return (
    <Screen scroll={false} header={<ScreenHeader back title={t('sharing.joined.title')} />}>
      <RowList
        rows={memberships.data ? rowsOf(memberships.data) : awaitedRows(memberships)}
        sources={[memberships]}
      />
    </Screen>
  );
}
