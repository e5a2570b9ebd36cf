import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useReminderSwitch } from '@/hooks/events/useReminderSwitch';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const [isOn, switchTo] = useReminderSwitch();
  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('events.reminders.label')}
      subtitle={t('events.reminders.hint')}
      value={isOn}
      onChange={(on) => void switchTo(on)}
    />
  );
}
