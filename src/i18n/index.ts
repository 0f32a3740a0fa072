// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { Language } from '../api/generated/schema';
import * as de from './de';
import * as en from './en';

type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const resources: Record<Language, { translation: Translation }> = {
  en: { translation: { ...en } },
  de: { translation: { ...de } },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  initAsync: false,
  // React Native renders values as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
