// Hermes has no Intl.PluralRules, by which i18next selects a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { ENGLISH_STRINGS } from './en';
import { LANGUAGES } from './languages';
import type { Locale } from './locale';
import { createNumberFormatters } from './numberFormat';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}

/** Usable without React, so that a background check can write notification text. */
export const i18n = createInstance();

i18n.init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export function activateLocale(locale: Locale): void {
  const { language } = locale;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', LANGUAGES[language].getStrings());
  }
  // The built-in `{{count, number}}` would take its separators from the language, not the phone.
  const { formatNumber } = createNumberFormatters(locale);
  i18n.services.formatter?.add('number', value => formatNumber(value));
  i18n.changeLanguage(language);
}
