import { int, sharedUniformGroup, uniformArray } from 'three/tsl';
import { Color, Vector4, type Node } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { getStrokeOpacity, getStrokeWidthPoints, STROKE_STYLES } from './vectorStyles';
import { VECTOR_LAYERS, type VectorLayer } from './vectorTileFormat';

export interface StrokeNodes {
  /** With straight alpha. */
  color: Node<'vec4'>;
  widthPoints: Node<'float'>;
  /** The farthest from a corner, in Earth radii, that its curve starts. */
  maxCornerLength: Node<'float'>;
  /** 1 for a dashed stroke. */
  dashRatio: Node<'float'>;
  /** 0 for a stroke that is clipped to the land. */
  opacityAtSea: Node<'float'>;
}

/** These outline fills, so the shader must leave their corners where they are. */
export const SHORE_LAYERS: readonly VectorLayer[] = ['land', 'lake'];

const LINE_CORNER_KM = 2.5;
const SHORE_CORNER_KM = 0.005;

/** The stroke style of each layer at the current view width. */
export class StrokeUniforms {
  /** Two vectors a layer: the fields of `StrokeNodes`, in order. */
  private readonly values = VECTOR_LAYERS.flatMap(layer => {
    const { color = 'black', isDashed = false } = STROKE_STYLES[layer] ?? {};
    const { r, g, b } = new Color(color);
    const cornerKm = SHORE_LAYERS.includes(layer) ? SHORE_CORNER_KM : LINE_CORNER_KM;
    return [
      new Vector4(r, g, b, 0),
      new Vector4(0, cornerKm / EARTH_RADIUS_KM, Number(isDashed), Number(layer === 'land')),
    ];
  });
  /** It is uploaded only after `needsUpdate`. */
  private readonly group = sharedUniformGroup('strokes');
  private readonly table = uniformArray<'vec4'>(this.values, 'vec4').setGroup(this.group);
  private viewWidthKm = 0;

  setViewWidth(viewWidthKm: number): void {
    if (viewWidthKm === this.viewWidthKm) {
      return;
    }
    this.viewWidthKm = viewWidthKm;
    this.group.needsUpdate = true;
    VECTOR_LAYERS.forEach((layer, index) => {
      const style = STROKE_STYLES[layer];
      if (style) {
        this.values[2 * index].w = getStrokeOpacity(layer, viewWidthKm);
        this.values[2 * index + 1].x = getStrokeWidthPoints(style, viewWidthKm);
      }
    });
  }

  getStrokeNodes(layerIndex: Node<'float'>): StrokeNodes {
    const firstIndex = int(layerIndex).mul(2);
    const shape = this.table.element(firstIndex.add(1));
    return {
      color: this.table.element(firstIndex),
      widthPoints: shape.x,
      maxCornerLength: shape.y,
      dashRatio: shape.z,
      opacityAtSea: shape.w,
    };
  }
}
