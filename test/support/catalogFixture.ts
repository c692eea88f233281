import type { ReportScope } from '@/domain/catalog/coverage';
import type { Report } from '@/domain/quakeEvent';
import { MINUTE_MS } from '@/domain/time';
import { loadRange } from '@/services/catalog/loadRange';

import { FakeAgencyServer, type BaseCatalog } from '../../dev/agency/FakeAgencyServer';
import { FakeClock } from '../fakes/FakeClock';
import { MemoryStorage } from '../fakes/MemoryStorage';
import {
  createCatalogDependencies,
  launchCatalog,
  refreshUntilIdle,
  runPoll,
} from './catalogDriver';
import { createReport, NOW_UTC } from './factories';

/** A catalog store with its agencies, storage and clock. */
export class CatalogFixture {
  /** The true time. The device's time is ahead of it by `deviceClockErrorMs`. */
  readonly clock = new FakeClock();
  deviceClockErrorMs = 0;
  readonly agency = new FakeAgencyServer({
    clock: this.clock,
    baseCatalog: query => this.baseCatalog(query),
  });
  readonly cacheStorage = new MemoryStorage();
  readonly services = {
    agencyUrls: this.agency.agencyUrls,
    httpClient: this.agency.httpClient,
    cacheStorage: this.cacheStorage,
    clock: { getNowUtc: () => this.clock.getNowUtc() + this.deviceClockErrorMs },
    waitForDelay: async () => {},
    logError: () => {},
  };
  readonly withdrawals: Report[] = [];
  dependencies = createCatalogDependencies(this.services);
  store = this.createStore();

  constructor(
    reports: Report[] = [],
    private readonly baseCatalog: BaseCatalog = () => [],
  ) {
    this.agency.publishReports(reports);
  }

  get state() {
    return this.store.getState();
  }

  get eventIds() {
    return getIds(this.state.events);
  }

  relaunchApp() {
    this.dependencies = createCatalogDependencies(this.services);
    this.store = this.createStore();
  }

  refreshManually() {
    return refreshUntilIdle(this.store);
  }

  /** Lets `durationMs` pass, and refreshes in a new background process. */
  checkInBackground(durationMs = 15 * MINUTE_MS) {
    this.clock.advanceBy(durationMs);
    this.relaunchApp();
    return this.state.refreshInBackground();
  }

  loadRange(request: ReportScope, options?: Parameters<typeof loadRange>[2]) {
    return loadRange(this.dependencies.agencyClients, request, options);
  }

  pollAfter(durationMs = MINUTE_MS) {
    this.clock.advanceBy(durationMs);
    return runPoll(this.store);
  }

  /** Returns the parameters of each request since the previous call. */
  takeRequests() {
    return this.agency.requestUrls
      .splice(0)
      .map(url => Object.fromEntries(new URL(url).searchParams));
  }

  /** Passes each later response body through `transformBody`. */
  interceptBodies(transformBody: (body: string, url: string) => string | Promise<string>) {
    this.services.httpClient = {
      fetchText: async (url, options) => {
        const response = await this.agency.httpClient.fetchText(url, options);
        return { ...response, body: await transformBody(response.body, url) };
      },
    };
  }

  private createStore() {
    const store = launchCatalog(this.dependencies);
    store.getState().subscribeToSyncs(reports => this.withdrawals.push(...reports));
    return store;
  }
}

export async function createLoadedCatalog(reports: Report[]) {
  const catalog = new CatalogFixture(reports);
  await catalog.refreshManually();
  return catalog;
}

export function getIds(reports: readonly Report[]) {
  return reports.map(report => report.id);
}

/** `count` reports, newest first, one every `intervalMs` before `NOW_UTC`. */
export function createReportSeries(
  count: number,
  intervalMs: number,
  overrides: Partial<Report> = {},
) {
  return Array.from({ length: count }, (_, index) =>
    createReport({ timeUtc: NOW_UTC - (index + 1) * intervalMs, ...overrides }),
  );
}
