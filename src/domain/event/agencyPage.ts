import type { Report, Source } from '../quakeEvent';

// The final slash ends the authority, which excludes a longer host, a port and credentials.
const PAGE_URL_PREFIXES: Record<Source, string> = {
  US: 'https://earthquake.usgs.gov/',
  EU: 'https://www.seismicportal.eu/',
};

const USGS_EVENT_PAGE_URL = `${PAGE_URL_PREFIXES.US}earthquakes/eventpage`;

/** The report's `url` if it is https and on the host of its own agency; otherwise null. */
export function getAgencyPageUrl({ source, url }: Report): string | null {
  return url?.startsWith(PAGE_URL_PREFIXES[source]) ? url : null;
}

/** `reportId` without its source prefix. */
export function getAgencyId(reportId: string): string {
  return reportId.slice(reportId.indexOf(':') + 1);
}

export function getUsgsPageUrl(reportId: string): string {
  return `${USGS_EVENT_PAGE_URL}/${encodeURIComponent(getAgencyId(reportId))}`;
}

/** USGS's "Did You Feel It?" form; for an EMSC report, its form for unlisted events. */
export function getFeltReportUrl(report: Report): string {
  return `${report.source === 'US' ? getUsgsPageUrl(report.id) : USGS_EVENT_PAGE_URL}/tellus`;
}
