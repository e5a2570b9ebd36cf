import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SupportRow } from '@/components/account/SupportRow';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, selectPreferences } from '@/store/slices/preferences';

import { DeletionSheet, type DeletionScope } from './DeletionSheet';
import { SettingsGroup } from './SettingsGroup';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const [deleting, setDeleting] = useState<DeletionScope>();

  return (
    <>
      <SettingsGroup title={t('settings.groups.data')}>
        <SupportRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {Platform.OS !== 'web' && (
          <SwitchRow
            icon="bug-outline"
            title={t('settings.crashReports')}
            value={preferences.crashReports}
            onChange={(crashReports) => dispatch(preferencesChanged({ crashReports }))}
          />
        )}
        <ListRow
          danger
          icon="trash-outline"
          title={t('settings.deletion.data.action')}
          onPress={() => setDeleting('data')}
        />
        <ListRow
          danger
          icon="person-remove-outline"
          title={t('settings.deletion.account.action')}
          onPress={() => setDeleting('account')}
        />
      </SettingsGroup>
      {deleting && <DeletionSheet scope={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
