import type { Source } from '@/domain/quakeEvent';

export const AGENCY_URLS: Record<Source, string> = {
  US: 'https://earthquake.usgs.gov/fdsnws/event/1/query',
  EU: 'https://www.seismicportal.eu/fdsnws/event/1/query',
};
