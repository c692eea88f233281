import type { BoundingBox } from '@/domain/boundingBox';
import { wrapLongitude } from '@/domain/geodesy';
import type { Position } from '@/domain/mapFeatures';

import { roundTo } from '../roundTo';

/** A smaller island further than this from the rest of its region is left out of the box. */
const MAX_ISLAND_GAP_DEGREES = 3;
/** An island with at least this fraction of the largest one's extent is kept at any distance. */
const MAJOR_ISLAND_AREA_RATIO = 0.02;
/** Includes coastal earthquakes. */
const MARGIN_DEGREES = 0.3;
const BOX_DECIMALS = 1;

/** Longitudes are unwrapped, so `west` never exceeds `east`. */
interface Extent {
  west: number;
  south: number;
  east: number;
  north: number;
}

function mergeExtents(first: Extent, second: Extent): Extent {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

function getRingExtent(ring: readonly Position[]): Extent {
  return ring
    .map(([longitude, latitude]) => ({
      west: longitude,
      south: latitude,
      east: longitude,
      north: latitude,
    }))
    .reduce(mergeExtents);
}

function getArea({ west, south, east, north }: Extent): number {
  return (east - west) * (north - south);
}

function getGapDegrees(first: Extent, second: Extent): number {
  return Math.max(
    first.west - second.east,
    second.west - first.east,
    first.south - second.north,
    second.south - first.north,
  );
}

/** Shifts `extent` by a multiple of 360° to the side of the 180° meridian that `mainland` is on. */
function unwrapExtent(extent: Extent, mainland: Extent): Extent {
  const offset = 360 * Math.round(((mainland.west + mainland.east) / 2 - extent.west) / 360);
  return { ...extent, west: extent.west + offset, east: extent.east + offset };
}

function addNearbyIslands(extent: Extent, islands: readonly Extent[]): Extent {
  const nearby = islands.filter(island => getGapDegrees(extent, island) <= MAX_ISLAND_GAP_DEGREES);
  if (nearby.length === 0) {
    return extent;
  }
  const remaining = islands.filter(island => !nearby.includes(island));
  return addNearbyIslands(nearby.reduce(mergeExtents, extent), remaining);
}

/** The box around the land in `outerRings`, without small remote islands. */
export function getLandBox(outerRings: readonly (readonly Position[])[]): BoundingBox {
  const [mainland, ...others] = outerRings
    .map(getRingExtent)
    .sort((first, second) => getArea(second) - getArea(first));
  const islands = others.map(island => unwrapExtent(island, mainland));
  const majorExtent = islands
    .filter(island => getArea(island) >= MAJOR_ISLAND_AREA_RATIO * getArea(mainland))
    .reduce(mergeExtents, mainland);
  const { west, south, east, north } = addNearbyIslands(majorExtent, islands);
  return [
    roundTo(wrapLongitude(west - MARGIN_DEGREES), BOX_DECIMALS),
    roundTo(south - MARGIN_DEGREES, BOX_DECIMALS),
    roundTo(wrapLongitude(east + MARGIN_DEGREES), BOX_DECIMALS),
    roundTo(north + MARGIN_DEGREES, BOX_DECIMALS),
  ];
}
