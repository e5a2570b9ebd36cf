import { occasionsBySoonest } from '@gift-discovery/domain/calendar';
import type { Occasion } from '@gift-discovery/domain/occasions';
import { useTranslation } from 'react-i18next';

import { useCustom } from '@/hooks/occasions/useCustom';
import { useToday } from '@/hooks/useToday';

/** Every occasion for a picker, with what is coming soonest first. */
export function useOccasionOptions(): { value: Occasion; label: string }[] {
  const { t } = useTranslation();
  const today = useToday();
  const [custom] = useCustom();
  return occasionsBySoonest(custom, today).map((occasion) => ({
    value: occasion,
    label: t(`occasions.names.${occasion}`),
  }));
}
