import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getUserDotOffset } from '@/globe/user/userDot';
import { toWorldPosition } from '@/globe/worldSpace';

import { createEvent } from '../support/factories';
import { createContent, createPlaybackScene, FLAT_TERRAIN } from './globeFixtures';
import { createFrame } from './map/mapFixtures';

const featuredEvent = createEvent({ latitude: 40.83, longitude: 28.2, magnitude: 6.2 });
const ISTANBUL = { latitude: 41.01, longitude: 28.98 };

function getOffset(distanceKm: number, userPosition = ISTANBUL) {
  const frame = createFrame({ target: featuredEvent, distanceKm });
  const content = createContent({ featuredEvent });
  return getUserDotOffset(toWorldPosition(userPosition), content, frame, FLAT_TERRAIN);
}

it('moves the dot off the featured magnitude on the whole globe, towards the user', () => {
  const offset = getOffset(40_000);

  expect(offset.x).toBeGreaterThan(14);
  expect(offset.y).toBeGreaterThan(0);
});

it('moves the dot of a user at the epicentre', () => {
  expect(getOffset(40_000, featuredEvent).length()).toBeGreaterThan(17);
});

it('leaves the dot at its position once it is clear of the marker', () => {
  expect(getOffset(1000).length()).toBeCloseTo(0);
});

it('in playback, moves the dot only while a large event shows its magnitude', () => {
  const frame = createFrame({ target: featuredEvent });

  const offsets = [-HOUR_MS, HOUR_MS, DAY_MS].map(delayMs => {
    const scene = createPlaybackScene([featuredEvent], featuredEvent.timeUtc + delayMs, HOUR_MS);
    const content = createContent({
      scene: { ...scene, largeEvents: [featuredEvent] },
      userPosition: ISTANBUL,
    });
    return getUserDotOffset(toWorldPosition(ISTANBUL), content, frame, FLAT_TERRAIN);
  });

  expect(offsets.map(offset => offset.length() > 0)).toEqual([false, true, false]);
});
