import { attribute, color, float, mix, smoothstep, varying } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import type { OverlayShader } from '../../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../../shaders/projectTangent';
import { getFacingCosine, offsetClipPosition, projectToClip } from '../../shaders/screenSpace';
import type { Cutaway } from '../Cutaway';
import { getDisplayedRadius } from '../terrain';
import { LINE_STYLES, type LineStyle } from './lineStyles';
import { INT16_SCALE, LINE_KINDS, LINE_LENGTH_SCALE } from './lineVertices';
import { CASING_WIDTH_POINTS, shadeStroke, type Stroke } from './strokeShader';

/** Between these scales, lines widen and their patterns appear. */
const CLOSE_RANGE_POINTS_PER_UNIT = [380, 720] as const;
/** Lines crowd together towards the limb, so they fade sooner than markers do. */
const LIMB_FADE_COSINES = [0.03, 0.38] as const;
/** Teeth shrink away as perspective brings them this close together. */
const TOOTH_FADE_PERIOD_POINTS = [5, 13] as const;
const FAR_WIDTH_RATIO = 0.62;
const MAX_MITER_RATIO = 1.6;

/** A vertex's style, as a sum over all kinds in which only its own kind has weight. */
function selectStyle(kindNumber: Node<'float'>): {
  color: Node<'vec3'>;
  getValue(property: Exclude<keyof LineStyle, 'color'>): Node<'float'>;
} {
  const options = LINE_KINDS.map((kind, index) => ({
    style: LINE_STYLES[kind],
    weight: float(kindNumber.equal(index + 1)),
  }));
  return {
    color: options
      .map(({ style, weight }) => color(style.color).rgb.mul(weight))
      .reduce((sum, term) => sum.add(term)),
    getValue: property =>
      options
        .map(({ style, weight }) => weight.mul(style[property]))
        .reduce((sum, term) => sum.add(term)),
  };
}

export function createLineShader(cutaway: Cutaway, uniforms: GlobeUniforms): OverlayShader {
  const positionAndKind = attribute('positionAndKind', 'vec4');
  const tangentAndDistance = attribute('tangentAndDistance', 'vec4');
  const direction = positionAndKind.xyz.normalize();
  const terrainHeight = positionAndKind.xyz.length().mul(LINE_LENGTH_SCALE).sub(1);
  const side = positionAndKind.w.sign();
  const kindNumber = positionAndKind.w.abs().mul(INT16_SCALE).round();
  const tangent = tangentAndDistance.xyz;
  const distance = tangentAndDistance.w.mul(LINE_LENGTH_SCALE);

  const closeRatio = smoothstep(...CLOSE_RANGE_POINTS_PER_UNIT, uniforms.pointsPerUnit);
  const style = selectStyle(kindNumber);
  const halfWidthPoints = style
    .getValue('widthPoints')
    .mul(mix(FAR_WIDTH_RATIO, 1, closeRatio))
    .div(2);
  const opacity = mix(style.getValue('farOpacity'), style.getValue('closeOpacity'), closeRatio)
    .mul(smoothstep(...LIMB_FADE_COSINES, getFacingCosine(direction)))
    .mul(cutaway.getLineOpacity(direction));

  const clipPosition = projectToClip(direction.mul(getDisplayedRadius(direction, terrainHeight)));
  const screenTangent = projectTangent(clipPosition, tangent.normalize(), uniforms);
  // The pattern's scale changes in half octaves, so dashes stay on their ground while zooming.
  const patternPointsPerUnit = uniforms.pointsPerUnit.log2().mul(2).round().div(2).exp2();
  const periodLength = style.getValue('periodPoints').div(patternPointsPerUnit);
  const periodPoints = periodLength.mul(screenTangent.length());
  const toothRatio = closeRatio.mul(smoothstep(...TOOTH_FADE_PERIOD_POINTS, periodPoints));
  const toothHeightPoints = style.getValue('toothHeightPoints').mul(toothRatio);

  const miterRatio = tangent.length().reciprocal().min(MAX_MITER_RATIO);
  // An invisible ribbon has no width, so it costs no fragments.
  const extentPoints = halfWidthPoints
    .max(toothHeightPoints)
    .add(CASING_WIDTH_POINTS)
    .mul(opacity.sign());
  const acrossPoints = extentPoints.mul(side);
  const offsetPoints = rotateLeft(screenTangent.normalize()).mul(acrossPoints).mul(miterRatio);

  const stroke: Stroke = {
    periods: varying(distance.div(periodLength)),
    acrossPoints: varying(acrossPoints),
    halfWidthPoints: varying(halfWidthPoints),
    periodPoints: varying(periodPoints),
    dashRatio: varying(mix(1, style.getValue('dashRatio'), closeRatio)),
    toothHeightPoints: varying(toothHeightPoints),
    color: varying(style.color),
    casingOpacity: varying(style.getValue('casingOpacity')),
    opacity: varying(opacity),
  };
  return {
    vertexNode: offsetClipPosition(clipPosition, offsetPoints, uniforms),
    fragmentNode: shadeStroke(stroke, uniforms),
  };
}
