import fc from 'fast-check';

import { getDestination, isInsideCircle } from '@/domain/geodesy';
import { CircleIndex } from '@/domain/sequences/CircleIndex';

const createDecimalArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);

it('agrees with the distance test, across 180° and at the poles too', () => {
  const centers = fc.record({
    latitude: createDecimalArbitrary(-90, 90),
    longitude: createDecimalArbitrary(-180, 180),
  });
  const circles = fc.record({ center: centers, radiusKm: createDecimalArbitrary(20, 1000) });

  fc.assert(
    fc.property(
      circles,
      createDecimalArbitrary(0, 360),
      createDecimalArbitrary(0, 2),
      (circle, bearingDegrees, radiusRatio) => {
        const point = getDestination(circle.center, bearingDegrees, radiusRatio * circle.radiusKm);
        const index = new CircleIndex();
        index.addCircle(circle);

        expect(index.findCircle(point, () => true) === circle).toBe(isInsideCircle(point, circle));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
