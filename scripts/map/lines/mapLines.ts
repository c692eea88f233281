import simplify from 'simplify-js';

import type { Position } from '@/domain/mapFeatures';
import { lerp } from '@/domain/math';
import {
  densifyLine,
  isPlateBoundary,
  type BoundaryLine,
  type PlateBoundary,
} from '@/domain/tectonics/boundaryLines';
import { ASSET_PATHS } from '@/globe/map/assetFormats';
import {
  encodeLineVertices,
  getBoundaryNumber,
  type MapLine,
} from '@/globe/map/lines/lineVertices';

import { isSamePosition } from '../isSamePosition';
import { createAssetFile, type OutputFile } from '../outputFile';
import { groupConsecutive } from '../plates/buildPlateBoundaries';

const COARSE_TOLERANCE_DEGREES = 0.07;
const COARSE_SEGMENT_KM = 400;
const FINE_BORDER_TOLERANCE_DEGREES = 0.025;
const SMOOTHING = { sampleSpacingKm: 40, halfWindowSampleCount: 4 };
const CORNER_CUT_RATIOS = [0.25, 0.75];

/** One step of Chaikin's corner cutting, which keeps both ends. */
function roundCorners(positions: readonly Position[]): Position[] {
  const cutPositions = positions.slice(1).flatMap((end, index) => {
    const start = positions[index];
    return CORNER_CUT_RATIOS.map((ratio): Position => [
      lerp(start[0], end[0], ratio),
      lerp(start[1], end[1], ratio),
    ]);
  });
  return [positions[0], ...cutPositions.slice(1, -1), ...positions.slice(-1)];
}

/** A moving average, which removes the steps of a ridge and keeps both ends. */
function smoothLine(positions: readonly Position[]): Position[] {
  const samples = densifyLine(positions, SMOOTHING.sampleSpacingKm);
  return samples.map((_, index) => {
    const radius = Math.min(SMOOTHING.halfWindowSampleCount, index, samples.length - 1 - index);
    const neighbors = samples.slice(index - radius, index + radius + 1);
    return [
      neighbors.reduce((sum, sample) => sum + sample.longitude, 0) / neighbors.length,
      neighbors.reduce((sum, sample) => sum + sample.latitude, 0) / neighbors.length,
    ];
  });
}

/** Joins each run of touching polylines of one boundary. The first gives the other properties. */
export function joinBoundaries(
  boundaries: readonly PlateBoundary[],
  canJoin: (previous: PlateBoundary, next: PlateBoundary) => boolean = () => true,
): PlateBoundary[] {
  const runs = groupConsecutive(
    boundaries,
    (previous, next) =>
      previous.id === next.id &&
      isSamePosition(next.coordinates[0], previous.coordinates.at(-1)) &&
      canJoin(previous, next),
  );
  return runs.map(([first, ...others]) => ({
    ...first,
    coordinates: first.coordinates.concat(others.flatMap(other => other.coordinates.slice(1))),
  }));
}

function toMapLine(
  line: BoundaryLine,
  positions: Position[],
  allLines: readonly BoundaryLine[],
): MapLine {
  const subductingSide = line.type === 'convergent' && isPlateBoundary(line) && line.subductingSide;
  return {
    kind: subductingSide ? 'subduction' : line.type,
    boundaryNumber: getBoundaryNumber(allLines, line.id),
    positions: subductingSide === 'left' ? positions.reverse() : positions,
  };
}

/** `lines` are in the order of `loadBoundaryLines`. */
export function createFineLines(lines: readonly BoundaryLine[]): MapLine[] {
  return lines.map(line => toMapLine(line, roundCorners(line.coordinates), lines));
}

/** Smoothed lines of each boundary's dominant type, for the whole globe. */
export function createCoarseLines(boundaries: readonly PlateBoundary[]): MapLine[] {
  return joinBoundaries(
    boundaries,
    (previous, next) => previous.dominantType === next.dominantType,
  ).map(line =>
    toMapLine({ ...line, type: line.dominantType }, smoothLine(line.coordinates), boundaries),
  );
}

/** Omits the small closed lines, such as enclaves, that simplification reduces to a point. */
function simplifyLines(lines: readonly MapLine[], toleranceDegrees: number): MapLine[] {
  return lines.flatMap((line): MapLine[] => {
    const points = simplify(
      line.positions.map(([x, y]) => ({ x, y })),
      toleranceDegrees,
      true,
    );
    const hasLength = points.some(({ x, y }) => x !== points[0].x || y !== points[0].y);
    return hasLength ? [{ ...line, positions: points.map(({ x, y }) => [x, y]) }] : [];
  });
}

export function encodeCoarseLines(lines: readonly MapLine[]): Int16Array {
  return encodeLineVertices(simplifyLines(lines, COARSE_TOLERANCE_DEGREES), COARSE_SEGMENT_KM);
}

/** The country borders that are drawn on the satellite picture. */
export function createBorderFiles(polylines: readonly (readonly Position[])[]): OutputFile[] {
  const borders = polylines.map((positions): MapLine => ({ kind: 'border', positions }));
  const fineBorders = simplifyLines(borders, FINE_BORDER_TOLERANCE_DEGREES);
  return [
    createAssetFile(ASSET_PATHS.coarseBorders, encodeCoarseLines(borders)),
    createAssetFile(ASSET_PATHS.fineBorders, encodeLineVertices(fineBorders)),
  ];
}
