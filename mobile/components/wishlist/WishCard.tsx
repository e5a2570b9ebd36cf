import type { Wish } from '@gift-discovery/domain/api/wishlist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveButton } from '@/components/favorites/SaveButton';
import { BuyButton } from '@/components/products/BuyButton';
import { GiftCard, giftStyles } from '@/components/sharing/GiftCard';
import { Quote } from '@/components/sharing/Quote';
import { IconButton } from '@/components/ui/IconButton';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';

interface WishCardProps {
  wish: Wish;
  onEditNote: (wish: Wish) => void;
}

export function WishCard({ wish, onEditNote }: WishCardProps): ReactNode {
  const { t } = useTranslation();
  const edits = useFavoriteEdits();
  const { product, note } = wish;
  const { title } = product;

  return (
    <GiftCard
      product={product}
      fewActions
      actions={
        <>
          <BuyButton product={product} icon={undefined} style={giftStyles.action} />
          <View style={giftStyles.icons}>
            <IconButton
              icon="create-outline"
              variant="ghost"
              label={t(note ? 'wishlist.note.edit' : 'wishlist.note.add', { title })}
              onPress={() => onEditNote(wish)}
            />
            <SaveButton product={product} />
            <IconButton
              icon="trash-outline"
              variant="ghost"
              label={t('wishlist.remove', { title })}
              onPress={() => edits.takeOffWishlist(product)}
            />
          </View>
        </>
      }
    >
      {note ? <Quote note={note} /> : null}
    </GiftCard>
  );
}
