import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useBuy } from '@/hooks/products/useBuy';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';

interface BuyButtonProps extends Pick<ButtonProps, 'variant' | 'compact' | 'icon' | 'style'> {
  product: Product;
  /** Runs once, when the user comes back from the shop. */
  onReturn?: () => void;
}

export function BuyButton({ product, onReturn, ...look }: BuyButtonProps): ReactNode {
  const { t } = useTranslation();
  const buy = useBuy();
  const isAvailable = useIsAvailable();
  const available = isAvailable(product);
  return (
    <Button
      variant="soft"
      compact
      icon="bag-handle-outline"
      {...look}
      label={t('deck.actions.buy')}
      accessibilityLabel={t('deck.buy.named', { title: product.title })}
      disabled={!available}
      onPress={() => buy(product, onReturn)}
    />
  );
}
