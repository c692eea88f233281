import {
  attribute,
  color,
  float,
  mix,
  select,
  smoothstep,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import type { OverlayShader } from '../../shaders/overlayMesh';
import {
  getCoverage,
  getFacingCosine,
  offsetClipPosition,
  projectToClip,
} from '../../shaders/screenSpace';
import type { Cutaway } from '../Cutaway';
import { projectTangent, rotateLeft } from '../projectTangent';
import { LINE_STYLES, type LineStyle } from './lineStyles';
import { INT16_SCALE, LINE_KINDS, LINE_LENGTH_SCALE } from './lineVertices';

/** Between these scales, lines widen and their patterns appear. */
const CLOSE_RANGE_POINTS_PER_UNIT = [380, 720] as const;
/** Lines crowd together towards the limb, so they fade sooner than markers do. */
const LIMB_FADE_COSINES = [0.03, 0.38] as const;
const FAR_WIDTH_RATIO = 0.62;
const CASING_WIDTH_POINTS = 1.3;
const CASING_COLOR = vec3(0.016, 0.04, 0.086);
const MAX_MITER_RATIO = 1.6;
/** The outward normal of a tooth's flank, along and across the line. */
const TOOTH_FLANK_NORMAL = vec2(0.81, 0.59);

interface Stroke {
  halfWidthPoints: Node<'float'>;
  periodPoints: Node<'float'>;
  dashRatio: Node<'float'>;
  toothHeightPoints: Node<'float'>;
}

function selectStyle(
  kindNumber: Node<'float'>,
  pack: (style: LineStyle) => Node<'vec4'>,
): Node<'vec4'> {
  return LINE_KINDS.reduce<Node<'vec4'>>(
    (sum, kind, index) => sum.add(pack(LINE_STYLES[kind]).mul(float(kindNumber.equal(index + 1)))),
    vec4(0),
  );
}

/** Signed distance in points to the dash and the tooth at the middle of a period. */
function getPatternDistance(
  periods: Node<'float'>,
  acrossPoints: Node<'float'>,
  stroke: Stroke,
): Node<'float'> {
  const alongPoints = periods.fract().sub(0.5).abs().mul(stroke.periodPoints);
  const pastDashPoints = alongPoints.sub(stroke.dashRatio.mul(stroke.periodPoints).div(2)).max(0);
  const dashDistance = vec2(pastDashPoints, acrossPoints).length().sub(stroke.halfWidthPoints);
  const fromApex = vec2(alongPoints, acrossPoints.sub(stroke.toothHeightPoints));
  const toothDistance = fromApex.dot(TOOTH_FLANK_NORMAL).max(acrossPoints.negate());
  return dashDistance.min(toothDistance);
}

export function createLineShader(cutaway: Cutaway, uniforms: GlobeUniforms): OverlayShader {
  const positionAndKind = attribute('positionAndKind', 'vec4');
  const tangentAndDistance = attribute('tangentAndDistance', 'vec4');
  const position = positionAndKind.xyz.mul(LINE_LENGTH_SCALE);
  const side = positionAndKind.w.sign();
  const kindNumber = positionAndKind.w.abs().mul(INT16_SCALE).round();
  const tangent = tangentAndDistance.xyz;
  const distance = tangentAndDistance.w.mul(LINE_LENGTH_SCALE);

  const closeRatio = smoothstep(...CLOSE_RANGE_POINTS_PER_UNIT, uniforms.pointsPerUnit);
  const paint = varying(
    selectStyle(kindNumber, style => vec4(color(style.color).rgb, style.casingOpacity)),
  );
  const pattern = selectStyle(kindNumber, style =>
    vec4(style.periodPoints, style.dashRatio, style.toothHeightPoints, 0),
  );
  const weight = selectStyle(kindNumber, style =>
    vec4(style.widthPoints, style.farOpacity, style.closeOpacity, 0),
  );
  const halfWidthPoints = weight.x.mul(mix(FAR_WIDTH_RATIO, 1, closeRatio)).div(2);
  const toothHeightPoints = pattern.z.mul(closeRatio);
  const opacity = mix(weight.y, weight.z, closeRatio)
    .mul(smoothstep(...LIMB_FADE_COSINES, getFacingCosine(position)))
    .mul(cutaway.getLineOpacity(position));

  const clipPosition = projectToClip(position);
  const screenTangent = projectTangent(clipPosition, tangent.normalize(), uniforms);
  const miterRatio = tangent.length().reciprocal().min(MAX_MITER_RATIO);
  // An invisible ribbon has no width, so it costs no fragments.
  const extentPoints = halfWidthPoints
    .max(toothHeightPoints)
    .add(CASING_WIDTH_POINTS)
    .mul(opacity.sign());
  const acrossPoints = extentPoints.mul(side);
  const offsetPoints = rotateLeft(screenTangent.normalize()).mul(acrossPoints).mul(miterRatio);

  // The pattern's scale changes in half octaves, so dashes stay on their ground while zooming.
  const patternPointsPerUnit = uniforms.pointsPerUnit.log2().mul(2).round().div(2).exp2();
  const periodLength = pattern.x.div(patternPointsPerUnit);
  const distancePoints = getPatternDistance(
    varying(distance.div(periodLength)),
    varying(acrossPoints),
    {
      halfWidthPoints: varying(halfWidthPoints),
      periodPoints: varying(periodLength.mul(screenTangent.length())),
      dashRatio: varying(mix(1, pattern.y, closeRatio)),
      toothHeightPoints: varying(toothHeightPoints),
    },
  );

  const fillAlpha = getCoverage(distancePoints, uniforms);
  const casingAlpha = smoothstep(0, CASING_WIDTH_POINTS, distancePoints).oneMinus().mul(paint.a);
  const alpha = mix(casingAlpha, 1, fillAlpha);
  const fillRatio = select(alpha.greaterThan(0), fillAlpha.div(alpha), 0);
  return {
    vertexNode: offsetClipPosition(clipPosition, offsetPoints, uniforms),
    fragmentNode: vec4(mix(CASING_COLOR, paint.rgb, fillRatio), alpha.mul(varying(opacity))),
  };
}
