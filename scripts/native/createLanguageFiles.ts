import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';

import { name as appName } from '../../app.json';
import type { OutputFile } from '../map/outputFile';

function createAndroidLocaleConfig(): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Generated from src/i18n/languages.ts by `npm run build:map`. -->',
    '<locale-config xmlns:android="http://schemas.android.com/apk/res/android">',
    ...LANGUAGE_CODES.map(language => `    <locale android:name="${language}" />`),
    '</locale-config>\n',
  ].join('\n');
}

/** Xcode compiles it to one .lproj directory a language, by which iOS knows the app's languages. */
function createIosStringCatalog(): string {
  const localizations = LANGUAGE_CODES.map(language => {
    const value = LANGUAGES[language].getStrings().app.locationPrompt;
    return [language, { stringUnit: { state: 'translated', value } }];
  });
  const strings = {
    NSLocationWhenInUseUsageDescription: {
      extractionState: 'manual',
      localizations: Object.fromEntries(localizations),
    },
  };
  return `${JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2)}\n`;
}

/** The files that put the app's languages in each system's per-app language setting. */
export function createLanguageFiles(): Record<'android' | 'ios', OutputFile & { content: string }> {
  return {
    android: {
      path: 'android/app/src/main/res/xml/locales_config.xml',
      content: createAndroidLocaleConfig(),
    },
    ios: { path: `ios/${appName}/InfoPlist.xcstrings`, content: createIosStringCatalog() },
  };
}
