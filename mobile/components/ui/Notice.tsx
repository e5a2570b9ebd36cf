import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps extends ViewProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

export function Notice({ icon, tone, title, message, style, ...rest }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  return (
    <View accessible {...rest} style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={22} color={ink} />
      <View style={styles.words}>
        <Text variant="label" weight="bold" color={ink}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="supporting">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
