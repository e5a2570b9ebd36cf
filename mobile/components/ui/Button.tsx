import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import type { Paint } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const variants = {
  primary: { ink: 'onBrand', fill: 'brand' },
  soft: { ink: 'brand', fill: 'brandWash' },
  neutral: { ink: 'text', fill: 'well' },
  outline: { ink: 'text', edge: 'edge' },
  ghost: { ink: 'brand' },
  danger: { ink: 'onBrand', fill: 'error' },
  /** For use on the brand colour or on a well. */
  inverse: { ink: 'brand', fill: 'card' },
} satisfies Record<string, Paint>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Says more than the label, where many buttons share one: "Buy Teapot". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  icon,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill, edge }: Paint = variants[variant];

  return (
    <Tappable
      label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      // A busy button is not disabled, which would take the keyboard's focus away.
      onPress={() => !busy && onPress()}
      style={[
        styles.pill,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="bold"
        color={ink}
        center
        maxFontSizeMultiplier={compact ? 1.5 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.target, gap: 6, paddingHorizontal: 14, paddingVertical: space.xs },
  label: { flexShrink: 1 },
});
