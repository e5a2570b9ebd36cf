import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast as sonner, Toaster } from 'sonner-native';

import { onToast, type Toast } from '@/services/toast';
import { size, space } from '@/theme/metrics';

import { TopLayer } from './overlays';
import { ToastCard } from './ToastCard';

const LIFETIME_MS = 5000;
const COMPACT = 'compact';
const toaster = {
  position: 'top-center',
  animation: { enter: FadeIn.duration(150), exit: FadeOut.duration(150) },
  // On iOS that overlay is modal: VoiceOver would reach nothing else for as long as a toast shows.
  fullWindowOverlay: false,
} as const;

let shown = 0;

/** Each place holds one toast, which the next one replaces without moving. */
function present(toast: Toast): void {
  const id = toast.compact ? COMPACT : 'wide';
  shown += 1;
  AccessibilityInfo.announceForAccessibility(toast.message);
  sonner.custom(
    <ToastCard key={shown} {...toast} duration={LIFETIME_MS} onDone={() => sonner.dismiss(id)} />,
    { id, duration: LIFETIME_MS, toasterId: toast.compact ? COMPACT : undefined },
  );
}

/** Shows toasts at the top of the app, or just under the back button of a screen that has one. */
export function Toasts({ clearBackButton }: { clearBackButton: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const offset = top + space.sm + (clearBackButton ? size.input : 0);
  useEffect(() => onToast(present), []);
  return (
    <TopLayer>
      <View style={styles.column}>
        <Toaster {...toaster} offset={offset} />
      </View>
    </TopLayer>
  );
}

/** The room that a screen keeps for compact toasts, so that they cover none of its controls. */
export function CompactToasts({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.slot, style]}>
      <Toaster {...toaster} id={COMPACT} positionerStyle={styles.flush} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    maxWidth: size.column,
    marginHorizontal: 'auto',
    pointerEvents: 'box-none',
  },
  slot: { height: size.target, pointerEvents: 'box-none' },
  flush: { top: 0, height: size.target },
});
