import { color, mix, select, smoothstep, step, unpremultiplyAlpha, varying } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import { CLOSE_RANGE_WIDTHS_KM } from '../globeLayer';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import {
  getCoverage,
  getFacingCosine,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { getSpriteCorner, paintOver } from '../shaders/sprites';
import {
  getArrivalScale,
  getClearanceRatio,
  getExpansion,
  getGlow,
  GLOW_RADIUS_RATIO,
} from './markerEffects';
import { CORE_RADIUS_RATIO } from './markerSet';
import type { MarkerNodes } from './MarkerTexture';

const BACKING_OPACITY = 0.5;
const FILL_OPACITY = 0.35;
const RIM_WIDTH_POINTS = 1.25;
const OUTLINE_WIDTH_POINTS = 0.6;
const MARGIN_POINTS = 1.25;
const MIN_GLOW_MAGNITUDE = 6;
const PLAYBACK_COLLAPSE_PROGRESS = 0.7;

/** Cores shrink to this in a cluster, and once past in playback, so that the map stays visible. */
const MIN_CORE_SCALE = 0.62;
const MIN_DOT_RADIUS_POINTS = { close: 2, far: 1.5 };

// Markers shrink at the very edge of the Earth, where they would stick out into space.
const LIMB_FACING_COSINE = 0.36;
const MIN_LIMB_SCALE = 0.45;

/** In playback, falls from 1 to 0 as the marker's rings fade; otherwise 1. */
function getRecency({ isPlayback, playbackProgress }: MarkerNodes): Node<'float'> {
  return select(
    isPlayback,
    smoothstep(PLAYBACK_COLLAPSE_PROGRESS, 1, playbackProgress).oneMinus(),
    1,
  );
}

/** A translucent disc with a bright rim and core, or only the core when it is collapsed. */
export function createMarkerShader(marker: MarkerNodes, uniforms: GlobeUniforms): OverlayShader {
  const clearanceRatio = getClearanceRatio(marker, uniforms);
  const recency = getRecency(marker);
  const expansion = getExpansion(clearanceRatio).mul(recency);
  const limbScale = mix(
    MIN_LIMB_SCALE,
    1,
    smoothstep(0, LIMB_FACING_COSINE, getFacingCosine(marker.position)),
  );
  const scale = getArrivalScale(marker).mul(limbScale);
  const fullRadius = marker.radius.mul(scale);
  const minDotRadius = mix(
    MIN_DOT_RADIUS_POINTS.close,
    MIN_DOT_RADIUS_POINTS.far,
    smoothstep(...CLOSE_RANGE_WIDTHS_KM, uniforms.viewWidthKm),
  );
  const coreScale = mix(MIN_CORE_SCALE, 1, clearanceRatio.mul(recency));
  const coreRadius = fullRadius
    .mul(CORE_RADIUS_RATIO)
    .mul(coreScale)
    .max(minDotRadius.mul(scale).mul(expansion.oneMinus()));
  const discRadius = mix(coreRadius, fullRadius, expansion);
  const glowAmount = step(MIN_GLOW_MAGNITUDE, marker.magnitude).mul(expansion);
  const opacity = getHorizonOpacity(marker.position);
  const spriteRadius = discRadius
    .mul(mix(1, GLOW_RADIUS_RATIO, glowAmount.sign()))
    .add(MARGIN_POINTS);
  const corner = getSpriteCorner().mul(spriteRadius).mul(opacity.mul(fullRadius).sign());

  const markerColor = varying(marker.color);
  const radius = varying(discRadius);
  const distance = varying(corner).length();
  const edgeDistance = distance.sub(radius);
  const discCoverage = getCoverage(edgeDistance, uniforms);
  const backingCoverage = getCoverage(edgeDistance.sub(OUTLINE_WIDTH_POINTS), uniforms);
  const rimCoverage = discCoverage.sub(getCoverage(edgeDistance.add(RIM_WIDTH_POINTS), uniforms));
  const coreCoverage = getCoverage(distance.sub(varying(coreRadius)), uniforms);
  const colorOpacity = discCoverage.mul(FILL_OPACITY).max(rimCoverage).max(coreCoverage);

  const glowOpacity = varying(glowAmount).mul(discCoverage.oneMinus());
  const glow = getGlow(markerColor, distance, radius).mul(glowOpacity);
  const backing = paintOver(
    glow,
    color(MAP_SHADOW_COLOR).rgb,
    backingCoverage.mul(BACKING_OPACITY),
  );
  const disc = paintOver(backing, markerColor, colorOpacity);

  return {
    vertexNode: offsetClipPosition(projectToClip(marker.position), corner, uniforms),
    fragmentNode: unpremultiplyAlpha(disc.mul(varying(opacity))),
  };
}
