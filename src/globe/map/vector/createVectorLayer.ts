import { AdditiveBlending, Group, Scene } from 'three/webgpu';

import {
  RENDER_ORDER,
  type GlobeFrame,
  type GlobeLayer,
  type LayerContext,
} from '../../globeLayer';
import {
  createOverlayMesh,
  disposeMesh,
  type OverlayMesh,
  type OverlayShader,
} from '../../shaders/overlayMesh';
import type { Cutaway } from '../Cutaway';
import { Fade } from '../Fade';
import type { Terrain } from '../terrain';
import { MAX_VECTOR_VIEW_WIDTH_KM, TILE_RELEASE_VIEW_WIDTH_KM } from '../tiles/tileGrid';
import { ChunkGeometry, type ChunkTemplate } from './ChunkGeometry';
import { FILL_LAYERS, type FillMask } from './FillMask';
import { createFillShader, createFillTemplate } from './fillShader';
import { GeometryTexture } from './GeometryTexture';
import { isViewCovered } from './paddedView';
import { selectVectorTiles, type VectorSelection } from './selectVectorTiles';
import { createStrokeShader, createStrokeTemplate } from './strokeShader';
import { SHORE_LAYERS, StrokeUniforms } from './StrokeUniforms';
import { getStrokeOpacity } from './vectorStyles';
import { VectorTileCache, type VectorCell } from './VectorTileCache';
import { VECTOR_LAYERS, type VectorLayer } from './vectorTileFormat';

interface VectorLayerInputs {
  fillMask: FillMask;
  terrain: Terrain;
  cutaway: Cutaway;
}

interface ChunkMesh {
  mesh: OverlayMesh;
  setCells(cells: readonly VectorCell[], layers: readonly VectorLayer[]): void;
}

const LINE_LAYERS = VECTOR_LAYERS.filter(layer => !SHORE_LAYERS.includes(layer));
const ROUND_CORNER_SAMPLE_COUNT = 4;
const BEVEL_CORNER_SAMPLE_COUNT = 2;

function createChunkMesh(
  template: ChunkTemplate,
  shader: OverlayShader,
  renderOrder = 0,
): ChunkMesh {
  const geometry = new ChunkGeometry(template);
  const mesh = createOverlayMesh(geometry, shader, renderOrder);
  mesh.visible = false;
  return {
    mesh,
    setCells(cells, layers) {
      geometry.setCells(cells, layers);
      mesh.visible = geometry.instanceCount > 0;
    },
  };
}

/** Draws the vector map's polygons into `fillMask` and its strokes over the surface. */
export function createVectorLayer(context: LayerContext, inputs: VectorLayerInputs): GlobeLayer {
  const { renderer, uniforms, requestFrame } = context;
  const { fillMask } = inputs;
  const geometry = new GeometryTexture(renderer);
  const styles = new StrokeUniforms();
  const strokeShader = createStrokeShader({ ...inputs, geometry, styles, uniforms });
  const fills = createChunkMesh(createFillTemplate(), createFillShader(geometry, fillMask));
  const lines = createChunkMesh(
    createStrokeTemplate(ROUND_CORNER_SAMPLE_COUNT),
    strokeShader,
    RENDER_ORDER.surface + 2,
  );
  const shores = createChunkMesh(
    createStrokeTemplate(BEVEL_CORNER_SAMPLE_COUNT),
    strokeShader,
    RENDER_ORDER.surface + 3,
  );
  const strokeGroup = new Group().add(lines.mesh, shores.mesh);
  const fillScene = new Scene().add(fills.mesh);
  const fade = new Fade(context);

  let selection: VectorSelection | null = null;
  let hasRequestedTiles = false;
  let hasNewTiles = false;
  let isMaskCurrent = false;

  const tileCache = new VectorTileCache(geometry, context, () => {
    hasNewTiles = true;
    requestFrame();
  });
  fills.mesh.material.blending = AdditiveBlending;
  // The renderer skips a mesh whose shader is compiling.
  fills.mesh.onDrawn = () => {
    isMaskCurrent = true;
  };

  function updateCells(frame: GlobeFrame): void {
    if (!selection || !isViewCovered(selection, frame)) {
      selection = selectVectorTiles(frame);
    } else if (!hasNewTiles) {
      return;
    }
    const { coarseTiles, cells } = tileCache.requestTiles(selection.tiles);
    const lineLayers = LINE_LAYERS.filter(layer => getStrokeOpacity(layer, frame.viewWidthKm) > 0);
    fillMask.setLoadedTiles(coarseTiles);
    fills.setCells(cells, FILL_LAYERS);
    shores.setCells(cells, SHORE_LAYERS);
    lines.setCells(cells, lineLayers);
    if (coarseTiles.length > 0) {
      fade.target = 1;
    }
    hasRequestedTiles = true;
    hasNewTiles = false;
    isMaskCurrent = false;
  }

  function updateMask(frame: GlobeFrame): void {
    if (!isMaskCurrent || !fillMask.coversView(frame)) {
      isMaskCurrent = !fills.mesh.visible;
      fillMask.renderFills(renderer, fillScene, frame);
    }
  }

  function cancelLoads(): void {
    tileCache.requestTiles([]);
    selection = null;
  }

  function releaseTiles(): void {
    tileCache.evictAllTiles();
    fillMask.releaseImage();
    fade.value = 0;
    fade.target = 0;
    selection = null;
    hasRequestedTiles = false;
  }

  return {
    object: strokeGroup,
    pause: cancelLoads,

    updateFrame(frame) {
      if (frame.viewWidthKm < MAX_VECTOR_VIEW_WIDTH_KM) {
        updateCells(frame);
      } else if (hasRequestedTiles && frame.viewWidthKm >= TILE_RELEASE_VIEW_WIDTH_KM) {
        releaseTiles();
      }
      // Squared because even a trace of the bright satellite picture tints the dark map.
      const opacity = (1 - frame.terrainScale ** 2) * fade.advanceTo(frame.timeMs);
      strokeGroup.visible = opacity > 0;
      if (opacity > 0) {
        styles.setViewWidth(frame.viewWidthKm);
        updateMask(frame);
      }
      fillMask.opacity.value = isMaskCurrent ? opacity : 0;
    },

    dispose() {
      tileCache.evictAllTiles();
      [fills, lines, shores].forEach(({ mesh }) => disposeMesh(mesh));
    },
  };
}
