import type { SharedList } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';

export function WhoSeesWhat({ list: { target, ownerName } }: { list: SharedList }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Icon
        name={target === 'event' ? 'people-outline' : 'eye-off-outline'}
        size={20}
        color="brand"
      />
      <Text variant="label" color="supporting" style={styles.words}>
        {t(`sharing.list.${target}Privacy`, { name: ownerName })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
