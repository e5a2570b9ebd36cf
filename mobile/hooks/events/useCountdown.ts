import { type Day, daysBetween } from '@gift-discovery/domain/days';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';
import { countdownText } from '@/utils/eventWording';

export function useCountdown(): (day: Day) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (day) => countdownText(t, daysBetween(today, day));
}
