import { StyleSheet } from 'react-native';

import type { TextScaler } from './scaleText';

const USUAL_FONT_SIZE = 16;

export const browserFontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** A browser leaves sizes in pixels alone, whatever font size its user chose. */
export const scaleText: TextScaler = (style, limits) => {
  const scale = Math.min(browserFontScale, limits?.maxFontSizeMultiplier ?? Infinity);
  if (scale === 1 || limits?.allowFontScaling === false) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
};
