import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutButton } from '@/components/account/SignOutButton';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { ProfileBanner } from '@/components/settings/ProfileBanner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';

export function Settings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tab header={<ScreenHeader title={t('common.tabs.Settings')} />}>
      <OfflineBanner />
      <ProfileBanner />
      <PreferenceSettings />
      <AccountSettings />
      <DataSettings />
      <View style={styles.closing}>
        <SignOutButton variant="outline" icon="log-out-outline" />
        <Text variant="caption" color="faint" center>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ closing: { gap: space.md, paddingTop: space.sm } });
