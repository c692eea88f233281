import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { MIN_DISTANCE_KM } from '@/globe/camera/cameraPose';
import { getPointsPerUnit } from '@/globe/camera/viewport';

it.each([
  ['a 19.5:9 phone', 390, 844],
  ['a 19.5:9 phone in landscape', 844, 390],
  ['a 16:9 phone', 320, 568],
  ['a tablet', 820, 1180],
])('the closest view is 60 km wide on %s', (_device, width, height) => {
  const pointsPerKm = getPointsPerUnit(MIN_DISTANCE_KM, { width, height }) / EARTH_RADIUS_KM;

  expect(Math.min(width, height) / pointsPerKm).toBeCloseTo(60);
});
