import { BufferGeometry } from 'three/webgpu';
import { shallow } from 'zustand/shallow';

import type { Steps } from '@/scheduling/steps';

import { BackgroundJob } from '../BackgroundJob';
import { RENDER_ORDER, type GlobeFrame, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { LabelPlacement } from '../map/labels/createLabelLayer';
import type { Terrain } from '../map/terrain';
import { createOverlayMesh, disposeMesh, replaceGeometry } from '../shaders/overlayMesh';
import { getArcBoxes } from '../user/arcBoxes';
import type { DrawnShaking } from './createShakingLayer';
import { createNumeralGeometry, createNumeralShader } from './numeralShader';
import { placeNumerals, type Numeral } from './placeNumerals';
import type { ShakingField } from './shakingField';

/** A hexagon for each level of the shaking, placed after the labels in the space that they leave. */
export function createNumeralLayer(
  context: LayerContext,
  terrain: Terrain,
  drawnShaking: DrawnShaking,
  labelPlacement: LabelPlacement,
): GlobeLayer {
  const mesh = createOverlayMesh(
    new BufferGeometry(),
    createNumeralShader(context.uniforms),
    RENDER_ORDER.intensityNumerals,
  );
  const job = new BackgroundJob('numeral placement', context);
  let content: GlobeContent;
  let placedField: ShakingField | null = null;
  let avoidedBoxes: LabelPlacement['occupiedBoxes'] = [];
  let currentNumerals: Numeral[] = [];

  function* replaceNumerals(field: ShakingField, frame: GlobeFrame): Steps {
    const obstacles = [...avoidedBoxes, ...getArcBoxes(content, frame, terrain)];
    const numerals = yield* placeNumerals({ field, frame, terrain, obstacles, currentNumerals });
    if (numerals.length > 0 && !shallow(numerals, currentNumerals)) {
      replaceGeometry(mesh, createNumeralGeometry(numerals));
    }
    currentNumerals = numerals;
  }

  return {
    object: mesh,

    setContent(nextContent) {
      content = nextContent;
    },

    updateFrame() {
      const { field } = drawnShaking;
      const { occupiedBoxes, frame } = labelPlacement;
      if (!field) {
        currentNumerals = [];
      }
      mesh.visible = currentNumerals.length > 0;
      const isCurrent = field === placedField && occupiedBoxes === avoidedBoxes;
      if (field && frame && !isCurrent && !job.isRunning) {
        placedField = field;
        avoidedBoxes = occupiedBoxes;
        job.runSteps(replaceNumerals(field, frame));
      }
    },

    dispose: () => disposeMesh(mesh),
  };
}
