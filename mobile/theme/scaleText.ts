import type { StyleProp, TextProps, TextStyle } from 'react-native';

export type TextScaler = (
  style: StyleProp<TextStyle>,
  limits?: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>,
) => StyleProp<TextStyle>;

/** A phone applies the user's text size by itself. */
export const scaleText: TextScaler = (style) => style;
