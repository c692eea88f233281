import { getMagnitudeClassIndex, getMarkerRadius } from '@/domain/magnitude';

it.each([
  [2.5, 0],
  [3.9, 0],
  [4, 1],
  [4.9, 1],
  [5, 2],
  [6, 3],
  [6.9, 3],
  [7, 4],
  [9.5, 4],
])('M%d is in color class %d', (magnitude, expected) => {
  expect(getMagnitudeClassIndex(magnitude)).toBe(expected);
});

it.each([
  [2.5, 3],
  [6, 10],
  [9, 16],
  [14, 24],
])('M%d has a marker radius of %d', (magnitude, expected) => {
  expect(getMarkerRadius(magnitude)).toBe(expected);
});
