import { getColorClassIndex } from '@/domain/markerColoring';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createReport, NOW_UTC } from '../support/factories';

it.each([
  [-1, 0],
  [70, 0],
  [71, 1],
  [300, 1],
  [301, 2],
  [null, 3],
])('puts a depth of %s km in class %d', (depthKm, expected) => {
  expect(getColorClassIndex(createReport({ depthKm }), { mode: 'depth' })).toBe(expected);
});

it.each([
  [HOUR_MS - 1, 0],
  [HOUR_MS, 1],
  [DAY_MS, 2],
  [7 * DAY_MS, 3],
])('puts an age of %d ms in class %d', (ageMs, expected) => {
  const report = createReport({ timeUtc: NOW_UTC - ageMs });

  expect(getColorClassIndex(report, { mode: 'age', nowUtc: NOW_UTC })).toBe(expected);
});
