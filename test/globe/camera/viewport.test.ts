import { MIN_DISTANCE_KM } from '@/globe/camera/cameraPose';
import { getViewWidthKm } from '@/globe/camera/viewport';

describe('getViewWidthKm', () => {
  it.each([
    ['portrait', { width: 390, height: 844 }],
    ['landscape', { width: 844, height: 390 }],
  ])('is 60 km at the minimum distance in %s', (_orientation, size) => {
    expect(getViewWidthKm(MIN_DISTANCE_KM, size)).toBeCloseTo(60, 0);
  });
});
