import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size as sizes } from '@/theme/metrics';
import type { ColorName, Paint } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const variants = {
  neutral: { ink: 'text', fill: 'well' },
  primary: { ink: 'onBrand', fill: 'brand' },
  soft: { ink: 'brand', fill: 'brandWash' },
  card: { ink: 'text', fill: 'card' },
  ghost: { ink: 'faint' },
  onBrand: { ink: 'onBrand', fill: 'shade' },
} satisfies Record<string, Paint>;

export interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof variants;
  size?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  variant = 'neutral',
  size = sizes.target,
  color,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill }: Paint = variants[variant];
  return (
    <Tappable
      {...rest}
      style={[
        styles.disc,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={color ?? ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
