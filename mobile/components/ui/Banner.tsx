import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { InkContext } from './Text';

/** The signature block: brand-coloured, square on top and round below. */
export function Banner({ children, style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.banner, style]}>
      <View style={styles.ornament} />
      <InkContext value="onBrand">{children}</InkContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    gap: space.xs,
    padding: space.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.deck,
    borderBottomRightRadius: radius.deck,
    backgroundColor: colors.brand,
  },
  ornament: {
    position: 'absolute',
    top: '-45%',
    right: -70,
    width: 230,
    height: 230,
    borderRadius: radius.pill,
    backgroundColor: colors.glint,
    pointerEvents: 'none',
  },
}));
