import { coastGrid } from '@/data/generated/coastGrid.json';
import { getCoastAdvice } from '@/domain/impact/coastAdvice';
import { DAY_MS } from '@/domain/time';

import { createEvent, createReport, NOW_UTC } from '../../support/factories';

const OFFSHORE = { magnitude: 7, depthKm: 20, latitude: 52.5, longitude: 160.2 };

function getAdvice(overrides) {
  return getCoastAdvice(createEvent({ ...OFFSHORE, ...overrides }), coastGrid, NOW_UTC);
}

it.each([
  ['Kamchatka', 52.49, 160.24, 'noaa'],
  ['Maule', -36.12, -72.9, 'noaa'],
  ['Haiti', 18.44, -72.57, 'noaa'],
  ['the Aleutians at 180°', 51, 180, 'noaa'],
  ['Hualien', 23.82, 121.56, 'noaa'],
  ['Kaikōura, on land', -42.74, 173.05, 'noaa'],
  ['Pohang, across the sea from Japan', 36.07, 129.28, 'noaa'],
  ['Aitape, beside Indonesia', -2.96, 141.93, 'noaa'],
  ['Tōhoku', 38.3, 142.37, 'jma'],
  ['Noto', 37.49, 137.27, 'jma'],
  ['Sumatra', 3.3, 95.98, 'bmkg'],
  ['Palu', -0.26, 119.85, 'bmkg'],
  ['the Moro Gulf', 6.29, 124.09, 'phivolcs'],
  ['Makran', 24.98, 63.68, 'incois'],
  ['the Nicobar Islands, beside Indonesia', 7.88, 91.94, 'incois'],
  ['Samos', 37.9, 26.78, 'ingv'],
  ['Messina', 38.15, 15.68, 'ingv'],
  ['the Sea of Marmara', 40.85, 28.2, 'koeri'],
  ['the Gorringe Bank', 36, -10.6, 'ipma'],
  ['the Gulf of Aqaba', 28.83, 34.8, null],
  ['Timor-Leste', -9.2, 126.2, null],
  ['the Persian Gulf', 28.43, 51.59, null],
  ['the Caspian Sea', 40.2, 49.95, null],
  ['the South Sandwich Islands', -58.4, -25.3, null],
])('names the warning center for %s', (_name, latitude, longitude, centerId) => {
  expect(getAdvice({ latitude, longitude })).toEqual({ centerId });
});

it.each([
  ['below M6.5', { magnitude: 6.4 }],
  ['at 100 km depth', { depthKm: 100 }],
  ['after a day', { timeUtc: NOW_UTC - DAY_MS - 1 }],
  ['in Nepal', { latitude: 28.23, longitude: 84.73 }],
  ['120 km inland', { latitude: 4.88, longitude: -76.22 }],
  ['under Lake Baikal', { latitude: 53.2, longitude: 107.9 }],
])('gives no advice %s', (_case, overrides) => {
  expect(getAdvice(overrides)).toBeNull();
});

it('gives advice for an unknown depth', () => {
  expect(getAdvice({ depthKm: null })).not.toBeNull();
});

it('gives advice when only the second agency reports M6.5', () => {
  const mergedReport = createReport({ ...OFFSHORE, source: 'EU', magnitude: 6.5 });

  expect(getAdvice({ magnitude: 6.3, mergedReport })).not.toBeNull();
});
