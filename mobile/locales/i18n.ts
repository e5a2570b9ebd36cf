// Hermes has no Intl.PluralRules, and i18next looks for it as soon as it loads.
import './pluralRules';

import { languages, type Language } from '@gift-discovery/domain/vocabulary';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    languages.filter((language) => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr }, nl: { translation: nl } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows every value as text. A name such as "$t(x)" or "{{x}}" must stay as it was typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
