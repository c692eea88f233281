import { Vector3 } from 'three/webgpu';

import { loadLabelAnchors } from '@/data/mapLabels';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';

import type { GlobeFrame } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import { findVisibleAnchors } from '../map/labels/findVisibleAnchors';
import { isOverlapping, type ScreenBox } from '../map/labels/screenBox';
import type { TerrainHeights } from '../markers/markerSet';
import { projectDirection, projectToScreen } from '../projectToScreen';
import type { TextLabel } from '../text/labelVertices';
import { getSurfaceTangent, placeOnTerrain, toWorldPosition } from '../worldSpace';

const BASE_LENGTH_POINTS = 7;
const POINTS_PER_MM_PER_YEAR = 0.26;
const HALF_WIDTH_POINTS = 4;
const MIN_SPACING_POINTS = 56;
const MIN_FACING_COSINE = 0.5;
const MAX_ARROW_COUNT = 20;
/** An arrow fits at a plate's label anchor at this share of the scale that the name needs. */
const ANCHOR_SCALE_RATIO = 0.4;

const SLIP_ARROW = { lengthPoints: 44, offsetPoints: 40 };
const SPEED_LABEL_SIZE_POINTS = 11.5;
const SPEED_LABEL_GAP_POINTS = 14;

export interface MotionArrow {
  /** On the terrain. */
  position: Vector3;
  /** From `position` to the arrow's middle: a world-space direction, with a length in points. */
  offset: Vector3;
  direction: Vector3;
  lengthPoints: number;
}

function getArrowLengthPoints(speedMmPerYear: number): number {
  return BASE_LENGTH_POINTS + POINTS_PER_MM_PER_YEAR * speedMmPerYear;
}

function getArrowCenter({ position, offset }: MotionArrow, frame: GlobeFrame): Vector3 {
  return position
    .clone()
    .addScaledVector(offset, 1 / frame.pointsPerUnit)
    .setLength(position.length());
}

export function getArrowBox(arrow: MotionArrow, frame: GlobeFrame): ScreenBox {
  const center = getArrowCenter(arrow, frame);
  return {
    center: projectToScreen(center, frame),
    axis: projectDirection(center, arrow.direction, frame),
    halfWidth: arrow.lengthPoints / 2,
    halfHeight: HALF_WIDTH_POINTS,
  };
}

/** The motion of each side of `boundary` relative to the other; at a trench, the sinking side's. */
export function getSlipArrows(boundary: BoundaryPoint, terrain: TerrainHeights): MotionArrow[] {
  const { point, strikeDegrees, slipAngleDegrees, plates } = boundary;
  const sides = plates?.subductingSide ? [plates.subductingSide] : ['right', 'left'];
  return sides.map(side => {
    const sideDegrees = strikeDegrees + (side === 'right' ? 0 : 180);
    return {
      position: toWorldPosition(point, terrain.getRadius(point)),
      offset: getSurfaceTangent(point, sideDegrees + 90).multiplyScalar(SLIP_ARROW.offsetPoints),
      direction: getSurfaceTangent(point, sideDegrees + slipAngleDegrees),
      lengthPoints: SLIP_ARROW.lengthPoints,
    };
  });
}

/** The speed at the selected boundary, beside its first slip arrow; none for a fault. */
export function getSpeedLabels(
  { selectedBoundary, tectonicText }: GlobeContent,
  frame: GlobeFrame,
  terrain: TerrainHeights,
): TextLabel[] {
  if (!selectedBoundary?.plates) {
    return [];
  }
  const [arrow] = getSlipArrows(selectedBoundary, terrain);
  const outward = projectDirection(arrow.position, arrow.offset.clone().normalize(), frame);
  const { axis, halfWidth } = getArrowBox(arrow, frame);
  const verticalOffset = Math.abs(axis.y) * halfWidth + SPEED_LABEL_GAP_POINTS;
  return [
    {
      text: tectonicText.formatSpeed(selectedBoundary.plates.speedMmPerYear),
      position: getArrowCenter(arrow, frame),
      sizePoints: SPEED_LABEL_SIZE_POINTS,
      color: 'white',
      // Above or below the arrow, on the side away from the line.
      offsetPoints: [
        outward.x * SPEED_LABEL_GAP_POINTS,
        outward.y < 0 ? -verticalOffset : verticalOffset,
      ],
    },
  ];
}

/**
 * Arrows of plate motion that keep clear of `obstacles` and of each other, by anchor index. Those
 * in `currentArrows` go first, so an arrow stays while it can.
 */
export function placePlateArrows(
  frame: GlobeFrame,
  terrain: TerrainHeights,
  obstacles: readonly ScreenBox[],
  currentArrows: ReadonlyMap<number, MotionArrow>,
): Map<number, MotionArrow> {
  const anchors = loadLabelAnchors('plate');
  const visibleIndices = findVisibleAnchors(anchors, frame, MIN_FACING_COSINE, ANCHOR_SCALE_RATIO);
  const keptIndices = visibleIndices.filter(index => currentArrows.has(index));
  const arrows = new Map<number, MotionArrow>();
  const placedPositions: Vector3[] = [];
  const minSpacing = MIN_SPACING_POINTS / frame.pointsPerUnit;

  for (const index of [...keptIndices, ...visibleIndices]) {
    if (arrows.size === MAX_ARROW_COUNT) {
      break;
    }
    const position = new Vector3().fromArray(anchors.positions, 3 * index);
    if (placedPositions.some(other => other.distanceTo(position) < minSpacing)) {
      continue;
    }
    const velocity = new Vector3().fromArray(anchors.velocities, 3 * index);
    const arrow = currentArrows.get(index) ?? {
      position: placeOnTerrain(position, terrain),
      offset: new Vector3(),
      lengthPoints: getArrowLengthPoints(velocity.length()),
      direction: velocity.normalize(),
    };
    const box = getArrowBox(arrow, frame);
    if (!obstacles.some(obstacle => isOverlapping(box, obstacle))) {
      arrows.set(index, arrow);
      placedPositions.push(position);
    }
  }
  return arrows;
}
