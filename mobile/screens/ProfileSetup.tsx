import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileFields } from '@/components/account/ProfileFields';
import { SignOutButton } from '@/components/account/SignOutButton';
import { PendingLinkNotice } from '@/components/sharing/PendingLinkNotice';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { space } from '@/theme/metrics';

export function ProfileSetup(): ReactNode {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useProfileForm();

  return (
    <Screen>
      <View style={styles.introduction}>
        <Text variant="display" role="heading" maxFontSizeMultiplier={1.3}>
          {t('account.setup.title')}
        </Text>
        <Text color="supporting">{t('account.setup.message')}</Text>
      </View>
      <PendingLinkNotice />
      <ProfileFields control={control} />
      <View style={styles.actions}>
        <FormError error={error} />
        <Button label={t('account.setup.submit')} busy={busy} onPress={submit} />
        <SignOutButton compact variant="ghost" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space.xs, paddingTop: space.xl, paddingBottom: space.sm },
  actions: { gap: space.sm, marginTop: 'auto', paddingTop: space.md },
});
