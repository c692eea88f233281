import { Vector2 } from 'three/webgpu';

import type { GlobeFrame } from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import { getArrowBox, getSlipArrows, getSpeedLabels } from '../../motion/motionArrows';
import { isAboveHorizon, projectDirection, projectToScreen } from '../../projectToScreen';
import type { TextLabel } from '../../text/createTextBatch';
import { layoutText, type TextLayout } from '../../text/layoutText';
import { createUserArc, getDistanceLabels } from '../../user/distanceLabel';
import { USER_DOT_RADIUS_POINTS } from '../../user/userDot';
import { toWorldPosition } from '../../worldSpace';
import type { Terrain } from '../terrain';
import { HORIZONTAL_AXIS, type ScreenBox } from './screenBox';

/** Space for a city's dot, and for the camera's motion between two placements. */
const LABEL_MARGIN_POINTS = 5;
const SOLID_MARKER_HALF_SIZE_POINTS = 17;

const layoutsByLabel = new WeakMap<TextLabel, TextLayout>();

/** The box in which the text shader draws a centered `label`, with a margin. */
export function getLabelBox(label: TextLabel, frame: GlobeFrame): ScreenBox {
  const { text, position, direction, sizePoints, trackingEm = 0, offsetPoints = [0, 0] } = label;
  const layout = layoutsByLabel.get(label) ?? layoutText(text, 'center', trackingEm);
  layoutsByLabel.set(label, layout);
  const anchor = projectToScreen(position, frame);
  const axis = direction ? projectDirection(position, direction, frame) : HORIZONTAL_AXIS;
  const normal = new Vector2(-axis.y, axis.x);
  return {
    center: anchor.addScaledVector(axis, offsetPoints[0]).addScaledVector(normal, offsetPoints[1]),
    axis,
    halfWidth: (layout.widthEm * sizePoints) / 2 + LABEL_MARGIN_POINTS,
    halfHeight: (layout.heightEm * sizePoints) / 2 + LABEL_MARGIN_POINTS,
  };
}

/** What map labels keep clear of: the solid markers, the user's dot and a selection's annotations. */
export function getObstacleBoxes(
  content: GlobeContent,
  frame: GlobeFrame,
  terrain: Terrain,
): ScreenBox[] {
  const { selectedEvent, featuredEvent, userPosition, distanceLabel } = content;
  const boxes = [selectedEvent, featuredEvent, userPosition].flatMap(point => {
    const position = point && toWorldPosition(point, terrain.getRadius(point));
    if (!position || !isAboveHorizon(position, frame)) {
      return [];
    }
    const halfSize =
      point === userPosition ? USER_DOT_RADIUS_POINTS : SOLID_MARKER_HALF_SIZE_POINTS;
    const center = projectToScreen(position, frame);
    return { center, axis: HORIZONTAL_AXIS, halfWidth: halfSize, halfHeight: halfSize };
  });
  if (selectedEvent && userPosition) {
    const arc = createUserArc(selectedEvent, userPosition, distanceLabel);
    boxes.push(...getDistanceLabels(arc, frame, terrain).map(label => getLabelBox(label, frame)));
  }
  if (content.selectedBoundary) {
    boxes.push(
      ...getSlipArrows(content.selectedBoundary, terrain).map(arrow => getArrowBox(arrow, frame)),
      ...getSpeedLabels(content, frame, terrain).map(label => getLabelBox(label, frame)),
    );
  }
  return boxes;
}
