import {
  cameraPosition,
  cameraWorldMatrix,
  exp2,
  mix,
  select,
  smoothstep,
  step,
  varying,
  vec2,
  vec4,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import { getCoverage, getHorizonOpacity, projectToClip } from '../shaders/screenSpace';
import { getSpriteCorner } from '../shaders/sprites';
import { getClearanceRatio, getExpansion } from './markerEffects';
import type { MarkerNodes } from './MarkerTexture';

const REFERENCE_MAGNITUDE = 8.8;
const REFERENCE_RADIUS_KM = 520;
const MAGNITUDES_PER_DOUBLING = 1.5;

/** From far away, rings still reach this many marker radii. */
const MIN_MARKER_RADIUS_RATIO = 4;

/** At close range, rings of their true size would leave the view at once. */
const MAX_RADIUS_POINTS = 160;

// The rings of a collapsed marker are small and faint, so that a swarm does not hide the map.
const COLLAPSED_MARKER_RADIUS_RATIO = 0.9;
const COLLAPSED_OPACITY = 0.22;

const RINGS = [
  { radiusRatio: 1, opacity: 0.9, widthPoints: 1.5 },
  { radiusRatio: 0.77, opacity: 0.55, widthPoints: 1.1 },
  { radiusRatio: 0.54, opacity: 0.3, widthPoints: 1 },
];
const FILL_OPACITY = 0.12;
const FADE_START_PROGRESS = 0.55;

/** A corner of a triangle that faces the camera and hides a ball of `radius` around `center`. */
function getBillboardCorner(center: Node<'vec3'>, radius: Node<'float'>): Node<'vec3'> {
  const lineOfSight = center.sub(cameraPosition);
  const cameraUp = cameraWorldMatrix.mul(vec4(0, 1, 0, 0)).xyz;
  const right = lineOfSight.cross(cameraUp).normalize();
  const up = right.cross(lineOfSight).normalize();
  const perspectiveGain = radius.div(lineOfSight.length()).pow2().oneMinus().max(0.1).inverseSqrt();
  const corner = getSpriteCorner().mul(radius).mul(perspectiveGain);
  return center.add(right.mul(corner.x)).add(up.mul(corner.y));
}

/**
 * Three rings that expand from an epicentre, in playback and when a new event pulses. Each
 * fragment is traced to the sphere, so the rings follow it with no geometry of their own.
 */
export function createRingShader(
  marker: MarkerNodes,
  pulseProgress: Node<'float'>,
  uniforms: GlobeUniforms,
): OverlayShader {
  const progress = select(marker.isPlayback, marker.playbackProgress, pulseProgress).saturate();
  const doublings = marker.magnitude.sub(REFERENCE_MAGNITUDE).div(MAGNITUDES_PER_DOUBLING);
  const unitsPerPoint = marker.position.distance(cameraPosition).div(uniforms.focalLength);
  const fullRadius = exp2(doublings)
    .mul(REFERENCE_RADIUS_KM / EARTH_RADIUS_KM)
    .min(unitsPerPoint.mul(MAX_RADIUS_POINTS))
    .max(marker.radius.mul(MIN_MARKER_RADIUS_RATIO).mul(unitsPerPoint));
  const collapsedRadius = marker.radius.mul(COLLAPSED_MARKER_RADIUS_RATIO).mul(unitsPerPoint);
  const expansion = getExpansion(getClearanceRatio(marker, uniforms));
  const finalRadius = mix(collapsedRadius, fullRadius, expansion);
  const fullOpacity = marker.magnitude.div(REFERENCE_MAGNITUDE).saturate().sqrt();
  const opacity = smoothstep(FADE_START_PROGRESS, 1, progress)
    .oneMinus()
    .mul(mix(COLLAPSED_OPACITY, fullOpacity, expansion))
    .mul(getHorizonOpacity(marker.position));
  const currentRadius = finalRadius.mul(progress.oneMinus().pow3().oneMinus()).mul(opacity.sign());
  const corner = getBillboardCorner(
    marker.position,
    currentRadius.add(unitsPerPoint.mul(2)).mul(currentRadius.sign()),
  );

  const epicenter = varying(marker.position);
  const outerRadius = varying(currentRadius);
  const ray = varying(corner).sub(cameraPosition).normalize();
  const nearestToOrigin = cameraPosition.sub(ray.mul(cameraPosition.dot(ray)));
  const squaredHalfChord = epicenter.lengthSq().sub(nearestToOrigin.lengthSq());
  const surfacePosition = nearestToOrigin.sub(ray.mul(squaredHalfChord.max(0).sqrt()));
  const distance = surfacePosition.distance(epicenter);
  const distancePerPoint = vec2(distance.dFdx(), distance.dFdy()).length().mul(uniforms.pixelRatio);

  const fillOpacity = distance
    .div(outerRadius)
    .pow4()
    .mul(step(distance, outerRadius))
    .mul(FILL_OPACITY);
  const ringsOpacity = RINGS.reduce((total: Node<'float'>, ring) => {
    const offsetPoints = distance.sub(outerRadius.mul(ring.radiusRatio)).div(distancePerPoint);
    const coverage = getCoverage(offsetPoints.abs().sub(ring.widthPoints / 2), uniforms);
    return total.max(coverage.mul(ring.opacity));
  }, fillOpacity);

  return {
    vertexNode: projectToClip(corner),
    fragmentNode: vec4(
      varying(marker.color),
      ringsOpacity.mul(varying(opacity)).mul(step(0, squaredHalfChord)),
    ),
  };
}
