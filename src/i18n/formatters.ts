import { parsePlace } from '@/domain/event/placeText';
import { convertFromKm, type DistanceUnit } from '@/domain/units';

import { i18n } from './i18n';
import { formatNumber } from './textFormat';
import { formatZonedTime, type TimePattern } from './timeFormat';

interface PlaceParts {
  /** "28 mi SE of", or null when the place has no offset. */
  offset: string | null;
  name: string;
}

interface FormatterOptions {
  units: DistanceUnit;
  timeZone: string;
}

/** Formatting that depends on the units setting or the device's time zone. */
export interface Formatters {
  /** "km" or "mi". */
  unitLabel: string;
  /** "3,927", in the user's unit. */
  formatDistanceValue: (distanceKm: number, fractionDigits?: number) => string;
  /** "3,927 km". */
  formatDistance: (distanceKm: number, fractionDigits?: number) => string;
  /** "41 km deep". */
  formatDepth: (depthKm: number | null, fractionDigits?: number) => string;
  formatPlaceParts: (place: string | null) => PlaceParts;
  /** "28 mi SE of Honshu, Japan". */
  formatPlace: (place: string | null) => string;
  formatDeviceTime: (timeUtc: number, pattern: TimePattern) => string;
}

export function createFormatters({ units, timeZone }: FormatterOptions): Formatters {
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

  function formatPlaceParts(place: string | null): PlaceParts {
    const { offset, name } = parsePlace(place ?? i18n.t('formats.unknownPlace'));
    if (!offset) {
      return { offset: null, name };
    }
    const distance = formatDistance(offset.distanceKm);
    return {
      offset: i18n.t('formats.placeOffset', { distance, direction: offset.direction }),
      name,
    };
  }

  function formatPlace(place: string | null): string {
    const { offset, name } = formatPlaceParts(place);
    return offset ? `${offset} ${name}` : name;
  }

  return {
    unitLabel,
    formatDistanceValue,
    formatDistance,
    formatDepth,
    formatPlaceParts,
    formatPlace,
    formatDeviceTime: (timeUtc, pattern) => formatZonedTime(timeUtc, pattern, timeZone),
  };
}
