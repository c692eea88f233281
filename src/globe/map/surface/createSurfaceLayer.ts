import {
  LinearMipmapLinearFilter,
  PlaneGeometry,
  RepeatWrapping,
  type TextureParameters,
} from 'three/webgpu';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../../globeLayer';
import { createOverlayMesh, disposeMesh } from '../../shaders/overlayMesh';
import { ASSET_PATHS } from '../assetFormats';
import type { Cutaway } from '../Cutaway';
import { loadTexture } from '../loadTexture';
import type { Terrain } from '../terrain';
import { selectTiles } from '../tiles/selectTiles';
import { TileAtlas } from '../tiles/TileAtlas';
import { TileCache } from '../tiles/TileCache';
import { ViewThrottle } from '../ViewThrottle';
import { createSurfaceShader } from './surfaceShader';

const TILE_SELECTION_INTERVAL_MS = 130;
const GRID_COLUMN_COUNT = 48;
const GRID_ROW_COUNT = 96;
/** In clip space. The grid reaches below the screen, since raised terrain pulls its rows up. */
const GRID_BOTTOM_MARGIN = 0.4;
const GRID_SIDE_MARGIN = 0.04;
/** Low enough to stay off a landscape screen at the closest, most tilted view of Tibet. */
const GRID_LAST_ROW_Y = -3;

const MIPMAPPED: TextureParameters = { generateMipmaps: true, minFilter: LinearMipmapLinearFilter };
const BASE_ANISOTROPY = 4;

/** Its rows run from the top of the screen down, so near terrain is painted over far terrain. */
function createScreenGrid(): PlaneGeometry {
  const width = 2 + 2 * GRID_SIDE_MARGIN;
  const height = width + GRID_BOTTOM_MARGIN;
  const grid = new PlaneGeometry(width, height, GRID_COLUMN_COUNT, GRID_ROW_COUNT);
  const positions = grid.translate(0, -GRID_BOTTOM_MARGIN / 2, 0).getAttribute('position');
  for (let index = positions.count - GRID_COLUMN_COUNT - 1; index < positions.count; index++) {
    positions.setY(index, GRID_LAST_ROW_Y);
  }
  return grid;
}

/** The Earth, its atmosphere and the stars. It also drives `cutaway`. */
export async function createSurfaceLayer(
  context: LayerContext,
  terrain: Terrain,
  cutaway: Cutaway,
): Promise<GlobeLayer> {
  const { renderer, uniforms, requestFrame } = context;
  const wrapS = RepeatWrapping;
  const textures = await Promise.all([
    loadTexture(context, ASSET_PATHS.baseImage, {
      ...MIPMAPPED,
      wrapS,
      anisotropy: BASE_ANISOTROPY,
    }),
    loadTexture(context, ASSET_PATHS.grainImage, { ...MIPMAPPED, wrapS, wrapT: RepeatWrapping }),
    loadTexture(context, ASSET_PATHS.ruggednessImage, { wrapS }),
  ]);
  const [baseTexture, grainTexture, ruggednessTexture] = textures;
  const tileAtlas = new TileAtlas(renderer);
  const tileCache = new TileCache(tileAtlas, context);
  const throttle = new ViewThrottle(TILE_SELECTION_INTERVAL_MS, requestFrame);

  const imagery = { baseTexture, grainTexture, ruggednessTexture, tileAtlas };
  const shader = createSurfaceShader({ imagery, terrain, cutaway, uniforms });
  const mesh = createOverlayMesh(createScreenGrid(), shader, RENDER_ORDER.surface);
  mesh.material.transparent = false;

  return {
    object: mesh,
    setContent: ({ scene }) => cutaway.setScene(scene),

    updateFrame(frame) {
      if (throttle.acceptFrame(frame)) {
        tileCache.setNeededTiles(selectTiles(frame, uniforms.pixelRatio.value));
      }
      tileCache.advanceFades(frame.timeMs);
      cutaway.updateFrame(frame);
    },

    dispose() {
      tileCache.setNeededTiles([]);
      tileAtlas.dispose();
      textures.forEach(texture => texture.dispose());
      disposeMesh(mesh);
    },
  };
}
