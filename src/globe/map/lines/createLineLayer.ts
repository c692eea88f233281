import {
  BufferAttribute,
  BufferGeometry,
  Group,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three/webgpu';

import type { BoundingBox } from '@/domain/boundingBox';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../../globeLayer';
import { createOverlayMesh, disposeMesh } from '../../shaders/overlayMesh';
import { ASSET_PATHS } from '../assetFormats';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import { getBoxOutline } from './boxOutline';
import { createLineShader } from './lineShader';
import { createLineIndices, encodeLineVertices, LINE_VERTEX_STRIDE } from './lineVertices';

/** From this scale on, the simplification of the coarse borders would show. */
const FINE_BORDERS_POINTS_PER_UNIT = 520;

function createLineGeometry(vertices: Int16Array): BufferGeometry {
  const buffer = new InterleavedBuffer(vertices, LINE_VERTEX_STRIDE);
  return new BufferGeometry()
    .setAttribute('positionAndKind', new InterleavedBufferAttribute(buffer, 4, 0, true))
    .setAttribute('tangentAndDistance', new InterleavedBufferAttribute(buffer, 4, 4, true))
    .setIndex(new BufferAttribute(createLineIndices(vertices), 1));
}

function createOutlineGeometry(box: BoundingBox, terrain: Terrain): BufferGeometry {
  const lines = getBoxOutline(box).map(positions => ({ kind: 'outline' as const, positions }));
  return createLineGeometry(encodeLineVertices(lines, terrain.getRadius));
}

/** Country borders, plate boundaries, faults and the outline of the chosen region. */
export async function createLineLayer(
  { assetReader, uniforms }: LayerContext,
  terrain: Terrain,
  cutaway: Cutaway,
): Promise<GlobeLayer> {
  const geometries = await Promise.all(
    [ASSET_PATHS.coarseBorders, ASSET_PATHS.fineBorders, ASSET_PATHS.tectonicLines].map(
      async path => createLineGeometry(new Int16Array(await assetReader.readBytes(path))),
    ),
  );
  const shader = createLineShader(cutaway, uniforms);
  const meshes = [...geometries, new BufferGeometry()].map((geometry, index) =>
    createOverlayMesh(geometry, shader, RENDER_ORDER.lines + index),
  );
  const [coarseBorders, fineBorders, tectonicLines, outline] = meshes;
  let drawnBox: BoundingBox | null = null;

  return {
    object: new Group().add(...meshes),

    setContent({ platesVisible, outlinedBox }) {
      tectonicLines.visible = platesVisible;
      outline.visible = outlinedBox !== null;
      if (outlinedBox && outlinedBox !== drawnBox) {
        drawnBox = outlinedBox;
        outline.geometry.dispose();
        outline.geometry = createOutlineGeometry(outlinedBox, terrain);
      }
    },

    updateFrame({ pointsPerUnit }) {
      fineBorders.visible = pointsPerUnit >= FINE_BORDERS_POINTS_PER_UNIT;
      coarseBorders.visible = !fineBorders.visible;
    },

    dispose: () => meshes.forEach(disposeMesh),
  };
}
