import { test as baseTest, expect } from '@playwright/test';

import { FakeAgencyServer } from '../../../dev/agency/FakeAgencyServer';
import { serveAgency } from '../../support/serveAgency';

export interface Fixtures {
  /** An empty agency server of this test's own. Pass `agencyUrl` to `openApp` to use it. */
  agency: FakeAgencyServer;
  agencyUrl: string;
}

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
  agency: ({}, provideFixture) =>
    provideFixture(new FakeAgencyServer({ clock: { getNowUtc: Date.now } })),
  agencyUrl: async ({ agency }, provideFixture) => {
    const server = await serveAgency(agency);
    await provideFixture(server.url);
    server.close();
  },
});
