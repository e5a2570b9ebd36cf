import type { Wish } from '@gift-discovery/domain/api/wishlist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveButton } from '@/components/favorites/SaveButton';
import { BuyButton } from '@/components/products/BuyButton';
import { GiftCard, giftStyles } from '@/components/sharing/GiftCard';
import { Quote } from '@/components/sharing/Quote';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { removeWish, restoreWish } from '@/store/queue/enqueue';

interface WishCardProps {
  wish: Wish;
  onEditNote: (wish: Wish) => void;
}

export function WishCard({ wish, onEditNote }: WishCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { product, note } = wish;
  const { title } = product;

  function remove(): void {
    dispatch(removeWish(product.id));
    showToast({
      message: t('wishlist.removed'),
      action: { label: t('common.undo'), onPress: () => dispatch(restoreWish(wish)) },
    });
  }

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
              onPress={remove}
            />
          </View>
        </>
      }
    >
      {note ? <Quote note={note} /> : null}
    </GiftCard>
  );
}
