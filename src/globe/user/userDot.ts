import { Vector2, type Vector3 } from 'three/webgpu';

import { isInsideCircle } from '@/domain/geodesy';
import { getMarkerRadius } from '@/domain/magnitude';
import type { QuakeEvent } from '@/domain/quakeEvent';

import type { GlobeFrame } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { TerrainHeights } from '../markers/markerSet';
import { RING_DURATION_BASE_RADIUS } from '../markers/markerSet';
import { getSolidMarkerRadiusPoints } from '../markers/solidMarkerShader';
import { isAboveHorizon, projectToScreen } from '../projectToScreen';
import { getSceneTraits } from '../sceneTraits';
import { toWorldPosition } from '../worldSpace';

/** The opaque part of the dot, without its halo. */
export const USER_DOT_RADIUS_POINTS = 6.25;

/** A marker further from the user than this is clear of the dot, even on the whole globe. */
const MAX_OVERLAP_DISTANCE_KM = 1000;

/** The world position of the user's dot, or null when it is not drawn. */
export function getUserDotPosition(
  { scene, userPosition }: GlobeContent,
  terrain: TerrainHeights,
): Vector3 | null {
  return userPosition && getSceneTraits(scene).hasAnnotations
    ? toWorldPosition(userPosition, terrain.getRadius(userPosition))
    : null;
}

/** Playback's large events near the user that are drawn solid at the playhead. */
function getPassingEvents({ scene, userPosition }: GlobeContent): QuakeEvent[] {
  const { timeline } = getSceneTraits(scene);
  if (!timeline || !userPosition) {
    return [];
  }
  const surroundings = { center: userPosition, radiusKm: MAX_OVERLAP_DISTANCE_KM };
  // Reading the playhead blocks on the UI thread, so distant events are rejected first.
  const nearbyEvents = timeline.largeEvents.filter(event => isInsideCircle(event, surroundings));
  const playheadUtc = nearbyEvents.length > 0 ? timeline.playheadUtc.get() : 0;
  return nearbyEvents.filter(({ timeUtc, magnitude }) => {
    const durationMs =
      (timeline.ringDurationMs * getMarkerRadius(magnitude)) / RING_DURATION_BASE_RADIUS;
    return timeUtc <= playheadUtc && playheadUtc < timeUtc + durationMs;
  });
}

/**
 * How far the dot at `dotPosition` is moved on screen, with +y up, so that it covers no magnitude.
 * It stops at the edge of a solid marker, on the side where the user is.
 */
export function getUserDotOffset(
  dotPosition: Vector3,
  content: GlobeContent,
  frame: GlobeFrame,
  terrain: TerrainHeights,
): Vector2 {
  const { selectedEvent, featuredEvent } = content;
  const origin = projectToScreen(dotPosition, frame);
  const center = origin.clone();
  for (const event of [...getPassingEvents(content), featuredEvent, selectedEvent]) {
    const markerPosition = event && toWorldPosition(event, terrain.getRadius(event));
    if (markerPosition && isAboveHorizon(markerPosition, frame)) {
      const markerCenter = projectToScreen(markerPosition, frame);
      const markerRadius = getSolidMarkerRadiusPoints(event.magnitude, event === selectedEvent);
      const separation = center.equals(markerCenter)
        ? new Vector2(1, 0)
        : center.clone().sub(markerCenter);
      separation.clampLength(markerRadius + USER_DOT_RADIUS_POINTS, Infinity);
      center.addVectors(markerCenter, separation);
    }
  }
  return center.sub(origin);
}
