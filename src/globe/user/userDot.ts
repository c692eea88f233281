import { Vector2, type Vector3 } from 'three/webgpu';

import type { GlobeFrame } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { getSolidMarkerRadiusPoints } from '../markers/solidMarkerShader';
import { isAboveHorizon, projectToScreen } from '../projectToScreen';
import { getSceneTraits } from '../sceneTraits';
import { toWorldPosition } from '../worldSpace';

/** The opaque part of the dot, without its halo. */
export const USER_DOT_RADIUS_POINTS = 6.25;

/** The world position of the user's dot, or null when it is not drawn. */
export function getUserDotPosition(
  { scene, userPosition }: GlobeContent,
  terrain: Terrain,
): Vector3 | null {
  return userPosition && getSceneTraits(scene).hasAnnotations
    ? toWorldPosition(userPosition, terrain.getRadius(userPosition))
    : null;
}

/**
 * How far the dot at `dotPosition` is moved on screen, with +y up, so that it covers no magnitude.
 * It stops at the edge of a solid marker, on the side where the user is.
 */
export function getUserDotOffset(
  dotPosition: Vector3,
  { selectedEvent, featuredEvent }: GlobeContent,
  frame: GlobeFrame,
  terrain: Pick<Terrain, 'getRadius'>,
): Vector2 {
  const origin = projectToScreen(dotPosition, frame);
  const center = origin.clone();
  for (const event of [featuredEvent, selectedEvent]) {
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
