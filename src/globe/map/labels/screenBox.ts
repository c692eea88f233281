import { Vector2 } from 'three/webgpu';

import type { Viewport } from '../../camera/viewport';

/** A rotated rectangle, in points from the view's bottom left corner. */
export interface ScreenBox {
  center: Vector2;
  /** The unit vector along its width. */
  axis: Vector2;
  halfWidth: number;
  halfHeight: number;
}

export const HORIZONTAL_AXIS = new Vector2(1, 0);

export function createUprightBox(
  center: Vector2,
  halfWidth: number,
  halfHeight = halfWidth,
): ScreenBox {
  return { center, axis: HORIZONTAL_AXIS, halfWidth, halfHeight };
}

/** Half the length of the projection of `box` on the unit vector (x, y). */
export function getHalfExtent(
  { axis, halfWidth, halfHeight }: ScreenBox,
  x: number,
  y: number,
): number {
  return (
    halfWidth * Math.abs(axis.x * x + axis.y * y) + halfHeight * Math.abs(axis.x * y - axis.y * x)
  );
}

function isSeparatedAlong(first: ScreenBox, second: ScreenBox, x: number, y: number): boolean {
  const centerDistance =
    (second.center.x - first.center.x) * x + (second.center.y - first.center.y) * y;
  return Math.abs(centerDistance) > getHalfExtent(first, x, y) + getHalfExtent(second, x, y);
}

/** The separating axis test. Most boxes are upright, and those need no function call. */
export function isOverlapping(first: ScreenBox, second: ScreenBox): boolean {
  if (first.axis === HORIZONTAL_AXIS && second.axis === HORIZONTAL_AXIS) {
    const deltaX = first.center.x - second.center.x;
    const deltaY = first.center.y - second.center.y;
    const maxX = first.halfWidth + second.halfWidth;
    const maxY = first.halfHeight + second.halfHeight;
    return deltaY <= maxY && -deltaY <= maxY && deltaX <= maxX && -deltaX <= maxX;
  }
  const maxCenterDistance =
    first.halfWidth + first.halfHeight + second.halfWidth + second.halfHeight;
  return !(
    first.center.distanceToSquared(second.center) > maxCenterDistance * maxCenterDistance ||
    isSeparatedAlong(first, second, -first.axis.y, first.axis.x) ||
    isSeparatedAlong(first, second, first.axis.x, first.axis.y) ||
    isSeparatedAlong(first, second, -second.axis.y, second.axis.x) ||
    isSeparatedAlong(first, second, second.axis.x, second.axis.y)
  );
}

/** True when no edge of the view and no panel cuts `box`. */
export function isUnobscured(box: ScreenBox, { width, height, insets }: Viewport): boolean {
  const { x, y } = box.center;
  return (
    getHalfExtent(box, 1, 0) <= Math.min(x - insets.left, width - insets.right - x) &&
    getHalfExtent(box, 0, 1) <= Math.min(y - insets.bottom, height - insets.top - y)
  );
}
