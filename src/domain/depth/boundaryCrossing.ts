import { getBearingDegrees, getDistanceKm, type Coordinates } from '../geodesy';
import type { Position } from '../mapFeatures';
import { toDegrees, toRadians } from '../math';
import { toCoordinates, type PlateBoundary } from '../tectonics/boundaryLines';

/** The strike is averaged over this distance on either side, which smooths ridge offsets. */
const STRIKE_RADIUS_KM = 250;

/** A subduction zone extends this far from its trench, past the volcanic arc. */
const SUBDUCTION_ZONE_WIDTH_KM = 500;
const MAX_DIP_DEVIATION_DEGREES = 30;
/** A point this near a trench is in its zone on either side. */
const TRENCH_HALF_WIDTH_KM = 100;

export interface Subduction {
  subductingPlateId: string;
  /** Bearing towards which the plate sinks; perpendicular to the strike. */
  dipDirectionDegrees: number;
}

/** A point on a plate boundary, through which a slice is cut. */
export interface BoundaryCrossing {
  boundaryId: string;
  point: Coordinates;
  /** The boundary's trend, in (-90, 90], so a view along it has west on the left. */
  strikeDegrees: number;
  /** Null except at a trench. */
  subduction: Subduction | null;
}

interface BoundaryVertex {
  boundary: PlateBoundary;
  index: number;
  distanceKm: number;
}

function findNearestVertex(boundary: PlateBoundary, target: Coordinates): BoundaryVertex {
  const distancesKm = boundary.coordinates.map(position =>
    getDistanceKm(target, toCoordinates(position)),
  );
  const distanceKm = Math.min(...distancesKm);
  return { boundary, index: distancesKm.indexOf(distanceKm), distanceKm };
}

/** The principal axis of `positions` around `point`. Doubling each bearing makes opposites add up. */
function getStrikeDegrees(positions: readonly Position[], point: Coordinates): number {
  let sineSum = 0;
  let cosineSum = 0;
  for (const vertex of positions.map(toCoordinates)) {
    const distanceKm = getDistanceKm(point, vertex);
    if (distanceKm <= STRIKE_RADIUS_KM) {
      const doubledBearing = 2 * toRadians(getBearingDegrees(point, vertex));
      sineSum += distanceKm * Math.sin(doubledBearing);
      cosineSum += distanceKm * Math.cos(doubledBearing);
    }
  }
  return toDegrees(Math.atan2(sineSum, cosineSum)) / 2;
}

function getSubduction(
  { boundary, index }: BoundaryVertex,
  strikeDegrees: number,
): Subduction | null {
  const { coordinates, subductingSide } = boundary;
  if (subductingSide === null) {
    return null;
  }
  const segmentIndex = Math.min(index, coordinates.length - 2);
  const segmentBearingDegrees = getBearingDegrees(
    toCoordinates(coordinates[segmentIndex]),
    toCoordinates(coordinates[segmentIndex + 1]),
  );
  const isSegmentAlongStrike = Math.cos(toRadians(segmentBearingDegrees - strikeDegrees)) > 0;
  const isLeftPlateSubducting = subductingSide === 'left';
  const isDipRightOfStrike = isLeftPlateSubducting === isSegmentAlongStrike;
  return {
    subductingPlateId: isLeftPlateSubducting ? boundary.leftPlateId : boundary.rightPlateId,
    dipDirectionDegrees: (strikeDegrees + (isDipRightOfStrike ? 90 : 270)) % 360,
  };
}

function createCrossing(
  boundaries: readonly PlateBoundary[],
  vertex: BoundaryVertex,
): BoundaryCrossing {
  const boundaryId = vertex.boundary.id;
  const point = toCoordinates(vertex.boundary.coordinates[vertex.index]);
  // One boundary is many polylines, since each has a single type.
  const positions = boundaries
    .filter(boundary => boundary.id === boundaryId)
    .flatMap(boundary => boundary.coordinates);
  const strikeDegrees = getStrikeDegrees(positions, point);
  return { boundaryId, point, strikeDegrees, subduction: getSubduction(vertex, strikeDegrees) };
}

function isInSubductionZone(target: Coordinates, { point, subduction }: BoundaryCrossing): boolean {
  if (subduction === null) {
    return false;
  }
  const deviation = toRadians(getBearingDegrees(point, target) - subduction.dipDirectionDegrees);
  const isDownDip = Math.cos(deviation) >= Math.cos(toRadians(MAX_DIP_DEVIATION_DEGREES));
  return isDownDip || getDistanceKm(point, target) <= TRENCH_HALF_WIDTH_KM;
}

/**
 * The crossing nearest to `target`. A subduction zone counts with its full width, and the longer of
 * two wins, so central Japan gives the Japan Trench and not a minor boundary above its slab.
 */
export function findBoundaryCrossing(
  boundaries: readonly PlateBoundary[],
  target: Coordinates,
): BoundaryCrossing {
  const vertices = boundaries.map(boundary => findNearestVertex(boundary, target));
  const trenchCrossing = vertices
    .filter(
      ({ boundary, distanceKm }) =>
        boundary.subductingSide && distanceKm <= SUBDUCTION_ZONE_WIDTH_KM,
    )
    .sort((first, second) => second.boundary.coordinates.length - first.boundary.coordinates.length)
    .map(vertex => createCrossing(boundaries, vertex))
    .find(crossing => isInSubductionZone(target, crossing));
  const nearestVertex = vertices.reduce((nearest, vertex) =>
    vertex.distanceKm < nearest.distanceKm ? vertex : nearest,
  );
  return trenchCrossing ?? createCrossing(boundaries, nearestVertex);
}
