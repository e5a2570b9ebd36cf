import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

/** The blank card, which fills its parent. */
export function CardFrame({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().frame, style]} />;
}

const useStyles = themedStyles((colors) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.deck,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
