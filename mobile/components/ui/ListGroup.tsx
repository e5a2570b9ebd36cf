import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Card } from './Card';

/** Rows in one card, with a line between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <Card padded={false}>
      {rows.flatMap((row, place) =>
        place === 0 ? [row] : [<View key={place} style={styles.divider} />, row],
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { height: 1, marginLeft: 64, marginRight: space.md, backgroundColor: colors.divider },
}));
