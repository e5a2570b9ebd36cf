import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { askToRemind } from '@/services/reminders';
import { showToast } from '@/services/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { remindersSwitched } from '@/store/slices/calendarPrefsSlice';

/** The phone's permission is asked for when reminders are switched on, and never before. */
export function useReminderSwitch(): [boolean, (on: boolean) => Promise<void>] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.calendarPrefs.remindersOn);

  async function switchTo(on: boolean): Promise<void> {
    if (!on || (await askToRemind(t('events.reminders.label')))) {
      dispatch(remindersSwitched(on));
      return;
    }
    showToast({
      message: t('events.reminders.refused'),
      action: {
        label: t('events.reminders.openSettings'),
        onPress: () => void Linking.openSettings(),
      },
    });
  }

  return [isOn, switchTo];
}
