import { BufferGeometry, Group } from 'three/webgpu';

import type { MarkerColoring } from '@/domain/markerColoring';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { DepthScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';
import { createOverlayMesh, disposeMesh, replaceGeometry } from '../shaders/overlayMesh';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { createDotGeometry } from './dotGeometry';
import { createDotShader } from './dotShader';
import { createGridGeometry } from './gridGeometry';
import { createGridShader } from './gridShader';
import { createTextLabels, getLabelOpacity } from './sliceText';

const MAX_GLYPH_COUNT = 256;

/** The hypocenters, grid and labels of a depth scene. Hidden in every other scene. */
export function createDepthLayer({ uniforms }: LayerContext, glyphAtlas: GlyphAtlas): GlobeLayer {
  const renderOrder = RENDER_ORDER.depthSection;
  const gridMesh = createOverlayMesh(new BufferGeometry(), createGridShader(uniforms), renderOrder);
  const dotMesh = createOverlayMesh(
    new BufferGeometry(),
    createDotShader(uniforms),
    renderOrder + 1,
  );
  const textBatch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder: renderOrder + 2,
    maxGlyphCount: MAX_GLYPH_COUNT,
    isOnSurface: false,
  });
  const meshes = [gridMesh, dotMesh, textBatch.mesh];
  const group = new Group().add(...meshes);
  let depthScene: DepthScene | null = null;
  let coloring: MarkerColoring | null = null;
  let labelCount = 0;

  return {
    object: group,

    setContent({ scene, markerColoring }) {
      const { section } = getSceneTraits(scene);
      group.visible = section !== null;
      if (section && (section !== depthScene || markerColoring !== coloring)) {
        replaceGeometry(gridMesh, createGridGeometry(section));
        replaceGeometry(dotMesh, createDotGeometry(section, markerColoring));
        const textLabels = createTextLabels(section);
        textBatch.setLabels(textLabels);
        labelCount = textLabels.length;
      }
      depthScene = section;
      coloring = markerColoring;
    },

    updateFrame(frame) {
      if (depthScene) {
        for (let labelIndex = 0; labelIndex < labelCount; labelIndex += 1) {
          textBatch.setLabelOpacity(
            labelIndex,
            getLabelOpacity(labelIndex, depthScene.labels, frame),
          );
        }
      }
    },

    dispose: () => meshes.forEach(disposeMesh),
  };
}
