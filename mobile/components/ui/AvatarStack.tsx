import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/useTheme';

import { Avatar } from './Avatar';

const SHOWN = 4;
const OVERLAP = 6;

export function AvatarStack({ names }: { names: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={names.join(', ')} style={styles.stack}>
      {names.slice(0, SHOWN).map((name, place) => (
        <Avatar key={place} name={name} size={28} style={styles.face} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { flexDirection: 'row', paddingRight: OVERLAP },
  face: { marginRight: -OVERLAP, borderWidth: 2, borderColor: colors.card },
}));
