import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { noteSchema, relationIdsSchema } from '@gift-discovery/domain/api/fields';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ProductRow } from '@/components/products/ProductRow';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { useZodForm } from '@/hooks/forms/useZodForm';

import { PeopleChoice } from './PeopleChoice';
import { WishButton } from './WishButton';

const formSchema = z.object({ note: noteSchema, relationIds: relationIdsSchema });

interface FavoriteFormProps {
  favorite: Favorite;
  onClose: () => void;
}

export function FavoriteForm({ favorite, onClose }: FavoriteFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onDetail = useRoute().name === 'ProductDetail';
  const edits = useFavoriteEdits();
  const isAvailable = useIsAvailable();
  const { product, note, relationIds } = favorite;
  const { control, handleSubmit } = useZodForm(formSchema, {
    note: note ?? '',
    relationIds,
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const people = useController({ control, name: 'relationIds' }).field;

  /** Sends only what was edited, which leaves the rest as another device may have set it. */
  const saveThen = (next?: () => void): (() => void) =>
    handleSubmit((values) => {
      if (isDirty) {
        edits.edit(favorite, {
          note: dirtyFields.note ? values.note : undefined,
          relationIds: dirtyFields.relationIds ? values.relationIds : undefined,
        });
      }
      onClose();
      next?.();
    });

  const openDetail = saveThen(() =>
    navigation.navigate('ProductDetail', { productId: product.id }),
  );

  return (
    <Sheet
      open
      title={t('favorites.sheet.title')}
      dirty={isDirty}
      onClose={onClose}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('common.remove')}
          onPress={() => {
            edits.remove([favorite]);
            onClose();
          }}
        />
      }
      footer={<Button label={t('common.save')} onPress={saveThen()} />}
    >
      <ProductRow
        product={product}
        unavailable={!isAvailable(product)}
        onPress={onDetail ? undefined : openDetail}
      >
        <WishButton product={product} />
      </ProductRow>
      <Field label={t('favorites.sheet.people')}>
        <PeopleChoice
          chosenIds={people.value}
          onChange={people.onChange}
          onAddPeople={saveThen(() => navigation.navigate('Relations'))}
        />
      </Field>
      <TextField
        multiline
        control={control}
        name="note"
        label={t('favorites.sheet.note')}
        hint={t('favorites.sheet.noteHint')}
      />
    </Sheet>
  );
}
