import type { Coordinates } from '@/domain/geodesy';
import { convertFromKm, type DistanceUnit } from '@/domain/units';

import { i18n } from './i18n';
import type { Locale } from './locale';
import { createNumberFormatters, type NumberFormatters } from './numberFormat';
import { createPlaceFormatters, type GazetteerSource, type PlaceFormatters } from './placeFormat';
import { joinList } from './textFormat';
import { createTimeFormatters, type TimeFormatters, type TimePattern } from './timeFormat';

const COORDINATE_FRACTION_DIGITS = 3;

export interface FormatterOptions {
  locale: Locale;
  units: DistanceUnit;
  timeZone: string;
}

/** Formatting that depends on the locale, the units setting or the device's time zone. */
export interface Formatters extends NumberFormatters, TimeFormatters, PlaceFormatters {
  locale: Locale;
  /** "km" or "mi". */
  unitLabel: string;
  /** "Magnitude 4.0", for screen readers. */
  formatMagnitudeLabel: (magnitude: number) => string;
  /** "3,927", in the user's unit. */
  formatDistanceValue: (distanceKm: number, fractionDigits?: number) => string;
  /** "3,927 km". */
  formatDistance: (distanceKm: number, fractionDigits?: number) => string;
  /** "41 km deep". */
  formatDepth: (depthKm: number | null, fractionDigits?: number) => string;
  /** "40.998° N, 142.184° E". */
  formatCoordinates: (coordinates: Coordinates) => string;
  formatDeviceTime: (timeUtc: number, pattern: TimePattern) => string;
}

export function createFormatters(
  { locale, units, timeZone }: FormatterOptions,
  gazetteerSource: GazetteerSource,
): Formatters {
  const numberFormatters = createNumberFormatters(locale);
  const timeFormatters = createTimeFormatters(locale);
  const { formatFixedNumber, formatMagnitude, formatNumber } = numberFormatters;
  const unitLabel = i18n.t(`formats.unit.${units}`);

  function formatDistanceValue(distanceKm: number, fractionDigits?: number): string {
    return formatNumber(convertFromKm(distanceKm, units), fractionDigits);
  }

  function formatDistance(distanceKm: number, fractionDigits?: number): string {
    const value = formatDistanceValue(distanceKm, fractionDigits);
    return i18n.t('formats.distance', { value, unit: unitLabel });
  }

  function formatDepth(depthKm: number | null, fractionDigits?: number): string {
    if (depthKm === null) {
      return i18n.t('formats.unknownDepth');
    }
    return depthKm < 0
      ? i18n.t('formats.aboveSeaLevel', { distance: formatDistance(-depthKm, 1) })
      : i18n.t('formats.depth', { distance: formatDistance(depthKm, fractionDigits) });
  }

  function formatCoordinates({ latitude, longitude }: Coordinates): string {
    return joinList([
      i18n.t(latitude < 0 ? 'event.coordinates.south' : 'event.coordinates.north', {
        degrees: formatFixedNumber(Math.abs(latitude), COORDINATE_FRACTION_DIGITS),
      }),
      i18n.t(longitude < 0 ? 'event.coordinates.west' : 'event.coordinates.east', {
        degrees: formatFixedNumber(Math.abs(longitude), COORDINATE_FRACTION_DIGITS),
      }),
    ]);
  }

  return {
    ...numberFormatters,
    ...timeFormatters,
    ...createPlaceFormatters(locale.language, gazetteerSource, formatDistance),
    locale,
    unitLabel,
    formatMagnitudeLabel: magnitude =>
      i18n.t('common.magnitudeLabel', { magnitude: formatMagnitude(magnitude) }),
    formatDistanceValue,
    formatDistance,
    formatDepth,
    formatCoordinates,
    formatDeviceTime: (timeUtc, pattern) =>
      timeFormatters.formatZonedTime(timeUtc, pattern, timeZone),
  };
}
