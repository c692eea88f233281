import Papa from 'papaparse';

import type { Steps } from '@/scheduling/steps';

import { getAgencyId, getAgencyPageUrl } from '../event/agencyPage';
import type { EventKind, Report, Source } from '../quakeEvent';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const ROWS_PER_STEP = 25;

/** Applies to text cells only. Papa Parse's own pattern misses a text with a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const AGENCY_NAMES: Record<Source, string> = { US: 'USGS', EU: 'EMSC' };

const USGS_TYPES: Record<EventKind, string> = {
  earthquake: 'earthquake',
  explosion: 'explosion',
  landslide: 'landslide',
  iceQuake: 'ice quake',
  eruption: 'volcanic eruption',
  other: 'other event',
};

/** The names, order and units are those of USGS's CSV, followed by `agency` and `url`. */
function createRow(report: Report, place: string): Record<string, string | number | null> {
  return {
    time: new Date(report.timeUtc).toISOString(),
    latitude: report.latitude,
    longitude: report.longitude,
    depth: report.depthKm,
    mag: report.magnitude,
    magType: report.magType,
    id: getAgencyId(report.id),
    updated: new Date(report.updatedUtc).toISOString(),
    place,
    type: USGS_TYPES[report.kind],
    status: report.reviewStatus,
    agency: AGENCY_NAMES[report.source],
    url: getAgencyPageUrl(report),
  };
}

export function* formatEventCsv(
  reports: readonly Report[],
  formatPlace: (report: Report) => string,
): Steps<string> {
  const parts = [BYTE_ORDER_MARK];
  for (let index = 0; index < reports.length; index += ROWS_PER_STEP) {
    const rows = reports
      .slice(index, index + ROWS_PER_STEP)
      .map(report => createRow(report, formatPlace(report)));
    const text = Papa.unparse(rows, {
      header: index === 0,
      newline: LINE_BREAK,
      escapeFormulae: FORMULA_PATTERN,
    });
    // Unlike `+`, `join` copies the cells into one string now instead of all in the last step.
    parts.push([text, LINE_BREAK].join(''));
    yield;
  }
  return parts.join('');
}
