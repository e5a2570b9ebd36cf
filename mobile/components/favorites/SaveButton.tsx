import type { Product } from '@gift-discovery/domain/api/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useIsSaved, useSave } from '@/hooks/favorites/useSave';
import type { SaveContext } from '@/store/favorites/saveProduct';

interface SaveButtonProps {
  product: Product;
  context?: SaveContext;
}

export function SaveButton({ product, context }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const saved = useIsSaved(product.id);
  const save = useSave(context);
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      variant="ghost"
      color={saved ? 'brand' : undefined}
      label={t(saved ? 'favorites.save.edit' : 'favorites.save.product', { title: product.title })}
      onPress={() => save(product)}
    />
  );
}
