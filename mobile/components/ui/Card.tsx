import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, padded && styles.padded, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  padded: { padding: space.md },
}));
