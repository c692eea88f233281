import {
  COMMON_PAGE_NAME,
  DOT_SYMBOL,
  getGlyphPagePath,
  normalizeLabelText,
  PIN_SYMBOL,
} from '@/globe/text/glyphPage';
import { LANGUAGE_CODES, type Language } from '@/i18n/languages';

import { createAssetFile, type OutputFile } from '../outputFile';
import { encodeGlyphPage } from './encodeGlyphPage';
import { listAreaNames, listGlobeStrings, listTownNames } from './labelTexts';
import { hasGlyph } from './renderGlyphField';

interface Repertoire {
  characters: Set<string>;
  pairs: Set<string>;
}

function getCharacterRange(first: string, last: string): string {
  const length = last.charCodeAt(0) - first.charCodeAt(0) + 1;
  return String.fromCharCode(...Array.from({ length }, (_, index) => first.charCodeAt(0) + index));
}

/** By ISO 15924 code: characters for formatted numbers and for the names that users type. */
const SCRIPT_CHARACTERS: Partial<Record<string, string>> = {
  Latn: `${getCharacterRange(' ', '~')}${getCharacterRange('À', 'ÿ')}ĞİŞ°·–−’`,
  Grek: getCharacterRange('Ά', 'ώ'),
  Jpan: `${getCharacterRange('ぁ', 'ん')}${getCharacterRange('ァ', 'ー')}、（）自宅実家会社学校職場父母`,
};
const SYMBOLS = [DOT_SYMBOL.character, PIN_SYMBOL.character];

/** A town name with a character that the fonts lack is not drawn. Any other text must be whole. */
function collectRepertoire(language: Language, townNames: readonly string[]): Repertoire {
  const requiredText = normalizeLabelText(
    [...listGlobeStrings(language), ...listAreaNames(language)].join(' '),
  ).replaceAll('\n', ' ');
  const missingCharacters = [...new Set(requiredText)].filter(character => !hasGlyph(character));
  if (missingCharacters.length > 0) {
    throw new Error(`FONT_FILES have no glyph for ${missingCharacters} of language ${language}`);
  }
  const text = `${requiredText} ${normalizeLabelText(townNames.join(' '))}`;
  const script = new Intl.Locale(language).maximize().script ?? '';
  const characters = [...new Set(text + (SCRIPT_CHARACTERS[script] ?? ''))];
  return {
    // The text layout steps by UTF-16 code unit.
    characters: new Set(characters.filter(character => character.length === 1).filter(hasGlyph)),
    pairs: new Set(
      Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2)),
    ),
  };
}

/** The common page, from English, and for each language a page of what it adds. */
export async function buildGlyphFiles(): Promise<OutputFile[]> {
  const englishNames = listTownNames('en');
  const common = collectRepertoire('en', englishNames);
  const commonPage = encodeGlyphPage([...common.characters, ...SYMBOLS], [...common.pairs]);
  return [
    createAssetFile(getGlyphPagePath(COMMON_PAGE_NAME), commonPage),
    ...LANGUAGE_CODES.map(language => {
      const townNames = listTownNames(language).filter(
        (name, index) => name !== englishNames[index],
      );
      const { characters, pairs } = collectRepertoire(language, townNames);
      const page = encodeGlyphPage(
        [...characters].filter(character => !common.characters.has(character)),
        [...pairs].filter(pair => !common.pairs.has(pair)),
      );
      return createAssetFile(getGlyphPagePath(language), page);
    }),
  ];
}
