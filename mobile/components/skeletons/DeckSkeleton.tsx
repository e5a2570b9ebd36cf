import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFrame } from '@/components/deck/CardFrame';
import { Loading } from '@/components/ui/Loading';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, space } from '@/theme/metrics';

export function DeckSkeleton(): ReactNode {
  return (
    <Loading style={styles.fill}>
      <CardFrame>
        <Skeleton radius={radius.card} style={styles.fill} />
        <View style={styles.lines}>
          <Skeleton width="70%" height={22} />
          <Skeleton width="45%" height={14} />
        </View>
      </CardFrame>
    </Loading>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lines: { gap: space.md, padding: space.md, paddingTop: space.lg },
});
