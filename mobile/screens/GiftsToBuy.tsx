import type { GiftToBuy } from '@gift-discovery/domain/api/reservations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PartnerNote } from '@/components/products/PartnerNote';
import { BoughtQuestion } from '@/components/sharing/BoughtQuestion';
import { GiftsTotal } from '@/components/sharing/GiftsTotal';
import { GiftToBuyCard } from '@/components/sharing/GiftToBuyCard';
import { RowList } from '@/components/sharing/RowList';
import { awaitedRows, row, type Row } from '@/components/sharing/rows';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useGiving } from '@/hooks/sharing/useGiving';
import { useLiveList } from '@/hooks/useLiveList';
import type { StackProps } from '@/navigation/routes';

export function GiftsToBuy({ navigation }: StackProps<'GiftsToBuy'>): ReactNode {
  const { t } = useTranslation();
  const reservations = useLiveList('reservations');
  const giving = useGiving();

  const giftRow = (gift: GiftToBuy): Row => ({
    key: gift.id,
    kind: 'gift',
    content: <GiftToBuyCard gift={gift} giving={giving} />,
  });

  function rowsOf(gifts: GiftToBuy[]): Row[] {
    if (gifts.length === 0) {
      return row(
        'empty',
        <EmptyState
          icon="bag-check-outline"
          title={t('sharing.gifts.emptyTitle')}
          message={t('sharing.gifts.emptyMessage')}
          action={{
            label: t('sharing.joined.title'),
            onPress: () => navigation.navigate('SharedWithMe'),
          }}
        />,
      );
    }
    const toBuy = gifts.filter((gift) => !gift.bought);
    const bought = gifts.filter((gift) => gift.bought);
    return [
      ...row('total', <GiftsTotal toBuy={toBuy} bought={bought} />),
      ...toBuy.map(giftRow),
      ...row('partners', toBuy.length > 0 && <PartnerNote />),
      ...row('bought', bought.length > 0 && <SectionHeader title={t('sharing.gifts.bought')} />),
      ...bought.map(giftRow),
    ];
  }

  return (
    <Screen scroll={false} header={<ScreenHeader back title={t('sharing.gifts.title')} />}>
      <RowList
        rows={reservations.data ? rowsOf(reservations.data) : awaitedRows(reservations)}
        sources={[reservations]}
      />
      <BoughtQuestion giving={giving} />
    </Screen>
  );
}
