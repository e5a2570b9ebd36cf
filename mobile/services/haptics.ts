import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A browser could only buzz, and a phone without the hardware refuses: neither is worth an error. */
function feel(effect: () => Promise<void>): void {
  if (Platform.OS !== 'web') effect().catch(() => undefined);
}

export const haptics = {
  tap: (): void => feel(Haptics.selectionAsync),
  impact: (): void => feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void =>
    feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
