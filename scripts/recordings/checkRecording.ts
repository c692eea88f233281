import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mergeReports } from '@/domain/catalog/mergeReports';
import { getEventReports, SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';
import { parseResponse } from '@/services/agencies/parseResponse';

import {
  listRecordedSources,
  readRecordedBody,
  readShiftedRecording,
} from '../../dev/agency/recording';
import { CatalogFixture } from '../../test/support/catalogFixture';
import { createReport, NOW_UTC } from '../../test/support/factories';
import { checkKnownEvents } from './checkKnownEvents';
import { checkAlertReplay } from './replayAlerts';

interface RecordedFeature {
  properties: { mag: number | null; time: number | string | null; status?: string };
}

/** Counted without the app's parsers, as an independent expectation. */
function countUsableRecords(body: string): number {
  const { features }: { features: RecordedFeature[] } = JSON.parse(body);
  return features.filter(
    ({ properties: { mag, time, status } }) =>
      mag !== null && time !== null && status !== 'deleted',
  ).length;
}

function parseRecordedReports(directory: string, source: Source): Report[] {
  const body = readRecordedBody(directory, source);
  const { reports } = runToCompletion(parseResponse(source, body));
  assert.equal(reports.length, countUsableRecords(body));
  return reports;
}

/** Serves the recording through USGS's cache, and fails the first attempt at every fourth URL. */
function createReplay(directory: string): CatalogFixture {
  const reports = readShiftedRecording(directory, NOW_UTC);
  const catalog = new CatalogFixture([], () => reports);
  catalog.agency.enableUsgsCache();
  const seenUrls = new Set<string>();
  const isFailing = ({ href }: URL): boolean =>
    !seenUrls.has(href) && seenUrls.add(href).size % 4 === 0;
  SOURCES.forEach(source => catalog.agency.setFault(source, 'http503', isFailing));
  return catalog;
}

/** An addition and a revision must show at the next poll, and a deletion at the next reload. */
async function checkLiveChanges(catalog: CatalogFixture, source: Source): Promise<void> {
  const getReports = (): Report[] => catalog.state.events.flatMap(getEventReports);
  const findReport = (id: string): Report | undefined =>
    getReports().find(report => report.id === id);
  const [revised, deleted] = getReports().filter(report => report.source === source);
  const added = createReport({ source, timeUtc: catalog.clock.getNowUtc() });
  catalog.agency.publishReports([added, { ...revised, magnitude: 9.5 }]);
  catalog.agency.withdrawReport(deleted.id);

  await catalog.pollAfter(5 * MINUTE_MS);
  assert.ok(findReport(added.id));
  assert.equal(findReport(revised.id)?.magnitude, 9.5);

  const isOnFirstDay = added.timeUtc - deleted.timeUtc <= DAY_MS;
  await catalog.pollAfter(isOnFirstDay ? 10 * MINUTE_MS : 14 * DAY_MS);
  assert.equal(findReport(deleted.id), undefined);
}

/** Throws when a count differs from the expected one. Returns the lines of a summary. */
export async function checkRecording(directory: string): Promise<string[]> {
  const sources = listRecordedSources(directory);
  const reports = sources.flatMap(source => parseRecordedReports(directory, source));
  const usgsCount = reports.filter(report => report.source === 'US').length;
  const emscCount = reports.length - usgsCount;
  const events = mergeReports(reports);
  const mergedCount = events.length;
  const summaryLines = [
    `${usgsCount} USGS and ${emscCount} EMSC reports, ${mergedCount} events`,
    ...checkKnownEvents(events),
  ];

  const catalog = createReplay(directory);
  const { events: pagedEvents } = await catalog.loadRange({
    fromUtc: 0,
    toUtc: NOW_UTC,
    minMagnitude: 0,
    sources,
  });
  assert.equal(pagedEvents.length, mergedCount);

  const expectedPath = path.join(directory, 'expected.json');
  if (existsSync(expectedPath)) {
    // These recordings fit the cache, so they also go through sync and storage.
    const expectedCounts: unknown = JSON.parse(readFileSync(expectedPath, 'utf8'));
    assert.deepEqual({ usgsCount, emscCount, mergedCount }, expectedCounts);

    await catalog.refreshManually();
    assert.deepEqual(catalog.state.events, pagedEvents);
    catalog.relaunchApp();
    await catalog.state.loadCachedDays();
    assert.equal(catalog.state.events.length, mergedCount);
    for (const source of sources) {
      await checkLiveChanges(catalog, source);
    }

    summaryLines.push(
      'Sync gives the same events, and picks up additions, revisions and deletions',
    );
    summaryLines.push(await checkAlertReplay(reports));
  }
  return summaryLines;
}
