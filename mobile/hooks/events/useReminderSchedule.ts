import { giftCalendar } from '@gift-discovery/domain/calendar';
import type { Day } from '@gift-discovery/domain/days';
import { planReminders } from '@gift-discovery/domain/reminders';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustom } from '@/hooks/occasions/useCustom';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';
import { replaceReminders } from '@/services/reminders';
import { showToast } from '@/services/toast';
import { useAppSelector } from '@/store/hooks';
import { selectIsRestored } from '@/store/slices/session';
import { countdownText } from '@/utils/eventWording';

/**
 * Keeps the phone's scheduled reminders equal to the user's dates. Signing out and deleting reset
 * the switch, which clears them, so this is mounted at the root and not behind sign-in.
 */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const today = useToday();
  // As text, so that a list fetched again with the same dates reschedules nothing.
  const dates = useDatesToRemember()?.join(' ');

  useEffect(() => {
    if (dates === undefined) return;
    const reminders = planReminders(dates.split(' ').filter(Boolean), new Date());
    replaceReminders(
      reminders.map(({ at, daysAhead }) => ({
        at,
        title: t('events.reminders.title'),
        body: t('events.reminders.body', { countdown: countdownText(t, daysAhead) }),
      })),
    ).catch(() => showToast({ message: t('events.reminders.failed'), tone: 'error' }));
  }, [dates, t, today]);
}

/** Own and joined events, and birthdays with no event. Undefined while they are not known yet. */
function useDatesToRemember(): Day[] | undefined {
  const isRestored = useAppSelector(selectIsRestored);
  const skip = !useAppSelector((state) => state.calendarPrefs.remindersOn);
  const today = useToday();
  const [custom] = useCustom();
  const { data: events } = useList('events', { skip });
  const { data: relations } = useList('relations', { skip });
  const { data: memberships = [] } = useList('memberships', { skip });

  if (!isRestored) return undefined;
  if (skip) return [];
  if (!events || !relations) return undefined;

  const joined = memberships.flatMap(({ event }) => event ?? []);
  const birthdays = giftCalendar({ today, custom, events, relations }).filter(
    ({ person, event }) => person && !event,
  );
  return [...events, ...joined, ...birthdays].map(({ date }) => date);
}
