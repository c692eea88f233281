import { uniform } from 'three/tsl';
import { BufferGeometry, Group, MathUtils, Vector3 } from 'three/webgpu';

import type { MarkerColoring } from '@/domain/markerColoring';

import { RENDER_ORDER, type GlobeFrame, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { DepthScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';
import { createOverlayMesh, disposeMesh, replaceGeometry } from '../shaders/overlayMesh';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { createDiagramGeometry } from './diagramGeometry';
import { createDiagramLabels, type DiagramLabel } from './diagramLabels';
import { createDiagramShader } from './diagramShader';
import { createDotGeometry } from './dotGeometry';
import { getDotProjection } from './dotProjection';
import { createDotShader } from './dotShader';
import { selectLabels } from './selectLabels';

const MAX_GLYPH_COUNT = 1024;
/** Labels do not move with the diagram, so they show only once its transition is nearly over. */
const MIN_LABEL_WEIGHT = 0.9;

/** The hypocenters, slabs, ruler and labels of a depth scene. Hidden in every other scene. */
export function createDepthLayer({ uniforms }: LayerContext, glyphAtlas: GlyphAtlas): GlobeLayer {
  const renderOrder = RENDER_ORDER.depthSection;
  const viewWeights = uniform(new Vector3());
  const planeNormal = uniform(new Vector3());
  const depthScale = uniform(1);
  const diagramMesh = createOverlayMesh(
    new BufferGeometry(),
    createDiagramShader(viewWeights, uniforms),
    renderOrder,
  );
  const dotMesh = createOverlayMesh(
    new BufferGeometry(),
    createDotShader({ planeNormal, depthScale, sectionWeight: viewWeights.y }, uniforms),
    renderOrder + 1,
  );
  const textBatch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder: renderOrder + 2,
    maxGlyphCount: MAX_GLYPH_COUNT,
    isOnSurface: false,
  });
  const meshes = [diagramMesh, dotMesh, textBatch.mesh];
  const group = new Group().add(...meshes);
  let depthScene: DepthScene | null = null;
  let coloring: MarkerColoring | null = null;
  let labels: DiagramLabel[] = [];

  function showLabels(frame: GlobeFrame, mapWeight: number): void {
    const isOnMap = mapWeight > 0.5;
    const opacity = MathUtils.smoothstep(isOnMap ? mapWeight : 1 - mapWeight, MIN_LABEL_WEIGHT, 1);
    const shownLabels = labels.filter(label => label.isOnMap === isOnMap);
    const textLabels = selectLabels(shownLabels, frame, glyphAtlas.font);
    textBatch.setLabels(textLabels);
    textLabels.forEach((_, labelIndex) => textBatch.setLabelOpacity(labelIndex, opacity));
  }

  return {
    object: group,

    setContent({ scene, markerColoring }) {
      const { section } = getSceneTraits(scene);
      group.visible = section !== null;
      if (section && section.diagram !== depthScene?.diagram) {
        replaceGeometry(diagramMesh, createDiagramGeometry(section));
        labels = createDiagramLabels(section);
      }
      if (section && (section.events !== depthScene?.events || markerColoring !== coloring)) {
        replaceGeometry(dotMesh, createDotGeometry(section.events, markerColoring));
        dotMesh.visible = section.events.length > 0;
      }
      depthScene = section;
      coloring = markerColoring;
    },

    updateFrame(frame) {
      if (depthScene) {
        const { weights, ...projection } = getDotProjection(depthScene, frame.pose);
        viewWeights.value.set(weights.map, weights.section, weights.volume);
        planeNormal.value.copy(projection.planeNormal);
        depthScale.value = projection.depthScale;
        showLabels(frame, weights.map);
      }
    },

    dispose: () => meshes.forEach(disposeMesh),
  };
}
