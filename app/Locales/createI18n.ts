import 'intl-pluralrules';

import type { Locale } from '@Domain/Settings/settings';
import { createInstance, type i18n } from 'i18next';

import de from './de.json';
import en from './en.json';
import uk from './uk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language is named in itself. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  uk: 'Українська',
  de: 'Deutsch',
};

/** Relies on the polyfill above: Hermes has no Intl.PluralRules, which Ukrainian plurals need. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { en: { translation: en }, de: { translation: de }, uk: { translation: uk } },
  });
  // Ukrainian writes a date in lower case after a colon: `{{date, lowercase}}`.
  instance.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
  return instance;
}
