import { texture, uniform } from 'three/tsl';
import { BufferAttribute, MathUtils, PlaneGeometry, Vector2, Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { getContourIntensity, type ShakingMap } from '@/domain/impact/shakingMap';
import type { Steps } from '@/scheduling/steps';

import { BackgroundJob } from '../BackgroundJob';
import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { BaseMap } from '../map/createBaseMap';
import { Fade } from '../map/Fade';
import type { Terrain } from '../map/terrain';
import { createFloatTexture } from '../shaders/lookupTable';
import { createOverlayMesh, disposeMesh } from '../shaders/overlayMesh';
import { toWorldPosition } from '../worldSpace';
import { computeShakingField, MESH_CELL_COUNT, type ShakingField } from './shakingField';
import { createShakingShader } from './shakingShader';

/**
 * All the land in view turns gray, because a gray rectangle would read as data. Between these view
 * widths, in radii of the field, its color returns.
 */
const GRAY_FADE_VIEW_RADII = [5, 12] as const;

/** The shaking layer writes what it draws here, and the numerals follow it. */
export interface DrawnShaking {
  field: ShakingField | null;
}

/** The colored surface and the contours of a ShakeMap or of estimated rings. */
export function createShakingLayer(
  context: LayerContext,
  terrain: Terrain,
  { getLandRatio }: BaseMap,
  drawnShaking: DrawnShaking,
): GlobeLayer {
  const { uniforms } = context;
  const nodes = {
    field: texture(createFloatTexture(new Float32Array(4), 1)),
    lastTexel: uniform(new Vector2()),
    ringRatio: uniform(0),
    epicenter: uniform(new Vector3()),
    radius: uniform(1),
    outerContourIntensity: uniform(0),
    opacity: uniform(0),
  };
  const geometry = new PlaneGeometry(1, 1, MESH_CELL_COUNT, MESH_CELL_COUNT);
  const directions = new BufferAttribute(new Float32Array(3 * (MESH_CELL_COUNT + 1) ** 2), 3);
  const mesh = createOverlayMesh(
    geometry.setAttribute('position', directions),
    createShakingShader(nodes, terrain, getLandRatio, uniforms),
    RENDER_ORDER.shaking,
  );
  const fade = new Fade(context);
  const job = new BackgroundJob('shaking field', context);
  let shakingMap: ShakingMap | null = null;

  function showField(field: ShakingField): void {
    const { report, grid, levels } = field.map;
    const fieldTexture = createFloatTexture(field.texels, field.columnCount);
    nodes.field.value.dispose();
    nodes.field.value = fieldTexture;
    nodes.lastTexel.value.set(fieldTexture.width - 1, fieldTexture.height - 1);
    nodes.ringRatio.value = grid ? 0 : 1;
    nodes.epicenter.value = toWorldPosition(report);
    nodes.radius.value = field.radiusKm / EARTH_RADIUS_KM;
    nodes.outerContourIntensity.value = getContourIntensity(levels[0]);
    directions.copyArray(field.directions).needsUpdate = true;
    drawnShaking.field = field;
  }

  /** The previous field stays until this one is ready. */
  function* replaceField(map: ShakingMap): Steps {
    const field = yield* computeShakingField(map);
    if (map === shakingMap) {
      showField(field);
    }
  }

  return {
    object: mesh,

    setContent(content) {
      if (content.shakingMap === null) {
        drawnShaking.field = null;
      } else if (content.shakingMap !== shakingMap) {
        job.runSteps(replaceField(content.shakingMap));
      }
      shakingMap = content.shakingMap;
    },

    updateFrame({ timeMs, viewWidthKm }) {
      fade.target = drawnShaking.field ? 1 : 0;
      const opacity = fade.advanceTo(timeMs);
      const viewRadii = viewWidthKm / (nodes.radius.value * EARTH_RADIUS_KM);
      const colorRatio = MathUtils.smoothstep(viewRadii, ...GRAY_FADE_VIEW_RADII);
      uniforms.landGrayRatio.value = opacity * (1 - colorRatio);
      nodes.opacity.value = opacity;
      mesh.visible = opacity > 0;
    },

    dispose() {
      shakingMap = null;
      nodes.field.value.dispose();
      disposeMesh(mesh);
    },
  };
}
