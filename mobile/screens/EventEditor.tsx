import type { GiftEvent } from '@gift-discovery/domain/api/events';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventFormPage } from '@/components/events/EventFormPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useList } from '@/hooks/useList';
import type { StackProps } from '@/navigation/routes';

export function EventEditor({ navigation, route }: StackProps<'EventEditor'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, prefill } = route.params ?? {};
  const events = useList('events', { skip: !eventId });
  const relations = useList('relations');
  const header = <ScreenHeader back title={t(eventId ? 'events.editor.edit' : 'events.add')} />;

  // The form keeps the event as it found it, so that no refresh takes typed text away.
  const [event, setEvent] = useState<GiftEvent>();
  const listed = events.data?.find(({ id }) => id === eventId);
  if (listed && !event) setEvent(listed);

  function leave(saved: GiftEvent): void {
    if (prefill && !eventId) navigation.replace('EventDetail', { eventId: saved.id });
    else if (navigation.canGoBack()) navigation.goBack();
    else showEvents();
  }

  function showEvents(): void {
    navigation.popTo('Tabs', { screen: 'Events' });
  }

  if (relations.data && (event || !eventId)) {
    return (
      <EventFormPage
        header={header}
        event={event}
        prefill={prefill}
        relations={relations.data}
        onSaved={leave}
        onDeleted={showEvents}
      />
    );
  }

  const failed = [events, relations].find(({ data, error }) => !data && error);
  return (
    <Screen header={header}>
      {failed ? (
        <ErrorState error={failed.error} onRetry={failed.refresh} />
      ) : events.isLoading || relations.isLoading ? (
        <SkeletonRows pictureSize={32} />
      ) : (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('events.editor.gone')}
          action={{ label: t('events.heading'), onPress: showEvents }}
        />
      )}
    </Screen>
  );
}
