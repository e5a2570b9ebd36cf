import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Agenda, JoinedEvent, OwnEvent } from '@/hooks/events/useAgenda';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { EventRow } from './EventRow';

const sections = ['upcoming', 'joined', 'past'] as const;

interface Line {
  event: OwnEvent | JoinedEvent;
  /** Set on the first line of a section. */
  opens?: (typeof sections)[number];
  isLast: boolean;
}

type AgendaListProps = { agenda?: Agenda } & Omit<FlashListProps<Line>, 'data' | 'renderItem'>;

/** One recycling list, drawn as a card for each section. */
export function AgendaList({ agenda, ...list }: AgendaListProps): ReactNode {
  const lines = sections.flatMap((section) =>
    (agenda?.[section] ?? []).map((event, place, events): Line => ({
      event,
      opens: place === 0 ? section : undefined,
      isLast: place === events.length - 1,
    })),
  );
  return (
    <FlashList
      {...list}
      data={lines}
      keyExtractor={({ event }) => event.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <AgendaLine {...item} />}
    />
  );
}

function AgendaLine({ event, opens, isLast }: Line): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={opens && styles.section}>
      {opens && <SectionHeader title={t(`events.${opens}`)} />}
      <View style={[styles.card, opens && styles.top, isLast && styles.bottom]}>
        {!opens && <View style={styles.divider} />}
        {'token' in event ? <JoinedRow event={event} /> : <OwnRow event={event} />}
      </View>
    </View>
  );
}

function OwnRow({ event }: { event: OwnEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { people, suggestionCount: count } = event;
  return (
    <EventRow
      event={event}
      detail={people.length > 1 ? t('events.people', { count: people.length }) : people[0]?.name}
      news={count > 0 ? t('events.suggestions', { count }) : undefined}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

function JoinedRow({ event }: { event: JoinedEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      detail={t('events.organizedBy', { name: event.ownerName })}
      onPress={() => navigation.navigate('SharedList', { token: event.token })}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.sm, paddingTop: space.sm },
  card: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, marginLeft: 64, marginRight: space.md, backgroundColor: colors.divider },
}));
