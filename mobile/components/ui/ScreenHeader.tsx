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
      {back && <BackButton />}
      <Text
        variant={back ? 'title' : 'display'}
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
});
