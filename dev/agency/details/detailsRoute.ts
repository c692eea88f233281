import { getAgencyId } from '@/domain/event/agencyPage';
import type { Report } from '@/domain/quakeEvent';

import { createTextResponse, type AgencyResponse } from '../agencyFaults';
import { createUsgsFeature } from '../agencyFeatures';
import { getAgencyUrls } from '../agencyUrls';
import type { AgencyRoute } from '../FakeAgencyServer';

export interface FakeProduct {
  properties?: Record<string, string>;
  /** The body of each content path. */
  files?: Record<string, string>;
}

/** The preferred product of each type. */
export type FakeProducts = Record<string, FakeProduct>;

const FILE_PATH_PATTERN = /^\/usgs\/product\/([^/]+)\/([^/]+)\/us\/\d+\/(.+)$/;

function createJsonResponse(body: string | undefined): AgencyResponse {
  return body === undefined
    ? createTextResponse(404, 'Error 404: Not Found')
    : { status: 200, contentType: 'application/json', body };
}

/** USGS's response for one event. */
function formatDetailBody(report: Report, products: FakeProducts, baseUrl: string): string {
  const code = getAgencyId(report.id);
  const updateTime = report.updatedUtc;
  const productEntries = Object.entries(products).map(([type, { properties = {}, files = {} }]) => {
    const contentEntries = Object.entries(files).map(([path, body]) => [
      path,
      {
        contentType: 'application/json',
        lastModified: updateTime,
        length: Buffer.byteLength(body),
        url: `${baseUrl}/usgs/product/${type}/${code}/us/${updateTime}/${path}`,
      },
    ]);
    const id = `urn:usgs-product:us:${type}:${code}:${updateTime}`;
    const contents = contentEntries.length > 0 ? Object.fromEntries(contentEntries) : [];
    return [
      type,
      [{ id, type, code, source: 'us', status: 'UPDATE', updateTime, properties, contents }],
    ];
  });
  const feature = createUsgsFeature(report);
  return JSON.stringify({
    ...feature,
    properties: { ...feature.properties, products: Object.fromEntries(productEntries) },
  });
}

/** Serves USGS's response for an `eventid`, and the files that it lists. */
export function createDetailsRoute(getProducts: (report: Report) => FakeProducts): AgencyRoute {
  return (url, { baseUrl, findReport }) => {
    const fileMatch = FILE_PATH_PATTERN.exec(url.pathname);
    if (fileMatch) {
      const [, type, code, path] = fileMatch;
      const report = findReport(`us:${code}`);
      return createJsonResponse(report && getProducts(report)[type]?.files?.[path]);
    }
    if (url.pathname === getAgencyUrls('').US && url.searchParams.has('eventid')) {
      const report = findReport(`us:${url.searchParams.get('eventid')}`);
      return createJsonResponse(report && formatDetailBody(report, getProducts(report), baseUrl));
    }
    return null;
  };
}
