import { DEPTH_ANGLES, getDepthFraming } from '@/domain/depth/depthFraming';
import { buildDepthSection } from '@/domain/depth/depthSection';

import { createSlabEvents, TRENCH_CROSSING } from './sectionFixtures';

const { slice } = buildDepthSection(TRENCH_CROSSING, createSlabEvents());

describe('getDepthFraming', () => {
  it.each(DEPTH_ANGLES)('holds the width of the slice in the %s view', angle => {
    expect(getDepthFraming(slice, angle).widthKm).toBeGreaterThan(slice.widthKm);
  });

  it('holds its depth from the side', () => {
    expect(getDepthFraming(slice, 'side').heightKm).toBeGreaterThan(slice.maxDepthKm);
  });

  it('holds its thickness from above', () => {
    expect(getDepthFraming(slice, 'above').heightKm).toBeGreaterThan(slice.thicknessKm);
  });

  it('views a shallow slice from lower than a deep one', () => {
    expect(getDepthFraming({ ...slice, maxDepthKm: 100 }, 'tilted').tiltDegrees).toBeGreaterThan(
      getDepthFraming(slice, 'tilted').tiltDegrees,
    );
  });

  it('targets a point below the surface even in the shallowest slice', () => {
    expect(getDepthFraming({ ...slice, maxDepthKm: 100 }, 'side').targetDepthKm).toBeGreaterThan(0);
  });
});
