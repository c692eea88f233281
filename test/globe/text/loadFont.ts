import { readFileSync } from 'node:fs';

import { Font } from '@/globe/text/Font';
import { COMMON_PAGE_NAME, getGlyphPagePath, parseGlyphPage } from '@/globe/text/glyphPage';

export function readMapAsset(path: string) {
  return new Uint8Array(readFileSync(`assets/map/${path}`)).buffer;
}

export function readGlyphPages(language: string) {
  return [COMMON_PAGE_NAME, language].map(name =>
    parseGlyphPage(readMapAsset(getGlyphPagePath(name))),
  );
}

export function loadFont(language = 'en') {
  return new Font(readGlyphPages(language));
}
