import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { scaleText } from '@/theme/scaleText';
import { fonts, textVariants, type TextVariant } from '@/theme/type';
import { useTheme } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'bold';
  color?: ColorName;
  center?: boolean;
}

/** The colour of text and icons that name none. A coloured surface sets it for its content. */
export const InkContext = createContext<ColorName>('text');

export function Text({
  variant = 'body',
  weight,
  color,
  center,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const ink = useContext(InkContext);
  return (
    <NativeText
      {...rest}
      style={scaleText(
        [
          textVariants[variant],
          { color: colors[color ?? ink] },
          weight && { fontFamily: fonts[weight] },
          center && { textAlign: 'center' },
          style,
        ],
        rest,
      )}
    />
  );
}
