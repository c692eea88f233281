import {
  attribute,
  color,
  float,
  mix,
  smoothstep,
  unpremultiplyAlpha,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import { createLookupTable, toColorCell, type TableCell } from '../../shaders/lookupTable';
import type { OverlayShader } from '../../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../../shaders/projectTangent';
import {
  getCoverage,
  getFacingCosine,
  offsetClipPosition,
  projectToClip,
} from '../../shaders/screenSpace';
import { paintOver } from '../../shaders/sprites';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import { LINE_STYLES, type LineStyle } from './lineStyles';
import { INT16_SCALE, KIND_NUMBER_RADIX, LINE_KINDS } from './lineVertices';

/** Between these scales, lines widen to the values of their style. */
const WIDENING_POINTS_PER_UNIT = [380, 720] as const;
const FAR_WIDTH_RATIO = 0.78;
/** Lines are foreshortened towards the limb, so they fade sooner than markers do. */
const LIMB_FADE_COSINES = [0.03, 0.38] as const;
/** Teeth shrink away as perspective brings them this close together. */
const TOOTH_FADE_PERIOD_POINTS = [4, 10] as const;
/** The outward normal of a tooth's flank, along and across the line. */
const TOOTH_FLANK_NORMAL = vec2(0.81, 0.59);
const MAX_MITER_RATIO = 1.6;
const CASING_WIDTH_POINTS = 1.4;

const SELECTION = { widthRatio: 1.7, whiteRatio: 0.6, glowWidthPoints: 8, glowOpacity: 0.2 };
const UNSELECTED_OPACITY = 0.55;

type StyleNodes = Record<Exclude<keyof LineStyle, 'color' | 'fadeWidthsKm'>, Node<'float'>> & {
  color: Node<'vec3'>;
  fadeWidthsKm: Node<'vec2'>;
};

function readStyle(kindIndex: Node<'float'>): StyleNodes {
  const rows = LINE_KINDS.map(kind => LINE_STYLES[kind]).map((style): TableCell[] => [
    toColorCell(style.color, style.casingOpacity),
    [style.widthPoints, style.strokeOffsetPoints, style.toothHeightPoints, style.periodPoints],
    [style.farOpacity, style.closeOpacity, ...style.fadeWidthsKm],
    [style.dashRatio, 0, 0, 0],
  ]);
  const readCell = createLookupTable(rows);
  const [paint, sizes, fades, dash] = rows[0].map((_, column) => readCell(kindIndex, column));
  return {
    color: paint.rgb,
    casingOpacity: paint.a,
    widthPoints: sizes.x,
    strokeOffsetPoints: sizes.y,
    toothHeightPoints: sizes.z,
    periodPoints: sizes.w,
    farOpacity: fades.x,
    closeOpacity: fades.y,
    fadeWidthsKm: fades.zw,
    dashRatio: dash.x,
  };
}

/** `selectedNumber` is the `boundaryNumber` of the lines to highlight, or -1. */
export function createLineShader(
  selectedNumber: Node<'float'>,
  terrain: Terrain,
  cutaway: Cutaway,
  uniforms: GlobeUniforms,
): OverlayShader {
  const directionAndCode = attribute('directionAndCode', 'vec4');
  const tangentAndDistance = attribute('tangentAndDistance', 'vec4');
  const direction = directionAndCode.xyz.normalize();
  const tangent = tangentAndDistance.xyz;
  const code = directionAndCode.w.abs().mul(INT16_SCALE).round();
  const style = readStyle(code.mod(KIND_NUMBER_RADIX).sub(1));
  const selection = float(code.div(KIND_NUMBER_RADIX).floor().equal(selectedNumber));
  const dimming = selectedNumber.step(0).sub(selection);

  const closeRatio = smoothstep(...WIDENING_POINTS_PER_UNIT, uniforms.pointsPerUnit);
  const scale = mix(FAR_WIDTH_RATIO, 1, closeRatio).mul(mix(1, SELECTION.widthRatio, selection));
  const halfWidth = style.widthPoints.mul(scale).div(2);
  const strokeOffset = style.strokeOffsetPoints.mul(scale);
  const opacity = mix(style.farOpacity, style.closeOpacity, closeRatio)
    .max(selection)
    .mul(mix(1, UNSELECTED_OPACITY, dimming))
    .mul(smoothstep(style.fadeWidthsKm.x, style.fadeWidthsKm.y, uniforms.viewWidthKm))
    .mul(smoothstep(...LIMB_FADE_COSINES, getFacingCosine(direction)))
    .mul(cutaway.getLineOpacity(direction));

  const clipPosition = projectToClip(direction.mul(terrain.getRadiusNode(direction)));
  const screenTangent = projectTangent(clipPosition, tangent.normalize(), uniforms);
  const periodLength = style.periodPoints.div(uniforms.patternPointsPerUnit);
  const period = periodLength.mul(screenTangent.length());
  const toothHeight = style.toothHeightPoints
    .mul(scale)
    .mul(smoothstep(...TOOTH_FADE_PERIOD_POINTS, period));

  // An invisible ribbon has no width, so it costs no fragments.
  const edgeOffset = halfWidth
    .add(strokeOffset)
    .max(toothHeight)
    .add(CASING_WIDTH_POINTS)
    .max(selection.mul(SELECTION.glowWidthPoints))
    .mul(opacity.sign())
    .mul(directionAndCode.w.sign());
  const miterRatio = tangent.length().reciprocal().min(MAX_MITER_RATIO);
  const vertexOffset = rotateLeft(screenTangent.normalize()).mul(edgeOffset).mul(miterRatio);

  // Lengths are in points. `along` is from the middle of a period, and `across` is to the left.
  const periodRatio = varying(tangentAndDistance.w.div(periodLength)).fract().sub(0.5).abs();
  const fragmentPeriod = varying(period);
  const along = periodRatio.mul(fragmentPeriod);
  const across = varying(edgeOffset);
  const strokeHalfWidth = varying(halfWidth);
  const acrossStroke = across.abs().sub(varying(strokeOffset));
  const pastDash = periodRatio
    .sub(varying(style.dashRatio.div(2)))
    .max(0)
    .mul(fragmentPeriod);
  const dashDistance = vec2(pastDash, acrossStroke).length().sub(strokeHalfWidth);
  // The last term keeps a tooth of no height out of a double line's gap.
  const toothDistance = vec2(along, across.sub(varying(toothHeight)))
    .dot(TOOTH_FLANK_NORMAL)
    .max(across.negate())
    .max(acrossStroke.negate());

  const glow = smoothstep(0.6, 1, across.abs().div(SELECTION.glowWidthPoints))
    .oneMinus()
    .mul(varying(selection.mul(SELECTION.glowOpacity)));
  const casingOpacity = smoothstep(0, CASING_WIDTH_POINTS, acrossStroke.sub(strokeHalfWidth))
    .oneMinus()
    .mul(varying(style.casingOpacity));
  const casing = paintOver(vec4(glow), color(MAP_SHADOW_COLOR).rgb, casingOpacity);
  const strokeColor = varying(mix(style.color, vec3(1), selection.mul(SELECTION.whiteRatio)));
  const line = paintOver(
    casing,
    strokeColor,
    getCoverage(dashDistance.min(toothDistance), uniforms),
  );

  return {
    vertexNode: offsetClipPosition(clipPosition, vertexOffset, uniforms),
    fragmentNode: unpremultiplyAlpha(line.mul(varying(opacity))),
  };
}
