import { getRulerTicks } from '@/domain/depth/depthRuler';

describe('getRulerTicks', () => {
  it.each([
    [700, 'km', [0, 100, 200, 300, 400, 500, 600, 700]],
    [75, 'km', [0, 25, 50, 75]],
    [101, 'km', [0, 25, 50, 75, 100, 125]],
    [0, 'km', [0, 10, 20, 30, 40]],
    [600, 'mi', [0, 100, 200, 300, 400]],
    [300, 'mi', [0, 50, 100, 150, 200]],
  ] as const)('covers %d km with round depths in %s', (maxDepthKm, unit, expectedDepths) => {
    expect(getRulerTicks(maxDepthKm, unit).map(tick => tick.depth)).toEqual(expectedDepths);
  });

  it('positions a tick in miles at its true depth', () => {
    expect(getRulerTicks(600, 'mi')[1]).toEqual({ depth: 100, depthKm: expect.closeTo(160.93) });
  });
});
