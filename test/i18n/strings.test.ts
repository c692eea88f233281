import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/i18n/languages';

import { findUnusedKeys } from './findUnusedKeys';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** "{{count, number}}", "<strong>", "</strong>" or "<place/>". */
const PLACEHOLDER = /\{\{.*?\}\}|<\/?\w+\/?>/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
/** The code passes both values, and a translation takes one. */
const ALTERNATIVE_PLACEHOLDERS: Record<string, string> = { '{{tenThousands}}': '{{millions}}' };

function listEntries(value: string | object, key = ''): [string, string][] {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        listEntries(child, key ? `${key}.${name}` : name),
      );
}

function readTexts(language: Language) {
  return new Map(listEntries(LANGUAGES[language].getStrings()));
}

const englishTexts = readTexts('en');
const baseKeys = [...new Set([...englishTexts.keys()].map(key => key.replace(PLURAL_SUFFIX, '')))];

function getEnglishText(key: string) {
  return englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

/** One form for each CLDR plural category. i18next uses `_zero` for 0 in every language. */
function listExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return baseKeys.flatMap(key => {
    const zeroForms = englishTexts.has(`${key}_zero`) ? ['zero'] : [];
    return englishTexts.has(key)
      ? key
      : [...zeroForms, ...pluralCategories].map(form => `${key}_${form}`);
  });
}

/** Sorted. The forms for 0 and 1 may give their count in words. */
function listPlaceholders(key: string, text: string) {
  const placeholders = (text.match(PLACEHOLDER) ?? [])
    .map(placeholder => ALTERNATIVE_PLACEHOLDERS[placeholder] ?? placeholder)
    .filter(placeholder => placeholder !== COUNT_PLACEHOLDER || !/_(zero|one)$/.test(key));
  return [...new Set(placeholders)].sort().join(' ');
}

describe.each(LANGUAGE_CODES)('%s', language => {
  const texts = readTexts(language);
  const expectedKeys = listExpectedKeys(language);

  function findKeys(isMatch: (text: string, key: string) => boolean) {
    return [...texts].filter(([key, text]) => isMatch(text, key)).map(([key]) => key);
  }

  it('lacks no key or plural form', () => {
    expect(expectedKeys.filter(key => !texts.get(key))).toEqual([]);
  });

  it('has no extra key or plural form', () => {
    expect(findKeys((_text, key) => !expectedKeys.includes(key))).toEqual([]);
  });

  if (language === 'en') {
    it('has no unused key', () => {
      // Only scripts/native/createLanguageFiles.ts reads this one.
      expect(findUnusedKeys(baseKeys)).toEqual(['app.locationPrompt']);
    });

    it('has plural forms wherever it has a count', () => {
      expect(findKeys((text, key) => /\{\{count\b/.test(text) && !PLURAL_SUFFIX.test(key))).toEqual(
        [],
      );
    });

    it('formats each count as a number', () => {
      expect(findKeys(text => text.includes('{{count}}'))).toEqual([]);
    });

    // i18next's other formats take no account of the phone, or need an Intl class that Hermes lacks.
    it('uses no other format than number', () => {
      expect(findKeys(text => /\{\{\w+,(?! number\}\})/.test(text))).toEqual([]);
    });

    it('writes no magnitude with a fixed decimal separator', () => {
      expect(findKeys(text => /\bM\d\.\d/.test(text))).toEqual([]);
    });
  } else {
    it('has the placeholders, formats and tags of English', () => {
      const mismatches = [...texts]
        .map(([key, text]) => ({
          key,
          expected: listPlaceholders(key, getEnglishText(key)),
          received: listPlaceholders(key, text),
        }))
        .filter(({ expected, received }) => expected !== received);

      expect(mismatches).toEqual([]);
    });

    // Two lower-case words in a row tell a sentence from a name or an abbreviation.
    it('leaves no sentence in English', () => {
      const isSentence = (text: string) => /\b[a-z]+ [a-z]+\b/.test(text.replace(PLACEHOLDER, '_'));

      expect(findKeys((text, key) => text === getEnglishText(key) && isSentence(text))).toEqual([]);
    });
  }
});

describe('findUnusedKeys', () => {
  it.each([
    ["t('list.sort.newest')"],
    ["const order = 'newest'; t(`list.sort.${order}`)"],
    ["t('list.sort', { returnObjects: true }).newest"],
  ])('finds the key that %s does not select', sourceText => {
    const keys = ['list.sort.newest', 'list.sort.oldest'];

    expect(findUnusedKeys(keys, sourceText)).toEqual(['list.sort.oldest']);
  });
});
