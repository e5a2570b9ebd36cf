import type { GiftEvent } from '@gift-discovery/domain/api/events';
import { linkedPeople, planNextYear } from '@gift-discovery/domain/planning';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCustom } from '@/hooks/occasions/useCustom';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';

export function PlanNextYearButton({ event }: { event: GiftEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [custom] = useCustom();
  const { data: relations = [] } = useList('relations');

  function openEditor(): void {
    const prefill = planNextYear(event, linkedPeople(event.relationIds, relations), custom, today);
    navigation.navigate('EventEditor', { prefill });
  }

  return (
    <Button variant="soft" icon="repeat" label={t('events.planNextYear')} onPress={openEditor} />
  );
}
