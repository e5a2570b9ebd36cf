import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[fill],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}
