import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** By default a name keeps one tint everywhere. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

const tints = ['slate', 'green', 'amber', 'brand'] as const;

export function Avatar({ name, size = 40, tone, style }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const [initial = ''] = name.trim().toUpperCase();
  const { ink, fill } = tones[tone ?? tints[initial.charCodeAt(0) % tints.length] ?? 'slate'];
  const fontSize = Math.max(12, size * 0.4);

  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[fill] },
        { alignItems: 'center', justifyContent: 'center' },
        style,
      ]}
    >
      <Text
        weight="bold"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {initial}
      </Text>
    </View>
  );
}
