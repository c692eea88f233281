import type { QuakeEvent, Report } from '@/domain/quakeEvent';
import { HOUR_MS } from '@/domain/time';

/** The time at which every test's clock starts. */
export const NOW_UTC = Date.parse('2026-10-10T12:00:00Z');

let reportCount = 0;

/** An M4.6 USGS report from one hour before `NOW_UTC`, with a unique id. */
export function createReport(overrides: Partial<Report> = {}): Report {
  reportCount += 1;
  const { source = 'US', timeUtc = NOW_UTC - HOUR_MS } = overrides;
  const id = overrides.id ?? `${source.toLowerCase()}:test${reportCount}`;
  const agencyId = id.slice('us:'.length);
  return {
    id,
    aliasIds: [],
    source,
    kind: 'earthquake',
    magnitude: 4.6,
    magType: 'mb',
    place: '45 km SE of Honshu, Japan',
    latitude: 36,
    longitude: 140,
    depthKm: 35.2,
    timeUtc,
    updatedUtc: timeUtc,
    url:
      source === 'US'
        ? `https://earthquake.usgs.gov/earthquakes/eventpage/${agencyId}`
        : `https://www.seismicportal.eu/eventdetails.html?unid=${agencyId}`,
    feltReportCount: null,
    reportedIntensity: null,
    modeledIntensity: null,
    impactLevel: null,
    reviewStatus: null,
    productTypes: null,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<QuakeEvent> = {}): QuakeEvent {
  const { mergedReport = null } = overrides;
  return { ...createReport(overrides), mergedWith: mergedReport?.id ?? null, mergedReport };
}
