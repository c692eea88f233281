import { float, varying, vec2, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { loadGlyphMetrics, type Glyph, type Rectangle } from '@/data/glyphMetrics';

import { selectByIndex } from '../shaders/selectByIndex';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { getGlyph } from '../text/layoutText';

const DIGITS = [...'0123456789'];
const MAX_TENTHS = 99;

/** Rectangles are (left, top, right, bottom). */
interface GlyphNodes {
  advanceEm: Node<'float'>;
  quadEm: Node<'vec4'>;
  uv: Node<'vec4'>;
}

function toVectorNode({ left, top, right, bottom }: Rectangle): Node<'vec4'> {
  return vec4(left, top, right, bottom);
}

function toGlyphNodes({ advanceEm, quadEm, uv }: Glyph): GlyphNodes {
  return { advanceEm: float(advanceEm), quadEm: toVectorNode(quadEm), uv: toVectorNode(uv) };
}

function getDigitNodes(digit: Node<'float'>): GlyphNodes {
  const glyphs = DIGITS.map(getGlyph).map(toGlyphNodes);
  const selectField = (getField: (glyph: GlyphNodes) => Node<'vec4'>): Node<'vec4'> =>
    varying(selectByIndex(digit, glyphs.map(getField)));
  return {
    advanceEm: selectField(glyph => vec4(glyph.advanceEm)).x,
    quadEm: selectField(glyph => glyph.quadEm),
    uv: selectField(glyph => glyph.uv),
  };
}

/** Distance in ems from `positionEm` to the outline of `magnitude`, centred, to one decimal. */
export function getMagnitudeTextDistanceEm(
  magnitude: Node<'float'>,
  positionEm: Node<'vec2'>,
  atlas: GlyphAtlas,
): Node<'float'> {
  const totalTenths = magnitude.mul(10).round().min(MAX_TENTHS).toInt();
  const units = getDigitNodes(float(totalTenths.div(10)));
  const point = toGlyphNodes(getGlyph('.'));
  const tenths = getDigitNodes(float(totalTenths.mod(10)));

  function getGlyphDistanceEm({ quadEm, uv }: GlyphNodes, penX: Node<'float'>): Node<'float'> {
    const fromPen = positionEm.sub(vec2(penX, -loadGlyphMetrics().capHeightEm / 2));
    const quadRatio = fromPen.sub(quadEm.xy).div(quadEm.zw.sub(quadEm.xy)).saturate();
    return atlas.getDistanceEm(uv.xy.add(uv.zw.sub(uv.xy).mul(quadRatio)));
  }

  const unitsX = units.advanceEm.add(point.advanceEm).add(tenths.advanceEm).div(-2);
  const pointX = unitsX.add(units.advanceEm);
  const tenthsX = pointX.add(point.advanceEm);
  return getGlyphDistanceEm(units, unitsX)
    .min(getGlyphDistanceEm(point, pointX))
    .min(getGlyphDistanceEm(tenths, tenthsX));
}
