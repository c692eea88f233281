import { getDistanceKm, KM_PER_DEGREE, type Circle, type Coordinates } from '../geodesy';
import { toRadians } from '../math';

const COLUMN_COUNT = 360;
const ROW_COUNT = 181;
/** Bounds are integers in this unit, because without a JIT each read of a fraction allocates. */
const UNITS_PER_DEGREE = 1000;

interface BoundedCircle<Item> {
  circle: Item;
  south: number;
  north: number;
  west: number;
  east: number;
}

function toUnits(degrees: number): number {
  return Math.floor(degrees * UNITS_PER_DEGREE);
}

function getCellIndex(row: number, column: number): number {
  return (row + 90) * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

/** A spatial index of circles on the sphere, in a grid of one-degree cells. */
export class CircleIndex<Item extends Circle> {
  private readonly cells = new Array<BoundedCircle<Item>[] | undefined>(ROW_COUNT * COLUMN_COUNT);

  addCircle(circle: Item): void {
    const { latitude, longitude } = circle.center;
    const latitudeRadius = circle.radiusKm / KM_PER_DEGREE;
    const south = Math.max(-90, latitude - latitudeRadius);
    const north = Math.min(90, latitude + latitudeRadius);
    const polewardLatitude = latitude > 0 ? north : south;
    const longitudeRadius = Math.min(180, latitudeRadius / Math.cos(toRadians(polewardLatitude)));
    const west = longitude - longitudeRadius;
    const east = longitude + longitudeRadius;
    const crossesAntimeridian = west < -180 || east > 180;
    const boundedCircle = {
      circle,
      south: toUnits(south),
      north: toUnits(north),
      west: toUnits(crossesAntimeridian ? -180 : west),
      east: toUnits(crossesAntimeridian ? 180 : east),
    };
    for (let row = Math.floor(south); row <= north; row++) {
      for (let column = Math.floor(west); column <= east; column++) {
        (this.cells[getCellIndex(row, column)] ??= []).push(boundedCircle);
      }
    }
  }

  /** The first circle added that contains `point` and passes `isMatch`. */
  findCircle<Point extends Coordinates>(
    point: Point,
    isMatch: (point: Point, circle: Item) => boolean,
  ): Item | undefined {
    const { latitude, longitude } = point;
    const candidates = this.cells[getCellIndex(Math.floor(latitude), Math.floor(longitude))] ?? [];
    const y = toUnits(latitude);
    const x = toUnits(longitude);
    for (let index = 0; index < candidates.length; index++) {
      const bounds = candidates[index];
      if (y < bounds.south || y > bounds.north || x < bounds.west || x > bounds.east) {
        continue;
      }
      const { circle } = bounds;
      if (isMatch(point, circle) && getDistanceKm(circle.center, point) <= circle.radiusKm) {
        return circle;
      }
    }
    return undefined;
  }
}
