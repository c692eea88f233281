import { MIN_MAGNITUDE } from '@/domain/magnitude';
import type { Report } from '@/domain/quakeEvent';
import type { TimeRange } from '@/domain/time';
import { getDayRange, listDayIndices } from '@/domain/utcDay';

import { drawHypocenter } from './hypocenters';
import { createOriginReports, MAX_REPORT_LEAD_MS } from './originReports';
import { SeededRandom } from './SeededRandom';
import { SEISMIC_ZONES, type SeismicZone } from './seismicZones';

interface SampleOptions extends TimeRange {
  minMagnitude?: number;
  /** Scales the worldwide rate of about 220 events a day. */
  rateMultiplier?: number;
}

/** Each band of each day has its own seed, so a query draws only the bands that it needs. */
const MAGNITUDE_BANDS = [
  { minimum: 2.45, maximum: 3.15, yearlyCount: 39_000 },
  { minimum: 3.15, maximum: 3.95, yearlyCount: 26_000 },
  { minimum: 3.95, maximum: 4.45, yearlyCount: 8_000 },
  { minimum: 4.45, maximum: 4.95, yearlyCount: 5_850 },
  { minimum: 4.95, maximum: 5.95, yearlyCount: 1_530 },
  { minimum: 5.95, maximum: 9.45, yearlyCount: 120 },
];

const MAX_DAILY_BAND_COUNT = 10_000;
/** Keeps serial numbers positive for days before 1970. */
const DAY_INDEX_OFFSET = 1_000_000;

function getZoneWeight(zone: SeismicZone, magnitude: number): number {
  if (magnitude < 3.95) {
    return zone.smallEventWeight;
  }
  const isTrench = zone.geometry.kind === 'namedBoundary' && zone.geometry.slab !== undefined;
  if (isTrench || magnitude < 6.5) {
    return zone.largeEventWeight;
  }
  // The largest earthquakes are rare away from trenches, and the great ones absent.
  return magnitude < 8 ? zone.largeEventWeight / 2 : 0;
}

function createBandReports(dayIndex: number, bandIndex: number, rateMultiplier: number): Report[] {
  const { minimum, maximum, yearlyCount } = MAGNITUDE_BANDS[bandIndex];
  const { fromUtc, toUtc } = getDayRange(dayIndex);
  const bandNumber = (dayIndex + DAY_INDEX_OFFSET) * MAGNITUDE_BANDS.length + bandIndex;
  const random = new SeededRandom(bandNumber);
  const count = random.drawPoisson((rateMultiplier * yearlyCount) / 365);
  return Array.from({ length: count }, (_, index) => {
    const magnitude = random.drawMagnitude(minimum, maximum);
    const zone = random.drawWeighted(SEISMIC_ZONES, item => getZoneWeight(item, magnitude));
    return createOriginReports(random, {
      ...drawHypocenter(random, zone),
      serialNumber: bandNumber * MAX_DAILY_BAND_COUNT + index,
      timeUtc: random.drawUniform(fromUtc + MAX_REPORT_LEAD_MS, toUtc),
      magnitude,
    });
  }).flat();
}

/** Paged queries ask for the same days many times. */
const reportsByBandKey = new Map<string, Report[]>();

function getBandReports(dayIndex: number, bandIndex: number, rateMultiplier: number): Report[] {
  const key = `${dayIndex}/${bandIndex}/${rateMultiplier}`;
  const reports =
    reportsByBandKey.get(key) ?? createBandReports(dayIndex, bandIndex, rateMultiplier);
  reportsByBandKey.set(key, reports);
  return reports;
}

/** Both agencies' reports of invented earthquakes. A date has the same reports in every call. */
export function createSampleReports({
  fromUtc,
  toUtc,
  minMagnitude = MIN_MAGNITUDE,
  rateMultiplier = 1,
}: SampleOptions): Report[] {
  return listDayIndices({ fromUtc, toUtc })
    .flatMap(dayIndex =>
      MAGNITUDE_BANDS.flatMap(({ maximum }, bandIndex) =>
        maximum > minMagnitude ? getBandReports(dayIndex, bandIndex, rateMultiplier) : [],
      ),
    )
    .filter(
      ({ timeUtc, magnitude }) =>
        timeUtc >= fromUtc && timeUtc <= toUtc && magnitude >= minMagnitude,
    );
}
