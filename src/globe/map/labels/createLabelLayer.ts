import {
  RENDER_ORDER,
  type GlobeFrame,
  type GlobeLayer,
  type LayerContext,
} from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import { getSceneTraits } from '../../sceneTraits';
import { disposeMesh } from '../../shaders/overlayMesh';
import { createTextBatch, type TextLabel } from '../../text/createTextBatch';
import type { GlyphAtlas } from '../../text/glyphAtlas';
import { Fade } from '../Fade';
import type { Terrain } from '../terrain';
import { ViewThrottle } from '../ViewThrottle';
import { getObstacleBoxes } from './labelBoxes';
import { CITY_DOT, LABEL_STYLES, type LabelStyle } from './labelStyles';
import { placeLabels, type MapLabel } from './placeLabels';
import type { ScreenBox } from './screenBox';

const PLACEMENT_INTERVAL_MS = 200;
const MAX_GLYPH_COUNT = 1600;

/** The label layer replaces `occupiedBoxes` at each placement, and later layers avoid them. */
export interface LabelPlacement {
  occupiedBoxes: readonly ScreenBox[];
}

interface ShownLabel {
  label: MapLabel;
  /** The label itself, and the dot of a city. */
  parts: TextLabel[];
  fade: Fade;
}

function getEnabledStyles(content: GlobeContent): LabelStyle[] {
  return getSceneTraits(content.scene).hasAnnotations
    ? LABEL_STYLES.filter(style => style.isEnabled(content))
    : [];
}

/** The leading labels whose glyphs fit the text batch. */
function limitGlyphCount(labels: readonly ShownLabel[]): ShownLabel[] {
  let glyphCount = 0;
  return labels.filter(({ parts }) => {
    glyphCount += parts.reduce((sum, part) => sum + part.text.length, 0);
    return glyphCount <= MAX_GLYPH_COUNT;
  });
}

/** Names of cities, boundaries, faults and plates. The GPU moves them with the globe. */
export function createLabelLayer(
  context: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
  placement: LabelPlacement,
): GlobeLayer {
  const batch = createTextBatch({
    glyphAtlas,
    uniforms: context.uniforms,
    renderOrder: RENDER_ORDER.labels,
    maxGlyphCount: MAX_GLYPH_COUNT,
    isOnSurface: true,
  });
  const throttle = new ViewThrottle(PLACEMENT_INTERVAL_MS, context.requestFrame);
  let content: GlobeContent;
  let shownLabels: ShownLabel[] = [];
  let fadesByPart: Fade[] = [];
  let isFading = false;

  function createShownLabel(label: MapLabel): ShownLabel {
    const dots = label.kind === 'city' ? [{ ...CITY_DOT, position: label.position }] : [];
    return { label, parts: [label, ...dots], fade: new Fade(context) };
  }

  function updatePlacement(frame: GlobeFrame): void {
    const shownByLabel = new Map(shownLabels.map(shown => [shown.label, shown]));
    const { labels, occupiedBoxes } = placeLabels({
      frame,
      content,
      terrain,
      styles: getEnabledStyles(content),
      obstacles: getObstacleBoxes(content, frame, terrain),
      currentLabels: [...shownByLabel.keys()],
    });
    placement.occupiedBoxes = occupiedBoxes;
    const placed = labels.map(label => shownByLabel.get(label) ?? createShownLabel(label));
    const removed = shownLabels.filter(shown => shown.fade.value > 0 && !placed.includes(shown));
    placed.forEach(({ fade }) => (fade.target = 1));
    removed.forEach(({ fade }) => (fade.target = 0));

    shownLabels = limitGlyphCount([...placed, ...removed]);
    isFading = shownLabels.some(({ fade }) => !fade.isSettled);
    if (isFading || shownLabels.length !== shownByLabel.size) {
      batch.setLabels(shownLabels.flatMap(shown => shown.parts));
      fadesByPart = shownLabels.flatMap(({ parts, fade }) => parts.map(() => fade));
    }
  }

  function advanceFades(timeMs: number): void {
    fadesByPart.forEach((fade, index) => batch.setLabelOpacity(index, fade.advanceTo(timeMs)));
    isFading = fadesByPart.some(fade => !fade.isSettled);
  }

  return {
    object: batch.mesh,

    setContent(nextContent) {
      content = nextContent;
      throttle.invalidate();
    },

    updateFrame(frame) {
      if (throttle.acceptFrame(frame)) {
        updatePlacement(frame);
      }
      if (isFading) {
        advanceFades(frame.timeMs);
      }
    },

    dispose: () => disposeMesh(batch.mesh),
  };
}
