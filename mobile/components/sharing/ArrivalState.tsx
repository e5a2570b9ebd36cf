import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FormError } from '@/components/ui/FormError';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { Arrival } from '@/hooks/sharing/useArrival';

interface ArrivalStateProps {
  arrival: Exclude<Arrival, { stage: 'member' }>;
  onRetry: () => void;
}

/** What a link shows until its list does. */
export function ArrivalState({ arrival, onRetry }: ArrivalStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (arrival.stage) {
    case 'loading':
      return <SkeletonRows pictureSize={72} />;
    case 'failed':
      return <ErrorState error={arrival.error} onRetry={onRetry} />;
    case 'dead':
      return (
        <EmptyState
          icon="unlink-outline"
          tone="amber"
          title={t('errors.codes.invite_invalid')}
          message={t('sharing.arrival.deadHint')}
          action={{
            label: t('sharing.arrival.home'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
          }}
        />
      );
    case 'invited':
      return (
        <>
          <EmptyState
            icon="gift-outline"
            title={t('sharing.arrival.title')}
            message={t('sharing.arrival.notice')}
            action={{
              label: t('sharing.arrival.join'),
              busy: arrival.joining,
              onPress: arrival.join,
            }}
          />
          <FormError error={arrival.error} />
        </>
      );
  }
}
