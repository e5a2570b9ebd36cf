import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnEvent } from '@/components/sharing/OwnEvent';
import { RowList } from '@/components/sharing/RowList';
import { awaitedRows, row } from '@/components/sharing/rows';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useList } from '@/hooks/useList';
import type { StackProps } from '@/navigation/routes';

export function EventDetail({ route, navigation }: StackProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const events = useList('events');
  const event = events.data?.find(({ id }) => id === route.params.eventId);
  if (event) return <OwnEvent key={event.id} event={event} />;

  const gone = (
    <EmptyState
      icon="calendar-outline"
      title={t('sharing.ideas.goneTitle')}
      action={{
        label: t('sharing.ideas.goneAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
      }}
    />
  );
  return (
    <Screen scroll={false} header={<ScreenHeader back title={t('common.tabs.Events')} />}>
      <RowList rows={events.data ? row('gone', gone) : awaitedRows(events)} sources={[events]} />
    </Screen>
  );
}
