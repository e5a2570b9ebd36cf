import type { Wish } from '@gift-discovery/domain/api/wishlist';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PartnerNote } from '@/components/products/PartnerNote';
import { InviteSheet } from '@/components/sharing/InviteSheet';
import { RowList } from '@/components/sharing/RowList';
import { awaitedRows, productRows, row } from '@/components/sharing/rows';
import { useInboxRows } from '@/components/sharing/useInboxRows';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GiverShortcuts } from '@/components/wishlist/GiverShortcuts';
import { NoWishes } from '@/components/wishlist/NoWishes';
import { WishCard } from '@/components/wishlist/WishCard';
import { WishlistSummary } from '@/components/wishlist/WishlistSummary';
import { WishNoteSheet } from '@/components/wishlist/WishNoteSheet';
import { useInvite } from '@/hooks/sharing/useInvite';
import { useList } from '@/hooks/useList';

export function Wishlist(): ReactNode {
  const { t } = useTranslation();
  const wishlist = useList('wishlist');
  const invite = useInvite(null);
  const suggestions = useList('suggestions', { id: null, poll: invite.isLive });
  const inboxRows = useInboxRows('wishlist', suggestions.data);
  const [noted, setNoted] = useState<Wish | null>(null);
  const wishes = wishlist.data;

  const rows = [
    ...row('summary', wishes && <WishlistSummary count={wishes.length} link={invite.link} />),
    ...row('shortcuts', <GiverShortcuts />),
    ...inboxRows,
    ...row('wishes', inboxRows.length > 0 && <SectionHeader title={t('wishlist.wishes')} />),
    ...productRows('wish', wishes ?? [], (wish) => <WishCard wish={wish} onEditNote={setNoted} />),
    ...(wishes
      ? row('end', wishes.length > 0 ? <PartnerNote /> : <NoWishes />)
      : awaitedRows(wishlist)),
  ];
  const share = (
    <Button compact icon="share-outline" label={t('wishlist.share')} onPress={invite.open} />
  );

  return (
    <Screen
      tab
      scroll={false}
      header={<ScreenHeader title={t('wishlist.title')} trailing={share} />}
    >
      <RowList rows={rows} sources={[wishlist, suggestions]} />
      <InviteSheet invite={invite} />
      {noted && <WishNoteSheet wish={noted} onClose={() => setNoted(null)} />}
    </Screen>
  );
}
