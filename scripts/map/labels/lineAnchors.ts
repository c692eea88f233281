import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { PlateBoundary, Position } from '@/domain/mapFeatures';
import { densifyLine } from '@/globe/map/lines/lineVertices';
import { toWorldPosition } from '@/globe/worldSpace';

import { NAMED_BOUNDARIES } from '../plates/namedBoundaries';
import { getScaleToSpan, type LabelAnchor } from './labelAnchor';

interface NamedLine {
  name: string;
  positions: readonly Position[];
}

const SAMPLE_SPACING_KM = 10;
const SAMPLES_PER_ANCHOR = 9;
/** The baseline is the chord over this many samples on each side of the anchor. */
const CHORD_HALF_SAMPLE_COUNT = 20;
/** A line is named once it is this long on screen. */
const MIN_LINE_POINTS = 80;
/** Anchors on a straight part come first: a bend raises their scale by this power. */
const SINUOSITY_EXPONENT = 4;

/** Joins the boundaries of each proper name, with the subducting plate, if any, on the right. */
export function joinNamedBoundaries(boundaries: readonly PlateBoundary[]): NamedLine[] {
  const runs: (Pick<PlateBoundary, 'name' | 'subductingSide'> & { positions: Position[] })[] = [];
  for (const { name, subductingSide, coordinates } of boundaries) {
    const previousRun = runs.at(-1);
    if (
      previousRun?.name === name &&
      String(previousRun.positions.at(-1)) === String(coordinates[0])
    ) {
      previousRun.positions.push(...coordinates.slice(1));
    } else if (NAMED_BOUNDARIES.some(namedBoundary => namedBoundary.name === name)) {
      runs.push({ name, subductingSide, positions: [...coordinates] });
    }
  }
  return runs.map(({ name, subductingSide, positions }) => ({
    name,
    positions: subductingSide === 'left' ? positions.reverse() : positions,
  }));
}

function getLengthKm(points: readonly Coordinates[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceKm(points[index], point), 0);
}

export function createLineAnchors({ name, positions }: NamedLine): LabelAnchor[] {
  const points = densifyLine(positions, SAMPLE_SPACING_KM);
  const lineScale = getScaleToSpan(getLengthKm(points), MIN_LINE_POINTS);
  const anchorCount = Math.floor(points.length / SAMPLES_PER_ANCHOR) - 1;

  return Array.from({ length: anchorCount }, (_, anchorIndex) => {
    const index = Math.round((points.length * (anchorIndex + 1)) / (anchorCount + 1));
    const reach = Math.min(CHORD_HALF_SAMPLE_COUNT, index, points.length - 1 - index);
    const start = points[index - reach];
    const end = points[index + reach];
    const sinuosity =
      getLengthKm(points.slice(index - reach, index + reach + 1)) / getDistanceKm(start, end);
    const endProximity = Math.sqrt(CHORD_HALF_SAMPLE_COUNT / reach);
    return {
      ...points[index],
      text: name,
      minScale: lineScale * endProximity * sinuosity ** SINUOSITY_EXPONENT,
      direction: toWorldPosition(end).sub(toWorldPosition(start)).normalize(),
    };
  });
}
