import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface InputBoxProps extends ViewProps {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
}

export function InputBox({
  icon,
  focused,
  invalid,
  children,
  style,
  ...rest
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}
    >
      {icon && <Icon name={icon} color={focused ? 'brand' : 'faint'} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.error },
}));
