import { findFeltEvent } from '@/domain/event/feltEvent';
import { MINUTE_MS } from '@/domain/time';

import { createEvent, NOW_UTC } from '../../support/factories';

const ISTANBUL = { latitude: 41.01, longitude: 28.98 };
const MARMARA_SEA = { latitude: 40.85, longitude: 28.2 };
const TOKYO = { id: 'tokyo', name: 'Tokyo', latitude: 35.68, longitude: 139.69 };
const TOKYO_BAY = { latitude: 35.4, longitude: 139.8 };
const SITES = { userPosition: ISTANBUL, savedLocations: [TOKYO] };

function createShock(magnitude, ageMinutes, epicenter = MARMARA_SEA) {
  const timeUtc = NOW_UTC - ageMinutes * MINUTE_MS;
  return createEvent({ magnitude, depthKm: 10, timeUtc, ...epicenter });
}

describe('findFeltEvent', () => {
  it('gives the distance and shaking at the position of the user', () => {
    const event = createShock(6.2, 5);

    expect(findFeltEvent([event], SITES, NOW_UTC)).toMatchObject({
      event,
      savedLocation: null,
      site: ISTANBUL,
      shaking: { level: 'V' },
    });
  });

  it('names the saved location when the position of the user is unknown', () => {
    const sites = { ...SITES, userPosition: null };

    expect(findFeltEvent([createShock(5, 5, TOKYO_BAY)], sites, NOW_UTC).savedLocation).toBe(TOKYO);
  });

  it('prefers the user to a saved location nearer to the same event', () => {
    const sites = { ...SITES, savedLocations: [{ ...TOKYO, ...MARMARA_SEA }] };

    expect(findFeltEvent([createShock(6.2, 5)], sites, NOW_UTC).savedLocation).toBeNull();
  });

  it.each([
    ['too weak', createShock(3, 5)],
    ['far from every site', createShock(8, 5, { latitude: -33, longitude: -72 })],
    ['older than a day', createShock(6.2, 24 * 60 + 1)],
    ['of unknown depth', { ...createShock(6.2, 5), depthKm: null }],
  ])('ignores an event that is %s', (_case, event) => {
    expect(findFeltEvent([event], SITES, NOW_UTC)).toBeNull();
  });

  it('keeps a mainshock ahead of the aftershocks of its first hour', () => {
    const mainshock = createShock(6.2, 65);

    expect(findFeltEvent([createShock(5, 50), mainshock], SITES, NOW_UTC).event).toBe(mainshock);
  });

  it('leads with an aftershock that has just happened hours after its mainshock', () => {
    const aftershock = createShock(5, 5);

    expect(findFeltEvent([aftershock, createShock(6.2, 150)], SITES, NOW_UTC).event).toBe(
      aftershock,
    );
  });

  it('keeps the M8.8 in Petropavlovsk ahead of an aftershock two hours later', () => {
    const sites = { userPosition: { latitude: 53.04, longitude: 158.65 }, savedLocations: [] };
    const epicenter = { latitude: 52.49, longitude: 160.24 };
    const mainshock = createShock(8.8, 120, epicenter);
    const events = [createShock(5.7, 5, epicenter), mainshock];

    expect(findFeltEvent(events, sites, NOW_UTC).event).toBe(mainshock);
  });

  it('keeps damaging shaking ahead of weaker shaking hours later', () => {
    const mainshock = createShock(5.8, 300, ISTANBUL);

    expect(findFeltEvent([createShock(5, 5), mainshock], SITES, NOW_UTC).event).toBe(mainshock);
  });

  it('returns to the most intense shaking after an hour without any', () => {
    const mainshock = createShock(6.2, 300);

    expect(findFeltEvent([createShock(5, 61), mainshock], SITES, NOW_UTC).event).toBe(mainshock);
  });

  it('puts recent shaking at the user ahead of stronger shaking at a saved location', () => {
    const localEvent = createShock(5, 10);
    const events = [createShock(6.5, 5, TOKYO_BAY), localEvent];

    expect(findFeltEvent(events, SITES, NOW_UTC).event).toBe(localEvent);
  });
});
