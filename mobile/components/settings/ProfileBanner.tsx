import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';
import { space } from '@/theme/metrics';

export function ProfileBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (!user?.name) return null;

  return (
    <Banner style={styles.banner}>
      <Avatar name={user.name} size={52} tone="accent" />
      <View accessible style={styles.identity}>
        <Text variant="heading">{user.name}</Text>
        <Text variant="label">{user.email}</Text>
      </View>
      <IconButton
        variant="card"
        color="brand"
        icon="create-outline"
        label={t('account.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  identity: { flex: 1 },
});
