import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

interface ChipRowProps {
  children: ReactNode;
  /** Breaks into lines. Otherwise the row scrolls, out to the screen's edges. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: ChipRowProps): ReactNode {
  if (wrap) return <View style={styles.lines}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
});
