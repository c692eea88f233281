import type { QuakeEvent } from '@/domain/quakeEvent';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { PulseTimer } from '@/globe/markers/PulseTimer';

import { createEvent, NOW_UTC } from '../../support/factories';
import { createLiveScene } from '../globeFixtures';

const recentEvent = createEvent({ timeUtc: NOW_UTC });

function createScene(events: QuakeEvent[], refreshedUtc = NOW_UTC) {
  return { ...createLiveScene(events), pulseSinceUtc: refreshedUtc - HOUR_MS };
}

function createStartedTimer() {
  const timer = new PulseTimer();
  timer.setScene(createScene([recentEvent]), 0);
  return timer;
}

it('pulses a recent event for a few seconds', () => {
  const timer = createStartedTimer();

  expect([750, 3750, 5000].map(timeMs => timer.getProgress(timeMs))).toEqual([0.5, 0.5, null]);
});

it('does not run when no event is recent', () => {
  const timer = new PulseTimer();

  timer.setScene(createScene([createEvent({ timeUtc: NOW_UTC - 2 * HOUR_MS })]), 0);

  expect(timer.getProgress(750)).toBeNull();
});

it('does not run after a refresh that brings no new event', () => {
  const timer = createStartedTimer();

  timer.setScene(createScene([recentEvent], NOW_UTC + MINUTE_MS), MINUTE_MS);

  expect(timer.getProgress(MINUTE_MS + 750)).toBeNull();
});

it('pulses only the new event, even when it is older than one that has pulsed', () => {
  const lateEvent = createEvent({ timeUtc: NOW_UTC - 20 * MINUTE_MS });

  const events = createStartedTimer().setScene(createScene([recentEvent, lateEvent]), MINUTE_MS);

  expect(events).toEqual([lateEvent]);
});

it('does not pulse again when the other agency’s report becomes the primary', () => {
  const mergedEvent = createEvent({ timeUtc: NOW_UTC, mergedReport: recentEvent });

  expect(createStartedTimer().setScene(createScene([mergedEvent]), MINUTE_MS)).toEqual([]);
});

it('does not restart a running pulse for another event', () => {
  const timer = createStartedTimer();

  timer.setScene(createScene([createEvent({ timeUtc: NOW_UTC }), recentEvent]), 500);

  expect(timer.getProgress(750)).toBe(0.5);
});
