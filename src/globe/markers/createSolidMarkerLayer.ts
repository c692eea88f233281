import { uniform } from 'three/tsl';

import { compareStrongestFirst } from '@/domain/quakeEvent';
import { runToCompletion } from '@/scheduling/steps';

import { easeOut } from '../camera/cameraAnimations';
import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { getSceneTraits } from '../sceneTraits';
import { disposeMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { packMarkers } from './buildMarkerSet';
import { type MarkerSet } from './markerSet';
import { MarkerTexture, readMarkerState } from './MarkerTexture';
import { pickEvents } from './pickEvents';
import { createSolidMarkerShader } from './solidMarkerShader';

const SELECTION_DURATION_MS = 280;
const HIT_RADIUS_POINTS = 14;

/** The selected and featured events, and each large event of a playback as it passes. */
export function createSolidMarkerLayer(
  { uniforms, requestFrame, isMotionReduced }: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
): GlobeLayer {
  const markerTexture = new MarkerTexture(uniforms);
  const nodes = {
    permanentCount: uniform(0),
    selectionProgress: uniform(0),
    minHorizonOpacity: uniform(0),
  };
  const mesh = createSpriteMesh(
    createSolidMarkerShader(markerTexture.getMarkerNodes(), nodes, glyphAtlas, uniforms),
    RENDER_ORDER.solidMarkers,
  );
  let content: GlobeContent | null = null;
  let markers: MarkerSet | undefined;
  let selectionStartMs = -Infinity;

  return {
    object: mesh,

    setContent(nextContent) {
      const { scene, selectedEvent, featuredEvent } = nextContent;
      if (selectedEvent && selectedEvent.id !== content?.selectedEvent?.id && !isMotionReduced) {
        selectionStartMs = performance.now();
      }
      content = nextContent;

      const permanentEvents = new Set(
        [selectedEvent, featuredEvent].filter(event => event !== null),
      );
      const { timeline, section } = getSceneTraits(scene);
      const transientEvents = [...(timeline?.largeEvents ?? [])].sort(compareStrongestFirst);
      const events = [...new Set([...permanentEvents, ...transientEvents])];
      markers = runToCompletion(packMarkers(events, scene, terrain));
      markerTexture.setMarkers(markers);
      setSpriteCount(mesh, events.length);
      nodes.permanentCount.value = permanentEvents.size;
      nodes.minHorizonOpacity.value = section ? 1 : 0;
    },

    updateFrame({ timeMs }) {
      if (!content) {
        return;
      }
      markerTexture.setState(readMarkerState(content.scene, content.markerColoring));
      const progress = Math.min(1, (timeMs - selectionStartMs) / SELECTION_DURATION_MS);
      nodes.selectionProgress.value = content.selectedEvent ? easeOut(progress) : 0;
      if (progress < 1) {
        requestFrame();
      }
    },

    pickEvents: (point, frame) =>
      content && markers
        ? pickEvents({ scene: content.scene, markers }, point, frame, HIT_RADIUS_POINTS)
        : [],

    dispose() {
      disposeMesh(mesh);
      markerTexture.dispose();
    },
  };
}
