import { languages, type Language } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemindersRow } from '@/components/events/RemindersRow';
import { canRemind } from '@/services/reminders';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, selectPreferences } from '@/store/slices/preferences';
import { appearances } from '@/theme/useTheme';

import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';

/** Each in its own language, so that it can be found from any other. */
const languageNames: Record<Language, string> = { fr: 'Français', nl: 'Nederlands', en: 'English' };
const appearanceIcons = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <SettingsGroup title={t('settings.groups.preferences')}>
      <ChoiceRow<Language | null>
        icon="language-outline"
        title={t('settings.language')}
        value={preferences.language}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
        choices={[
          { value: null, label: t('settings.appearances.system'), icon: appearanceIcons.system },
          ...languages.map((value) => ({
            value,
            label: languageNames[value],
            icon: 'chatbubble-outline' as const,
          })),
        ]}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.appearance')}
        value={preferences.appearance}
        onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
        choices={appearances.map((value) => ({
          value,
          label: t(`settings.appearances.${value}`),
          icon: appearanceIcons[value],
        }))}
      />
      {canRemind && <RemindersRow />}
    </SettingsGroup>
  );
}
