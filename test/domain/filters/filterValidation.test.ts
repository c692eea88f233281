import { countDays, toDayRange, toTimeRange } from '@/domain/filters/dayRange';
import {
  DEFAULT_CRITERIA,
  parseMagnitudeRange,
  type FilterCriteria,
} from '@/domain/filters/filter';
import {
  validateCriteria,
  validateDateRange,
  validateMagnitudeRange,
  validatePresetName,
} from '@/domain/filters/filterValidation';
import { DAY_MS } from '@/domain/time';

describe('validateCriteria', () => {
  it.each<[Partial<FilterCriteria>, string | null]>([
    [{}, null],
    [{ magMin: 2.4 }, 'magnitudeOutOfScale'],
    [{ magMin: 5, magMax: 5 }, 'magnitudeOrder'],
    [{ magMin: 5, magMax: 5.1 }, null],
    [{ period: 'custom' }, 'dateMissing'],
    [{ period: 'custom', fromUtc: DAY_MS, toUtc: DAY_MS }, 'dateOrder'],
    [{ period: 'custom', fromUtc: 0, toUtc: 30 * DAY_MS }, null],
    [{ period: 'custom', fromUtc: 0, toUtc: 31 * DAY_MS }, 'dateRangeTooLong'],
    [{ depthMinKm: 300, depthMaxKm: 70 }, 'depthOrder'],
    [{ sources: [] }, 'sourceMissing'],
  ])('%j gives %s', (changes, expected) => {
    expect(validateCriteria({ ...DEFAULT_CRITERIA, ...changes })).toBe(expected);
  });
});

describe('typed magnitudes', () => {
  it.each([
    ['4.5', '6', 4.5, 6],
    [' 4,5 ', 'M6.54', 4.5, 6.5],
    ['', '', 2.5, null],
    ['6+', '9.0+', 6, null],
  ])('reads "%s" to "%s"', (minimumText, maximumText, magMin, magMax) => {
    expect(parseMagnitudeRange(minimumText, maximumText)).toEqual({ magMin, magMax });
  });

  it.each([
    ['big', '', 'magnitudeOutOfScale'],
    ['-5', '', 'magnitudeOutOfScale'],
    ['5', '6.1.2', 'magnitudeOrder'],
  ])('rejects "%s" to "%s"', (minimumText, maximumText, expected) => {
    expect(validateMagnitudeRange(parseMagnitudeRange(minimumText, maximumText))).toBe(expected);
  });
});

describe('calendar days', () => {
  function createDays(firstDate: string, lastDate: string) {
    return { firstDay: Date.parse(firstDate), lastDay: Date.parse(lastDate) };
  }

  it('covers one whole local day when there is no last day', () => {
    const range = toTimeRange({ firstDay: Date.parse('2011-03-11'), lastDay: null }, 'Asia/Tokyo');

    expect(range).toEqual({
      fromUtc: Date.parse('2011-03-11T00:00:00+09:00'),
      toUtc: Date.parse('2011-03-11T23:59:59.999+09:00'),
    });
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'converts back to the same days in %s',
    zone => {
      const days = createDays('2026-09-20', '2026-10-05');

      expect(toDayRange(toTimeRange(days, zone), zone)).toEqual(days);
    },
  );

  it('counts both ends', () => {
    expect(countDays(createDays('2026-10-01', '2026-10-30'))).toBe(30);
  });

  it('accepts 30 days across the end of daylight saving time', () => {
    const range = toTimeRange(createDays('2026-10-01', '2026-10-30'), 'Europe/Rome');

    expect(validateDateRange(range)).toBeNull();
  });

  it('rejects 31 days across the start of daylight saving time', () => {
    const range = toTimeRange(createDays('2026-03-01', '2026-03-31'), 'Europe/Rome');

    expect(validateDateRange(range)).toBe('dateRangeTooLong');
  });
});

describe('validatePresetName', () => {
  const presets = [{ ...DEFAULT_CRITERIA, id: 'a', name: 'Big ones', isActive: false }];

  it.each([
    ['Deep ones', null],
    ['🌋'.repeat(40), null],
    ['   ', 'nameMissing'],
    ['x'.repeat(41), 'nameTooLong'],
    [' BIG  ones ', 'nameDuplicate'],
  ])('"%s" gives %s', (name, expected) => {
    expect(validatePresetName(name, presets)).toBe(expected);
  });
});

it.each(['4,5', ' m 4,5 ', '４．５', 'Ｍ４，５', '۴٫۵'])('reads the typed magnitude %j', text => {
  expect(parseMagnitudeRange(text, '').magMin).toBe(4.5);
});
