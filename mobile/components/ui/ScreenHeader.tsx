import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/metrics';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  back?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, back, trailing }: ScreenHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.md }]}>
      <View style={styles.start}>
        {back && <BackButton />}
        <Text
          variant={back ? 'title' : 'display'}
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  start: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1, minWidth: 0 },
});
