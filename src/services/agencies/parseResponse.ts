import * as v from 'valibot';

import type { Report, Source } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';

import { AgencyError } from './AgencyError';
import { parseEmscFeature } from './emscParser';
import type { FeatureParser } from './featureParser';
import { parseUsgsFeature } from './usgsParser';

export interface ParsedResponse {
  reports: Report[];
  /** Ids of the records that the agency marked as deleted. */
  deletedIds: string[];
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

export function combineResponses(responses: readonly ParsedResponse[]): ParsedResponse {
  return responses.reduce(
    (combined, response) => ({
      reports: combined.reports.concat(response.reports),
      deletedIds: combined.deletedIds.concat(response.deletedIds),
      skippedIds: combined.skippedIds.concat(response.skippedIds),
      hasUnidentifiedRecord: combined.hasUnidentifiedRecord || response.hasUnidentifiedRecord,
      recordCount: combined.recordCount + response.recordCount,
    }),
    createEmptyResponse(),
  );
}

export function createEmptyResponse(): ParsedResponse {
  return {
    reports: [],
    deletedIds: [],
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
    } else if (parsed.status === 'deleted') {
      response.deletedIds.push(...parsed.ids);
    } else {
      response.skippedIds.push(...parsed.ids);
      response.hasUnidentifiedRecord ||= parsed.ids.length === 0;
    }
  }
  return response;
}
