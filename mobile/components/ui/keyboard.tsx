import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import { TextInput, type ScrollViewProps, type TextInputProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Room under the focused field for its error and the start of the next one. */
const CLEARANCE = 72;

export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A sheet rises above the keyboard only for its own kind of input. */
export function KeyboardInput(props: InputProps): ReactNode {
  const inSheet = useBottomSheetInternal(true) !== null;
  const Input = (inSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  return <Input {...props} />;
}
