import { select, smoothstep, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import { getFacingCosine, projectToClip } from '../shaders/screenSpace';
import type { MarkerNodes } from './MarkerTexture';

export const GLOW_RADIUS_RATIO = 2.4;

const GLOW_OPACITY = 0.5;
const ARRIVAL_OVERSHOOT = 0.3;
const ARRIVAL_END_PROGRESS = 0.12;

/** A marker grows from its core over this last share of the zoom that it needs. */
const EXPANSION_START_RATIO = 0.94;

/** The zoom at the marker as a share of its collapse scale, at most 1. */
export function getClearanceRatio(marker: MarkerNodes, uniforms: GlobeUniforms): Node<'float'> {
  // Towards the horizon the surface is foreshortened, so markers overlap as when zooming out.
  const foreshortening = getFacingCosine(marker.position).max(0).sqrt();
  const localScale = uniforms.focalLength.div(projectToClip(marker.position).w).mul(foreshortening);
  return localScale.div(marker.collapseScale).saturate();
}

/** 0 for a marker that shows only its core, and 1 for a full one. */
export function getExpansion(clearanceRatio: Node<'float'>): Node<'float'> {
  return smoothstep(EXPANSION_START_RATIO, 1, clearanceRatio);
}

/** Premultiplied light around a marker of `radius`, at `distance` from its centre. */
export function getGlow(
  color: Node<'vec3'>,
  distance: Node<'float'>,
  radius: Node<'float'>,
): Node<'vec4'> {
  const falloff = smoothstep(0, GLOW_RADIUS_RATIO, distance.div(radius)).oneMinus();
  return vec4(color, 1).mul(falloff.mul(GLOW_OPACITY));
}

/** In playback a marker has no size before its event, then arrives enlarged and settles to 1. */
export function getArrivalScale({ isPlayback, playbackProgress }: MarkerNodes): Node<'float'> {
  const overshoot = smoothstep(0, ARRIVAL_END_PROGRESS, playbackProgress)
    .oneMinus()
    .mul(ARRIVAL_OVERSHOOT);
  return select(isPlayback, playbackProgress.step(0).mul(overshoot.add(1)), 1);
}
