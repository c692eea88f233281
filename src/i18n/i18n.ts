import { createInstance } from 'i18next';

import { ENGLISH_STRINGS } from './englishStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}

/** Ready at import, so that a background check can write notification text without React. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_STRINGS } },
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
