import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast as sonner, Toaster } from 'sonner-native';

import { onToast, TOAST_LIFETIME_MS, type ShownToast } from '@/services/toast';
import { size, space } from '@/theme/metrics';

import { TopLayer } from './overlays';
import { ToastCard } from './ToastCard';

const ID = 'wide';

export const toaster = {
  position: 'top-center',
  animation: { enter: FadeIn.duration(150), exit: FadeOut.duration(150) },
  // On iOS that overlay is modal: VoiceOver would reach nothing else for as long as a toast shows.
  fullWindowOverlay: false,
} as const;

/** The top holds one toast, which the next one replaces without moving. */
function present(toast: ShownToast): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  if (toast.compact) return;
  sonner.custom(<ToastCard {...toast} onDone={() => sonner.dismiss(ID)} />, {
    id: ID,
    duration: TOAST_LIFETIME_MS,
  });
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
});
