import { getCatalogStatus, getReferenceTimeUtc } from '@/domain/catalog/catalogStatus';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { NOW_UTC } from '../../support/factories';

const STATES = {
  pending: { lastSuccessAt: null, lastError: null },
  failed: { lastSuccessAt: null, lastError: 'HTTP status 500' },
  current: { lastSuccessAt: NOW_UTC - MINUTE_MS, lastError: null },
  failedWithCache: { lastSuccessAt: NOW_UTC - 2 * MINUTE_MS, lastError: 'HTTP status 500' },
  dayOld: { lastSuccessAt: NOW_UTC - DAY_MS, lastError: null },
};

function createFetchStates(usgsState, emscState) {
  return { US: { source: 'US', ...STATES[usgsState] }, EU: { source: 'EU', ...STATES[emscState] } };
}

it.each([
  ['pending', 'pending', { kind: 'loading' }],
  ['failed', 'pending', { kind: 'loading' }],
  ['failed', 'failed', { kind: 'error' }],
  ['current', 'pending', { kind: 'updated', ageMs: MINUTE_MS }],
  ['dayOld', 'current', { kind: 'updated', ageMs: MINUTE_MS }],
  ['current', 'failed', { kind: 'partial', ageMs: MINUTE_MS, failedSource: 'EU' }],
  ['failedWithCache', 'failed', { kind: 'offline', ageMs: 2 * MINUTE_MS }],
])('with USGS %s and EMSC %s, the status is %j', (usgsState, emscState, expected) => {
  expect(getCatalogStatus(createFetchStates(usgsState, emscState), NOW_UTC)).toEqual(expected);
});

it.each([
  ['pending', 'pending', 0],
  ['dayOld', 'current', MINUTE_MS],
  ['failedWithCache', 'failedWithCache', 2 * MINUTE_MS],
  ['dayOld', 'dayOld', DAY_MS],
])('with USGS %s and EMSC %s, periods end %i ms ago', (usgsState, emscState, expectedAgeMs) => {
  const fetchStates = createFetchStates(usgsState, emscState);

  expect(getReferenceTimeUtc(fetchStates, NOW_UTC)).toBe(NOW_UTC - expectedAgeMs);
});
