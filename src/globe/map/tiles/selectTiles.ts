import { toRadians } from '@/domain/math';

import { getFocalLength, NO_INSETS } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import { toWorldPosition } from '../../worldSpace';
import { getViewFrustum } from '../viewFrustum';
import type { AtlasTile } from './TileAtlas';
import {
  FINEST_LEVEL,
  getLevelWidth,
  LEVEL_FADE_TEXELS_PER_PIXEL,
  MAX_IMAGERY_PIXEL_RATIO,
  MAX_VECTOR_VIEW_WIDTH_KM,
} from './tileGrid';
import { getChildNodes, getRootNodes, getTileView, type TileNode } from './tileTree';

const MAX_TEXELS_PER_PIXEL = LEVEL_FADE_TEXELS_PER_PIXEL[1];

/** The geometric mean of both axes, at the edge nearest the equator, where it is lowest. */
function getTexelsPerUnit({ level, widestLatitude }: TileNode): number {
  return getLevelWidth(level) / (2 * Math.PI) / Math.sqrt(Math.cos(toRadians(widestLatitude)));
}

/** The image tiles that add detail to the view: relief, then imagery, each most central first. */
export function selectTiles(
  { camera, pose, viewport, viewWidthKm, terrainScale }: GlobeFrame,
  pixelRatio: number,
): AtlasTile[] {
  const frustum = getViewFrustum(camera, { ...viewport, insets: NO_INSETS });
  const focalPixels = getFocalLength(viewport) * Math.min(pixelRatio, MAX_IMAGERY_PIXEL_RATIO);

  function isTileNeeded(node: TileNode): boolean {
    const { distance, facingCosine } = getTileView(node, camera.position);
    const pixelsPerUnit = (focalPixels / distance) * Math.sqrt(facingCosine);
    return getTexelsPerUnit(node) < MAX_TEXELS_PER_PIXEL * pixelsPerUnit;
  }

  function collectNodes(nodes: readonly TileNode[]): TileNode[] {
    return nodes
      .filter(node => frustum.intersectsSphere(node.bounds) && isTileNeeded(node))
      .flatMap(node =>
        node.level < FINEST_LEVEL ? [node, ...collectNodes(getChildNodes(node))] : [node],
      );
  }

  const target = toWorldPosition(pose.target);
  const tiles = collectNodes(getRootNodes())
    .map(node => ({ node, distanceTiles: node.bounds.center.distanceTo(target) * 2 ** node.level }))
    .sort((first, second) => first.distanceTiles - second.distanceTiles)
    .map(({ node }) => node);
  const reliefTiles =
    viewWidthKm < MAX_VECTOR_VIEW_WIDTH_KM ? tiles.filter(tile => tile.level === FINEST_LEVEL) : [];
  // The flat vector map hides the imagery.
  const imageryTiles = terrainScale > 0 ? tiles : [];
  return [
    ...reliefTiles.map((tile): AtlasTile => ({ kind: 'relief', tile })),
    ...imageryTiles.map((tile): AtlasTile => ({ kind: 'imagery', tile })),
  ];
}
