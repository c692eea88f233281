import { DEPTH_ANGLES, getDepthFraming, getDepthScale } from '@/domain/depth/depthFraming';

import { SLICE } from './sectionFixtures';

const AXIS = { maxDepthKm: 300, depthScale: 2 };

describe('getDepthFraming', () => {
  it.each(DEPTH_ANGLES)('holds the width of the slice in the %s view', angle => {
    expect(getDepthFraming(SLICE, AXIS, angle).widthKm).toBeGreaterThan(SLICE.widthKm);
  });

  it('holds its exaggerated depth from the side', () => {
    expect(getDepthFraming(SLICE, AXIS, 'side').heightKm).toBeGreaterThan(600);
  });

  it('holds its thickness from above', () => {
    expect(getDepthFraming(SLICE, AXIS, 'above').heightKm).toBeGreaterThan(SLICE.thicknessKm);
  });

  it('targets a point below the surface even in the shallowest slice', () => {
    const axis = { maxDepthKm: 40, depthScale: 1 };

    expect(getDepthFraming(SLICE, axis, 'side').targetDepthKm).toBeGreaterThan(0);
  });
});

describe('getDepthScale', () => {
  it.each([100, 200, 400, 700])('fills most of a square area with a depth of %d km', maxDepthKm => {
    const depthScale = getDepthScale(SLICE, maxDepthKm, 1);

    const { widthKm, heightKm } = getDepthFraming(SLICE, { maxDepthKm, depthScale }, 'side');

    expect(heightKm / widthKm).toBeGreaterThan(0.8);
    expect(heightKm / widthKm).toBeLessThanOrEqual(1);
  });

  it('never compresses depth', () => {
    expect(getDepthScale(SLICE, 700, 0.4)).toBe(1);
  });
});
