import type { Vector3 } from 'three/webgpu';

import type { GlobeContent } from '../globeView.types';
import type { Terrain } from '../map/terrain';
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
