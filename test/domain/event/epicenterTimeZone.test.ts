import { findEpicenterTimeZone } from '@/domain/event/epicenterTimeZone';

import { createReport } from '../../support/factories';

describe('findEpicenterTimeZone', () => {
  afterEach(() => jest.restoreAllMocks());

  it('names the zone of an epicenter on land', () => {
    expect(findEpicenterTimeZone(createReport({ latitude: 27.7, longitude: 85.3 }))).toBe(
      'Asia/Kathmandu',
    );
  });

  it('returns null when the OS does not know the zone', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid time zone');
    });

    expect(findEpicenterTimeZone(createReport({ latitude: -45.57, longitude: -72.07 }))).toBeNull();
  });
});
