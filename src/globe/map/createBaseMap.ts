import { float, mix, smoothstep, texture, vec4 } from 'three/tsl';
import { LinearMipmapLinearFilter, PlaneGeometry, RepeatWrapping, type Node } from 'three/webgpu';

import {
  RENDER_ORDER,
  type GlobeLayer,
  type LayerContext,
  type LayerDefinition,
} from '../globeLayer';
import { getSceneTraits } from '../sceneTraits';
import { createOverlayMesh, disposeMesh, type OverlayMesh } from '../shaders/overlayMesh';
import { ASSET_PATHS, COAST_FIELD } from './assetFormats';
import type { Cutaway } from './Cutaway';
import { getMapUv } from './equirectangular';
import { loadTexture } from './loadTexture';
import { applyHaze, lightImagery } from './surface/atmosphereShader';
import { createTiledSurfaceLayer } from './surface/createTiledSurfaceLayer';
import { sampleWorldImage } from './surface/mapFootprint';
import { createSurfaceFragment, getGridPosition } from './surface/surfaceShader';
import type { Terrain } from './terrain';
import { MAX_TILED_VIEW_WIDTH_KM, MAX_VECTOR_VIEW_WIDTH_KM } from './tiles/tileGrid';
import { createVectorLayer } from './vector/createVectorLayer';
import { FillMask } from './vector/FillMask';

export interface BaseMap {
  /** All that the first frame needs: the Earth from one image, and the sky. It drives the cutaway. */
  surfaceLayer: GlobeLayer & { object: OverlayMesh };
  closeRangeDefinitions: LayerDefinition[];
  /** For the fragment shader of an overlay: 1 where the map shows land, and 0 on water. */
  getLandRatio(direction: Node<'vec3'>): Node<'float'>;
}

const BASE_ANISOTROPY = 4;
const COAST_ALPHAS = [COAST_FIELD.zeroAlpha - 8, COAST_FIELD.zeroAlpha + 8] as const;

export async function createBaseMap(
  context: LayerContext,
  terrain: Terrain,
  cutaway: Cutaway,
): Promise<BaseMap> {
  const { uniforms } = context;
  const baseTexture = await loadTexture(context, ASSET_PATHS.baseImage, {
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
    wrapS: RepeatWrapping,
    anisotropy: BASE_ANISOTROPY,
  });
  const fragmentNode = createSurfaceFragment((ray, footprint) => {
    const albedo = sampleWorldImage(baseTexture, footprint);
    return applyHaze(lightImagery(albedo, ray, uniforms), ray, uniforms);
  }, uniforms);
  const shader = { vertexNode: vec4(getGridPosition(), 0, 1), fragmentNode };
  const mesh = createOverlayMesh(new PlaneGeometry(2, 2), shader, RENDER_ORDER.surface);
  mesh.material.transparent = false;
  const fillMask = new FillMask();
  const inputs = { baseMesh: mesh, baseTexture, fillMask, terrain, cutaway, getLandRatio };

  function getLandRatio(direction: Node<'vec3'>): Node<'float'> {
    const mapUv = getMapUv(direction);
    const coastAlpha = texture(baseTexture, mapUv, float(0)).a.mul(255);
    const { land, lake } = fillMask.sampleFills(direction);
    return mix(
      smoothstep(...COAST_ALPHAS, coastAlpha),
      land.mul(lake.oneMinus()),
      fillMask.getVectorRatio(mapUv),
    );
  }

  return {
    surfaceLayer: {
      object: mesh,
      setContent: ({ scene }) => cutaway.setScene(scene),
      updateFrame: frame => cutaway.updateFrame(frame),
      dispose() {
        baseTexture.dispose();
        fillMask.dispose();
        disposeMesh(mesh);
      },
    },

    // Building a shader blocks the JS thread for several frames, so these wait for a zoom to end.
    closeRangeDefinitions: [
      {
        name: 'tiled surface',
        isNeeded: ({ scene }, { viewWidthKm, isCameraMoving }) =>
          (viewWidthKm < MAX_TILED_VIEW_WIDTH_KM && !isCameraMoving) ||
          getSceneTraits(scene).section !== null,
        createLayer: () => createTiledSurfaceLayer(context, inputs),
      },
      {
        name: 'vector map',
        isNeeded: (_content, { viewWidthKm, isCameraMoving }) =>
          viewWidthKm < MAX_VECTOR_VIEW_WIDTH_KM && !isCameraMoving,
        createLayer: () => createVectorLayer(context, inputs),
      },
    ],

    getLandRatio,
  };
}
