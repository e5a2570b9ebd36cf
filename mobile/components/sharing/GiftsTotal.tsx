import type { GiftToBuy } from '@gift-discovery/domain/api/reservations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface GiftsTotalProps {
  toBuy: GiftToBuy[];
  bought: GiftToBuy[];
}

export function GiftsTotal({ toBuy, bought }: GiftsTotalProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const totalOf = (gifts: GiftToBuy[]): string =>
    format.price(gifts.reduce((cents, { product }) => cents + product.priceCents, 0));
  const count = t('sharing.gifts.count', { count: toBuy.length });
  const spent = t('sharing.gifts.spent', { price: totalOf(bought) });

  return (
    <Banner accessible>
      <Text variant="label">{t('sharing.gifts.total')}</Text>
      <Text variant="display" weight="bold" maxFontSizeMultiplier={1.3}>
        {totalOf(toBuy)}
      </Text>
      <Text variant="label">{bought.length > 0 ? `${count} · ${spent}` : count}</Text>
    </Banner>
  );
}
