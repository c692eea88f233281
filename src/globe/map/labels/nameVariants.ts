// A variant numbers a name's position around its dot or pin: one of `POSITIONS` in one of the rings.

import { Vector2 } from 'three/webgpu';

import { createUprightBox, type ScreenBox } from './screenBox';

interface NamePosition {
  /** From the symbol to the name's nearest point. */
  direction: Vector2;
  /** From that point to the name's centre, as a share of half its size. */
  alignment: Vector2;
}

export const RING_STEP_POINTS = 8;

const GAP_POINTS = { x: 3, y: 1 };

/** In order of preference. Each is a direction, then any other horizontal alignment. */
// prettier-ignore
const POSITIONS = [
  [1, 0], [-1, 0], [0, 1], [0, -1],
  [1, 1], [-1, 1], [1, -1], [-1, -1],
  [0, 1, 0.7], [0, 1, -0.7], [0, -1, 0.7], [0, -1, -0.7],
].map(([x, y, alignmentX = x]): NamePosition => ({
  direction: new Vector2(x, y),
  alignment: new Vector2(alignmentX, y),
}));

function listVariants(ringCount: number, positionCount: number): readonly number[] {
  return Array.from({ length: ringCount * POSITIONS.length }, (_, variant) => variant).filter(
    variant => variant % POSITIONS.length < positionCount,
  );
}

/** `covered` is for a town under a marker or the user's dot. */
export const VARIANTS = {
  ordinary: listVariants(1, 8),
  covered: listVariants(2, 8),
  essential: listVariants(4, POSITIONS.length),
};

export function parseVariant(variant: number): NamePosition & { distancePoints: number } {
  const { direction, alignment } = POSITIONS[variant % POSITIONS.length];
  return {
    direction,
    alignment,
    distancePoints: Math.floor(variant / POSITIONS.length) * RING_STEP_POINTS,
  };
}

export function getVariantBox(symbolBox: ScreenBox, halfSize: Vector2, variant: number): ScreenBox {
  const { direction, alignment, distancePoints } = parseVariant(variant);
  const length = direction.length();
  const reachX = (symbolBox.halfWidth + distancePoints) / length + GAP_POINTS.x;
  const reachY = (symbolBox.halfHeight + distancePoints) / length + GAP_POINTS.y;
  const center = new Vector2(
    symbolBox.center.x + reachX * direction.x + halfSize.x * alignment.x,
    symbolBox.center.y + reachY * direction.y + halfSize.y * alignment.y,
  );
  return createUprightBox(center, halfSize.x, halfSize.y);
}
