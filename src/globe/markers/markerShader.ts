import { color, mix, select, smoothstep, step, unpremultiplyAlpha, varying } from 'three/tsl';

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
import { BACKING_COLOR, getArrivalScale, getGlow, GLOW_RADIUS_RATIO } from './markerEffects';
import { CORE_RADIUS_RATIO } from './markerStyle';
import type { MarkerNodes } from './MarkerTexture';

const BACKING_OPACITY = 0.5;
const FILL_OPACITY = 0.35;
const RIM_WIDTH_POINTS = 1.25;
const OUTLINE_WIDTH_POINTS = 0.6;
const MARGIN_POINTS = 1.25;
const MIN_GLOW_MAGNITUDE = 6;
const GLOW_STRENGTH = 0.7;

/** A marker grows from its core over this last share of the zoom that it needs. */
const EXPANSION_START_RATIO = 0.94;
const PLAYBACK_COLLAPSE_PROGRESS = 0.7;

/** A translucent disc with a bright rim and core, or only the core when it is collapsed. */
export function createMarkerShader(marker: MarkerNodes, uniforms: GlobeUniforms): OverlayShader {
  const center = projectToClip(marker.position);
  // Towards the horizon the surface is foreshortened, which crowds markers as zooming out does.
  const foreshortening = getFacingCosine(marker.position).max(0).sqrt();
  const localScale = uniforms.focalLength.div(center.w).mul(foreshortening);
  const expansion = select(
    marker.isPlayback,
    smoothstep(PLAYBACK_COLLAPSE_PROGRESS, 1, marker.playbackProgress).oneMinus(),
    smoothstep(EXPANSION_START_RATIO, 1, localScale.div(marker.collapseScale.max(1))),
  );
  const fullRadius = marker.radius.mul(getArrivalScale(marker));
  const coreRadius = fullRadius.mul(CORE_RADIUS_RATIO);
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

  const glowOpacity = varying(glowAmount).mul(GLOW_STRENGTH).mul(discCoverage.oneMinus());
  const glow = getGlow(markerColor, distance, radius).mul(glowOpacity);
  const backing = paintOver(glow, color(BACKING_COLOR).rgb, backingCoverage.mul(BACKING_OPACITY));
  const disc = paintOver(backing, markerColor, colorOpacity);

  return {
    vertexNode: offsetClipPosition(center, corner, uniforms),
    fragmentNode: unpremultiplyAlpha(disc.mul(varying(opacity))),
  };
}
