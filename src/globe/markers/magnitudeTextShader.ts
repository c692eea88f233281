import { float, varying, vec2 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeContent } from '../globeView.types';
import { createLookupTable, type TableCell } from '../shaders/lookupTable';
import type { Font, Rectangle } from '../text/Font';
import type { GlyphAtlas } from '../text/glyphAtlas';

const CHARACTERS = '0123456789.,';
const MAX_TENTHS = 99;

/** Rectangles are (left, top, right, bottom). */
interface GlyphNodes {
  advanceEm: Node<'float'>;
  quadEm: Node<'vec4'>;
  texels: Node<'vec4'>;
}

function toRectangleCell({ left, top, right, bottom }: Rectangle): TableCell {
  return [left, top, right, bottom];
}

function createGlyphTable(font: Font): (characterIndex: Node<'float'>) => GlyphNodes {
  const { glyphs } = font.layoutText(CHARACTERS, 'left', 0);
  const readCell = createLookupTable(
    glyphs.map(({ glyph: { advanceEm, quadEm, texels } }): TableCell[] => [
      [advanceEm, 0, 0, 0],
      toRectangleCell(quadEm),
      toRectangleCell(texels),
    ]),
  );
  return characterIndex => ({
    advanceEm: readCell(characterIndex, 0).x,
    quadEm: readCell(characterIndex, 1),
    texels: readCell(characterIndex, 2),
  });
}

/** The value of `separatorIndex` that draws `separator`. */
export function getSeparatorIndex(separator: GlobeContent['decimalSeparator']): number {
  return CHARACTERS.indexOf(separator);
}

/** Distance in ems from `positionEm` to the outline of `magnitude`, centred, to one decimal. */
export function getMagnitudeTextDistanceEm(
  magnitude: Node<'float'>,
  separatorIndex: Node<'float'>,
  positionEm: Node<'vec2'>,
  atlas: GlyphAtlas,
): Node<'float'> {
  const totalTenths = varying(magnitude).mul(10).round().min(MAX_TENTHS).toInt();
  const readGlyph = createGlyphTable(atlas.font);
  const units = readGlyph(float(totalTenths.div(10)));
  const separator = readGlyph(separatorIndex);
  const tenths = readGlyph(float(totalTenths.mod(10)));

  function getGlyphDistanceEm({ quadEm, texels }: GlyphNodes, penX: Node<'float'>): Node<'float'> {
    const fromPen = positionEm.sub(vec2(penX, -atlas.font.capHeightEm / 2));
    const quadRatio = fromPen.sub(quadEm.xy).div(quadEm.zw.sub(quadEm.xy)).saturate();
    return atlas.getDistanceEm(texels.xy.add(texels.zw.sub(texels.xy).mul(quadRatio)));
  }

  const unitsX = units.advanceEm.add(separator.advanceEm).add(tenths.advanceEm).div(-2);
  const separatorX = unitsX.add(units.advanceEm);
  const tenthsX = separatorX.add(separator.advanceEm);
  return getGlyphDistanceEm(units, unitsX)
    .min(getGlyphDistanceEm(separator, separatorX))
    .min(getGlyphDistanceEm(tenths, tenthsX));
}
