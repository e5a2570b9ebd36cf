import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

interface ProductPageProps {
  picture: ReactNode;
  children: ReactNode;
  actions?: ReactNode;
}

/** A large picture, a panel that overlaps it, and actions that stay in reach. */
export function ProductPage({ picture, children, actions }: ProductPageProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.page, { paddingBottom: bottom }]}>
      <BackButton variant="card" style={[styles.back, { top: top + space.md }]} />
      <ScrollView bounces={false} tabIndex={0}>
        <View style={[styles.stage, { height: height * 0.46, paddingTop: top }]}>{picture}</View>
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.card },
  back: { position: 'absolute', left: space.gutter, zIndex: 1 },
  stage: { paddingBottom: radius.panel, backgroundColor: colors.well },
  panel: {
    gap: space.md,
    marginTop: -radius.panel,
    padding: space.gutter,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.card,
  },
  actions: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
