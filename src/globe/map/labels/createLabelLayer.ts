import type { Steps } from '@/scheduling/steps';

import { BackgroundJob } from '../../BackgroundJob';
import {
  RENDER_ORDER,
  type GlobeFrame,
  type GlobeLayer,
  type LayerContext,
} from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import type { MarkerSet } from '../../markers/markerSet';
import { disposeMesh } from '../../shaders/overlayMesh';
import { createTextBatch } from '../../text/createTextBatch';
import type { GlyphAtlas } from '../../text/glyphAtlas';
import type { Terrain } from '../terrain';
import { ViewThrottle } from '../ViewThrottle';
import { AreaLabels } from './AreaLabels';
import { AREA_TABLE_PATH, AreaTable } from './AreaTable';
import { FadingLabels, MAX_GLYPH_COUNT } from './FadingLabels';
import { placeLabels } from './placeLabels';
import type { ScreenBox } from './screenBox';
import { TownSites } from './TownSites';
import { findViewCells } from './viewCells';

const PLACEMENT_INTERVAL_MS = 200;

export interface LabelPlacement {
  /** Written by the marker layer. Labels avoid them. */
  markers: MarkerSet | null;
  /** Replaced at each placement of the labels. Later layers avoid them. */
  occupiedBoxes: readonly ScreenBox[];
  /** The view of `occupiedBoxes`, which lags a moving camera. Unset until the first placement. */
  frame?: GlobeFrame;
}

/** Names of pins, towns, countries, seas, plates and their boundaries. The GPU moves them with the globe. */
export async function createLabelLayer(
  context: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
  placement: LabelPlacement,
): Promise<GlobeLayer> {
  const areaTable = new AreaTable(await context.assetReader.readBytes(AREA_TABLE_PATH));
  const batch = createTextBatch({
    glyphAtlas,
    uniforms: context.uniforms,
    renderOrder: RENDER_ORDER.labels,
    maxGlyphCount: MAX_GLYPH_COUNT,
  });
  const fadingLabels = new FadingLabels(context, batch);
  const throttle = new ViewThrottle(PLACEMENT_INTERVAL_MS, context.requestFrame);
  const job = new BackgroundJob('label placement', context);
  let content: GlobeContent;
  let towns: TownSites;
  let areas: AreaLabels;
  let markers = placement.markers;
  let previousVariants = new Map<string, number>();

  glyphAtlas.fontListeners.add(() => {
    fadingLabels.restoreOpacities();
    throttle.resetInterval();
  });

  function* replaceLabels(frame: GlobeFrame): Steps {
    const cells = findViewCells(frame);
    yield* towns.cells.loadCells(cells);
    yield* areas.cells.loadCells(cells);
    const { font } = glyphAtlas;
    const layout = yield* placeLabels({
      frame,
      cells,
      content,
      markers,
      terrain,
      font,
      towns,
      areas,
      previousVariants,
    });
    yield;
    previousVariants = layout.variantsByKey;
    placement.occupiedBoxes = layout.getOccupiedBoxes();
    placement.frame = frame;
    fadingLabels.setLabels(layout.labels);
  }

  return {
    object: batch.mesh,

    setContent(nextContent) {
      const { gazetteer, language } = nextContent;
      if (gazetteer !== content?.gazetteer) {
        towns = new TownSites(gazetteer, terrain);
      }
      if (language !== content?.language) {
        areas = new AreaLabels(areaTable, language, terrain);
        glyphAtlas.loadLanguage(language);
      }
      content = nextContent;
      throttle.resetInterval();
    },

    updateFrame(frame) {
      if (markers !== placement.markers) {
        markers = placement.markers;
        throttle.resetInterval();
      }
      if (!job.isRunning && throttle.acceptFrame(frame)) {
        // Later frames move the same camera object.
        job.runSteps(replaceLabels({ ...frame, camera: frame.camera.clone() }));
      }
      fadingLabels.advanceTo(frame.timeMs);
    },

    dispose: () => disposeMesh(batch.mesh),
  };
}
