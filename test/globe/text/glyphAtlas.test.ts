import { readdirSync, statSync } from 'node:fs';

import { loadGlyphAtlas } from '@/globe/text/glyphAtlas';
import { GLYPH_PAGE_WIDTH } from '@/globe/text/glyphPage';
import { LANGUAGE_CODES } from '@/i18n/languages';

import {
  listAreaNames,
  listGlobeStrings,
  listTownNames,
} from '../../../scripts/map/glyphs/labelTexts';
import { loadFont, readGlyphPages, readMapAsset } from './loadFont';

async function createAtlas() {
  const readBytes = jest.fn(async (path: string) => readMapAsset(path));
  const logError = jest.fn();
  const assetReader = { readBytes, readImage: jest.fn() };
  return {
    atlas: await loadGlyphAtlas({ assetReader, logError, requestFrame: jest.fn() }),
    readBytes,
    logError,
  };
}

describe('the glyph atlas', () => {
  it('holds only the page of the last language requested', async () => {
    const { atlas } = await createAtlas();
    await atlas.loadLanguage('ja');

    await atlas.loadLanguage('el');

    expect(['Lima', 'Αθήνα', '東京'].filter(name => atlas.font.canDrawText(name))).toEqual([
      'Lima',
      'Αθήνα',
    ]);
  });

  it('keeps the common glyphs when a language’s page fails to load', async () => {
    const { atlas, readBytes, logError } = await createAtlas();
    readBytes.mockRejectedValueOnce(new Error('Read failed'));

    await atlas.loadLanguage('ja');

    expect(atlas.font.canDrawText('Lima')).toBe(true);
    expect(logError).toHaveBeenCalledTimes(1);
  });
});

// After a change of strings, run the map build with `--only glyphs`.
describe('the bundled glyph pages', () => {
  it.each(LANGUAGE_CODES)(
    'draw the strings, countries, seas and 20,000 largest towns in %s',
    language => {
      const font = loadFont(language);
      const texts = [
        ...listGlobeStrings(language),
        ...listAreaNames(language),
        ...listTownNames(language, 20_000),
      ];

      expect(
        [...new Set(texts.join('').normalize())].filter(character => !font.canDrawText(character)),
      ).toEqual([]);
    },
  );

  it('hold no placeholder for a character that the fonts lack', () => {
    expect(loadFont().canDrawText('ر')).toBe(false);
  });

  it.each(LANGUAGE_CODES)('fit a texture 4096 texels high in %s', language => {
    const texelCount = readGlyphPages(language).reduce((sum, page) => sum + page.texels.length, 0);

    expect(texelCount / GLYPH_PAGE_WIDTH).toBeLessThanOrEqual(4096);
  });

  it('take at most 4 MB together', () => {
    const sizes = readdirSync('assets/map/glyphs').map(
      name => statSync(`assets/map/glyphs/${name}`).size,
    );

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(4e6);
  });
});
