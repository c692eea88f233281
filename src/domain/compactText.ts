/** Arabic and Persian keypads type these. The last hexadecimal digit of the code is the value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Lower case with ASCII digits, and no space or apostrophe between them, for parsing a number. */
export function toCompactText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/[\s'’]/g, '')
    .toLowerCase();
}
