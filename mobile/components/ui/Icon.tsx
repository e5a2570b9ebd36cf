import Ionicons from '@expo/vector-icons/Ionicons';
import { useContext, type ReactNode } from 'react';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { InkContext } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  const ink = useContext(InkContext);
  return <Ionicons aria-hidden name={name} size={size} color={colors[color ?? ink]} />;
}
