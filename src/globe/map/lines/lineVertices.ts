import { Vector3 } from 'three/webgpu';

import type { Position } from '@/domain/mapFeatures';
import { densifyLine, type BoundaryLine } from '@/domain/tectonics/boundaryLines';

import { toWorldPosition } from '../../worldSpace';

/** The line files store indices into this list, so a change needs a new asset build. */
export const LINE_KINDS = [
  'border',
  'convergent',
  'subduction',
  'divergent',
  'transform',
  'outline',
] as const;

export type LineKind = (typeof LINE_KINDS)[number];

export interface MapLine {
  kind: LineKind;
  /** From `getBoundaryNumber`; absent for a line that cannot be selected. */
  boundaryNumber?: number;
  /** Never crosses the 180° meridian. A subduction line has the overriding plate on its left. */
  positions: readonly Position[];
}

// A line is a ribbon with two vertices, one for each side, at every point. A vertex is eight
// normalized 16-bit integers: direction (3), side times code, tangent (3), distance in Earth radii.
export const LINE_VERTEX_STRIDE = 8;
export const INT16_SCALE = 32_767;
/** A code is the boundary number times this, plus the kind's index, plus 1. */
export const KIND_NUMBER_RADIX = 8;

const DISTANCE_OFFSET = 7;
/** Short enough to follow the curve of the Earth and of the terrain. */
const DEFAULT_MAX_SEGMENT_KM = 40;

/** Identifies a boundary in the line files. `lines` are in the order of `loadBoundaryLines`. */
export function getBoundaryNumber(lines: readonly BoundaryLine[], boundaryId: string): number {
  return lines.findIndex(line => line.id === boundaryId) + 1;
}

/** The mean of the two segments' directions. Its length, below 1 at a corner, sets the miter. */
function getTangent(points: readonly Vector3[], index: number): Vector3 {
  const getSegmentDirection = (endIndex: number): Vector3 =>
    new Vector3().subVectors(points[endIndex], points[endIndex - 1]).normalize();
  const incoming = getSegmentDirection(Math.max(index, 1));
  const outgoing = getSegmentDirection(Math.min(index + 1, points.length - 1));
  return incoming.lerp(outgoing, 0.5);
}

export function encodeLineVertices(
  lines: readonly MapLine[],
  maxSegmentKm = DEFAULT_MAX_SEGMENT_KM,
): Int16Array {
  const values: number[] = [];
  for (const { kind, boundaryNumber = 0, positions } of lines) {
    const code = boundaryNumber * KIND_NUMBER_RADIX + LINE_KINDS.indexOf(kind) + 1;
    const points = densifyLine(positions, maxSegmentKm).map(coordinates =>
      toWorldPosition(coordinates, INT16_SCALE),
    );
    let distance = 0;
    points.forEach((point, index) => {
      distance += index === 0 ? 0 : point.distanceTo(points[index - 1]);
      const { x, y, z } = point.clone().round();
      const tangent = getTangent(points, index).multiplyScalar(INT16_SCALE);
      const storedDistance = Math.min(Math.ceil(distance), INT16_SCALE);
      for (const side of [1, -1]) {
        values.push(x, y, z, side * code, tangent.x, tangent.y, tangent.z, storedDistance);
      }
    });
  }
  return new Int16Array(values);
}

/** Two triangles for each segment. A point at distance 0 starts a new line. */
export function createLineIndices(vertices: Int16Array): Uint32Array {
  const vertexCount = vertices.length / LINE_VERTEX_STRIDE;
  const indices = new Uint32Array(3 * vertexCount);
  let indexCount = 0;
  for (let vertex = 2; vertex < vertexCount; vertex += 2) {
    if (vertices[vertex * LINE_VERTEX_STRIDE + DISTANCE_OFFSET] > 0) {
      indices[indexCount++] = vertex - 2;
      indices[indexCount++] = vertex - 1;
      indices[indexCount++] = vertex;
      indices[indexCount++] = vertex;
      indices[indexCount++] = vertex - 1;
      indices[indexCount++] = vertex + 1;
    }
  }
  return indices.slice(0, indexCount);
}
