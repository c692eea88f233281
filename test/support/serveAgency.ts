import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FakeAgencyServer } from '../../dev/agency/FakeAgencyServer';

/** Serves `agency` over HTTP on a free loopback port. */
export async function serveAgency(agency: FakeAgencyServer) {
  const server = createServer(agency.requestListener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
