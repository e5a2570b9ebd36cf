import type { GiftEvent } from '@gift-discovery/domain/api/events';
import { isPast, linkedPeople } from '@gift-discovery/domain/planning';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventHeader } from '@/components/events/EventHeader';
import { PlanNextYearButton } from '@/components/events/PlanNextYearButton';
import { SavedForPeople } from '@/components/favorites/SavedForPeople';
import { PartnerNote } from '@/components/products/PartnerNote';
import { IconButton } from '@/components/ui/IconButton';
import { useGiving } from '@/hooks/sharing/useGiving';
import { useInvite } from '@/hooks/sharing/useInvite';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/metrics';

import { BannerScreen } from './BannerScreen';
import { BoughtQuestion } from './BoughtQuestion';
import { EventActions } from './EventActions';
import { ideaRows } from './ideaRows';
import { InviteSheet } from './InviteSheet';
import { awaitedRows, row } from './rows';
import { useInboxRows } from './useInboxRows';

export function OwnEvent({ event }: { event: GiftEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const eventId = event.id;
  const { data: relations = [] } = useList('relations');
  const invite = useInvite(eventId);
  const ideas = useList('ideas', { id: eventId, poll: invite.isLive });
  const suggestions = useList('suggestions', { id: eventId, poll: invite.isLive });
  const inboxRows = useInboxRows('event', suggestions.data);
  const giving = useGiving();

  const rows = [
    ...row('actions', <EventActions eventId={eventId} onInvite={invite.open} />),
    ...row('next year', isPast(event, today) && <PlanNextYearButton event={event} />),
    ...inboxRows,
    ...(ideas.data
      ? ideaRows(t, ideas.data, { eventId, place: { eventId }, giving })
      : awaitedRows(ideas)),
    ...row(
      'saved',
      <View style={styles.sections}>
        <SavedForPeople event={event} />
        {Boolean(ideas.data?.length) && <PartnerNote />}
      </View>,
    ),
  ];

  return (
    <>
      <BannerScreen
        rows={rows}
        sources={[ideas, suggestions]}
        banner={
          <EventHeader
            event={event}
            people={linkedPeople(event.relationIds, relations)}
            trailing={
              <IconButton
                variant="onBrand"
                icon="create-outline"
                label={t('sharing.ideas.edit')}
                onPress={() => navigation.navigate('EventEditor', { eventId })}
              />
            }
          />
        }
      />
      <InviteSheet invite={invite} />
      <BoughtQuestion giving={giving} />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.md } });
