import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, style }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Made apart from `value`, so that a keystroke does not redraw it.
  const clearButton = (
    <IconButton
      variant="ghost"
      icon="close-circle"
      label={t('common.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextBox
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      style={[styles.search, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  search: { minHeight: 52, paddingRight: space.xs, backgroundColor: colors.card },
}));
