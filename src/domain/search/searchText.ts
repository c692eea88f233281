import { findPartitionIndex } from '../math';

const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const IN_WORD_PUNCTUATION = /[.'`‘’ʻʼ]/g;
const SEPARATORS = /[\s,;:!?"“”()/&、。・–—-]+/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Letter variants that have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ə: 'e',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter])
    .replace(HIRAGANA, kana => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));
}

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return (NON_ASCII.test(lowerCaseText) ? foldLetters(lowerCaseText) : lowerCaseText)
    .replace(IN_WORD_PUNCTUATION, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** The length of the start of `name` that `query` spells, or else the whole length. */
export function getTypedLength(name: string, query: string): number {
  const normalizedQuery = normalizeSearchText(query);
  if (!normalizeSearchText(name).startsWith(normalizedQuery)) {
    return name.length;
  }
  return findPartitionIndex(
    name.length,
    length => normalizeSearchText(name.slice(0, length + 1)).length <= normalizedQuery.length,
  );
}
