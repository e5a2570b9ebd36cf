import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/account/ProfileFields';
import { Button } from '@/components/ui/Button';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { FormError } from '@/components/ui/FormError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import type { StackProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';

export function EditProfile({ navigation }: StackProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { control, submit, busy, error, unsaved } = useProfileForm(() => {
    showToast({ tone: 'success', message: t('account.profile.saved') });
    navigation.popTo('Tabs', { screen: 'Settings' });
  });

  return (
    <Screen
      header={<ScreenHeader back title={t('account.profile.edit')} />}
      footer={
        <>
          <FormError error={error} />
          <Button label={t('common.save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <ProfileFields control={control} />
      <DiscardPrompt when={unsaved} />
    </Screen>
  );
}
