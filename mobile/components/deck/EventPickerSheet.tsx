import type { EventOutline } from '@gift-discovery/domain/api/events';
import { splitAtToday } from '@gift-discovery/domain/planning';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';
import { eventChosen } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch } from '@/store/hooks';
import { space } from '@/theme/metrics';

interface EventPickerSheetProps {
  onClose: () => void;
  onQuickIdea: () => void;
}

export function EventPickerSheet({ onClose, onQuickIdea }: EventPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function choose(eventId: string | null): void {
    dispatch(eventChosen(eventId));
    onClose();
  }

  return (
    <Sheet open onClose={onClose} title={t('deck.picker.title')}>
      <View style={styles.shortcuts}>
        <Button
          compact
          icon="add"
          label={t('deck.picker.newEvent')}
          style={styles.shortcut}
          onPress={() => {
            navigation.navigate('EventEditor');
            choose(null);
          }}
        />
        <Button
          compact
          variant="soft"
          icon="flash-outline"
          label={t('deck.quick.title')}
          style={styles.shortcut}
          onPress={onQuickIdea}
        />
      </View>
      <EventChoices onChoose={choose} />
    </Sheet>
  );
}

type Choice = EventOutline & { ownerName?: string };

const pastEventsOffered = 10;

function EventChoices({ onChoose }: { onChoose: (eventId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const events = useList('events');
  const memberships = useList('memberships');

  if (events.isLoading) return <SkeletonRows count={2} pictureSize={40} />;
  if (!events.data) return <ErrorState error={events.error} onRetry={events.refresh} />;

  const joined = (memberships.data ?? []).flatMap(({ event, ownerName }) =>
    event ? [{ ...event, ownerName }] : [],
  );
  const { upcoming, past } = splitAtToday<Choice>([...events.data, ...joined], today);
  if (upcoming.length + past.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('deck.picker.empty')}
        message={t('deck.picker.emptyHint')}
      />
    );
  }

  const section = (title: string, choices: Choice[]): ReactNode =>
    choices.length > 0 && (
      <View style={styles.section}>
        <SectionHeader title={title} />
        <ListGroup>
          {choices.map(({ ownerName: name, ...event }) => (
            <EventRow
              key={event.id}
              event={event}
              detail={name && t('deck.picker.organisedBy', { name })}
              onPress={() => onChoose(event.id)}
            />
          ))}
        </ListGroup>
      </View>
    );

  return (
    <>
      {section(t('deck.picker.upcoming'), upcoming)}
      {section(t('deck.picker.past'), past.slice(0, pastEventsOffered))}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: { flexGrow: 1 },
  section: { gap: space.sm },
});
