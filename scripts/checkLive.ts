// Usage: npm run check:live -- [--agency-url URL]
// Sends each kind of request that the app makes, through the app's clients: to USGS and EMSC, or
// to the fake agencies at URL. CI never runs it against the real ones.
import { parseArgs } from 'node:util';

import { AGENCY_URLS } from '@/services/agencies/agencyUrls';

import { getAgencyUrls } from '../dev/agency/agencyUrls';
import { checkRequests } from './live/checkRequests';

const { values } = parseArgs({ options: { 'agency-url': { type: 'string' } } });
const baseUrl = values['agency-url'];

checkRequests(baseUrl === undefined ? AGENCY_URLS : getAgencyUrls(baseUrl), result => {
  console.log(result.summary);
  if (result.hasFailed) {
    process.exitCode = 1;
  }
});
