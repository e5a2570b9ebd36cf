import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';

interface PickerBoxProps {
  icon?: IconName;
  choice?: string;
  placeholder: string;
  focused?: boolean;
  invalid?: boolean;
}

/** The face of a picker. The control around or over it is what a screen reader meets. */
export function PickerBox({ choice, placeholder, ...box }: PickerBoxProps): ReactNode {
  return (
    <InputBox aria-hidden {...box}>
      <Text color={choice ? 'text' : 'faint'} style={styles.choice}>
        {choice ?? placeholder}
      </Text>
      <Icon name="chevron-down" color="faint" />
    </InputBox>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, paddingVertical: space.sm } });
