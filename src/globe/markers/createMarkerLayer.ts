import { uniform } from 'three/tsl';
import { Group } from 'three/webgpu';

import type { MarkerColoring } from '@/domain/markerColoring';
import { runInTimeSlices } from '@/scheduling/timeSlicing';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeScene } from '../globeView.types';
import type { LabelPlacement } from '../map/labels/createLabelLayer';
import type { Terrain } from '../map/terrain';
import { getSceneTraits } from '../sceneTraits';
import { disposeMesh, type OverlayMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import { buildMarkerSet, type BuiltScene } from './buildMarkerSet';
import { selectMarkers, type MarkerSet } from './markerSet';
import { createMarkerShader } from './markerShader';
import { MarkerTexture, readMarkerState } from './MarkerTexture';
import { pickEvents } from './pickEvents';
import { PulseTimer } from './PulseTimer';
import { createRingShader } from './ringShader';

/** The markers and rings of the scene's events. A section's are built only for picking. */
export function createMarkerLayer(
  context: LayerContext,
  terrain: Terrain,
  labelPlacement: Pick<LabelPlacement, 'markers'>,
): GlobeLayer {
  const { uniforms, requestFrame, isMotionReduced } = context;
  const markerTexture = new MarkerTexture(uniforms);
  const ringTexture = new MarkerTexture(uniforms);
  const pulseTimer = new PulseTimer();
  const pulseProgress = uniform(0);
  const markerMesh = createSpriteMesh(
    createMarkerShader(markerTexture.getMarkerNodes(), uniforms),
    RENDER_ORDER.markers,
  );
  const group = new Group().add(markerMesh);
  let ringMesh: OverlayMesh | null = null;
  let displayed: BuiltScene | null = null;
  let pendingScene: GlobeScene | null = null;
  let isBuilding = false;
  let coloring: MarkerColoring;

  function showRings(markers: MarkerSet): void {
    if (!ringMesh && markers.events.length > 0) {
      const shader = createRingShader(ringTexture.getMarkerNodes(), pulseProgress, uniforms);
      ringMesh = createSpriteMesh(shader, RENDER_ORDER.rings);
      group.add(ringMesh);
    }
    if (ringMesh) {
      ringTexture.setMarkers(markers);
      setSpriteCount(ringMesh, markers.events.length);
    }
  }

  function showScene(scene: GlobeScene, markers: MarkerSet): void {
    const { timeline, section } = getSceneTraits(scene);
    const pulsingEvents = isMotionReduced ? [] : pulseTimer.setScene(scene, performance.now());
    displayed = { scene, markers };
    labelPlacement.markers = markers;
    markerTexture.setMarkers(markers);
    setSpriteCount(markerMesh, section ? 0 : markers.events.length);
    showRings(timeline ? markers : selectMarkers(markers, pulsingEvents));
    requestFrame();
  }

  /** A build is never abandoned for a newer scene, so the view updates during a stream of scenes. */
  async function buildPendingScenes(): Promise<void> {
    isBuilding = true;
    while (pendingScene) {
      const scene = pendingScene;
      pendingScene = null;
      showScene(scene, await runInTimeSlices(buildMarkerSet(scene, terrain, displayed)));
    }
    isBuilding = false;
  }

  return {
    object: group,

    setContent({ scene, markerColoring }) {
      coloring = markerColoring;
      pendingScene = scene;
      if (!isBuilding && scene !== displayed?.scene) {
        buildPendingScenes();
      }
    },

    updateFrame({ timeMs }) {
      if (!displayed) {
        return;
      }
      // Reading the playhead blocks on the UI thread, so it is read once for both textures.
      const state = readMarkerState(displayed.scene, coloring);
      markerTexture.setState(state);
      ringTexture.setState(state);
      const progress = pulseTimer.getProgress(timeMs);
      if (progress !== null) {
        pulseProgress.value = progress;
        requestFrame();
      } else if (ringMesh && state.ringDurationMs === 0) {
        ringMesh.visible = false;
      }
    },

    pickEvents: (point, frame) => (displayed ? pickEvents(displayed, point, frame) : []),

    dispose() {
      pendingScene = null;
      [markerMesh, ringMesh].filter(mesh => mesh !== null).forEach(disposeMesh);
      markerTexture.dispose();
      ringTexture.dispose();
    },
  };
}
