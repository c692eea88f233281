import { getCatalogStatus } from '@/domain/catalog/catalogStatus';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { getAgencyUrls } from '../../../dev/agency/agencyUrls';
import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import { fetchHttpClient } from '../../../dev/fakes/fetchHttpClient';
import { CatalogFixture, getIds } from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';
import { serveAgency } from '../../support/serveAgency';

const REPORTS = [
  createReport({ source: 'US' }),
  createReport({ source: 'EU', timeUtc: NOW_UTC - 2 * HOUR_MS }),
  createReport({ source: 'US', timeUtc: NOW_UTC - 29 * DAY_MS }),
];

let catalog;
let server;

beforeEach(async () => {
  catalog = new CatalogFixture(REPORTS);
  server = await serveAgency(catalog.agency);
  catalog.services.agencyUrls = getAgencyUrls(server.url);
  catalog.services.httpClient = fetchHttpClient;
});

afterEach(() => server.close());

function getStatus() {
  return getCatalogStatus(catalog.state.fetchStates, catalog.clock.getNowUtc());
}

it('loads a month of the sample catalog', async () => {
  const sampleReports = createSampleReports({ fromUtc: NOW_UTC - 30 * DAY_MS, toUtc: NOW_UTC });
  catalog.agency.publishReports(sampleReports);

  await catalog.refreshManually();

  expect(catalog.eventIds).toEqual(getIds(mergeReports([...REPORTS, ...sampleReports])));
});

describe.each([
  ['http500', 'HTTP status 500'],
  ['http429', 'rateLimited'],
  ['overLimit', 'HTTP status 400'],
  ['garbage', 'malformed'],
  ['html', 'malformed'],
  ['halfBody', 'malformed'],
  ['offline', 'unreachable'],
  ['retryAfter', 'Retry-After ends in 90000 ms'],
])('the fault %s', (fault, expectedError) => {
  it.each(SOURCES)('sets the error of %s and removes nothing', async source => {
    await catalog.refreshManually();
    catalog.agency.setFault(source, fault);

    await catalog.refreshManually();

    expect(catalog.state.fetchStates[source].lastError).toContain(expectedError);
    expect(getStatus()).toMatchObject({ kind: 'partial', failedSource: source });
    expect(catalog.eventIds).toEqual(getIds(REPORTS));
  });
});

it('retries a failed agency at the next poll', async () => {
  catalog.agency.setFault('US', 'http500');
  await catalog.refreshManually();
  catalog.agency.setFault('US', null);

  await catalog.pollAfter();

  expect(getStatus().kind).toBe('updated');
  expect(catalog.eventIds).toEqual(getIds(REPORTS));
});

it('is in the error state when both agencies fail with no cache', async () => {
  SOURCES.forEach(source => catalog.agency.setFault(source, 'offline'));

  await catalog.refreshManually();

  expect(getStatus()).toEqual({ kind: 'error' });
});

describe('when both agencies fail after a relaunch', () => {
  beforeEach(async () => {
    await catalog.refreshManually();
    SOURCES.forEach(source => catalog.agency.setFault(source, 'offline'));
    catalog.relaunchApp();
  });

  it('is offline, with the age of the cache', async () => {
    await catalog.pollAfter(DAY_MS);

    expect(getStatus()).toEqual({ kind: 'offline', ageMs: DAY_MS });
  });

  it('shows every cached day', async () => {
    const stopPolling = catalog.state.startPolling();

    await new Promise(resolve =>
      catalog.store.subscribe(({ events }) => events.length === REPORTS.length && resolve()),
    );
    stopPolling();

    expect(catalog.eventIds).toEqual(getIds(REPORTS));
  });
});

describe('an agency that hangs', () => {
  beforeEach(() => catalog.agency.setFault('EU', 'hang'));

  it("does not delay the other agency's month", async () => {
    const stopPolling = catalog.state.startPolling();

    await new Promise(resolve =>
      catalog.store.subscribe(({ events }) => events.length === 2 && resolve()),
    );

    expect(catalog.state.fetchStates.EU).toMatchObject({ lastSuccessAt: null, lastError: null });
    stopPolling();
  });

  it('fails at the timeout', async () => {
    const url = `${catalog.services.agencyUrls.EU}?format=json`;

    const response = fetchHttpClient.fetchText(url, { timeoutMs: 50, maxBodyBytes: 1000 });

    await expect(response).rejects.toMatchObject({ reason: 'timeout' });
  });
});

it('abandons a 100 MB body', async () => {
  catalog.agency.setFault('US', 'oversized');

  await catalog.refreshManually();

  expect(catalog.state.fetchStates.US.lastError).toContain('tooLarge');
});
