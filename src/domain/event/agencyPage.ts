import type { Report, Source } from '../quakeEvent';

// The final slash ends the authority, which excludes a longer host, a port and credentials.
const PAGE_URL_PREFIXES: Record<Source, string> = {
  US: 'https://earthquake.usgs.gov/',
  EU: 'https://www.seismicportal.eu/',
};

/** The report's `url` if it is https and on the host of its own agency; otherwise null. */
export function getAgencyPageUrl({ source, url }: Report): string | null {
  return url?.startsWith(PAGE_URL_PREFIXES[source]) ? url : null;
}
