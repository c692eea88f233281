import { getAgencyId } from '@/domain/event/agencyPage';
import {
  MECHANISM_PRODUCT_TYPES,
  type DetailPartName,
  type DetailParts,
} from '@/domain/impact/eventDetails';
import type { Report } from '@/domain/quakeEvent';

import { AgencyError } from '../agencies/AgencyError';
import type { AgencyTransport } from '../agencies/AgencyTransport';
import { MAX_FILE_BYTES, parseProductIndex, PRODUCT_FILES } from './parseProductIndex';
import { FILE_PARSERS } from './productParsers';

const QUERY_PATH = 'fdsnws/event/1/query';
/** About ten times the response for a great earthquake. */
const MAX_INDEX_BYTES = 1_000_000;
const HTTP_NOT_FOUND = 404;
/** USGS's status for a deleted event. */
const HTTP_CONFLICT = 409;

const USED_PRODUCT_TYPES = [
  ...Object.values(PRODUCT_FILES).map(file => file.productType),
  ...MECHANISM_PRODUCT_TYPES,
];

const PARSERS: { [Name in DetailPartName]: (json: unknown, baseUrl: string) => DetailParts[Name] } =
  {
    ...FILE_PARSERS,
    index: parseProductIndex,
  };

/** Null when the summary shows that USGS has no product of `report` that the app uses. */
export function getProductIndexUrl(report: Report, usgsQueryUrl: string): string | null {
  // A report from an older cache has no product list.
  const hasProducts =
    report.productTypes?.some(type => USED_PRODUCT_TYPES.includes(type)) ??
    report.modeledIntensity !== null;
  return report.source === 'US' && hasProducts
    ? `${usgsQueryUrl}?eventid=${encodeURIComponent(getAgencyId(report.id))}&format=geojson`
    : null;
}

interface RequestOptions {
  transport: AgencyTransport;
  usgsQueryUrl: string;
  signal?: AbortSignal;
}

/** Resolves to null when USGS does not have the part. Rejects on any other failure. */
export async function fetchDetailPart<Name extends DetailPartName>(
  name: Name,
  url: string,
  { transport, usgsQueryUrl, signal }: RequestOptions,
): Promise<DetailParts[Name] | null> {
  try {
    const maxBodyBytes = name === 'index' ? MAX_INDEX_BYTES : MAX_FILE_BYTES;
    const body = await transport.requestText(url, { signal, maxBodyBytes });
    return PARSERS[name](JSON.parse(body), usgsQueryUrl.replace(QUERY_PATH, ''));
  } catch (error) {
    if (
      error instanceof AgencyError &&
      (error.status === HTTP_NOT_FOUND || error.status === HTTP_CONFLICT)
    ) {
      return null;
    }
    throw error;
  }
}
