import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mergeReports } from '@/domain/catalog/mergeReports';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import { AgencyClient } from '@/services/agencies/AgencyClient';
import { BACKGROUND_CONTEXT } from '@/services/agencies/requestContext';
import type { CatalogServices } from '@/services/catalog/CatalogSync';

import { getAgencyUrls } from '../../dev/agency/agencyUrls';
import { FakeAgencyServer } from '../../dev/agency/FakeAgencyServer';
import {
  listRecordedSources,
  readRecordedBody,
  readShiftedRecording,
} from '../../dev/agency/recording';
import { MemoryStorage } from '../../test/fakes/MemoryStorage';
import { launchCatalog, refreshUntilIdle } from '../../test/support/catalogDriver';
import { checkKnownEvents } from './checkKnownEvents';
import { checkAlertReplay } from './replayAlerts';

interface RecordedFeature {
  properties: { mag: number | null; time: number | string | null; status?: string };
}

const clock = { getNowMs: Date.now };

/** Counted without the app's parsers, as an independent expectation. */
function countUsableRecords(body: string): number {
  const { features }: { features: RecordedFeature[] } = JSON.parse(body);
  return features.filter(
    ({ properties: { mag, time, status } }) =>
      mag !== null && time !== null && status !== 'deleted',
  ).length;
}

/** Gives the client the recorded body, byte for byte. */
async function fetchRecordedReports(directory: string, source: Source): Promise<Report[]> {
  const body = readRecordedBody(directory, source);
  const client = new AgencyClient(source, {
    clock,
    agencyUrls: getAgencyUrls(''),
    httpClient: { fetchText: async () => ({ status: 200, body, getHeader: () => null }) },
  });
  const { reports } = await client.fetchReports(
    { fromUtc: 0, toUtc: clock.getNowMs(), minMagnitude: MIN_MAGNITUDE },
    BACKGROUND_CONTEXT,
  );
  assert.equal(reports.length, countUsableRecords(body));
  return reports;
}

function createReplayServices(directory: string): CatalogServices {
  const reports = readShiftedRecording(directory, clock.getNowMs());
  const { agencyUrls, httpClient } = new FakeAgencyServer({ clock, baseCatalog: () => reports });
  return { clock, agencyUrls, httpClient, cacheStorage: new MemoryStorage() };
}

/** Throws when a count differs from the expected one. Returns the lines of a summary. */
export async function checkRecording(directory: string): Promise<string[]> {
  const reportsBySource = await Promise.all(
    listRecordedSources(directory).map(source => fetchRecordedReports(directory, source)),
  );
  const reports = reportsBySource.flat();
  const usgsCount = reports.filter(report => report.source === 'US').length;
  const emscCount = reports.length - usgsCount;
  const events = mergeReports(reports);
  const mergedCount = events.length;
  const summaryLines = [
    `${usgsCount} USGS and ${emscCount} EMSC reports, ${mergedCount} events`,
    ...checkKnownEvents(events),
  ];

  const services = createReplayServices(directory);
  const store = launchCatalog(services);
  const { events: pagedEvents } = await store
    .getState()
    .loadRange({ fromUtc: 0, toUtc: clock.getNowMs(), minMagnitude: 0, sources: SOURCES });
  assert.equal(pagedEvents.length, mergedCount);

  const expectedPath = path.join(directory, 'expected.json');
  if (existsSync(expectedPath)) {
    // These recordings fit the cache, so they also go through sync and storage.
    const expectedCounts: unknown = JSON.parse(readFileSync(expectedPath, 'utf8'));
    assert.deepEqual({ usgsCount, emscCount, mergedCount }, expectedCounts);

    await refreshUntilIdle(store);
    assert.deepEqual(store.getState().events, pagedEvents);
    const relaunchedStore = launchCatalog(services);
    await relaunchedStore.getState().loadCachedDays();
    assert.equal(relaunchedStore.getState().events.length, mergedCount);

    summaryLines.push(await checkAlertReplay(reports));
  }
  return summaryLines;
}
