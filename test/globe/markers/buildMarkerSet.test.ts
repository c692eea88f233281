import fc from 'fast-check';

import { EARTH_RADIUS_KM, getDestination, getDistanceKm } from '@/domain/geodesy';
import { getMarkerRadius } from '@/domain/magnitude';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { GlobeScene } from '@/globe/globeView.types';
import { buildMarkerSet, type BuiltScene } from '@/globe/markers/buildMarkerSet';
import { MAX_COLLAPSE_SCALE, MIN_COLLAPSE_SCALE } from '@/globe/markers/markerContact';
import type { MarkerSet } from '@/globe/markers/markerSet';
import { COLLAPSE_SCALE_OFFSET, FLOATS_PER_MARKER } from '@/globe/markers/markerSet';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';
import { createLiveScene, createPlaybackScene, FLAT_TERRAIN, VIEWPORT } from '../globeFixtures';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const arbitraryEvent = fc
  .record({
    latitude: fc.integer({ min: -8000, max: 8000 }).map(value => value / 1000),
    longitude: fc.integer({ min: 172_000, max: 188_000 }).map(value => value / 1000),
    magnitude: fc.integer({ min: 25, max: 80 }).map(value => value / 10),
  })
  .map(fields => createEvent(fields));
const arbitraryEvents = fc.array(arbitraryEvent, { minLength: 80, maxLength: 160 });

function buildMarkers(scene: GlobeScene, previous?: BuiltScene) {
  return runToCompletion(buildMarkerSet(scene, FLAT_TERRAIN, previous));
}

function getCollapseScales({ events, data }: MarkerSet) {
  return events.map((_, index) => data[index * FLOATS_PER_MARKER + COLLAPSE_SCALE_OFFSET]);
}

/** The space between two discs in points; negative when they overlap. */
function getGap(a: QuakeEvent, b: QuakeEvent, scale: number) {
  const distance = (getDistanceKm(a, b) / EARTH_RADIUS_KM) * scale;
  return distance - getMarkerRadius(a.magnitude) - getMarkerRadius(b.magnitude);
}

it('puts the strongest marker on top', () => {
  const events = [4.1, 7.2, 2.5, 5].map(magnitude => createEvent({ magnitude }));

  const markers = buildMarkers(createLiveScene(events));

  expect(markers.events.map(event => event.magnitude)).toEqual([7.2, 5, 4.1, 2.5]);
});

it('builds a scene with no events', () => {
  expect(buildMarkers(createLiveScene([])).events).toEqual([]);
});

it('never draws two full discs that overlap', () => {
  const arbitraryScale = fc.integer({ min: MIN_COLLAPSE_SCALE, max: 4000 });
  const property = fc.property(arbitraryEvents, arbitraryScale, (events, scale) => {
    const markers = buildMarkers(createLiveScene(events));

    const scales = getCollapseScales(markers);
    const discs = markers.events.filter((_, index) => scales[index] <= scale);
    const gaps = discs.flatMap((disc, index) =>
      discs.slice(0, index).map(other => getGap(disc, other, scale)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(-0.01);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('expands the weaker of two markers at the zoom where they touch', () => {
  const weaker = createEvent({ latitude: 0, longitude: 179.9, magnitude: 4 });
  const stronger = createEvent({ latitude: 0, longitude: -179.9, magnitude: 6 });

  const [strongerScale, weakerScale] = getCollapseScales(
    buildMarkers(createLiveScene([weaker, stronger])),
  );

  expect(strongerScale).toBe(MIN_COLLAPSE_SCALE);
  expect(getGap(weaker, stronger, weakerScale)).toBeCloseTo(0);
});

it('draws aftershocks 2 km apart as separate discs in a view 60 km wide', () => {
  const aftershocks = [0, 2, 4].map(distanceKm =>
    createEvent({
      ...getDestination({ latitude: 40.83, longitude: 28.2 }, 90, distanceKm),
      magnitude: 4,
    }),
  );

  const scales = getCollapseScales(buildMarkers(createLiveScene(aftershocks)));

  expect(Math.max(...scales)).toBeLessThan((VIEWPORT.width / 60) * EARTH_RADIUS_KM);
  expect(getGap(aftershocks[0], aftershocks[1], Math.max(...scales))).toBeCloseTo(0, 1);
});

it('keeps one disc among many events at one position', () => {
  const events = Array.from({ length: 100 }, () => createEvent({ latitude: 1, longitude: 2 }));

  const scales = getCollapseScales(buildMarkers(createLiveScene(events)));

  expect(scales.filter(scale => scale < MAX_COLLAPSE_SCALE)).toHaveLength(1);
});

it.each([
  ['a minute', MINUTE_MS, MAX_COLLAPSE_SCALE],
  ['a day', DAY_MS, MIN_COLLAPSE_SCALE],
])(
  'in playback, gives an aftershock %s later the collapse scale of its own time',
  (_, delayMs, expectedScale) => {
    const mainshock = createEvent({ magnitude: 7, timeUtc: NOW_UTC });
    const aftershock = createEvent({ magnitude: 5, timeUtc: NOW_UTC + delayMs });

    const markers = buildMarkers(createPlaybackScene([mainshock, aftershock], NOW_UTC, HOUR_MS));

    expect(getCollapseScales(markers)[1]).toBe(expectedScale);
  },
);

describe('after a refresh', () => {
  it('gives the same collapse scales as a full build', () => {
    const arbitraryAdditions = fc.array(arbitraryEvent, { maxLength: 4 });
    const property = fc.property(
      arbitraryEvents,
      arbitraryAdditions,
      fc.nat(4),
      (events, additions, removalCount) => {
        const scene = createLiveScene(events);
        const nextScene = createLiveScene([...additions, ...events.slice(removalCount)]);

        const markers = buildMarkers(nextScene, { scene, markers: buildMarkers(scene) });

        expect(getCollapseScales(markers)).toEqual(getCollapseScales(buildMarkers(nextScene)));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('places only the new event on the terrain', () => {
    const [events] = fc.sample(arbitraryEvents, { seed: 1, numRuns: 1 });
    const scene = createLiveScene(events);
    const newEvent = createEvent();
    const terrain = { getRadius: jest.fn(() => 1) };

    runToCompletion(
      buildMarkerSet(createLiveScene([newEvent, ...events]), terrain, {
        scene,
        markers: buildMarkers(scene),
      }),
    );

    expect(terrain.getRadius.mock.calls).toEqual([[newEvent]]);
  });
});
