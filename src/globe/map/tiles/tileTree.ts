import { Sphere, type Vector3 } from 'three/webgpu';

import { clamp } from '@/domain/math';

import { toWorldPosition } from '../../worldSpace';
import {
  getTileCenter,
  getTileSpanDegrees,
  listDescendants,
  listTiles,
  type Tile,
} from './tileGrid';

/** A tile of the one quadtree that every selection walks, so a node can serve as a key. */
export interface TileNode extends Tile {
  /** Its radius is the angle from the center to the farthest corner. */
  bounds: Sphere;
  /** The latitude of the edge nearest the equator. */
  widestLatitude: number;
  children?: TileNode[];
}

/** How the point of a tile that is nearest the camera is seen. */
interface TileView {
  /** In Earth radii. */
  distance: number;
  /** 1 from overhead, and 0 at the horizon and beyond. */
  facingCosine: number;
}

const ROOT_LEVEL = 1;

let rootNodes: TileNode[] | undefined;

function createTileNode(tile: Tile): TileNode {
  const halfSpan = getTileSpanDegrees(tile.level) / 2;
  const { latitude, longitude } = getTileCenter(tile);
  const widestLatitude = latitude - Math.sign(latitude) * halfSpan;
  const center = toWorldPosition({ latitude, longitude });
  const corner = toWorldPosition({ latitude: widestLatitude, longitude: longitude + halfSpan });
  return { ...tile, bounds: new Sphere(center, center.angleTo(corner)), widestLatitude };
}

export function getRootNodes(): TileNode[] {
  return (rootNodes ??= listTiles(ROOT_LEVEL).map(createTileNode));
}

export function getChildNodes(node: TileNode): TileNode[] {
  return (node.children ??= listDescendants(node, node.level + 1).map(createTileNode));
}

export function getTileView({ bounds }: TileNode, cameraPosition: Vector3): TileView {
  const cameraRadius = cameraPosition.length();
  const centerAngle = Math.acos(clamp(bounds.center.dot(cameraPosition) / cameraRadius, -1, 1));
  const nearestCosine = Math.cos(Math.max(0, centerAngle - bounds.radius));
  const distance = Math.sqrt(cameraRadius ** 2 + 1 - 2 * cameraRadius * nearestCosine);
  return { distance, facingCosine: Math.max(0, cameraRadius * nearestCosine - 1) / distance };
}
