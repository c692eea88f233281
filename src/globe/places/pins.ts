import { Vector2 } from 'three/webgpu';

import type { ScreenPoint } from '../camera/viewport';
import type { GlobeFrame } from '../globeLayer';
import type { MapPin } from '../globeView.types';
import { createUprightBox, type ScreenBox } from '../map/labels/screenBox';
import type { TerrainHeights } from '../markers/markerSet';
import { isAboveHorizon, projectToScreen } from '../projectToScreen';
import { PIN_SYMBOL } from '../text/glyphPage';
import type { TextLabel } from '../text/labelVertices';
import { toWorldPosition } from '../worldSpace';

const SIZE_POINTS = 10.5;
const HIT_RADIUS_POINTS = 24;

const PIN_HALF_WIDTH_POINTS = (PIN_SYMBOL.widthEm * SIZE_POINTS) / 2;
/** The pin's tip is at its position, so its centre is this far above. */
const PIN_HALF_HEIGHT_POINTS = (PIN_SYMBOL.heightEm * SIZE_POINTS) / 2;

export function createPinSymbol(pin: MapPin, terrain: TerrainHeights): TextLabel {
  return {
    text: PIN_SYMBOL.character,
    position: toWorldPosition(pin, terrain.getRadius(pin)),
    sizePoints: SIZE_POINTS,
    color: 'white',
    offsetPoints: [0, PIN_HALF_HEIGHT_POINTS],
  };
}

export function createPinBox(tip: Vector2): ScreenBox {
  const center = new Vector2(tip.x, tip.y + PIN_HALF_HEIGHT_POINTS);
  return createUprightBox(center, PIN_HALF_WIDTH_POINTS, PIN_HALF_HEIGHT_POINTS);
}

/** Null for a pin past the horizon. */
export function getPinBox(
  pin: MapPin,
  frame: GlobeFrame,
  terrain: TerrainHeights,
): ScreenBox | null {
  const { position } = createPinSymbol(pin, terrain);
  return isAboveHorizon(position, frame) ? createPinBox(projectToScreen(position, frame)) : null;
}

/** The nearest pin within a finger's width of `point`. */
export function pickPin(
  pins: readonly MapPin[],
  point: ScreenPoint,
  frame: GlobeFrame,
  terrain: TerrainHeights,
): MapPin | null {
  const tap = new Vector2(point.x, frame.viewport.height - point.y);
  let nearestPin: MapPin | null = null;
  let minDistance = HIT_RADIUS_POINTS;
  for (const pin of pins) {
    const distance = getPinBox(pin, frame, terrain)?.center.distanceTo(tap) ?? Infinity;
    if (distance < minDistance) {
      nearestPin = pin;
      minDistance = distance;
    }
  }
  return nearestPin;
}
