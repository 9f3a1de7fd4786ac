// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, type Language } from '../types/records';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The annotation makes a key that is missing from a language a type error.
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

export function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // Translations are rendered as text. Code that builds HTML escapes its own input.
  interpolation: { escapeValue: false },
});
