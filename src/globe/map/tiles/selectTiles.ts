import { Sphere } from 'three/webgpu';

import { clamp, toRadians } from '@/domain/math';

import { getFocalLength, NO_INSETS } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import { toWorldPosition } from '../../worldSpace';
import { getViewFrustum } from '../viewFrustum';
import {
  FINEST_LEVEL,
  getColumnCount,
  getLevelWidth,
  LEVEL_FADE_TEXELS_PER_PIXEL,
  listTiles,
  MAX_IMAGERY_PIXEL_RATIO,
  TILE_LEVELS,
  type Tile,
} from './tileGrid';

interface TileNode extends Tile {
  bounds: Sphere;
  /** The geometric mean of both axes, at the edge nearest the equator, where it is lowest. */
  texelsPerUnit: number;
  children?: TileNode[];
}

const MAX_TEXELS_PER_PIXEL = LEVEL_FADE_TEXELS_PER_PIXEL[1];

function createTileNode(tile: Tile): TileNode {
  const halfSpan = 180 / getColumnCount(tile.level);
  const latitude = 90 - (2 * tile.row + 1) * halfSpan;
  const longitude = (2 * tile.column + 1) * halfSpan - 180;
  const widestLatitude = latitude - Math.sign(latitude) * halfSpan;
  const center = toWorldPosition({ latitude, longitude });
  const farthestCorner = toWorldPosition({
    latitude: widestLatitude,
    longitude: longitude + halfSpan,
  });
  const equatorTexelsPerUnit = getLevelWidth(tile.level) / (2 * Math.PI);
  return {
    ...tile,
    bounds: new Sphere(center, center.angleTo(farthestCorner)),
    texelsPerUnit: equatorTexelsPerUnit / Math.sqrt(Math.cos(toRadians(widestLatitude))),
  };
}

function createChildNodes({ level, column, row }: Tile): TileNode[] {
  return [2 * row, 2 * row + 1].flatMap(childRow =>
    [2 * column, 2 * column + 1].map(childColumn =>
      createTileNode({ level: level + 1, column: childColumn, row: childRow }),
    ),
  );
}

const ROOT_NODES = listTiles(TILE_LEVELS[0]).map(createTileNode);

/**
 * The tiles that add detail to the view, most central first. A tile is the same object in every
 * result, so it can serve as a key.
 */
export function selectTiles(
  { camera, pose, viewport }: Pick<GlobeFrame, 'camera' | 'pose' | 'viewport'>,
  pixelRatio: number,
): Tile[] {
  const frustum = getViewFrustum(camera, { ...viewport, insets: NO_INSETS });
  const focalPixels = getFocalLength(viewport) * Math.min(pixelRatio, MAX_IMAGERY_PIXEL_RATIO);
  const cameraRadius = camera.position.length();

  function isTileNeeded({ bounds, texelsPerUnit }: TileNode): boolean {
    const centerAngle = Math.acos(clamp(bounds.center.dot(camera.position) / cameraRadius, -1, 1));
    const nearestCosine = Math.cos(Math.max(0, centerAngle - bounds.radius));
    const distance = Math.sqrt(cameraRadius ** 2 + 1 - 2 * cameraRadius * nearestCosine);
    const facingCosine = Math.max(0, cameraRadius * nearestCosine - 1) / distance;
    const pixelsPerUnit = (focalPixels / distance) * Math.sqrt(facingCosine);
    return texelsPerUnit < MAX_TEXELS_PER_PIXEL * pixelsPerUnit && frustum.intersectsSphere(bounds);
  }

  function collectNodes(nodes: readonly TileNode[]): TileNode[] {
    return nodes.filter(isTileNeeded).flatMap(node => {
      node.children ??= node.level < FINEST_LEVEL ? createChildNodes(node) : [];
      return [node, ...collectNodes(node.children)];
    });
  }

  const target = toWorldPosition(pose.target);
  return collectNodes(ROOT_NODES)
    .map(node => ({ node, distanceTiles: node.bounds.center.distanceTo(target) * 2 ** node.level }))
    .sort((first, second) => first.distanceTiles - second.distanceTiles)
    .map(({ node }) => node);
}
