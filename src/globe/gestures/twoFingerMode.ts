import type { ScreenPoint } from '../camera/viewport';

/** Combined travel of both fingers before the mode is decided. */
const DECISION_DISTANCE_POINTS = 16;

/** Travel of one finger after which a second one that rests makes the gesture a pinch. */
const SINGLE_FINGER_DISTANCE_POINTS = 32;
const REST_DISTANCE_POINTS = 2;

/** `transform` is drag, pinch and rotation together. */
export type TwoFingerMode = 'undecided' | 'tilt' | 'transform';

function subtractPoints(to: ScreenPoint, from: ScreenPoint): ScreenPoint {
  'worklet';
  return { x: to.x - from.x, y: to.y - from.y };
}

function isVertical({ x, y }: ScreenPoint): boolean {
  'worklet';
  return Math.abs(y) > Math.abs(x);
}

/** Two fingers side by side that both move up, or both down, tilt the camera. */
export function getTwoFingerMode(
  startPoints: readonly ScreenPoint[],
  points: readonly ScreenPoint[],
): TwoFingerMode {
  'worklet';
  const first = subtractPoints(points[0], startPoints[0]);
  const second = subtractPoints(points[1], startPoints[1]);
  const firstDistance = Math.hypot(first.x, first.y);
  const secondDistance = Math.hypot(second.x, second.y);
  const isOneResting = Math.min(firstDistance, secondDistance) < REST_DISTANCE_POINTS;
  const threshold = isOneResting ? SINGLE_FINGER_DISTANCE_POINTS : DECISION_DISTANCE_POINTS;
  if (firstDistance + secondDistance < threshold) {
    return 'undecided';
  }
  const isSideBySide = !isVertical(subtractPoints(startPoints[1], startPoints[0]));
  const isParallel = isVertical(first) && isVertical(second) && first.y * second.y > 0;
  return isSideBySide && isParallel && !isOneResting ? 'tilt' : 'transform';
}
