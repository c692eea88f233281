import { KM_PER_DEGREE, type Circle, type Coordinates } from './geodesy';
import { toRadians } from './math';

const COLUMN_COUNT = 360;

/** A spatial index of circles on the sphere, in a grid of one-degree cells. */
export class CircleIndex<Item extends Circle> {
  private readonly circlesByCell = new Map<number, Item[]>();

  addCircle(circle: Item): void {
    const { latitude, longitude } = circle.center;
    const latitudeRadius = circle.radiusKm / KM_PER_DEGREE;
    const polewardLatitude = Math.min(90, Math.abs(latitude) + latitudeRadius);
    const longitudeRadius = Math.min(180, latitudeRadius / Math.cos(toRadians(polewardLatitude)));
    const firstColumn = Math.floor(longitude - longitudeRadius);
    for (let row = Math.floor(latitude - latitudeRadius); row <= latitude + latitudeRadius; row++) {
      for (let column = firstColumn; column <= longitude + longitudeRadius; column++) {
        this.getCell(row, column).push(circle);
      }
    }
  }

  /** A superset of the circles that contain `point`, in the order added. */
  getCandidates(point: Coordinates): readonly Item[] {
    return this.getCell(Math.floor(point.latitude), Math.floor(point.longitude));
  }

  private getCell(row: number, column: number): Item[] {
    const cellKey = row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
    let circles = this.circlesByCell.get(cellKey);
    if (!circles) {
      circles = [];
      this.circlesByCell.set(cellKey, circles);
    }
    return circles;
  }
}
