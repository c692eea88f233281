import {
  getCustomRange,
  getSingleSource,
  hasDepthLimit,
  MAX_FILTER_DEPTH_KM,
  type FilterCriteria,
} from '@/domain/filters/filter';
import { MAX_SCALE_MAGNITUDE } from '@/domain/magnitude';
import type { TimeRange } from '@/domain/time';

import type { Formatters } from './formatters';
import { i18n } from './i18n';
import { joinDetails } from './textFormat';
import type { TimePattern } from './timeFormat';

/** "4.5", or "9.0+" at the open end of the scale. */
export function formatScaleMagnitude(magnitude: number, { formatMagnitude }: Formatters): string {
  const value = formatMagnitude(magnitude);
  return magnitude === MAX_SCALE_MAGNITUDE ? i18n.t('filters.openEnded', { value }) : value;
}

/** "3–9 Oct 2026", "28 Sep – 9 Oct 2026": the first date omits what it shares with the second. */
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
  const fromPattern = isShared('year') && isLeading('dayMonth') ? 'dayMonth' : 'date';
  return i18n.t('filters.summary.dateRange', { from: formatDeviceTime(fromUtc, fromPattern), to });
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

/** The period and magnitude, then the source and depth where they are limited. */
export function formatFilterSummary(criteria: FilterCriteria, formatters: Formatters): string {
  const customRange = getCustomRange(criteria);
  const source = getSingleSource(criteria);
  return joinDetails(
    criteria.period !== 'custom' && i18n.t(`filters.summary.period.${criteria.period}`),
    customRange && formatDateRange(customRange, formatters),
    formatMagnitudeSummary(criteria, formatters),
    source && i18n.t(`common.agency.${source}`),
    hasDepthLimit(criteria) && formatDepthSummary(criteria, formatters),
  );
}
