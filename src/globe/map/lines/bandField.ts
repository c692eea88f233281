import { Matrix3, Matrix4, type Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM, isInsideCircle, KM_PER_DEGREE, type Coordinates } from '@/domain/geodesy';
import type { Position } from '@/domain/mapFeatures';
import { clamp } from '@/domain/math';
import { BOUNDARY_TYPES, toCoordinates, type BoundaryLine } from '@/domain/tectonics/boundaryLines';
import type { Steps } from '@/scheduling/steps';

import { getSurfaceTangent, toWorldPosition } from '../../worldSpace';

/** The field is a square in the orthographic projection around its centre. */
export const FIELD_RADIUS_KM = 768;
export const FIELD_SIZE = 192;
/** A value falls from 255 on a line to 0 at this distance from it. */
export const FIELD_RANGE_KM = 36;

const CELL_KM = (2 * FIELD_RADIUS_KM) / FIELD_SIZE;
const RANGE_CELLS = FIELD_RANGE_KM / CELL_KM;
const CHANNEL_COUNT = 4;
const SELECTION_CHANNEL = 3;

/** Its columns are east, north and up at `center`. */
export function getFieldBasis(center: Coordinates): Matrix3 {
  const [east, north] = [getSurfaceTangent(center, 90), getSurfaceTangent(center, 0)];
  return new Matrix3().setFromMatrix4(
    new Matrix4().makeBasis(east, north, toWorldPosition(center)),
  );
}

function getCellRange(first: number, second: number): [minimum: number, maximum: number] {
  return [
    Math.max(0, Math.ceil(Math.min(first, second) - RANGE_CELLS)),
    Math.min(FIELD_SIZE - 1, Math.max(first, second) + RANGE_CELLS),
  ];
}

/** `start` and `end` are in cells. */
function drawSegment(field: Uint8Array, channel: number, start: Vector3, end: Vector3): void {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const [minColumn, maxColumn] = getCellRange(start.x, end.x);
  const [minRow, maxRow] = getCellRange(start.y, end.y);
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) {
      const x = column - start.x;
      const y = row - start.y;
      const ratio = clamp((x * deltaX + y * deltaY) / squaredLength, 0, 1);
      const offsetX = x - ratio * deltaX;
      const offsetY = y - ratio * deltaY;
      const value = 255 * (1 - Math.sqrt(offsetX * offsetX + offsetY * offsetY) / RANGE_CELLS);
      const offset = (row * FIELD_SIZE + column) * CHANNEL_COUNT + channel;
      if (value > field[offset]) {
        field[offset] = value;
      }
    }
  }
}

/**
 * RGBA proximity to `lines` around `center`, south row first: a channel for each boundary type, and
 * alpha for `selectedId`. Ribbons as wide as a band would overlap at each corner and junction.
 */
export function* computeBandField(
  lines: readonly BoundaryLine[],
  center: Coordinates,
  selectedId: string | undefined,
): Steps<Uint8Array> {
  const field = new Uint8Array(FIELD_SIZE * FIELD_SIZE * CHANNEL_COUNT);
  const fieldCircle = { center, radiusKm: FIELD_RADIUS_KM };
  const south = center.latitude - FIELD_RADIUS_KM / KM_PER_DEGREE;
  const north = center.latitude + FIELD_RADIUS_KM / KM_PER_DEGREE;
  const worldToField = getFieldBasis(center).transpose();
  const projectToCell = (position: Position): Vector3 =>
    toWorldPosition(toCoordinates(position), EARTH_RADIUS_KM / CELL_KM)
      .applyMatrix3(worldToField)
      .addScalar((FIELD_SIZE - 1) / 2);

  for (const { id, type, coordinates } of lines) {
    for (let index = 1; index < coordinates.length; index++) {
      const endPosition = coordinates[index];
      // Most of the thousands of points are at another latitude, and that test needs no call.
      const isInField =
        endPosition[1] > south &&
        endPosition[1] < north &&
        isInsideCircle(toCoordinates(endPosition), fieldCircle);
      if (isInField) {
        const start = projectToCell(coordinates[index - 1]);
        const end = projectToCell(endPosition);
        drawSegment(field, BOUNDARY_TYPES.indexOf(type), start, end);
        if (id === selectedId) {
          drawSegment(field, SELECTION_CHANNEL, start, end);
        }
        yield;
      }
    }
  }
  return field;
}
