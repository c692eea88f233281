import type { QuakeEvent } from '@/domain/quakeEvent';
import { HOUR_MS } from '@/domain/time';
import { unprojectPoint } from '@/globe/camera/projection';
import { getViewCenter } from '@/globe/camera/viewport';
import type { GlobeScene } from '@/globe/globeView.types';
import { buildMarkerSet } from '@/globe/markers/buildMarkerSet';
import { MAX_PICKED_EVENT_COUNT, pickEvents } from '@/globe/markers/pickEvents';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';
import {
  createLiveScene,
  createPlaybackScene,
  createPose,
  FLAT_TERRAIN,
  VIEWPORT,
} from '../globeFixtures';
import { createFrame } from '../map/mapFixtures';

const CENTER = getViewCenter(VIEWPORT);
const POSE = createPose({ target: { latitude: -18, longitude: 180 }, distanceKm: 5000 });

/** An event drawn (`deltaX`, `deltaY`) points from the centre of the view. */
function createEventAt(deltaX: number, deltaY: number, overrides: Partial<QuakeEvent> = {}) {
  const point = { x: CENTER.x + deltaX, y: CENTER.y + deltaY };
  return createEvent({ ...unprojectPoint(POSE, VIEWPORT, point), magnitude: 4, ...overrides });
}

function tapScene(scene: GlobeScene, { point = CENTER, pose = POSE, terrain = FLAT_TERRAIN } = {}) {
  const markers = runToCompletion(buildMarkerSet(scene, terrain));
  return pickEvents({ scene, markers }, point, createFrame(pose, VIEWPORT.insets));
}

it('returns the markers within a finger’s width, nearest first', () => {
  const [near, further, outside] = [
    createEventAt(-95, 120),
    createEventAt(-100, 140),
    createEventAt(-130, 120),
  ];

  const picked = tapScene(createLiveScene([outside, further, near]), {
    point: { x: CENTER.x - 100, y: CENTER.y + 120 },
  });

  expect(picked).toEqual([near, further]);
});

it('favours the stronger of two markers at about the same distance', () => {
  const weaker = createEventAt(-12, 0, { magnitude: 3 });
  const stronger = createEventAt(15, 0, { magnitude: 5 });

  expect(tapScene(createLiveScene([weaker, stronger]))[0]).toBe(stronger);
});

it('takes a weak marker that is hit over a strong one beside it', () => {
  const weaker = createEventAt(0, 0, { magnitude: 3 });
  const stronger = createEventAt(18, 0, { magnitude: 7 });

  expect(tapScene(createLiveScene([weaker, stronger]))[0]).toBe(weaker);
});

it('takes a disc over a core that it covers', () => {
  const core = createEventAt(0, 0, { magnitude: 5.5 });
  const disc = createEventAt(7, 0, { magnitude: 6 });

  expect(tapScene(createLiveScene([core, disc]))[0]).toBe(disc);
});

it('finds a marker of a mountain at sea level on the flat map', () => {
  const event = createEventAt(0, 0);
  const pose = { ...POSE, distanceKm: 210, tiltDegrees: 60 };

  expect(tapScene(createLiveScene([event]), { pose, terrain: { getRadius: () => 1.01 } })).toEqual([
    event,
  ]);
});

it('limits the matches in a swarm', () => {
  const swarm = Array.from({ length: 200 }, (_, index) => createEventAt(index / 20, 0));

  expect(tapScene(createLiveScene(swarm))).toHaveLength(MAX_PICKED_EVENT_COUNT);
});

it('ignores a marker on the far side of the Earth', () => {
  const antipode = createEvent({ latitude: 18, longitude: 0 });

  expect(tapScene(createLiveScene([antipode]))).toEqual([]);
});

it('ignores an event that the playhead has not reached', () => {
  const current = createEventAt(0, 0, { timeUtc: NOW_UTC });
  const future = createEventAt(0, 0, { timeUtc: NOW_UTC + HOUR_MS });

  expect(tapScene(createPlaybackScene([current, future], NOW_UTC, HOUR_MS))).toEqual([current]);
});
