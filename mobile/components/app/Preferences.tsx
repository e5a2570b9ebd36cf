import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { deviceLanguage, i18n } from '@/locales/i18n';
import { matchLanguage, matchTheme } from '@/services/systemChrome';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/slices/preferences';
import { ThemeContext, themes } from '@/theme/useTheme';

/** Applies the chosen language and appearance, or the device's. */
export function Preferences({ children }: { children: ReactNode }): ReactNode {
  const preferences = useAppSelector(selectPreferences);
  const { appearance } = preferences;
  const language = preferences.language ?? deviceLanguage();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? system : appearance];

  useEffect(() => matchTheme(theme, appearance), [appearance, theme]);
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    matchLanguage(language);
  }, [language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
