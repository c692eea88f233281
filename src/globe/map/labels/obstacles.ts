import { Vector2, Vector3 } from 'three/webgpu';

import { toRadians } from '@/domain/math';

import type { GlobeFrame } from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import {
  COLLAPSE_SCALE_OFFSET,
  CORE_RADIUS_RATIO,
  FLOATS_PER_MARKER,
  RADIUS_OFFSET,
  type MarkerSet,
  type TerrainHeights,
} from '../../markers/markerSet';
import { getSolidMarkerRadiusPoints } from '../../markers/solidMarkerShader';
import { getArrowBox, getSlipArrows, getSpeedLabels } from '../../motion/motionArrows';
import { getPinBox } from '../../places/pins';
import { getRadiusTag, TAG_HALF_HEIGHT_POINTS } from '../../places/radiusTag';
import { isAboveHorizon, projectDirection, projectToScreen } from '../../projectToScreen';
import type { Font } from '../../text/Font';
import { ALIGNMENT_FRACTIONS, type TextMeasurer } from '../../text/Font';
import type { TextLabel } from '../../text/labelVertices';
import { createUserArc, getDistanceLabels } from '../../user/distanceLabel';
import { getUserDotOffset, getUserDotPosition, USER_DOT_RADIUS_POINTS } from '../../user/userDot';
import { toWorldPosition } from '../../worldSpace';
import { getViewFrustum } from '../viewFrustum';
import { createUprightBox, HORIZONTAL_AXIS, type ScreenBox } from './screenBox';
import type { ViewCell } from './viewCells';

/** Labels avoid this many of the markers in view, from the strongest down. */
const MAX_MARKER_COUNT = 200;
/** A name that touched a distance or a speed would read as part of it. */
const ANNOTATION_GAP_POINTS = 6;
/** Around a control and the user's dot. */
const SYMBOL_GAP_POINTS = 3;

/** The box in which the text shader draws `label`. */
export function getLabelBox(label: TextLabel, frame: GlobeFrame, font: TextMeasurer): ScreenBox {
  const { text, position, direction, sizePoints, trackingEm, offsetPoints = [0, 0] } = label;
  const { widthEm, heightEm } = font.measureText(text, trackingEm);
  const anchor = projectToScreen(position, frame);
  const axis = direction ? projectDirection(position, direction, frame) : HORIZONTAL_AXIS;
  const normal = new Vector2(-axis.y, axis.x);
  const width = widthEm * sizePoints;
  const centerOffset =
    offsetPoints[0] + width * (0.5 - ALIGNMENT_FRACTIONS[label.align ?? 'center']);
  return {
    center: anchor.addScaledVector(axis, centerOffset).addScaledVector(normal, offsetPoints[1]),
    axis,
    halfWidth: width / 2,
    halfHeight: (heightEm * sizePoints) / 2,
  };
}

/** What no label overlaps: solid markers, pins, the user's dot and a selection's annotations. */
export function getSolidBoxes(
  content: GlobeContent,
  frame: GlobeFrame,
  terrain: TerrainHeights,
  font: Font,
): ScreenBox[] {
  const { selectedEvent, featuredEvent, userPosition, selectedBoundary, radiusCircle } = content;
  const boxes = content.pins.flatMap(pin => getPinBox(pin, frame, terrain) ?? []);
  const labels = getSpeedLabels(content, frame, terrain);

  for (const event of [selectedEvent, featuredEvent]) {
    const position = event && toWorldPosition(event, terrain.getRadius(event));
    if (position && isAboveHorizon(position, frame)) {
      const radius = getSolidMarkerRadiusPoints(event.magnitude, event === selectedEvent);
      boxes.push(createUprightBox(projectToScreen(position, frame), radius));
    }
  }
  const dotPosition = getUserDotPosition(content, terrain);
  if (dotPosition && isAboveHorizon(dotPosition, frame)) {
    const offset = getUserDotOffset(dotPosition, content, frame, terrain);
    const center = projectToScreen(dotPosition, frame).add(offset);
    boxes.push(
      createUprightBox(center, USER_DOT_RADIUS_POINTS + SYMBOL_GAP_POINTS, USER_DOT_RADIUS_POINTS),
    );
  }
  if (selectedEvent && userPosition) {
    const arc = createUserArc(selectedEvent, userPosition, content.distanceLabel);
    labels.push(...getDistanceLabels(arc, frame, terrain, font));
  }
  if (selectedBoundary) {
    boxes.push(...getSlipArrows(selectedBoundary, terrain).map(arrow => getArrowBox(arrow, frame)));
  }
  if (radiusCircle) {
    const { label, halfWidthPoints } = getRadiusTag(radiusCircle, terrain, font);
    const center = projectToScreen(label.position, frame);
    boxes.push(createUprightBox(center, halfWidthPoints, TAG_HALF_HEIGHT_POINTS));
  }
  for (const label of labels) {
    const box = getLabelBox(label, frame, font);
    boxes.push({ ...box, halfWidth: box.halfWidth + ANNOTATION_GAP_POINTS });
  }
  return boxes;
}

export function getControlBoxes({ controlRects }: GlobeContent, frame: GlobeFrame): ScreenBox[] {
  return Object.values(controlRects).map(({ x, y, width, height }) => {
    const center = new Vector2(x + width / 2, frame.viewport.height - y - height / 2);
    return createUprightBox(center, width / 2 + SYMBOL_GAP_POINTS, height / 2 + SYMBOL_GAP_POINTS);
  });
}

export function getMarkerBoxes(
  { events, data }: MarkerSet,
  frame: GlobeFrame,
  cells: readonly ViewCell[],
): ScreenBox[] {
  // Most of the thousands of markers are at another latitude or to one side: those tests use scalars.
  const minY = Math.min(...cells.map(({ box }) => Math.sin(toRadians(box[1]))));
  const maxY = Math.max(...cells.map(({ box }) => Math.sin(toRadians(box[3]))));
  const [rightPlane, leftPlane, bottomPlane, topPlane] = getViewFrustum(
    frame.camera,
    frame.viewport,
  ).planes;
  const { x: rightX, y: rightY, z: rightZ } = rightPlane.normal;
  const { x: leftX, y: leftY, z: leftZ } = leftPlane.normal;
  const rightLimit = -rightPlane.constant;
  const leftLimit = -leftPlane.constant;
  const endOffset = events.length * FLOATS_PER_MARKER;
  const position = new Vector3();
  const boxes: ScreenBox[] = [];

  for (let offset = 0; offset < endOffset; offset += FLOATS_PER_MARKER) {
    const y = data[offset + 1];
    if (y < minY || y > maxY) {
      continue;
    }
    const x = data[offset];
    const z = data[offset + 2];
    if (
      x * rightX + y * rightY + z * rightZ < rightLimit ||
      x * leftX + y * leftY + z * leftZ < leftLimit ||
      !isAboveHorizon(position.set(x, y, z), frame) ||
      bottomPlane.distanceToPoint(position) < 0 ||
      topPlane.distanceToPoint(position) < 0
    ) {
      continue;
    }
    const isCollapsed = frame.pointsPerUnit < data[offset + COLLAPSE_SCALE_OFFSET];
    const radius = data[offset + RADIUS_OFFSET] * (isCollapsed ? CORE_RADIUS_RATIO : 1);
    if (
      boxes.push(createUprightBox(projectToScreen(position, frame), radius)) === MAX_MARKER_COUNT
    ) {
      break;
    }
  }
  return boxes;
}
