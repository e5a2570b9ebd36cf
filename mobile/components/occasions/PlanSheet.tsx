import type { Relation } from '@gift-discovery/domain/api/relations';
import type { Occasion } from '@gift-discovery/domain/occasions';
import { linkedPeople, proposePlan } from '@gift-discovery/domain/planning';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '@/components/relations/PeoplePicker';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { useCountdown } from '@/hooks/events/useCountdown';
import { useCustom } from '@/hooks/occasions/useCustom';
import { useDraftId } from '@/hooks/forms/useDraftId';
import { useFormat } from '@/hooks/useFormat';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';
import { useCreateEventMutation } from '@/store/api/eventsApi';
import { capitalize, proposedTitle } from '@/utils/eventWording';

import { OccasionIdeas } from './OccasionIdeas';

export interface PlanSubject {
  occasion: Occasion;
  person?: Relation | null;
}

/** Makes an event with no typing. Where the date is the user's to give, the editor asks for it. */
export function PlanSheet({
  subject: { occasion, person },
  onClose,
}: {
  subject: PlanSubject;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const countdownTo = useCountdown();
  const today = useToday();
  const [custom] = useCustom();
  const id = useDraftId();
  const { data: relations = [] } = useList('relations');
  const [chosenIds, setChosenIds] = useState(person ? [person.id] : []);
  const [create, creation] = useCreateEventMutation();

  const people = linkedPeople(chosenIds, relations);
  const title = proposedTitle(t, occasion, people);
  const { date, ...plan } = proposePlan(occasion, people, custom, today);
  const when = date
    ? `${capitalize(format.day(date, 'weekday'))} · ${countdownTo(date)}`
    : t('occasions.plan.pickDate');
  const budget = format.budget(plan.budgetMinCents, plan.budgetMaxCents);

  async function planIt(): Promise<void> {
    if (!date) {
      onClose();
      navigation.navigate('EventEditor', { prefill: { occasion, relationIds: plan.relationIds } });
      return;
    }
    const { data: event } = await create({ ...plan, id, title, date });
    if (!event) return;
    onClose();
    navigation.navigate('EventDetail', { eventId: event.id });
  }

  return (
    <Sheet
      open
      title={title}
      subtitle={`${when}\n${t('events.budget', { budget })}`}
      onClose={onClose}
      footer={
        <>
          <FormError error={creation.error} />
          <Button label={t('occasions.plan.action')} busy={creation.isLoading} onPress={planIt} />
        </>
      }
    >
      <PeoplePicker
        relations={relations}
        occasion={occasion}
        chosenIds={chosenIds}
        onChange={setChosenIds}
      />
      <OccasionIdeas occasion={occasion} relationship={people[0]?.relationship} />
    </Sheet>
  );
}
