import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';

/** Shows only while the device is offline. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      role="status"
      icon="cloud-offline-outline"
      tone="amber"
      title={t('common.offline.title')}
      message={t('common.offline.queued')}
      style={style}
    />
  );
}
