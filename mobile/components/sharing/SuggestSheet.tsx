import type { SharedList } from '@gift-discovery/domain/api/invites';
import type { Product } from '@gift-discovery/domain/api/products';
import { suggestionInputSchema } from '@gift-discovery/domain/api/suggestions';
import { useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProductRow } from '@/components/products/ProductRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { showToast } from '@/services/toast';
import { useSuggestMutation } from '@/store/api/suggestionsApi';

import { SuggestPicker } from './SuggestPicker';

const formSchema = suggestionInputSchema.pick({ note: true, surprise: true });

interface SuggestSheetProps {
  token: string;
  list: SharedList;
  onClose: () => void;
}

export function SuggestSheet({ token, list, onClose }: SuggestSheetProps): ReactNode {
  const { t } = useTranslation();
  const [product, setProduct] = useState<Product | null>(null);
  const [suggest] = useSuggestMutation();
  const form = useZodForm(formSchema, { note: '', surprise: false });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const surprise = useController({ control, name: 'surprise' }).field;

  const { submit, busy, error } = useSubmit(form, async (values) => {
    if (!product) return;
    await suggest({ token, productId: product.id, ...values }).unwrap();
    showToast({ tone: 'success', message: t('sharing.suggest.sent') });
    onClose();
  });

  return (
    <Sheet open title={t('sharing.suggest.open')} dirty={isDirty} onClose={onClose}>
      {product ? (
        <>
          <ProductRow product={product}>
            <Button
              compact
              variant="neutral"
              label={t('sharing.suggest.another')}
              onPress={() => setProduct(null)}
              style={styles.another}
            />
          </ProductRow>
          <TextField
            multiline
            optional
            control={control}
            name="note"
            label={t('sharing.suggest.note')}
            hint={t('sharing.suggest.noteHint')}
          />
          {list.target === 'wishlist' && (
            <Card padded={false}>
              <SwitchRow
                icon="eye-off-outline"
                tone="amber"
                title={t('sharing.suggest.surprise')}
                subtitle={t('sharing.suggest.surpriseHint', { name: list.ownerName })}
                value={surprise.value ?? false}
                onChange={surprise.onChange}
              />
            </Card>
          )}
          <FormError error={error} />
          <Button label={t('sharing.suggest.send')} busy={busy} onPress={submit} />
        </>
      ) : (
        <SuggestPicker list={list} onPick={setProduct} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ another: { alignSelf: 'flex-start' } });
