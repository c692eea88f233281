import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as baseTest, expect } from '@playwright/test';

import { FakeAgencyServer } from '../../../dev/agency/FakeAgencyServer';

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
    provideFixture(new FakeAgencyServer({ clock: { getNowMs: Date.now } })),
  agencyUrl: async ({ agency }, provideFixture) => {
    const server = createServer(agency.requestListener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provideFixture(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.closeAllConnections();
    server.close();
  },
});
