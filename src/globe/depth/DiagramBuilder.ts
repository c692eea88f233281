import { Color, LinearSRGBColorSpace, Vector3, type BufferGeometry } from 'three/webgpu';

import { createVertexGeometry } from './vertexGeometry';

/** Leaves space for antialiasing on each side of a line. */
const EDGE_WIDTH_POINTS = 1;
/** A fill has no screen offset, so any direction that the shader can normalize serves. */
const FILL_DIRECTION = new Vector3(1, 1, 1);

export interface Paint {
  color: Color;
  /** One for each field of `ViewWeights`. */
  opacities: readonly [map: number, section: number, volume: number];
}

export interface FillRow {
  points: readonly Vector3[];
  paint: Paint;
}

/** One cross-section of a line whose size is constant on screen. */
export interface StrokePoint {
  position: Vector3;
  direction: Vector3;
  /** From `position` along `direction`. */
  offsetPoints: number;
  widthPoints: number;
}

export function createPaint(color: string, { map = 0, section = 0, volume = 0 }): Paint {
  // Paints are created at import, before the renderer turns off three's conversion from sRGB.
  return {
    color: new Color().setStyle(color, LinearSRGBColorSpace),
    opacities: [map, section, volume],
  };
}

/** Collects lines and fills, in drawing order, into one geometry for `createDiagramShader`. */
export class DiagramBuilder {
  private readonly indices: number[] = [];
  private readonly vertices: Record<string, readonly number[]>[] = [];

  /** Fills between consecutive `rows`, which have equal lengths, blending their paints. */
  addFill(rows: readonly FillRow[]): void {
    this.addQuadIndices(rows.length, rows[0].points.length);
    for (const { points, paint } of rows) {
      points.forEach(point => this.addVertex(point, FILL_DIRECTION, [0, 0, 1], paint));
    }
  }

  addStroke(points: readonly StrokePoint[], paint: Paint): void {
    this.addQuadIndices(points.length, 2);
    for (const { position, direction, offsetPoints, widthPoints } of points) {
      const sidePoints = widthPoints / 2 + EDGE_WIDTH_POINTS;
      this.addVertex(position, direction, [offsetPoints, -sidePoints, widthPoints / 2], paint);
      this.addVertex(position, direction, [offsetPoints, sidePoints, widthPoints / 2], paint);
    }
  }

  addLine(points: readonly Vector3[], paint: Paint, widthPoints = 0.8): void {
    const strokePoints = points.map((position, index) => ({
      position,
      direction: (points[index + 1] ?? position).clone().sub(points[index - 1] ?? position),
      offsetPoints: 0,
      widthPoints,
    }));
    this.addStroke(strokePoints, paint);
  }

  buildGeometry(): BufferGeometry {
    return createVertexGeometry(this.vertices).setIndex(this.indices);
  }

  /** Joins the next `rowCount` × `columnCount` vertices. */
  private addQuadIndices(rowCount: number, columnCount: number): void {
    const firstIndex = this.vertices.length;
    for (let row = 0; row < rowCount - 1; row += 1) {
      for (let column = 0; column < columnCount - 1; column += 1) {
        const upper = firstIndex + row * columnCount + column;
        const lower = upper + columnCount;
        this.indices.push(upper, lower, upper + 1, upper + 1, lower, lower + 1);
      }
    }
  }

  private addVertex(position: Vector3, direction: Vector3, stroke: number[], paint: Paint): void {
    this.vertices.push({
      position: position.toArray(),
      direction: direction.toArray(),
      stroke,
      paintColor: paint.color.toArray(),
      opacities: paint.opacities,
    });
  }
}
