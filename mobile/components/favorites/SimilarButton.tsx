import type { Product } from '@gift-discovery/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { PartnerNote } from '@/components/products/PartnerNote';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { SimilarIdeas } from './SimilarIdeas';

interface SimilarButtonProps {
  product: Product;
  style?: StyleProp<ViewStyle>;
}

/** Stands in for Buy where a product can no longer be bought. */
export function SimilarButton({ product, style }: SimilarButtonProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { title } = product;

  return (
    <>
      <Button
        compact
        variant="neutral"
        label={t('favorites.similar.open')}
        accessibilityLabel={t('favorites.similar.openFor', { title })}
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && (
        <Sheet
          open
          title={t('favorites.similar.open')}
          subtitle={t('favorites.similar.subtitle', { title })}
          footer={<PartnerNote />}
          onClose={() => setOpen(false)}
        >
          <SimilarIdeas productId={product.id} />
        </Sheet>
      )}
    </>
  );
}
