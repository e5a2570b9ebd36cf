import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { BackButton } from './BackButton';
import { Banner } from './Banner';

interface BannerHeaderProps {
  children: ReactNode;
  /** Sits opposite the back button. */
  trailing?: ReactNode;
}

/** The banner as a screen's header, reaching under the status bar. */
export function BannerHeader({ children, trailing }: BannerHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { dark } = useTheme();
  const focused = useIsFocused();
  return (
    <Banner style={[styles.banner, { paddingTop: top + space.md }]}>
      {focused && <StatusBar style={dark ? 'dark' : 'light'} />}
      <View style={styles.controls}>
        <BackButton variant="onBrand" />
        {trailing}
      </View>
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingBottom: space.gutter, marginBottom: space.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
