import { Vector2 } from 'three/webgpu';

import { getDestination } from '@/domain/geodesy';

import type { GlobeFrame } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { ScreenBox } from '../map/labels/screenBox';
import type { TerrainHeights } from '../markers/markerSet';
import { isAboveHorizon, projectToScreen } from '../projectToScreen';
import { toWorldPosition } from '../worldSpace';
import { createUserArc } from './distanceLabel';

const SEGMENT_COUNT = 4;
const HALF_WIDTH_POINTS = 3;

/** Boxes along the dotted arc from the selected event towards the user, for one view width. */
export function getArcBoxes(
  { selectedEvent, userPosition }: GlobeContent,
  frame: GlobeFrame,
  terrain: TerrainHeights,
): ScreenBox[] {
  if (!selectedEvent || !userPosition) {
    return [];
  }
  const { start, bearingDegrees, lengthKm } = createUserArc(selectedEvent, userPosition, null);
  const segmentKm = Math.min(lengthKm, frame.viewWidthKm) / SEGMENT_COUNT;
  const corners = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const point = getDestination(start, bearingDegrees, index * segmentKm);
    return toWorldPosition(point, terrain.getRadius(point));
  })
    .filter(position => isAboveHorizon(position, frame))
    .map(position => projectToScreen(position, frame));
  return corners.slice(1).map((end, index) => {
    const span = end.clone().sub(corners[index]);
    return {
      center: end.clone().lerp(corners[index], 0.5),
      axis: new Vector2(Math.cos(span.angle()), Math.sin(span.angle())),
      halfWidth: span.length() / 2,
      halfHeight: HALF_WIDTH_POINTS,
    };
  });
}
