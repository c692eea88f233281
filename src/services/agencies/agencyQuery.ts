import type { Source } from '@/domain/quakeEvent';
import { floorTime, MINUTE_MS, type TimeRange } from '@/domain/time';

/** Always worldwide: an area could tell the agency where the user is. */
export interface AgencyQuery extends TimeRange {
  minMagnitude: number;
  /** Inclusive. Infinity sets no bound. */
  maxMagnitude?: number;
  /** Asks only for reports that were added or revised after this time. Deletions are not listed. */
  updatedAfterUtc?: number;
}

const RESPONSE_FORMATS: Record<Source, string> = { US: 'geojson', EU: 'json' };

/** UTC in whole seconds, with no zone designator: the form that both agencies accept. */
function formatTimestamp(timeUtc: number): string {
  return new Date(timeUtc).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

export function formatQueryString(source: Source, query: AgencyQuery, limit: number): string {
  const parameters: Record<string, string | number> = {
    format: RESPONSE_FORMATS[source],
    starttime: formatTimestamp(query.fromUtc),
    endtime: formatTimestamp(query.toUtc),
    minmagnitude: Number(query.minMagnitude.toFixed(2)),
    orderby: 'time',
    limit,
  };
  if (query.maxMagnitude !== undefined && query.maxMagnitude < Infinity) {
    parameters.maxmagnitude = query.maxMagnitude;
  }
  if (query.updatedAfterUtc !== undefined) {
    // USGS's `includedeleted` would list deletions, but makes a search outlast the timeout.
    parameters.updatedafter = formatTimestamp(floorTime(query.updatedAfterUtc, MINUTE_MS));
  }
  // No value has a character that needs escaping in a query string.
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}
