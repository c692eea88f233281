import fc from 'fast-check';

import { isInsideBox } from '@/domain/boundingBox';
import {
  getSliceBox,
  getSliceCoordinates,
  getSliceOffset,
  translateSlice,
  type DepthSlice,
} from '@/domain/depth/depthSlice';
import { KM_PER_DEGREE } from '@/domain/geodesy';

function createSlice(latitude: number, longitude: number, strikeDegrees = 0): DepthSlice {
  return {
    center: { latitude, longitude },
    strikeDegrees,
    widthKm: 2700,
    thicknessKm: 440,
  };
}

const anySlice = fc
  .tuple(
    fc.integer({ min: -87, max: 87 }),
    fc.integer({ min: -180, max: 179 }),
    fc.integer({ min: -89, max: 90 }),
  )
  .map(values => createSlice(...values));

const anyOffset = fc.record({
  acrossKm: fc.integer({ min: -1349, max: 1349 }),
  alongKm: fc.integer({ min: -219, max: 219 }),
});

describe('getSliceOffset', () => {
  it('measures east as right of a northward strike', () => {
    expect(getSliceOffset(createSlice(0, 179.5), { latitude: 0, longitude: -179.5 })).toEqual({
      acrossKm: expect.closeTo(KM_PER_DEGREE),
      alongKm: expect.closeTo(0),
    });
  });

  it('inverts getSliceCoordinates', () => {
    const property = fc.property(anySlice, anyOffset, (slice, offset) => {
      expect(getSliceOffset(slice, getSliceCoordinates(slice, offset))).toEqual({
        acrossKm: expect.closeTo(offset.acrossKm),
        alongKm: expect.closeTo(offset.alongKm),
      });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('translateSlice', () => {
  it('keeps every point at its distance from the middle plane', () => {
    const property = fc.property(anySlice, anyOffset, (slice, offset) => {
      const point = getSliceCoordinates(slice, offset);

      expect(getSliceOffset(translateSlice(slice, 500), point)).toEqual({
        acrossKm: expect.closeTo(offset.acrossKm - 500),
        alongKm: expect.closeTo(offset.alongKm),
      });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getSliceBox', () => {
  it('contains the whole slice', () => {
    const property = fc.property(anySlice, anyOffset, (slice, offset) => {
      expect(isInsideBox(getSliceCoordinates(slice, offset), getSliceBox(slice))).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('crosses 180° with the slice', () => {
    expect(getSliceBox(createSlice(0, -174)).map(Math.round)).toEqual([173, -2, -161, 2]);
  });
});
