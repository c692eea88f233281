import simplify from 'simplify-js';

import type { PlateBoundary, Position } from '@/domain/mapFeatures';
import { lerp } from '@/domain/math';
import type { MapLine } from '@/globe/map/lines/lineVertices';

import { FAULT_TRACES } from '../faults/faultTraces';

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

function createBoundaryLine({ type, subductingSide, coordinates }: PlateBoundary): MapLine {
  if (type !== 'convergent') {
    return { kind: type, positions: coordinates };
  }
  const positions = roundCorners(coordinates);
  return {
    kind: subductingSide ? 'subduction' : type,
    positions: subductingSide === 'left' ? positions.reverse() : positions,
  };
}

export function createTectonicLines(boundaries: readonly PlateBoundary[]): MapLine[] {
  const faultLines = FAULT_TRACES.map(({ positions }): MapLine => ({ kind: 'fault', positions }));
  return [...faultLines, ...boundaries.map(createBoundaryLine)];
}

/** Omits the small closed lines, such as enclaves, that simplification reduces to a point. */
export function simplifyLines(lines: readonly MapLine[], toleranceDegrees: number): MapLine[] {
  return lines.flatMap(({ kind, positions }): MapLine[] => {
    const points = simplify(
      positions.map(([x, y]) => ({ x, y })),
      toleranceDegrees,
      true,
    );
    const hasLength = points.some(({ x, y }) => x !== points[0].x || y !== points[0].y);
    return hasLength ? [{ kind, positions: points.map(({ x, y }) => [x, y]) }] : [];
  });
}
