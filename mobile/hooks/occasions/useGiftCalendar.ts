import { type CalendarEntry, giftCalendar } from '@gift-discovery/domain/calendar';

import { useCustom } from '@/hooks/occasions/useCustom';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';

/** The feasts show at once. Birthdays and plans join them as their lists arrive. */
export function useGiftCalendar(): CalendarEntry[] {
  const today = useToday();
  const [custom] = useCustom();
  const { data: events } = useList('events');
  const { data: relations } = useList('relations');
  return giftCalendar({ today, custom, events: events ?? [], relations: relations ?? [] });
}
