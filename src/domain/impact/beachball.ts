import { combineVectors, getBisectors, type Mechanism, type Vector } from './mechanism';

/** East and north, in a disc of radius 1. */
export type DiscPoint = [x: number, y: number];

const ARC_SEGMENT_COUNT = 36;

/** Lambert's equal-area projection of the lower hemisphere. */
export function projectToDisc([north, east, down]: Vector): DiscPoint {
  const scale = 1 / Math.sqrt(1 + down);
  return [east * scale, north * scale];
}

/** The half great circle from `start`, through `middle`, to the opposite of `start`. */
function traceHalfCircle(start: Vector, middle: Vector): DiscPoint[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (Math.PI * index) / ARC_SEGMENT_COUNT;
    return projectToDisc(combineVectors(start, Math.cos(angle), middle, Math.sin(angle)));
  });
}

/** The outline of the directions on the side of a nodal plane to which its normal points. */
function traceHalfSpace([north, east, down]: Vector): DiscPoint[] {
  const azimuth = Math.atan2(east, north);
  const horizontalNormal = [Math.cos(azimuth), Math.sin(azimuth), 0];
  const alongStrike = [-Math.sin(azimuth), Math.cos(azimuth), 0];
  const downDip = combineVectors(horizontalNormal, -down, [0, 0, 1], Math.hypot(north, east));
  return [
    ...traceHalfCircle(alongStrike, downDip),
    ...traceHalfCircle(alongStrike, horizontalNormal).reverse(),
  ];
}

/** Two closed rings whose even-odd fill is the dilatational quadrants, which contain the P axis. */
export function traceDilatationRings({ tensionAxis, pressureAxis }: Mechanism): DiscPoint[][] {
  return getBisectors(tensionAxis, pressureAxis).map(traceHalfSpace);
}
