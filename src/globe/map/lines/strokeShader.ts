import { color, mix, smoothstep, vec2, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import { getCoverage } from '../../shaders/screenSpace';

/** A fragment's position on a line, and that line's look. */
export interface Stroke {
  /** Pattern periods from the start of the line. */
  periods: Node<'float'>;
  /** Positive to the left of the line. */
  acrossPoints: Node<'float'>;
  halfWidthPoints: Node<'float'>;
  periodPoints: Node<'float'>;
  dashRatio: Node<'float'>;
  toothHeightPoints: Node<'float'>;
  color: Node<'vec3'>;
  casingOpacity: Node<'float'>;
  opacity: Node<'float'>;
}

export const CASING_WIDTH_POINTS = 1.4;
/** The outward normal of a tooth's flank, along and across the line. */
const TOOTH_FLANK_NORMAL = vec2(0.81, 0.59);
const MIN_ALPHA = 1e-4;

/** Draws a dash and a tooth in the middle of each period, over a casing that has no gaps. */
export function shadeStroke(stroke: Stroke, uniforms: GlobeUniforms): Node<'vec4'> {
  const { acrossPoints, halfWidthPoints, periodPoints } = stroke;
  const alongPoints = stroke.periods.fract().sub(0.5).abs().mul(periodPoints);
  const pastDashPoints = alongPoints.sub(stroke.dashRatio.mul(periodPoints).div(2)).max(0);
  const dashDistance = vec2(pastDashPoints, acrossPoints).length().sub(halfWidthPoints);
  const fromApex = vec2(alongPoints, acrossPoints.sub(stroke.toothHeightPoints));
  const toothDistance = fromApex.dot(TOOTH_FLANK_NORMAL).max(acrossPoints.negate());
  const casingDistance = acrossPoints.abs().sub(halfWidthPoints);

  const fillAlpha = getCoverage(dashDistance.min(toothDistance), uniforms);
  const casingAlpha = smoothstep(0, CASING_WIDTH_POINTS, casingDistance)
    .oneMinus()
    .mul(stroke.casingOpacity);
  const alpha = mix(casingAlpha, 1, fillAlpha).max(MIN_ALPHA);
  const strokeColor = mix(color(MAP_SHADOW_COLOR).rgb, stroke.color, fillAlpha.div(alpha));
  return vec4(strokeColor, alpha.mul(stroke.opacity));
}
