import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { errorText } from '@/locales/errorText';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error?: unknown;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Something could not be loaded: says why, which may be that the device is offline. */
export function ErrorState({ error, onRetry, style }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="amber"
      title={online ? t('common.loadFailed') : t('common.offline.title')}
      message={online ? errorText(error, t) : t('common.offline.hint')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      style={style}
    />
  );
}
