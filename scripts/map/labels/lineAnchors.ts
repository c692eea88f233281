import type { Vector3 } from 'three/webgpu';

import {
  densifyLine,
  type BoundaryLine,
  type PlateBoundary,
} from '@/domain/tectonics/boundaryLines';
import { toWorldPosition } from '@/globe/worldSpace';
import { tectonics } from '@/i18n/en/tectonics';

import { joinBoundaries } from '../lines/mapLines';
import { MAX_ANCHOR_SCALE, type LabelAnchor } from './buildAnchorTable';

type NamedLine = Pick<BoundaryLine, 'id' | 'coordinates'>;

/** The English names give the length of line that a label needs. */
const NAMES: Record<string, string> = tectonics.boundaries;
const SAMPLE_SPACING_KM = 10;
const SAMPLES_PER_ANCHOR = 5;
/** The baseline is the chord over this many samples on each side of the anchor. */
const CHORD_HALF_SAMPLE_COUNT = 18;
const HALF_WIDTH_POINTS_PER_CHARACTER = 2.3;
/** Between the line and the label to its right. */
const GAP_POINTS = 6;

/** Joins the boundaries of each proper name, with the subducting plate, if any, on the right. */
export function joinNamedBoundaries(boundaries: readonly PlateBoundary[]): NamedLine[] {
  return joinBoundaries(boundaries.filter(({ id }) => id in NAMES)).map(
    ({ id, subductingSide, coordinates }) => ({
      id,
      coordinates: subductingSide === 'left' ? [...coordinates].reverse() : coordinates,
    }),
  );
}

/** How far a label can extend on each side before the line ends or bends into it, in Earth radii. */
function getMaxHalfLength(
  points: readonly Vector3[],
  index: number,
  baseline: Vector3,
  maxSlope: number,
): number {
  const anchor = points[index];
  const rightward = baseline.clone().cross(anchor);
  const limits = points.filter(
    (point, pointIndex) =>
      pointIndex === 0 ||
      pointIndex === points.length - 1 ||
      (pointIndex !== index && point.dot(rightward) > maxSlope * point.distanceTo(anchor)),
  );
  return Math.min(...limits.map(point => point.distanceTo(anchor)));
}

export function createLineAnchors({ id, coordinates }: NamedLine): LabelAnchor[] {
  const samples = densifyLine(coordinates, SAMPLE_SPACING_KM);
  const points = samples.map(sample => toWorldPosition(sample));
  const halfWidthPoints = HALF_WIDTH_POINTS_PER_CHARACTER * NAMES[id].length;
  const anchors: LabelAnchor[] = [];
  for (let index = SAMPLES_PER_ANCHOR; index < points.length - 1; index += SAMPLES_PER_ANCHOR) {
    const chordOffset = Math.min(CHORD_HALF_SAMPLE_COUNT, index, points.length - 1 - index);
    const direction = points[index + chordOffset]
      .clone()
      .sub(points[index - chordOffset])
      .normalize();
    const maxHalfLength = getMaxHalfLength(points, index, direction, GAP_POINTS / halfWidthPoints);
    anchors.push({
      ...samples[index],
      key: id,
      direction,
      minScale: halfWidthPoints / maxHalfLength,
    });
  }
  return anchors.filter(anchor => anchor.minScale <= MAX_ANCHOR_SCALE);
}
