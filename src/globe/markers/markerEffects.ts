import { select, smoothstep, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { MarkerNodes } from './MarkerTexture';

export const BACKING_COLOR = '#040A16';
export const GLOW_RADIUS_RATIO = 2.4;

const GLOW_OPACITY = 0.75;
const ARRIVAL_OVERSHOOT = 0.3;
const ARRIVAL_END_PROGRESS = 0.12;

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
