import { uniform } from 'three/tsl';
import { Group } from 'three/webgpu';

import { runInTimeSlices } from '@/scheduling/timeSlicing';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeScene } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { getSceneTraits } from '../sceneTraits';
import { disposeMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import { buildMarkerSet, type BuiltScene } from './buildMarkerSet';
import { createMarkerShader } from './markerShader';
import { MarkerTexture } from './MarkerTexture';
import { PulseTimer } from './PulseTimer';
import { createRingShader } from './ringShader';

interface MarkerLayer extends GlobeLayer {
  getDisplayedScene(): BuiltScene | null;
}

/** The markers and rings of the scene's events. A depth scene's are built only for picking. */
export function createMarkerLayer(context: LayerContext, terrain: Terrain): MarkerLayer {
  const { uniforms, requestFrame, isMotionReduced } = context;
  const markerTexture = new MarkerTexture();
  const pulseTimer = new PulseTimer();
  const pulse = { sinceMs: uniform(0), progress: uniform(0) };
  const markerMesh = createSpriteMesh(
    createMarkerShader(markerTexture.getMarkerNodes(), uniforms),
    RENDER_ORDER.markers,
  );
  const ringMesh = createSpriteMesh(
    createRingShader(markerTexture.getMarkerNodes(), pulse, uniforms),
    RENDER_ORDER.rings,
  );
  let displayed: BuiltScene | null = null;
  let pendingScene: GlobeScene | null = null;
  let isBuilding = false;

  /** A build is never abandoned for a newer scene, so a stream of updates cannot starve the view. */
  async function buildPendingScenes(): Promise<void> {
    isBuilding = true;
    while (pendingScene) {
      const scene = pendingScene;
      pendingScene = null;
      const markers = await runInTimeSlices(buildMarkerSet(scene, terrain, displayed));
      if (markers !== displayed?.markers) {
        markerTexture.setMarkers(markers);
      }
      displayed = { scene, markers };
      pulseTimer.setScene(scene, performance.now());
      requestFrame();
    }
    isBuilding = false;
  }

  return {
    object: new Group().add(markerMesh, ringMesh),

    setContent({ scene }) {
      pendingScene = scene;
      if (!isBuilding) {
        buildPendingScenes();
      }
    },

    updateFrame({ timeMs }) {
      if (!displayed) {
        return;
      }
      const { scene, markers } = displayed;
      const pulseProgress = isMotionReduced ? null : pulseTimer.getProgress(timeMs);
      const { timeline, section } = getSceneTraits(scene);
      const hasRings = timeline !== null || pulseProgress !== null;
      setSpriteCount(markerMesh, section ? 0 : scene.events.length);
      setSpriteCount(ringMesh, hasRings ? scene.events.length : 0);
      markerTexture.updatePlayhead(scene);
      if (pulseProgress !== null) {
        pulse.progress.value = pulseProgress;
        pulse.sinceMs.value = pulseTimer.sinceUtc - markers.originUtc;
        requestFrame();
      }
    },

    getDisplayedScene: () => displayed,

    dispose() {
      pendingScene = null;
      disposeMesh(markerMesh);
      disposeMesh(ringMesh);
      markerTexture.dispose();
    },
  };
}
