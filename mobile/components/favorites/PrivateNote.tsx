import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';

interface PrivateNoteProps {
  note: string;
  lines?: number;
}

export function PrivateNote({ note, lines }: PrivateNoteProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <View style={styles.lock}>
        <Icon name="lock-closed" size={12} color="faint" />
      </View>
      <Text variant="caption" color="faint" numberOfLines={lines} style={styles.words}>
        {t('favorites.tile.note', { note })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  lock: { paddingTop: 1 },
  words: { flex: 1 },
});
