import { isInsideBox } from '@/domain/boundingBox';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { DAY_MS } from '@/domain/time';

import { drawHypocenter } from '../../dev/agency/sample/hypocenters';
import { createSampleReports } from '../../dev/agency/sample/sampleCatalog';
import { SeededRandom } from '../../dev/agency/sample/SeededRandom';
import { SEISMIC_ZONES } from '../../dev/agency/sample/seismicZones';
import { NOW_UTC } from '../support/factories';

function createPastEvents(dayCount, minMagnitude) {
  const fromUtc = NOW_UTC - dayCount * DAY_MS;
  return mergeReports(createSampleReports({ fromUtc, toUtc: NOW_UTC, minMagnitude }));
}

function getMeanEastLongitude(events) {
  return events.reduce((sum, { longitude }) => sum + ((longitude + 360) % 360), 0) / events.length;
}

it('finds the bundled plate boundary of every zone', () => {
  const random = new SeededRandom(1);

  expect(() => SEISMIC_ZONES.forEach(zone => drawHypocenter(random, zone))).not.toThrow();
});

it.each([
  [30, 2.5, 6600],
  [365, 4.5, 7500],
  [36_500, 6, 12_000],
])('has in %i days of M%d+ about %i events', (dayCount, minMagnitude, expectedCount) => {
  expect(createPastEvents(dayCount, minMagnitude).length / expectedCount).toBeCloseTo(1, 1);
});

it.each([
  ['Tonga', 'west', [178, -23, -171, -17]],
  ['Japan', 'west', [130, 37, 146, 40]],
  ['Chile', 'east', [-73, -30, -64, -22]],
])('has a slab under %s that dips %s', (_name, expectedDirection, box) => {
  const events = createPastEvents(365, 4).filter(event => isInsideBox(event, box));

  const deepLongitude = getMeanEastLongitude(events.filter(event => event.depthKm > 150));
  const shallowLongitude = getMeanEastLongitude(events.filter(event => event.depthKm < 50));

  const sign = expectedDirection === 'east' ? 1 : -1;
  expect(sign * (deepLongitude - shallowLongitude)).toBeGreaterThan(2);
});

it.each([', CA', 'Pāhala', 'Türkiye', 'Turkey'])('has a place with "%s" in a month', text => {
  expect(createPastEvents(30).some(event => event.place.includes(text))).toBe(true);
});
