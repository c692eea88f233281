import { computeTrends, getVerdict } from '@/domain/archive/trends';
import { compareNewestFirst } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';

const RANGE = { fromUtc: NOW_UTC - 730 * DAY_MS, toUtc: NOW_UTC };
const DAILY_EVENTS = Array.from({ length: 730 }, (_, ageDays) =>
  createEvent({ magnitude: 5, timeUtc: NOW_UTC - ageDays * DAY_MS }),
);

function getTrends(events, range = RANGE) {
  return runToCompletion(computeTrends(events.slice().sort(compareNewestFirst), range, []));
}

function createSwarm(count) {
  return Array.from({ length: count }, () =>
    createEvent({ magnitude: 6, latitude: 52, longitude: 160 }),
  );
}

it.each([
  ['normal', DAILY_EVENTS],
  ['busier', DAILY_EVENTS.concat(createSwarm(1))],
  ['quieter', DAILY_EVENTS.slice(1)],
])('calls a month %s', (verdict, events) => {
  expect(getVerdict(getTrends(events).total)).toBe(verdict);
});

it('keeps one busy month out of the usual range', () => {
  expect(getTrends(DAILY_EVENTS.concat(createSwarm(400))).total).toEqual({
    count: 430,
    usualLow: 30,
    usualHigh: 30,
  });
});

it.each([
  [31, true],
  [30, false],
])('with %i events in one zone and 30 elsewhere, names that zone: %s', (count, isNamed) => {
  expect(getTrends(DAILY_EVENTS.concat(createSwarm(count))).dominantEvent !== null).toBe(isNamed);
});

it('does not count an explosion', () => {
  expect(getTrends([createEvent({ magnitude: 6.3, kind: 'explosion' })]).total.count).toBe(0);
});

it('counts calendar months, without one that starts before the data', () => {
  const { months } = getTrends(DAILY_EVENTS, { ...RANGE, fromUtc: Date.UTC(2026, 6, 15) });

  expect(months.map(month => month.count)).toEqual([31, 30, 10]);
});
