import { float, step, uint, varying, vec3, vec4 } from 'three/tsl';

import type { OverlayShader } from '../../shaders/overlayMesh';
import { getFacingCosine } from '../../shaders/screenSpace';
import type { ChunkTemplate } from './ChunkGeometry';
import { decodePoint, extractBits, getChunkNodes, getSurfaceFrame } from './chunkShader';
import { FILL_LAYERS, type FillMask } from './FillMask';
import type { GeometryTexture } from './GeometryTexture';
import { INDEX_BIT_COUNT, VECTOR_LAYERS } from './vectorTileFormat';

const TRIANGLES_PER_CHUNK = 64;

/** A vertex is its triangle's index and its corner's. */
export function createFillTemplate(): ChunkTemplate {
  const vertices = Array.from({ length: 3 * TRIANGLES_PER_CHUNK }, (_, index) => [
    Math.floor(index / 3),
    index % 3,
    0,
  ]);
  return { itemKind: 'triangle', itemCount: TRIANGLES_PER_CHUNK, vertices: vertices.flat() };
}

/** Writes each polygon layer to its own channel of `fillMask`. It needs additive blending. */
export function createFillShader(geometry: GeometryTexture, fillMask: FillMask): OverlayShader {
  const chunk = getChunkNodes();
  // A surplus triangle takes its first corner three times, so it has no area.
  const corner = chunk.vertex.y.mul(float(chunk.isPastLastItem).oneMinus());
  const triangleWord = geometry.readWord(chunk.itemWord);
  const cornerBits = triangleWord.shiftRight(uint(corner.mul(INDEX_BIT_COUNT)));
  const pointIndex = extractBits(cornerBits, 0, INDEX_BIT_COUNT);
  const point = decodePoint(geometry.readWord(chunk.firstPointWord.add(pointIndex)));
  const { direction } = getSurfaceFrame(point, chunk);

  const [red, green, blue] = FILL_LAYERS.map(layer =>
    float(chunk.layerIndex.equal(VECTOR_LAYERS.indexOf(layer))),
  );
  const isBeforeHorizon = step(0, getFacingCosine(varying(direction).normalize()));
  return {
    vertexNode: fillMask.projectToImage(direction),
    fragmentNode: vec4(varying(vec3(red, green, blue)), isBeforeHorizon),
  };
}
