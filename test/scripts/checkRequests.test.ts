import { HOUR_MS } from '@/domain/time';

import { getAgencyUrls } from '../../dev/agency/agencyUrls';
import { FakeAgencyServer } from '../../dev/agency/FakeAgencyServer';
import { checkRequests } from '../../scripts/live/checkRequests';
import { createReport } from '../support/factories';
import { serveAgency } from '../support/serveAgency';

const results = [];

beforeAll(async () => {
  const agency = new FakeAgencyServer({ clock: { getNowUtc: Date.now } });
  agency.publishReports([createReport({ timeUtc: Date.now() - HOUR_MS })]);
  agency.setFault('EU', 'overLimit', url => url.searchParams.get('minmagnitude') === '4.95');
  const server = await serveAgency(agency);
  await checkRequests(getAgencyUrls(server.url), result => results.push(result));
  server.close();
});

it('gives the status, time, compression and parsed count of a request', () => {
  expect(results[0].summary).toMatch(
    /^US last 24 hours: status 200; 1 request.*; slowest \d+ ms; compression none; 1 kB; parsed 1 of 1 records$/,
  );
});

it('fails only the request that the agency refuses', () => {
  expect(results.filter(result => result.hasFailed)).toMatchObject([
    { summary: expect.stringContaining('EU last 24 hours, M5+: status 400') },
  ]);
});
