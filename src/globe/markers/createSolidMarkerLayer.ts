import { uniform } from 'three/tsl';
import { Vector3 } from 'three/webgpu';

import { compareStrongestFirst } from '@/domain/quakeEvent';
import { runToCompletion } from '@/scheduling/steps';

import { easeOut } from '../camera/cameraAnimations';
import { getDotProjection, projectDot, type DotProjection } from '../depth/dotProjection';
import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { isAboveHorizon } from '../projectToScreen';
import { getSceneTraits } from '../sceneTraits';
import { disposeMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { toWorldPosition } from '../worldSpace';
import { packMarkers } from './buildMarkerSet';
import { getSeparatorIndex } from './magnitudeTextShader';
import { FLOATS_PER_MARKER, type MarkerSet } from './markerSet';
import { MarkerTexture, readMarkerState } from './MarkerTexture';
import { pickEvents } from './pickEvents';
import { createSolidMarkerShader } from './solidMarkerShader';

const SELECTION_DURATION_MS = 280;
const HIT_RADIUS_POINTS = 14;

/** A copy of `markers` at the positions of their dots in a section. */
function projectMarkers(markers: MarkerSet, projection: DotProjection): MarkerSet {
  const data = markers.data.slice();
  markers.events.forEach((_, index) => {
    const offset = index * FLOATS_PER_MARKER;
    projectDot(new Vector3().fromArray(data, offset), projection).toArray(data, offset);
  });
  return { ...markers, data };
}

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
    separatorIndex: uniform(0),
  };
  const mesh = createSpriteMesh(
    createSolidMarkerShader(markerTexture.getMarkerNodes(), nodes, glyphAtlas, uniforms),
    RENDER_ORDER.solidMarkers,
  );
  let content: GlobeContent | null = null;
  let markers: MarkerSet | undefined;
  let positions: Vector3[] = [];
  let selectionStartMs = -Infinity;

  function showMarkers({ scene, selectedEvent, featuredEvent }: GlobeContent): void {
    const permanentEvents = new Set([selectedEvent, featuredEvent].filter(event => event !== null));
    const { timeline, section } = getSceneTraits(scene);
    const transientEvents = [...(timeline?.largeEvents ?? [])].sort(compareStrongestFirst);
    const events = [...new Set([...permanentEvents, ...transientEvents])];
    markers = runToCompletion(packMarkers(events, scene, terrain));
    positions = events.map(event => toWorldPosition(event));
    markerTexture.setMarkers(markers);
    setSpriteCount(mesh, events.length);
    nodes.permanentCount.value = permanentEvents.size;
    nodes.minHorizonOpacity.value = section ? 1 : 0;
  }

  return {
    object: mesh,

    setContent(nextContent) {
      const { scene, selectedEvent, featuredEvent, decimalSeparator } = nextContent;
      if (selectedEvent && selectedEvent.id !== content?.selectedEvent?.id && !isMotionReduced) {
        selectionStartMs = performance.now();
      }
      const hasSameEvents =
        scene === content?.scene &&
        selectedEvent === content.selectedEvent &&
        featuredEvent === content.featuredEvent;
      content = nextContent;
      nodes.separatorIndex.value = getSeparatorIndex(decimalSeparator);
      if (!hasSameEvents) {
        showMarkers(nextContent);
      }
    },

    updateFrame(frame) {
      const { timeMs, pose } = frame;
      if (!content) {
        return;
      }
      const { section } = getSceneTraits(content.scene);
      mesh.visible = positions.some(position => section || isAboveHorizon(position, frame));
      if (section && markers && content.selectedEvent) {
        markerTexture.setMarkers(projectMarkers(markers, getDotProjection(section, pose)));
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
