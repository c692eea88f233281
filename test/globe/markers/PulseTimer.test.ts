import { HOUR_MS } from '@/domain/time';
import { PulseTimer } from '@/globe/markers/PulseTimer';

import { createEvent, NOW_UTC } from '../../support/factories';
import { createLiveScene } from '../globeFixtures';

function createScene(eventTimeUtc: number) {
  const scene = createLiveScene([createEvent({ timeUtc: eventTimeUtc })]);
  return { ...scene, pulseSinceUtc: NOW_UTC - HOUR_MS };
}

it('pulses a recent event for a few seconds', () => {
  const timer = new PulseTimer();

  timer.setScene(createScene(NOW_UTC), 0);

  expect([750, 3750, 5000].map(nowMs => timer.getProgress(nowMs))).toEqual([0.5, 0.5, null]);
});

it('does not run when no event is recent', () => {
  const timer = new PulseTimer();

  timer.setScene(createScene(NOW_UTC - 2 * HOUR_MS), 0);

  expect(timer.getProgress(750)).toBeNull();
});

it('does not run again for new events without a refresh', () => {
  const timer = new PulseTimer();
  timer.setScene(createScene(NOW_UTC), 0);

  timer.setScene(createScene(NOW_UTC), 10_000);

  expect(timer.getProgress(10_750)).toBeNull();
});
