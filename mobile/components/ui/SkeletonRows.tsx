import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/metrics';

import { Card } from './Card';
import { Loading } from './Loading';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  count?: number;
  /** The side of the picture or tile that starts each row. */
  pictureSize?: number;
}

export function SkeletonRows({ count = 4, pictureSize = 64 }: SkeletonRowsProps): ReactNode {
  return (
    <Loading style={styles.list}>
      {Array.from({ length: count }, (_, place) => (
        <Card key={place} style={styles.row}>
          <Skeleton width={pictureSize} height={pictureSize} radius={radius.input} />
          <View style={styles.lines}>
            <Skeleton width="75%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
