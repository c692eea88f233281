import {
  attribute,
  color,
  smoothstep,
  texture,
  unpremultiplyAlpha,
  varying,
  vec3,
  vec4,
} from 'three/tsl';
import type { Node, Texture } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { TRACE_ERROR_KM } from '@/domain/tectonics/boundaryPoint';
import { BOUNDARY_COLORS } from '@/theme/dataColors';

import { CLOSE_RANGE_WIDTHS_KM } from '../../globeLayer';
import type { GlobeUniforms } from '../../shaders/globeUniforms';
import type { OverlayShader } from '../../shaders/overlayMesh';
import { getHorizonOpacity, projectToClip } from '../../shaders/screenSpace';
import { paintOver } from '../../shaders/sprites';
import { FIELD_RADIUS_KM, FIELD_RANGE_KM } from './bandField';

const SOFT_EDGE_KM = 9;
const FILL_OPACITY = 0.06;
const HATCH_OPACITY = 0.24;
/** Measured along a parallel. */
const HATCH_PERIOD_POINTS = 7;
/** Of one hatch line, as a share of the period. */
const HATCH_HALF_WIDTH_RATIO = 0.065;
const SELECTION_GAIN = 0.9;
/** A band fills the closest view, so it is fainter there. */
const CLOSEST_VIEW = { widthKm: 60, opacity: 0.7 };
/** Bands fade out over this last share of the field's radius, which only a tilted view reaches. */
const FIELD_FADE_RATIOS = [0.7, 0.9] as const;

/** Antialiased lines at the half-integers of `phase`. Lines too dense to resolve fade out. */
function getHatchCoverage(phase: Node<'float'>): Node<'float'> {
  const phasePerPixel = phase.fwidth();
  const edgeDistance = phase.fract().sub(0.5).abs().sub(HATCH_HALF_WIDTH_RATIO);
  const coverage = edgeDistance.div(phasePerPixel).negate().add(0.5).saturate();
  return coverage.mul(smoothstep(0.35, 0.6, phasePerPixel).oneMinus());
}

/**
 * Draws the field of `computeBandField` on a grid from -1 to 1. A transform is hatched one way, a
 * divergent boundary the other way, and a convergent boundary both ways.
 */
export function createBandShader(
  field: Texture,
  basis: Node<'mat3'>,
  uniforms: GlobeUniforms,
): OverlayShader {
  const gridPosition = attribute('position', 'vec3').xy;
  const planePosition = gridPosition.mul(FIELD_RADIUS_KM / EARTH_RADIUS_KM);
  const worldPosition = basis.mul(vec3(planePosition, planePosition.lengthSq().oneMinus().sqrt()));
  const zoomOpacity = smoothstep(
    CLOSEST_VIEW.widthKm,
    CLOSE_RANGE_WIDTHS_KM[0],
    uniforms.viewWidthKm,
  )
    .mix(CLOSEST_VIEW.opacity, 1)
    .sub(smoothstep(...CLOSE_RANGE_WIDTHS_KM, uniforms.viewWidthKm));
  const opacity = smoothstep(...FIELD_FADE_RATIOS, gridPosition.length())
    .oneMinus()
    .mul(zoomOpacity)
    .mul(getHorizonOpacity(worldPosition));

  const distancesKm = texture(field, gridPosition.mul(0.5).add(0.5)).oneMinus().mul(FIELD_RANGE_KM);
  const bands = distancesKm.negate().add(TRACE_ERROR_KM).div(SOFT_EDGE_KM).saturate();
  const phase = varying(planePosition.mul(uniforms.patternPointsPerUnit).div(HATCH_PERIOD_POINTS));
  const risingHatch = getHatchCoverage(phase.x.sub(phase.y));
  const fallingHatch = getHatchCoverage(phase.x.add(phase.y));
  const opacities = vec3(risingHatch.add(fallingHatch).div(2), fallingHatch, risingHatch)
    .mul(HATCH_OPACITY - FILL_OPACITY)
    .add(FILL_OPACITY)
    .mul(bands.rgb)
    .mul(bands.a.mul(SELECTION_GAIN).add(1))
    .mul(varying(opacity));
  const convergent = paintOver(vec4(0), color(BOUNDARY_COLORS.convergent).rgb, opacities.x);
  const divergent = paintOver(convergent, color(BOUNDARY_COLORS.divergent).rgb, opacities.y);
  const transform = paintOver(divergent, color(BOUNDARY_COLORS.transform).rgb, opacities.z);

  return { vertexNode: projectToClip(worldPosition), fragmentNode: unpremultiplyAlpha(transform) };
}
