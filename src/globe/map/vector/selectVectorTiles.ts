import { Sphere, type Quaternion, type Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { getViewWidthKm, NO_INSETS, type Viewport } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import type { Tile } from '../tiles/tileGrid';
import { getChildNodes, getRootNodes, getTileView, type TileNode } from '../tiles/tileTree';
import { getViewFrustum } from '../viewFrustum';

interface VisibleFineTile {
  tile: Tile;
  /** The cells in view, or null where the tile is so far away that the coarse level suffices. */
  cells: Tile[] | null;
}

export interface VisibleCoarseTile {
  tile: Tile;
  fineTiles: VisibleFineTile[];
}

export interface VectorSelection {
  tiles: VisibleCoarseTile[];
  viewport: Viewport;
  cameraPosition: Vector3;
  cameraRotation: Quaternion;
  /** In Earth radii. */
  maxTravel: number;
}

/** In a narrower view, the coarse level's simplification would exceed a point. */
const FINE_VIEW_WIDTH_KM = 640;
// A selection has a margin that covers the view until the camera has moved by this share of its
// distance, or turned by this angle.
const MAX_TRAVEL_RATIO = 0.05;
const MAX_TURN_RADIANS = 0.025;

export function selectVectorTiles({ camera, pose, viewport }: GlobeFrame): VectorSelection {
  const frustum = getViewFrustum(camera, { ...viewport, insets: NO_INSETS });
  const maxTravel = (MAX_TRAVEL_RATIO * pose.distanceKm) / EARTH_RADIUS_KM;
  const paddedBounds = new Sphere();

  function isVisible(node: TileNode): boolean {
    const { center, radius } = node.bounds;
    paddedBounds.center = center;
    paddedBounds.radius =
      radius + maxTravel + MAX_TURN_RADIANS * center.distanceTo(camera.position);
    return (
      frustum.intersectsSphere(paddedBounds) && getTileView(node, camera.position).facingCosine > 0
    );
  }

  function findVisibleCells(node: TileNode): TileNode[] {
    return getChildNodes(node).filter(isVisible).flatMap(getChildNodes).filter(isVisible);
  }

  function describeFineTile(tile: TileNode): VisibleFineTile {
    const distanceKm = getTileView(tile, camera.position).distance * EARTH_RADIUS_KM;
    const isClose = getViewWidthKm(distanceKm, viewport) < FINE_VIEW_WIDTH_KM;
    return { tile, cells: isClose ? findVisibleCells(tile) : null };
  }

  const tiles = getRootNodes()
    .filter(isVisible)
    .map(tile => ({
      tile,
      fineTiles: findVisibleCells(tile)
        .map(describeFineTile)
        .filter(({ cells }) => cells?.length !== 0),
    }))
    .filter(({ fineTiles }) => fineTiles.length > 0);
  return {
    tiles,
    viewport,
    cameraPosition: camera.position.clone(),
    cameraRotation: camera.quaternion.clone(),
    maxTravel,
  };
}

export function isViewCovered(
  selection: VectorSelection,
  { camera, viewport }: GlobeFrame,
): boolean {
  return (
    selection.viewport === viewport &&
    selection.cameraPosition.distanceTo(camera.position) < selection.maxTravel &&
    selection.cameraRotation.angleTo(camera.quaternion) < MAX_TURN_RADIANS
  );
}
