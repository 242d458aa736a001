// Hermes has no Intl.PluralRules. The polyfill needs Intl.Locale, which Hermes also lacks, only
// for a tag that its data does not list, so pass i18next no tag other than those in LANGUAGES.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@domain/catalog';
import { enTranslation } from './en';
import { ptBrTranslation } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enTranslation };
  }
}

export function getLocaleLanguage(locale: Locale): Language {
  return locale.languageCode === 'pt' ? 'pt-BR' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: enTranslation }, 'pt-BR': { translation: ptBrTranslation } },
  lng: getLocaleLanguage(getLocales()[0]),
  fallbackLng: 'en',
  initAsync: false,
  // Text components render no HTML, so escaping would show entities such as &amp; in names.
  interpolation: { escapeValue: false },
});
