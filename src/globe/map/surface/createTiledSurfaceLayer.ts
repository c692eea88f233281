import { color, Fn, If, mix, select, vec3, vec4 } from 'three/tsl';
import { PlaneGeometry, type Node, type Object3D, type Texture } from 'three/webgpu';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../../globeLayer';
import type { GlobeUniforms } from '../../shaders/globeUniforms';
import { createOverlayMesh, disposeMesh } from '../../shaders/overlayMesh';
import { projectToClip } from '../../shaders/screenSpace';
import { getGrayLandColor } from '../../shaking/shakingShader';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import { selectTiles } from '../tiles/selectTiles';
import { TileAtlas } from '../tiles/TileAtlas';
import { TileCache } from '../tiles/TileCache';
import { isTiledView } from '../tiles/tileGrid';
import type { FillMask } from '../vector/FillMask';
import { ViewThrottle } from '../ViewThrottle';
import { applyHaze, lightImagery } from './atmosphereShader';
import { sampleImagery } from './imageryShader';
import { createSurfaceFragment, getGridPosition, getRayVector } from './surfaceShader';
import { shadeVectorGround } from './vectorGroundShader';
import { castViewRay, type ViewRay } from './viewRay';

interface SurfaceInputs {
  /** The Earth from `baseTexture` alone, which is visible whenever this layer is not drawn. */
  baseMesh: Object3D;
  baseTexture: Texture;
  fillMask: FillMask;
  terrain: Terrain;
  cutaway: Cutaway;
  getLandRatio(direction: Node<'vec3'>): Node<'float'>;
}

const TILE_SELECTION_INTERVAL_MS = 130;
const GRID_COLUMN_COUNT = 32;
const GRID_ROW_COUNT = 72;
/** In clip space. The grid reaches below the screen, since raised terrain pulls its rows up. */
const GRID_BOTTOM_MARGIN = 0.4;
const GRID_SIDE_MARGIN = 0.04;

const DEPTH_VIEW_BRIGHTNESS = 0.75;
const INTERIOR_COLOR = '#080F1D';

/** Its rows run from the top of the screen down, so near terrain is painted over far terrain. */
function createScreenGrid(): PlaneGeometry {
  const width = 2 + 2 * GRID_SIDE_MARGIN;
  const height = width + GRID_BOTTOM_MARGIN;
  const grid = new PlaneGeometry(width, height, GRID_COLUMN_COUNT, GRID_ROW_COUNT);
  return grid.deleteAttribute('normal').translate(0, -GRID_BOTTOM_MARGIN / 2, 0);
}

/** Moves a grid vertex from where its ray meets sea level to where the terrain there appears. */
function displaceVertex(terrain: Terrain): Node<'vec4'> {
  const ray = castViewRay(getRayVector().normalize());
  const radius = terrain.getRadiusNode(ray.surfaceNormal);
  const clipPosition = projectToClip(ray.surfaceNormal.mul(radius));
  const isHit = ray.limbHeight.lessThan(0).and(clipPosition.w.greaterThan(0));
  return vec4(select(isHit, clipPosition.xy.div(clipPosition.w), getGridPosition()), 0, 1);
}

function applyCutaway(surfaceColor: Node<'vec3'>, ray: ViewRay, cutaway: Cutaway): Node<'vec3'> {
  const dimmedColor = surfaceColor.mul(mix(1, DEPTH_VIEW_BRIGHTNESS, cutaway.ratio));
  return mix(dimmedColor, color(INTERIOR_COLOR).rgb, cutaway.getRemovedRatio(ray.surfaceNormal));
}

function createFragmentNode(
  { baseTexture, fillMask, cutaway, getLandRatio }: SurfaceInputs,
  tileAtlas: TileAtlas,
  uniforms: GlobeUniforms,
): Node<'vec4'> {
  return createSurfaceFragment((ray, footprint) => {
    const vectorRatio = fillMask.getVectorRatio(footprint.uv).toVar();
    const groundColor = vec3(0).toVar();
    If(vectorRatio.lessThan(1), () => {
      const albedo = sampleImagery({ baseTexture, tileAtlas }, footprint, uniforms.pixelRatio);
      groundColor.assign(lightImagery(albedo, ray, uniforms));
    });
    If(vectorRatio.greaterThan(0), () => {
      const fills = fillMask.sampleFills(ray.surfaceNormal);
      const vectorColor = shadeVectorGround(fills, tileAtlas, footprint, uniforms.viewWidthKm);
      groundColor.assign(mix(groundColor, vectorColor, vectorRatio));
    });
    If(uniforms.landGrayRatio.greaterThan(0), () => {
      const grayRatio = getLandRatio(ray.surfaceNormal).mul(uniforms.landGrayRatio);
      groundColor.assign(mix(groundColor, getGrayLandColor(groundColor), grayRatio));
    });
    return applyCutaway(applyHaze(groundColor, ray, uniforms), ray, cutaway);
  }, uniforms);
}

/** The Earth up close: terrain, imagery tiles, the vector map's ground and the cutaway. */
export function createTiledSurfaceLayer(context: LayerContext, inputs: SurfaceInputs): GlobeLayer {
  const { renderer, uniforms, requestFrame } = context;
  const { baseMesh, cutaway } = inputs;
  const tileAtlas = new TileAtlas(renderer);
  const tileCache = new TileCache(tileAtlas, context);
  const throttle = new ViewThrottle(TILE_SELECTION_INTERVAL_MS, requestFrame);
  const shader = {
    vertexNode: Fn(() => displaceVertex(inputs.terrain))(),
    fragmentNode: createFragmentNode(inputs, tileAtlas, uniforms),
  };
  const mesh = createOverlayMesh(createScreenGrid(), shader, RENDER_ORDER.surface + 1);
  mesh.material.transparent = false;
  // The renderer skips the mesh while its shader is compiling. Once drawn, it covers the screen.
  mesh.onDrawn = () => {
    baseMesh.visible = false;
  };

  function cancelLoads(): void {
    tileCache.setNeededTiles([]);
    throttle.resetInterval();
  }

  function releaseTiles(): void {
    tileCache.evictAllTiles();
    tileAtlas.dispose();
    throttle.resetInterval();
  }

  return {
    object: mesh,
    pause: cancelLoads,

    updateFrame(frame) {
      const isTiled = isTiledView(frame.viewWidthKm, mesh.visible) || cutaway.ratio.value > 0;
      if (mesh.visible && !isTiled) {
        releaseTiles();
        baseMesh.visible = true;
      }
      mesh.visible = isTiled;
      if (isTiled && throttle.acceptFrame(frame)) {
        tileCache.setNeededTiles(selectTiles(frame, uniforms.pixelRatio.value));
      }
      tileCache.advanceFades(frame.timeMs);
    },

    dispose() {
      releaseTiles();
      disposeMesh(mesh);
    },
  };
}
