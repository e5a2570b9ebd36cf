import { useWindowDimensions, type ScaledSize } from 'react-native';

import { browserFontScale } from '@/theme/scaleText.web';

/** React Native for the web always reports a font scale of 1. */
export function useWindow(): ScaledSize {
  return { ...useWindowDimensions(), fontScale: browserFontScale };
}
