import { BufferGeometry, Group } from 'three/webgpu';
import { shallow } from 'zustand/shallow';

import { RENDER_ORDER, type GlobeFrame, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { LabelPlacement } from '../map/labels/createLabelLayer';
import type { Terrain } from '../map/terrain';
import { getSceneTraits } from '../sceneTraits';
import { createOverlayMesh, disposeMesh, replaceGeometry } from '../shaders/overlayMesh';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { createArrowGeometry, createArrowShader } from './arrowShader';
import { getSlipArrows, getSpeedLabels, placePlateArrows, type MotionArrow } from './motionArrows';

const MAX_GLYPH_COUNT = 32;

/**
 * Arrows of plate motion, placed whenever the labels are and in the space that they leave. A
 * selected boundary shows the relative motion of its two sides instead.
 */
export function createMotionLayer(
  { uniforms }: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
  labelPlacement: LabelPlacement,
): GlobeLayer {
  const renderOrder = RENDER_ORDER.arrows;
  const mesh = createOverlayMesh(new BufferGeometry(), createArrowShader(uniforms), renderOrder);
  const textBatch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder,
    maxGlyphCount: MAX_GLYPH_COUNT,
  });
  const group = new Group().add(mesh, textBatch.mesh);
  let content: GlobeContent;
  let avoidedBoxes: LabelPlacement['occupiedBoxes'] | null = null;
  let plateArrows = new Map<number, MotionArrow>();
  let drawnArrows: MotionArrow[] = [];

  function placeArrows(frame: GlobeFrame): MotionArrow[] {
    if (content.selectedBoundary) {
      return getSlipArrows(content.selectedBoundary, terrain);
    }
    plateArrows = content.plateMotionVisible
      ? placePlateArrows(frame, terrain, labelPlacement.occupiedBoxes, plateArrows)
      : new Map();
    return [...plateArrows.values()];
  }

  return {
    object: group,

    setContent(nextContent) {
      content = nextContent;
      group.visible = getSceneTraits(content.scene).hasAnnotations;
    },

    updateFrame(frame) {
      if (labelPlacement.occupiedBoxes === avoidedBoxes) {
        return;
      }
      avoidedBoxes = labelPlacement.occupiedBoxes;
      const arrows = placeArrows(labelPlacement.frame ?? frame);
      mesh.visible = arrows.length > 0;
      if (mesh.visible && !shallow(arrows, drawnArrows)) {
        drawnArrows = arrows;
        replaceGeometry(mesh, createArrowGeometry(arrows));
      }
      textBatch.setLabels(getSpeedLabels(content, frame, terrain));
    },

    dispose: () => [mesh, textBatch.mesh].forEach(disposeMesh),
  };
}
