const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const IN_WORD_PUNCTUATION = /[.'`‘’ʻʼ]/g;
const SEPARATORS = /[\s,;:!?"“”()/–—-]+/g;

/** Latin letters that have no Unicode decomposition. */
const ASCII_BY_LETTER: Record<string, string> = {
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
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => ASCII_BY_LETTER[letter]);
}

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return (NON_ASCII.test(lowerCaseText) ? removeAccents(lowerCaseText) : lowerCaseText)
    .replace(IN_WORD_PUNCTUATION, '')
    .replace(SEPARATORS, ' ')
    .trim();
}
