import { parseCoordinates } from '@/domain/search/parseCoordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { formatDateRange } from '@/i18n/filterFormat';
import { i18n } from '@/i18n/i18n';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { formatUtcOffset } from '@/i18n/timeFormat';

import { createTestFormatters } from '../support/createTestFormatters';
import { NOW_UTC } from '../support/factories';

const metric = createTestFormatters();

describe('formatDepth', () => {
  it.each([
    [40.7, '41 km deep'],
    [-1.2, '1.2 km above sea level'],
    [null, 'Depth unknown'],
  ])('formats %p as %j', (depthKm, expected) => {
    expect(metric.formatDepth(depthKm)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [-MINUTE_MS, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [59 * MINUTE_MS, '59 min ago'],
    [19 * HOUR_MS, '19 h ago'],
    [DAY_MS, '1 day ago'],
    [6 * DAY_MS, '6 days ago'],
    [365 * DAY_MS, '10 Oct 2025'],
  ])('formats an age of %d ms as %j', (ageMs, expected) => {
    expect(metric.formatTimeAgo(NOW_UTC - ageMs, NOW_UTC)).toBe(expected);
  });
});

describe('zoned times', () => {
  it.each([
    ['2026-10-25T00:30Z', 'Europe/Rome', '02:30 UTC+2'],
    ['2026-10-25T01:30Z', 'Europe/Rome', '02:30 UTC+1'],
    ['2026-01-10T18:15Z', 'Asia/Kathmandu', '00:00 UTC+5:45'],
    ['2026-01-10T12:00Z', 'America/St_Johns', '08:30 UTC−3:30'],
    ['2026-01-10T12:00Z', 'Etc/GMT+3', '09:00 UTC−3'],
    ['1960-05-22T19:11Z', 'UTC', '19:11 UTC'],
  ])('shows %s in %s as %j', (isoTime, timeZone, expected) => {
    const timeUtc = Date.parse(isoTime);

    const clockText = metric.formatZonedTime(timeUtc, 'clock', timeZone);

    expect(`${clockText} ${formatUtcOffset(timeUtc, timeZone)}`).toBe(expected);
  });
});

describe('the phone’s locale', () => {
  it.each([
    ['en-US', '15,452 km'],
    ['tr-TR', '15.452 km'],
    ['es-419', '15,452 km'],
    ['ar-EG', '15,452 km'],
    ['fa-IR', '15,452 km'],
  ])('gives %s the distance %j', (languageTag, expected) => {
    expect(createTestFormatters({ languageTag }).formatDistance(15_452)).toBe(expected);
  });

  it('sets the decimal separator of a magnitude', () => {
    expect(createTestFormatters({ languageTag: 'it-IT' }).formatMagnitude(6)).toBe('6,0');
  });

  it('sets the separators of a number inside a string', () => {
    createTestFormatters({ languageTag: 'de-DE' });

    expect(i18n.t('missingKey', '{{count, number}}', { count: 15_452 })).toBe('15.452');
  });

  it.each([
    ['en-US', /^Oct 10, 2026, 12:05\sAM$/],
    ['en-GB', /^10 Oct 2026, 00:05$/],
    ['de-DE', /^10 Oct 2026, 00:05$/],
  ])('gives %s the date order and clock %s', (languageTag, expected) => {
    const { formatDeviceTime } = createTestFormatters({ languageTag });

    expect(formatDeviceTime(Date.parse('2026-10-10T00:05Z'), 'dateClock')).toMatch(expected);
  });
});

it.each([
  ['en-GB', '3–9 Oct 2026'],
  ['en-US', 'Oct 3 – Oct 9, 2026'],
  ['ja-JP', '2026年10月3日〜10月9日'],
])('shortens a date range in %s to %j', (languageTag, expected) => {
  const range = { fromUtc: Date.parse('2026-10-03'), toUtc: Date.parse('2026-10-09') };

  expect(formatDateRange(range, createTestFormatters({ languageTag }))).toBe(expected);
});

describe.each(LANGUAGE_CODES)('coordinates in %s', languageTag => {
  it.each([
    { latitude: 40.998, longitude: 142.184 },
    { latitude: -33.45, longitude: -70.67 },
  ])('are read back by Search at $latitude, $longitude', coordinates => {
    const text = createTestFormatters({ languageTag }).formatCoordinates(coordinates);

    expect(parseCoordinates(text)).toEqual(coordinates);
  });
});
