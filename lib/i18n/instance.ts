// Hermes has no Intl.PluralRules, and without it i18next silently uses only "one" and "other".
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { sr } from './locales/sr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  resources: { en: { translation: en }, sr: { translation: sr } },
  initAsync: false,
  // The output is native text, not HTML.
  interpolation: { escapeValue: false },
});
