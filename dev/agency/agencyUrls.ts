import type { Source } from '@/domain/quakeEvent';

/** The endpoints of a `FakeAgencyServer` that is served at `baseUrl`. */
export function getAgencyUrls(baseUrl: string): Record<Source, string> {
  const prefix = baseUrl.replace(/\/$/, '');
  return { US: `${prefix}/usgs/fdsnws/event/1/query`, EU: `${prefix}/emsc/fdsnws/event/1/query` };
}
