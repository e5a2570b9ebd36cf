import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toast as sonner, Toaster } from 'sonner-native';

import type { CompactToast } from '@/hooks/useCompactToast';
import { size } from '@/theme/metrics';

import { ToastCard } from './ToastCard';
import { toaster } from './Toasts';

const ID = 'compact';
const Latest = createContext<CompactToast | null>(null);

function LatestToast(): ReactNode {
  const latest = useContext(Latest);
  return latest?.toast && <ToastCard {...latest.toast} onDone={latest.dismiss} />;
}

/**
 * The room that a screen keeps for compact toasts, so that they cover none of its controls. One that
 * follows another only changes the words, which costs a swipe far less than a new toast would.
 */
export function CompactToasts({
  latest,
  style,
}: {
  latest: CompactToast;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { isShown } = latest;
  useEffect(() => {
    if (!isShown) return;
    sonner.custom(<LatestToast />, {
      id: ID,
      toasterId: ID,
      duration: Infinity,
      dismissible: false,
    });
    return () => void sonner.dismiss(ID);
  }, [isShown]);

  return (
    <View style={[styles.slot, style]}>
      <Latest value={latest}>
        <Toaster {...toaster} id={ID} positionerStyle={styles.flush} />
      </Latest>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: size.target, pointerEvents: 'box-none' },
  flush: { top: 0, height: size.target },
});
