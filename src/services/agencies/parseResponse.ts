import * as v from 'valibot';

import type { Report, Source } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';

import { AgencyError } from './AgencyError';
import { parseEmscFeature } from './emscParser';
import type { FeatureParser } from './featureParser';
import { parseUsgsFeature } from './usgsParser';

export interface ParsedResponse {
  reports: Report[];
  /** Ids of the records that failed validation. */
  skippedIds: string[];
  /** A record without a readable id could be any report, so none is known to be absent. */
  hasUnidentifiedRecord: boolean;
  recordCount: number;
}

const FEATURE_PARSERS: Record<Source, FeatureParser> = {
  US: parseUsgsFeature,
  EU: parseEmscFeature,
};

const BODY_EXCERPT_LENGTH = 60;

const bodySchema = v.pipe(v.string(), v.parseJson(), v.object({ features: v.array(v.unknown()) }));

export function createEmptyResponse(): ParsedResponse {
  return {
    reports: [],
    skippedIds: [],
    hasUnidentifiedRecord: false,
    recordCount: 0,
  };
}

/** Validates each record on its own. Throws `AgencyError` when `body` is no feature collection. */
export function* parseResponse(source: Source, body: string): Steps<ParsedResponse> {
  const collection = v.safeParse(bodySchema, body);
  if (!collection.success) {
    const excerpt = JSON.stringify(body.slice(0, BODY_EXCERPT_LENGTH));
    throw new AgencyError(source, 'malformed', `expected GeoJSON features, received ${excerpt}`);
  }
  const response = createEmptyResponse();
  for (const feature of collection.output.features) {
    yield;
    const parsed = FEATURE_PARSERS[source](feature);
    response.recordCount += 1;
    if (parsed.status === 'valid') {
      response.reports.push(parsed.report);
    } else if (parsed.status === 'skipped') {
      response.skippedIds.push(...parsed.ids);
      response.hasUnidentifiedRecord ||= parsed.ids.length === 0;
    }
  }
  return response;
}

/** Treats the reports that are dated after `maxTimeUtc` as invalid records. */
export function skipReportsAfter<Response extends ParsedResponse>(
  response: Response,
  maxTimeUtc: number,
): Response {
  const futureIds = response.reports
    .filter(report => report.timeUtc > maxTimeUtc)
    .map(({ id }) => id);
  return {
    ...response,
    reports: response.reports.filter(report => report.timeUtc <= maxTimeUtc),
    skippedIds: response.skippedIds.concat(futureIds),
  };
}
