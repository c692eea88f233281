import type { Report, Source } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';
import type { ParsedResponse } from '@/services/agencies/parseResponse';

import type { EventCache } from './EventCache';

/**
 * Upserts the reports of `response`, and withdraws those that it marks as deleted and those of
 * `expectedReports` that it lacks. `expectedReports` are the cached reports of the requested range
 * at the time of the request; one that has been revised since then is newer than `response`.
 */
export function* applyResponse(
  cache: EventCache,
  source: Source,
  response: ParsedResponse,
  expectedReports: readonly Report[],
): Steps {
  const reportCache = cache.reportCaches[source];
  const presentIds = new Set(response.skippedIds);
  for (const report of response.reports) {
    reportCache.upsertReport(report);
    presentIds.add(report.id);
    yield;
  }

  const deletedReports = response.deletedIds.flatMap(id => reportCache.findReport(id) ?? []);
  const candidates = deletedReports.concat(response.hasUnidentifiedRecord ? [] : expectedReports);
  for (const report of candidates) {
    if (!presentIds.has(report.id) && reportCache.findReport(report.id) === report) {
      cache.withdrawReport(report);
      yield;
    }
  }
}
