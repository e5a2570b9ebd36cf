import { foldText } from '@gift-discovery/domain/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { showToast } from '@/services/toast';
import { deleteMyAccount, deleteMyData } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

const deletions = { data: deleteMyData, account: deleteMyAccount };
export type DeletionScope = keyof typeof deletions;

interface DeletionSheetProps {
  scope: DeletionScope;
  onClose: () => void;
}

export function DeletionSheet({ scope, onClose }: DeletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const word = t('settings.deletion.word');

  const typedWord = z
    .string()
    .refine(
      (typed) => foldText(typed.trim()) === foldText(word),
      t('settings.deletion.mistyped', { word }),
    );
  const form = useZodForm(z.object({ typed: typedWord }), { typed: '' });
  const { submit, busy, error } = useSubmit(form, async () => {
    await dispatch(deletions[scope]());
    showToast({ tone: 'success', message: t(`settings.deletion.${scope}.done`) });
    onClose();
    if (scope === 'data') navigation.navigate('Tabs', { screen: 'Discover' });
  });

  return (
    <ConfirmSheet
      open
      title={t(`settings.deletion.${scope}.title`)}
      message={t(`settings.deletion.${scope}.message`)}
      confirmLabel={t('settings.deletion.confirm')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="typed"
        label={t('settings.deletion.prompt', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
