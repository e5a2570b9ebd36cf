import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Loading } from '@/components/ui/Loading';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, size, space } from '@/theme/metrics';

const TILES = 4;

export function SkeletonTiles(): ReactNode {
  return (
    <Loading style={styles.grid}>
      {Array.from({ length: TILES }, (_, place) => (
        <Card key={place} style={styles.tile}>
          <Skeleton height={100} radius={radius.input} />
          <Skeleton width="80%" height={16} />
          <Skeleton width="40%" height={16} />
          <Skeleton height={size.target} radius={radius.pill} />
        </Card>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: space.sm, borderRadius: radius.tile },
});
