import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
  ...rest
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      label={accessibilityLabel}
      selected={selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'onBrand' : 'brand'} />}
      <Text
        variant="label"
        weight={selected ? 'bold' : 'medium'}
        color={selected ? 'onBrand' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={selected ? 'onBrand' : 'faint'} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
