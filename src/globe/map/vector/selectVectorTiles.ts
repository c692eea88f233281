import { Sphere } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { getViewWidthKm, NO_INSETS } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import type { Tile } from '../tiles/tileGrid';
import { getChildNodes, getRootNodes, getTileView, type TileNode } from '../tiles/tileTree';
import { getViewFrustum } from '../viewFrustum';
import { createPaddedView, MAX_TURN_RADIANS, type PaddedView } from './paddedView';

interface VisibleFineTile {
  tile: Tile;
  /** The cells in view, or null where the tile is so far away that the coarse level suffices. */
  cells: Tile[] | null;
}

export interface VisibleCoarseTile {
  tile: Tile;
  fineTiles: VisibleFineTile[];
}

export interface VectorSelection extends PaddedView {
  tiles: VisibleCoarseTile[];
}

/** In a narrower view, the coarse level's simplification would exceed a point. */
const FINE_VIEW_WIDTH_KM = 640;

export function selectVectorTiles(frame: GlobeFrame): VectorSelection {
  const { camera, pose, viewport } = frame;
  const frustum = getViewFrustum(camera, { ...viewport, insets: NO_INSETS });
  const view = createPaddedView(frame, pose.distanceKm / EARTH_RADIUS_KM);
  const paddedBounds = new Sphere();

  function isVisible(node: TileNode): boolean {
    const { center, radius } = node.bounds;
    paddedBounds.center = center;
    paddedBounds.radius =
      radius + view.maxTravel + MAX_TURN_RADIANS * center.distanceTo(camera.position);
    return (
      frustum.intersectsSphere(paddedBounds) && getTileView(node, camera.position).facingCosine > 0
    );
  }

  function findVisibleCells(node: TileNode): TileNode[] {
    return getChildNodes(node).filter(isVisible).flatMap(getChildNodes).filter(isVisible);
  }

  function describeFineTile(tile: TileNode): VisibleFineTile {
    const distanceKm = getTileView(tile, camera.position).distance * EARTH_RADIUS_KM;
    const isClose = getViewWidthKm(distanceKm) < FINE_VIEW_WIDTH_KM;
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
  return { ...view, tiles };
}
