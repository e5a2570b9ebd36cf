import type { CalendarEntry } from '@gift-discovery/domain/calendar';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '@/hooks/events/useCountdown';
import { useFormat } from '@/hooks/useFormat';
import { proposedTitle } from '@/utils/eventWording';

export interface EntryWording {
  title: string;
  date: string;
  countdown: string;
  /** All of it, for a screen reader. */
  label: string;
}

export function useEntryWording({ occasion, person, date, event }: CalendarEntry): EntryWording {
  const { t } = useTranslation();
  const format = useFormat();
  const countdown = useCountdown()(date);
  const title = proposedTitle(t, occasion, person ? [person] : []);
  const facts = [title, format.day(date, 'dayMonth'), countdown, event && t('occasions.planned')];
  return {
    title,
    date: format.day(date, 'short'),
    countdown,
    label: facts.filter(Boolean).join(', '),
  };
}
