import { useState, type ReactNode, type Ref } from 'react';
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native';

import { size, space } from '@/theme/metrics';
import { scaleText } from '@/theme/scaleText';
import { fonts } from '@/theme/type';
import { themedStyles, useTheme } from '@/theme/useTheme';

import type { IconName } from './Icon';
import { InputBox } from './InputBox';
import { KeyboardInput } from './keyboard';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextBox({
  label,
  icon,
  invalid,
  trailing,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <InputBox icon={icon} focused={focused} invalid={invalid} style={style}>
      <KeyboardInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.faint}
        cursorColor={colors.brand}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={scaleText([styles.input, input.multiline && styles.paragraph])}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  paragraph: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
}));
