import { uniform } from 'three/tsl';
import { DataTexture, LinearFilter, Matrix3, PlaneGeometry } from 'three/webgpu';

import { loadBoundaryLines } from '@/data/plateBoundaries';
import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { Steps } from '@/scheduling/steps';

import { BackgroundJob } from '../../BackgroundJob';
import {
  CLOSE_RANGE_WIDTHS_KM,
  RENDER_ORDER,
  type GlobeFrame,
  type GlobeLayer,
  type LayerContext,
} from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import { getSceneTraits } from '../../sceneTraits';
import { createOverlayMesh, disposeMesh } from '../../shaders/overlayMesh';
import { computeBandField, FIELD_SIZE, getFieldBasis } from './bandField';
import { createBandShader } from './bandShader';

const GRID_CELL_COUNT = 24;
/** The field is computed again once the camera's target is this far from its centre. */
const MAX_DRIFT_KM = 120;

export function hasBands(
  { scene, platesVisible }: GlobeContent,
  { viewWidthKm }: GlobeFrame,
): boolean {
  return (
    platesVisible && viewWidthKm < CLOSE_RANGE_WIDTHS_KM[1] && getSceneTraits(scene).hasAnnotations
  );
}

/** Plate boundaries and faults at close range, as hatched bands with no centre line. */
export function createBandLayer(context: LayerContext): GlobeLayer {
  const fieldTexture = new DataTexture(null, FIELD_SIZE, FIELD_SIZE);
  fieldTexture.setValues({ minFilter: LinearFilter, magFilter: LinearFilter });
  const basis = uniform(new Matrix3());
  const mesh = createOverlayMesh(
    new PlaneGeometry(2, 2, GRID_CELL_COUNT, GRID_CELL_COUNT),
    createBandShader(fieldTexture, basis, context.uniforms),
    RENDER_ORDER.lines,
  );
  const job = new BackgroundJob('band field', context);
  let content: GlobeContent;
  let drawnField: { center: Coordinates; selectedId: string | undefined } | null = null;

  function* replaceField(center: Coordinates): Steps {
    const selectedId = content.selectedBoundary?.id;
    fieldTexture.image.data = yield* computeBandField(loadBoundaryLines(), center, selectedId);
    fieldTexture.needsUpdate = true;
    basis.value = getFieldBasis(center);
    drawnField = { center, selectedId };
  }

  function isFieldCurrent(target: Coordinates): boolean {
    return (
      drawnField !== null &&
      drawnField.selectedId === content.selectedBoundary?.id &&
      getDistanceKm(drawnField.center, target) <= MAX_DRIFT_KM
    );
  }

  return {
    object: mesh,

    setContent(nextContent) {
      content = nextContent;
    },

    updateFrame(frame) {
      const isNeeded = hasBands(content, frame);
      mesh.visible = isNeeded && drawnField !== null;
      if (isNeeded && !job.isRunning && !isFieldCurrent(frame.pose.target)) {
        job.runSteps(replaceField(frame.pose.target));
      }
    },

    dispose() {
      disposeMesh(mesh);
      fieldTexture.dispose();
    },
  };
}
