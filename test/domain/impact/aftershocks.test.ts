import {
  getAftershockTrend,
  selectForecastBins,
  selectForecastWindow,
} from '@/domain/impact/aftershocks';
import { DAY_MS } from '@/domain/time';

import { createEvent, NOW_UTC } from '../../support/factories';

function createWindow(dayCount, probabilities = [0.5]) {
  const bins = probabilities.map((probability, index) => ({ magnitude: 3 + index, probability }));
  return { fromUtc: NOW_UTC, toUtc: NOW_UTC + dayCount * DAY_MS, isAdvisory: dayCount === 7, bins };
}

function getTrend(mainshockAgeDays, aftershockAgesDays) {
  const events = [mainshockAgeDays, ...aftershockAgesDays].map(ageDays =>
    createEvent({ timeUtc: NOW_UTC - ageDays * DAY_MS }),
  );
  return getAftershockTrend({ mainshock: events[0], events }, NOW_UTC);
}

describe('selectForecastWindow', () => {
  const windows = [1, 7, 31].map(dayCount => createWindow(dayCount));

  it.each([
    ['the advisory window', 0, windows[1]],
    ['the next window once the advisory one has ended', 8, windows[2]],
    ['nothing once all have ended', 31, null],
  ])('gives %s', (_case, ageDays, expected) => {
    expect(selectForecastWindow({ windows }, NOW_UTC + ageDays * DAY_MS)).toBe(expected);
  });
});

describe('selectForecastBins', () => {
  it.each([
    [
      [0.47, 0.06, 0.006, 0.0006, 0],
      [3, 4, 5, 6],
    ],
    [
      [0.9999, 0.9875, 0.43, 0.06, 0.007],
      [4, 5, 6, 7],
    ],
    [
      [1, 1, 1, 0.999, 0.59],
      [4, 5, 6, 7],
    ],
  ])('shows the informative magnitudes of %j', (probabilities, expected) => {
    expect(selectForecastBins(createWindow(7, probabilities)).map(bin => bin.magnitude)).toEqual(
      expected,
    );
  });
});

describe('getAftershockTrend', () => {
  it('compares this week with the week before', () => {
    expect(getTrend(20, [1, 2, 3, 4, 5, 8, 15])).toEqual({
      period: 'week',
      direction: 'rising',
      recentCount: 5,
      previousCount: 1,
    });
  });

  it.each([
    ['falling', [0.5, 1.1, 1.2, 1.3, 1.4]],
    ['level', [0.5, 0.6, 0.7, 1.1, 1.2]],
    ['noneReported', [2.5]],
  ])('is %s for aftershocks aged %j days', (direction, agesDays) => {
    expect(getTrend(3, agesDays)).toMatchObject({ period: 'day', direction });
  });

  it('gives no trend in the first 12 hours', () => {
    expect(getTrend(0.49, [0.1, 0.4])).toBeNull();
  });
});
