import fc from 'fast-check';
import { makeMutable } from 'react-native-reanimated';

import type { QuakeEvent } from '@/domain/quakeEvent';
import { INITIAL_POSE } from '@/globe/camera/cameraPose';
import { CameraState } from '@/globe/camera/CameraState';
import { createGlobeController } from '@/globe/camera/createGlobeController';
import type { Viewport } from '@/globe/camera/viewport';
import { createGestureActions } from '@/globe/gestures/createGestureActions';
import type { CameraPose, GlobeContent, LiveScene, PlaybackScene } from '@/globe/globeView.types';
import { createTectonicText } from '@/i18n/tectonicFormat';

import { createTestFormatters } from '../support/createTestFormatters';

const FRAME_MS = 16;

export const VIEWPORT: Viewport = {
  width: 390,
  height: 844,
  insets: { top: 110, right: 0, bottom: 330, left: 0 },
};

export const FLAT_TERRAIN = { getRadius: () => 1 };

export function createPose(overrides: Partial<CameraPose> = {}): CameraPose {
  return { ...INITIAL_POSE, ...overrides };
}

export function createLiveScene(events: QuakeEvent[]): LiveScene {
  return { kind: 'live', events, pulseSinceUtc: null };
}

export function createContent(overrides: Partial<GlobeContent> = {}): GlobeContent {
  return {
    scene: createLiveScene([]),
    selectedEvent: null,
    featuredEvent: null,
    userPosition: null,
    distanceLabel: null,
    shakingMap: null,
    outlinedBox: null,
    platesVisible: true,
    plateMotionVisible: false,
    selectedBoundary: null,
    markerColoring: { mode: 'magnitude' },
    tectonicText: createTectonicText(createTestFormatters().locale),
    pins: [],
    radiusCircle: null,
    language: 'en',
    decimalSeparator: '.',
    gazetteer: null,
    controlRects: {},
    ...overrides,
  };
}

export function createPlaybackScene(
  events: QuakeEvent[],
  playheadUtc: number,
  ringDurationMs: number,
): PlaybackScene {
  return {
    kind: 'playback',
    events,
    largeEvents: [],
    playheadUtc: makeMutable(playheadUtc),
    ringDurationMs,
  };
}

/** Away from the poles, where a drag is deliberately not exact. */
export const arbitraryPose = fc
  .record({
    target: fc.record({
      latitude: fc.integer({ min: -50, max: 50 }),
      longitude: fc.integer({ min: -180, max: 179 }),
    }),
    distanceKm: fc.integer({ min: 2000, max: 20_000 }),
    headingDegrees: fc.integer({ min: -180, max: 179 }),
    tiltDegrees: fc.integer({ min: 0, max: 45 }),
  })
  .map(createPose);

export const arbitraryCentralPoint = fc.record({
  x: fc.integer({ min: 135, max: 255 }),
  y: fc.integer({ min: 252, max: 372 }),
});

/** A camera with a renderer attached, whose frames the test runs. */
export function createCameraDriver(pose: Partial<CameraPose> = {}) {
  const camera = new CameraState();
  const controller = createGlobeController(camera);
  camera.setSize(VIEWPORT);
  camera.setInsets(VIEWPORT.insets);
  controller.flyTo(pose);
  camera.requestFrame = () => {};
  let nowUtc = 0;

  /** Returns the pose of each frame. */
  function runFrames(maxFrameCount = Infinity) {
    const poses: CameraPose[] = [];
    do {
      nowUtc += FRAME_MS;
      camera.advanceTo(nowUtc);
      poses.push(camera.pose);
    } while (camera.isAnimating && poses.length < maxFrameCount);
    return poses;
  }

  return { camera, controller, actions: createGestureActions(camera), runFrames };
}
