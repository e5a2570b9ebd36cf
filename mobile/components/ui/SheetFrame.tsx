import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './overlays';
import { Text } from './Text';

export interface SheetFrameProps {
  open: boolean;
  onClose: () => void;
  /** When given, dragging does not close the sheet, and other ways out call this instead. */
  onCloseAttempt?: () => void;
  title: string;
  subtitle?: string;
  /** Sits between the title and the close button. */
  trailing?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetFrame(props: SheetFrameProps): ReactNode {
  const focused = useIsFocused();
  return props.open && focused ? <OpenSheet {...props} /> : null;
}

/** A browser focuses the first thing that it can, which could be a button that deletes. */
const takesFirstFocus = Platform.select({ web: { tabIndex: -1 } });

const glide = { duration: 240 };

function OpenSheet({
  onClose,
  onCloseAttempt,
  title,
  subtitle,
  trailing,
  footer,
  children,
}: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // From -1 when hidden to 0 when open.
  const position = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({ opacity: Math.min(1, position.get() + 1) }));
  const dismiss = onCloseAttempt ?? onClose;

  return (
    <Overlay label={title} onRequestClose={dismiss}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dimming]} />
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={dismiss}
      />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={position}
          animationConfigs={glide}
          topInset={insets.top + space.xl}
          enablePanDownToClose={!onCloseAttempt}
          keyboardBlurBehavior="restore"
          // Attached, it lies in a box that a browser scrolls when the focus enters too early.
          detached={Platform.OS === 'web'}
          enableOverDrag={false}
          backgroundComponent={null}
          handleComponent={Grip}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
              <View style={styles.introduction}>
                <View style={styles.header}>
                  <Text
                    variant="title"
                    role="heading"
                    aria-level={2}
                    {...takesFirstFocus}
                    maxFontSizeMultiplier={1.5}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  {trailing}
                  <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
                </View>
                {subtitle ? <Text color="supporting">{subtitle}</Text> : null}
              </View>
              {children}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

function Grip(): ReactNode {
  return <View style={useStyles().grip} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radius.deck,
    borderTopRightRadius: radius.deck,
    backgroundColor: colors.card,
  },
  grip: {
    width: 40,
    height: 4,
    margin: 10,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xxs },
  introduction: { gap: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.xs },
}));
