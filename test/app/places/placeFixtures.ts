import { act, screen, within } from '@testing-library/react-native';

import { getDestination } from '@/domain/geodesy';
import { SOURCES } from '@/domain/quakeEvent';

import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';
import { launchApp } from '../../support/renderApp';

export const ISTANBUL = { latitude: 41.01, longitude: 28.98 };
export const SAVED_ISTANBUL = {
  ...ISTANBUL,
  id: 'city:745044',
  name: 'Istanbul',
  townName: 'Istanbul',
  provinceName: null,
  countryName: 'Türkiye',
};

/** A shallow report `distanceKm` west-southwest of Istanbul. */
export function createNearbyReport(magnitude, distanceKm, ageMs, overrides = {}) {
  return createReport({
    magnitude,
    place: '24 km S of Silivri, Turkey',
    depthKm: 12,
    timeUtc: NOW_UTC - ageMs,
    ...getDestination(ISTANBUL, 250, distanceKm),
    ...overrides,
  });
}

export function saveIstanbul({ savedLocations }) {
  return act(() => savedLocations.getState().addLocation(SAVED_ISTANBUL));
}

export function launchInIstanbulWithFault(fault, sources = SOURCES) {
  const services = createTestServices({ location: ISTANBUL, reports: [createReport()] });
  sources.forEach(source => services.agency.setFault(source, fault));
  return launchApp(services);
}

export function getPlaceSheet() {
  return within(screen.getByTestId('place-sheet'));
}
