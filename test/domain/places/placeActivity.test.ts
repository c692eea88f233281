import { getIntensityAt } from '@/domain/event/shaking';
import { countEventsByDay, getAxisCount, listChartDays } from '@/domain/places/dailyCounts';
import { findPlaceActivity } from '@/domain/places/placeActivity';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getStartOfDayUtc } from '@/domain/timeZone';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';

const FULL_COVERAGE = { gaps: [], loadedFraction: 1 };

function listDays(timeZone = 'UTC') {
  return runToCompletion(listChartDays(getStartOfDayUtc(NOW_UTC, timeZone), timeZone));
}

it('finds a felt event outside the circle without counting it', () => {
  const tohoku = createEvent({ magnitude: 9.1, latitude: 38.297, longitude: 142.373 });
  const circle = { center: { latitude: 35.68, longitude: 139.69 }, radiusKm: 100 };
  const lookups = { getShaking: getIntensityAt, getDisplayed: event => event };

  const activity = runToCompletion(findPlaceActivity([tohoku], circle, lookups));

  expect(activity).toMatchObject({ events: [], feltCount: 0, lastFelt: { event: tohoku } });
});

it('counts an event on its local day', () => {
  const event = createEvent({ timeUtc: Date.parse('2026-10-09T16:00:00Z') });

  const days = countEventsByDay([event], listDays('Asia/Tokyo'), FULL_COVERAGE);

  expect(days.at(-1).eventCount).toBe(1);
});

it('has a bar for the oldest hour of the 30 days', () => {
  const event = createEvent({ timeUtc: NOW_UTC - 30 * DAY_MS + HOUR_MS });

  expect(countEventsByDay([event], listDays(), FULL_COVERAGE)[0].eventCount).toBe(1);
});

it('gives each day its largest magnitude', () => {
  const events = [3, 6.2, 4].map(magnitude => createEvent({ magnitude }));

  expect(countEventsByDay(events, listDays(), FULL_COVERAGE).at(-1).maxMagnitude).toBe(6.2);
});

it('marks each day that a gap touches as not loaded', () => {
  const gaps = [{ fromUtc: NOW_UTC - 30 * DAY_MS, toUtc: NOW_UTC - DAY_MS }];

  const days = countEventsByDay([], listDays(), { gaps, loadedFraction: 1 / 30 });

  expect(days.filter(day => day.isLoaded)).toHaveLength(1);
});

it.each([
  [0, 4],
  [5, 6],
  [9, 10],
  [92, 100],
  [142, 200],
])('tops a chart whose highest bar is %d at %d', (maxCount, expectedCount) => {
  expect(getAxisCount(maxCount)).toBe(expectedCount);
});
