import { uniform } from 'three/tsl';
import { Group } from 'three/webgpu';

import type { QuakeEvent } from '@/domain/quakeEvent';
import { runInTimeSlices } from '@/domain/timeSlicing';

import type { ScreenPoint } from '../camera/viewport';
import { RENDER_ORDER, type GlobeFrame, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeScene } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { disposeMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import { buildMarkerSet, type BuiltScene } from './buildMarkerSet';
import { createMarkerShader } from './markerShader';
import { MarkerTexture } from './MarkerTexture';
import { pickEvents } from './pickEvents';
import { createRingShader } from './ringShader';

const PULSE_PERIOD_MS = 1500;
const PULSE_COUNT = 3;

export interface MarkerLayer extends GlobeLayer {
  pickEvents(point: ScreenPoint, frame: GlobeFrame): QuakeEvent[];
}

/** The markers and rings of the scene's events. A depth scene's are picked here but not drawn. */
export function createMarkerLayer(context: LayerContext, terrain: Terrain): MarkerLayer {
  const { uniforms, requestFrame, isMotionReduced } = context;
  const markerTexture = new MarkerTexture();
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
  let lastPulseSinceUtc: number | null = null;
  let pulseStartMs = -Infinity;

  function updatePulse({ scene, markers }: BuiltScene): void {
    const sinceUtc = scene.kind === 'live' ? scene.pulseSinceUtc : null;
    const latestUtc = scene.events[0]?.timeUtc ?? -Infinity;
    if (sinceUtc === null || latestUtc < sinceUtc || isMotionReduced) {
      pulseStartMs = -Infinity;
      return;
    }
    pulse.sinceMs.value = sinceUtc - markers.originUtc;
    if (sinceUtc !== lastPulseSinceUtc && !isPulsing(performance.now())) {
      pulseStartMs = performance.now();
    }
    lastPulseSinceUtc = sinceUtc;
  }

  function isPulsing(timeMs: number): boolean {
    return timeMs < pulseStartMs + PULSE_COUNT * PULSE_PERIOD_MS;
  }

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
      updatePulse(displayed);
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
      const { scene } = displayed;
      const hasRings = scene.kind === 'playback' || isPulsing(timeMs);
      setSpriteCount(markerMesh, scene.kind === 'depth' ? 0 : scene.events.length);
      setSpriteCount(ringMesh, hasRings ? scene.events.length : 0);
      markerTexture.updatePlayhead(scene);
      if (isPulsing(timeMs)) {
        pulse.progress.value = ((timeMs - pulseStartMs) / PULSE_PERIOD_MS) % 1;
        requestFrame();
      }
    },

    pickEvents: (point, { camera, viewport }) =>
      displayed
        ? pickEvents(displayed.markers, { point, scene: displayed.scene, camera, viewport })
        : [],

    dispose() {
      pendingScene = null;
      disposeMesh(markerMesh);
      disposeMesh(ringMesh);
      markerTexture.dispose();
    },
  };
}
