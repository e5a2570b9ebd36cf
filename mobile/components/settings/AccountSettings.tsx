import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';

import { PasswordSheet } from './PasswordSheet';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const country = useAppSelector((state) => selectUser(state)?.country);
  const [changingPassword, setChangingPassword] = useState(false);

  return (
    <>
      <SettingsGroup title={t('settings.groups.account')}>
        <ListRow
          icon="location-outline"
          title={t('account.profile.country')}
          value={country ? t(`common.countries.${country}`) : undefined}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => setChangingPassword(true)}
        />
      </SettingsGroup>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </>
  );
}
