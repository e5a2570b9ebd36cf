import type { ReactNode } from 'react';
import { RefreshControl, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';

import { KeyboardScroll } from './keyboard';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the top, and clears the status bar by itself: a ScreenHeader or a BannerHeader. */
  header?: ReactNode;
  /** Stays at the bottom. */
  footer?: ReactNode;
  /** Off for a screen that holds its own list. It then sets its own gutters. */
  scroll?: boolean;
  /** On a tab, it is the tab bar that clears the home bar. */
  tab?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  tab,
  onRefresh,
  refreshing = false,
  contentStyle,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: header ? 0 : insets.top, paddingBottom: tab ? 0 : insets.bottom },
      ]}
    >
      {header}
      {scroll ? (
        <KeyboardScroll
          contentContainerStyle={[styles.content, contentStyle]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.brand}
                colors={[colors.brand]}
              />
            )
          }
        >
          {children}
        </KeyboardScroll>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
