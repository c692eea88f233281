import { getMagnitudesInArea } from '@/domain/alerts/ruleMatching';
import { getDestination } from '@/domain/geodesy';

import { createEvent, createReport } from '../../support/factories';

const CENTER = { latitude: 36, longitude: 140 };
const AREA = { kind: 'circle', center: CENTER, centerName: null, radiusKm: 300 } as const;

describe('getMagnitudesInArea', () => {
  it.each([0, 90])('includes 299 km and excludes 301 km at a bearing of %d°', bearingDegrees => {
    const events = [
      createEvent({ magnitude: 5, ...getDestination(CENTER, bearingDegrees, 299) }),
      createEvent({ magnitude: 6, ...getDestination(CENTER, bearingDegrees, 301) }),
    ];

    expect(getMagnitudesInArea(events, AREA)).toEqual([5]);
  });

  it('takes the higher magnitude of a merged event', () => {
    const mergedReport = createReport({ source: 'EU', magnitude: 5.1 });

    expect(getMagnitudesInArea([createEvent({ magnitude: 4.9, mergedReport })], AREA)).toEqual([
      5.1,
    ]);
  });

  it('excludes an explosion', () => {
    expect(getMagnitudesInArea([createEvent({ kind: 'explosion' })], AREA)).toEqual([]);
  });
});
