import {
  getCustomRange,
  getSingleSource,
  hasDepthLimit,
  MAX_FILTER_DEPTH_KM,
  type FilterCriteria,
} from '@/domain/filters/filter';
import { MAX_SCALE_MAGNITUDE } from '@/domain/magnitude';
import { DAY_MS, getDurationMs, type TimeRange } from '@/domain/time';

import type { Formatters } from './formatters';
import { i18n } from './i18n';
import { joinDetails } from './textFormat';
import type { TimePattern } from './timeFormat';

/** "4.5", or "9.0+" at the open end of the scale. */
export function formatScaleMagnitude(magnitude: number, { formatMagnitude }: Formatters): string {
  const value = formatMagnitude(magnitude);
  return magnitude === MAX_SCALE_MAGNITUDE ? i18n.t('filters.openEnded', { value }) : value;
}

/** "3–9 Oct 2026", "28 Sep – 9 Oct 2026": one date omits what it shares with the other. */
export function formatDateRange(
  { fromUtc, toUtc }: TimeRange,
  { formatDeviceTime }: Formatters,
): string {
  function isShared(pattern: TimePattern): boolean {
    return formatDeviceTime(fromUtc, pattern) === formatDeviceTime(toUtc, pattern);
  }

  /** False where the locale's date does not begin with that part, as in "Oct 3, 2026". */
  function isLeading(pattern: TimePattern): boolean {
    return formatDeviceTime(fromUtc, 'date').startsWith(formatDeviceTime(fromUtc, pattern));
  }

  const to = formatDeviceTime(toUtc, 'date');
  if (isShared('date')) {
    return to;
  }
  if (isShared('monthYear') && isLeading('day')) {
    return i18n.t('filters.summary.dayRange', { from: formatDeviceTime(fromUtc, 'day'), to });
  }
  if (isShared('year') && isLeading('year')) {
    return i18n.t('filters.summary.dateRange', {
      from: formatDeviceTime(fromUtc, 'date'),
      to: formatDeviceTime(toUtc, 'dayMonth'),
    });
  }
  const fromPattern = isShared('year') && isLeading('dayMonth') ? 'dayMonth' : 'date';
  return i18n.t('filters.summary.dateRange', { from: formatDeviceTime(fromUtc, fromPattern), to });
}

/** As `formatDateRange`, with clock times when `range` is shorter than two days. */
export function formatTimeRange(range: TimeRange, formatters: Formatters): string {
  if (getDurationMs(range) >= 2 * DAY_MS) {
    return formatDateRange(range, formatters);
  }
  const { formatDeviceTime } = formatters;
  const isOneDay =
    formatDeviceTime(range.fromUtc, 'date') === formatDeviceTime(range.toUtc, 'date');
  return i18n.t('filters.summary.dateRange', {
    from: formatDeviceTime(range.fromUtc, 'dayMonthClock'),
    to: formatDeviceTime(range.toUtc, isOneDay ? 'clock' : 'dayMonthClock'),
  });
}

function formatMagnitudeSummary(
  { magMin, magMax }: FilterCriteria,
  { formatMagnitude }: Formatters,
): string {
  const from = formatMagnitude(magMin);
  return magMax === null
    ? i18n.t('filters.summary.minMagnitude', { from })
    : i18n.t('filters.summary.magnitudeRange', { from, to: formatMagnitude(magMax) });
}

function formatDepthSummary(criteria: FilterCriteria, formatters: Formatters): string {
  const key = criteria.depthMaxKm === MAX_FILTER_DEPTH_KM ? 'minDepth' : 'depthRange';
  return i18n.t(`filters.summary.${key}`, {
    from: formatters.formatDistanceValue(criteria.depthMinKm),
    to: formatters.formatDistanceValue(criteria.depthMaxKm),
    unit: formatters.unitLabel,
  });
}

function formatPeriod(
  criteria: FilterCriteria,
  formatters: Formatters,
  endUtc: number | null,
): string | null {
  if (criteria.period === 'custom') {
    const customRange = getCustomRange(criteria);
    return customRange && formatDateRange(customRange, formatters);
  }
  if (endUtc === null) {
    return i18n.t(`filters.summary.period.${criteria.period}`);
  }
  const time = formatters.formatDeviceTime(endUtc, 'dayMonthClock');
  return i18n.t(`filters.summary.periodUntil.${criteria.period}`, { time });
}

/**
 * The period and magnitude, then the source and depth where they are limited. `endUtc` is the end
 * of a relative period that does not reach the present.
 */
export function formatFilterSummary(
  criteria: FilterCriteria,
  formatters: Formatters,
  endUtc: number | null = null,
): string {
  const source = getSingleSource(criteria);
  return joinDetails(
    formatPeriod(criteria, formatters, endUtc),
    formatMagnitudeSummary(criteria, formatters),
    source && i18n.t(`common.agency.${source}`),
    hasDepthLimit(criteria) && formatDepthSummary(criteria, formatters),
  );
}
