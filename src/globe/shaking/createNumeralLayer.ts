import { BufferGeometry } from 'three/webgpu';
import { shallow } from 'zustand/shallow';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { LabelPlacement } from '../map/labels/createLabelLayer';
import type { Terrain } from '../map/terrain';
import { createOverlayMesh, disposeMesh, replaceGeometry } from '../shaders/overlayMesh';
import type { DrawnShaking } from './createShakingLayer';
import { createNumeralGeometry, createNumeralShader } from './numeralShader';
import { placeNumerals, type Numeral } from './placeNumerals';

/** A hexagon for each level of the shaking, placed after the labels in the space that they leave. */
export function createNumeralLayer(
  { uniforms }: LayerContext,
  terrain: Terrain,
  drawnShaking: DrawnShaking,
  labelPlacement: LabelPlacement,
): GlobeLayer {
  const shader = createNumeralShader(uniforms);
  const mesh = createOverlayMesh(new BufferGeometry(), shader, RENDER_ORDER.intensityNumerals);
  let field: DrawnShaking['field'] = null;
  let obstacles: LabelPlacement['occupiedBoxes'] = [];
  let currentNumerals: Numeral[] = [];

  return {
    object: mesh,

    updateFrame(currentFrame) {
      if (field === drawnShaking.field && obstacles === labelPlacement.occupiedBoxes) {
        return;
      }
      field = drawnShaking.field;
      obstacles = labelPlacement.occupiedBoxes;
      const frame = labelPlacement.frame ?? currentFrame;
      const numerals = field
        ? placeNumerals({ field, frame, terrain, obstacles, currentNumerals })
        : [];
      mesh.visible = numerals.length > 0;
      if (mesh.visible && !shallow(numerals, currentNumerals)) {
        replaceGeometry(mesh, createNumeralGeometry(numerals));
      }
      currentNumerals = numerals;
    },

    dispose: () => disposeMesh(mesh),
  };
}
