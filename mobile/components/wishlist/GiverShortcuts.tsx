import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/theme/metrics';

/** From one's own wishes to other people's. */
export function GiverShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const look = { compact: true, variant: 'neutral', style: styles.button } as const;
  return (
    <View style={styles.line}>
      <Button
        {...look}
        icon="people-outline"
        label={t('sharing.joined.title')}
        onPress={() => navigation.navigate('SharedWithMe')}
      />
      <Button
        {...look}
        icon="bag-check-outline"
        label={t('sharing.gifts.title')}
        onPress={() => navigation.navigate('GiftsToBuy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
