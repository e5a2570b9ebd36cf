import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { useWindow } from '@/hooks/useWindow';
import { themedStyles } from '@/theme/useTheme';

import { RowList, type RowListProps } from './RowList';

const HEIGHT_TO_PIN_BANNER = 700;

interface BannerScreenProps extends Omit<RowListProps, 'header'> {
  banner: ReactElement;
  footer?: ReactNode;
}

/** On a small phone or with large text the banner scrolls away, or it would leave the list no room. */
export function BannerScreen({ banner, footer, ...list }: BannerScreenProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindow();
  const { top } = useSafeAreaInsets();
  const pinned = height / fontScale >= HEIGHT_TO_PIN_BANNER;
  const behindStatusBar = <View style={[styles.statusBar, { height: top }]} />;

  return (
    <Screen scroll={false} header={pinned ? banner : behindStatusBar} footer={footer}>
      <RowList {...list} header={pinned ? undefined : banner} />
      {footer ? <View style={styles.divider} /> : null}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  statusBar: { position: 'absolute', left: 0, right: 0, zIndex: 1, backgroundColor: colors.brand },
}));
