import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Tells a screen reader that the skeletons inside stand for something on its way. */
export function Loading(props: ViewProps): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}
