import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { giftStyles } from './GiftCard';

/** A button on a gift's card. A screen reader hears which gift it is about. */
export function GiftButton({ product, ...button }: ButtonProps & { product: Product }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="neutral"
      accessibilityLabel={t('sharing.about', { action: button.label, title: product.title })}
      style={giftStyles.action}
      {...button}
    />
  );
}
