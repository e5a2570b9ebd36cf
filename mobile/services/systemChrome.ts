import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance, Theme } from '@/theme/useTheme';

/** Makes what the platform draws itself (keyboard, pickers, window) match the app. */
export function matchTheme(theme: Theme, appearance: Appearance): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(theme.colors.page);
}

/** Only a browser needs telling. */
export function matchLanguage(_language: string): void {}
