import {
  getBearingDegrees,
  getDestination,
  getDistanceKm,
  KM_PER_DEGREE,
  type Coordinates,
} from '../geodesy';
import { clamp, toRadians } from '../math';
import {
  isPlateBoundary,
  toCoordinates,
  type BoundaryLine,
  type BoundaryType,
  type PlatePair,
} from './boundaryLines';

/** No segment of a bundled line is longer. */
export const MAX_SEGMENT_KM = 120;

/** A bundled line can be about this far from the true boundary or fault. */
export const TRACE_ERROR_KM = 25;

/** A boundary or fault as it is at one of its points. Left and right face along the strike. */
export interface BoundaryPoint {
  id: string;
  type: BoundaryType;
  point: Coordinates;
  strikeDegrees: number;
  /** As in `BoundaryLine`. */
  slipAngleDegrees: number;
  /** Null for a fault. */
  plates: (PlatePair & { speedMmPerYear: number }) | null;
}

export interface NearestBoundary extends BoundaryPoint {
  distanceKm: number;
  /** From the target to `point`. */
  bearingDegrees: number;
}

function projectOntoSegment(
  line: BoundaryLine,
  segmentIndex: number,
  target: Coordinates,
): NearestBoundary {
  const start = toCoordinates(line.coordinates[segmentIndex]);
  const end = toCoordinates(line.coordinates[segmentIndex + 1]);
  const strikeDegrees = getBearingDegrees(start, end);
  const deviation = toRadians(getBearingDegrees(start, target) - strikeDegrees);
  const alongKm = getDistanceKm(start, target) * Math.cos(deviation);
  const point = getDestination(start, strikeDegrees, clamp(alongKm, 0, getDistanceKm(start, end)));
  return {
    id: line.id,
    type: line.type,
    point,
    strikeDegrees,
    slipAngleDegrees: line.slipAnglesDegrees[segmentIndex],
    plates: isPlateBoundary(line)
      ? {
          leftPlateId: line.leftPlateId,
          rightPlateId: line.rightPlateId,
          subductingSide: line.type === 'convergent' ? line.subductingSide : null,
          speedMmPerYear: line.speedsMmPerYear[segmentIndex],
        }
      : null,
    distanceKm: getDistanceKm(target, point),
    bearingDegrees: getBearingDegrees(target, point),
  };
}

/** The point of the non-empty `lines` that is nearest to `target`. */
export function findNearestPoint(
  lines: readonly BoundaryLine[],
  target: Coordinates,
): NearestBoundary {
  // The nearest segment starts at most one segment's length beyond the nearest start.
  let maxStartKm = Infinity;
  const candidates: { line: BoundaryLine; index: number; startKm: number }[] = [];
  for (const line of lines) {
    let index = 0;
    while (index < line.coordinates.length - 1) {
      const start = line.coordinates[index];
      // The northward distance is a lower bound, and rejects most points without trigonometry.
      let startKm = Math.abs(start[1] - target.latitude) * KM_PER_DEGREE;
      if (startKm < maxStartKm) {
        startKm = getDistanceKm(target, toCoordinates(start));
        maxStartKm = Math.min(maxStartKm, startKm + MAX_SEGMENT_KM);
        candidates.push({ line, index, startKm });
      }
      // Skips the segments that are too few to come within `maxStartKm`.
      index += Math.max(1, Math.floor((startKm - maxStartKm) / MAX_SEGMENT_KM));
    }
  }
  return candidates
    .filter(({ startKm }) => startKm < maxStartKm)
    .map(({ line, index }) => projectOntoSegment(line, index, target))
    .reduce((nearest, other) => (other.distanceKm < nearest.distanceKm ? other : nearest));
}

/** A boundary's type, with subduction apart from collision. */
export type BoundaryKind = BoundaryType | 'subduction';

export function getBoundaryKind({ type, plates }: BoundaryPoint): BoundaryKind {
  return plates?.subductingSide ? 'subduction' : type;
}

interface BoundarySide {
  /** Undefined beside a fault. */
  plateId: string | undefined;
  /** From the boundary towards this side, in [0, 360). */
  bearingDegrees: number;
}

interface DiagramLayout {
  /** Left then right, or top then bottom for a transform. At a trench, the second one sinks. */
  sides: BoundarySide[];
  /** Swaps left and right: for a plate that sinks eastwards, and for left-lateral slip. */
  isMirrored: boolean;
}

/** A cross-section has west, or else north, on its left. */
const SECTION_LEFT_BEARING_DEGREES = 300;

/** Orients the diagram of `boundary` as a map is. A transform, seen from above, has north on top. */
export function getDiagramLayout({
  type,
  plates,
  strikeDegrees,
  slipAngleDegrees,
}: BoundaryPoint): DiagramLayout {
  const left = { plateId: plates?.leftPlateId, bearingDegrees: (strikeDegrees + 270) % 360 };
  const right = { plateId: plates?.rightPlateId, bearingDegrees: (strikeDegrees + 90) % 360 };
  const firstBearingDegrees = type === 'transform' ? 0 : SECTION_LEFT_BEARING_DEGREES;
  const isLeftFirst = Math.cos(toRadians(left.bearingDegrees - firstBearingDegrees)) > 0;
  if (plates?.subductingSide) {
    const isRightSinking = plates.subductingSide === 'right';
    return {
      sides: isRightSinking ? [left, right] : [right, left],
      isMirrored: isRightSinking !== isLeftFirst,
    };
  }
  return {
    sides: isLeftFirst ? [left, right] : [right, left],
    isMirrored: type === 'transform' && Math.abs(slipAngleDegrees) < 90,
  };
}
