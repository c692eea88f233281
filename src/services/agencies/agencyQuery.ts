import type { BoundingBox } from '@/domain/boundingBox';
import type { Source } from '@/domain/quakeEvent';
import { SECOND_MS, type TimeRange } from '@/domain/time';

export interface AgencyQuery extends TimeRange {
  minMagnitude: number;
  /** Asks only for reports that were added, revised or deleted after this time. */
  updatedAfterUtc?: number;
  /** Must not cross the 180° meridian. */
  box?: BoundingBox;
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
    // The next whole second covers `toUtc` whether or not the agency's end bound is inclusive.
    endtime: formatTimestamp(query.toUtc + SECOND_MS),
    minmagnitude: query.minMagnitude,
    orderby: 'time',
    limit,
  };
  if (query.updatedAfterUtc !== undefined) {
    parameters.updatedafter = formatTimestamp(query.updatedAfterUtc);
    if (source === 'US') {
      parameters.includedeleted = 'true';
    }
  }
  if (query.box) {
    const [minlongitude, minlatitude, maxlongitude, maxlatitude] = query.box;
    Object.assign(parameters, { minlatitude, maxlatitude, minlongitude, maxlongitude });
  }
  // No value has a character that needs escaping in a query string.
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}
