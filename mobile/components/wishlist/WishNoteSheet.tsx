import { wishInputSchema, type Wish } from '@gift-discovery/domain/api/wishlist';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/ProductRow';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useAppDispatch } from '@/store/hooks';
import { wish as putWish } from '@/store/queue/enqueue';

interface WishNoteSheetProps {
  wish: Wish;
  onClose: () => void;
}

export function WishNoteSheet({ wish: { product, note }, onClose }: WishNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useZodForm(wishInputSchema, { note: note ?? '' });
  const { isDirty } = useFormState({ control });

  const save = handleSubmit((input) => {
    if (isDirty) dispatch(putWish(product, input));
    onClose();
  });

  return (
    <Sheet
      open
      title={t('wishlist.note.title')}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <ProductRow product={product} pictureSize={72} />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('wishlist.note.label')}
        hint={t('wishlist.note.hint')}
        placeholder={t('wishlist.note.example')}
      />
    </Sheet>
  );
}
