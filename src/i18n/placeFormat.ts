import { parsePlace } from '@/domain/event/placeText';
import type { Report } from '@/domain/quakeEvent';

import { i18n } from './i18n';

export type NamedReport = Pick<Report, 'source' | 'place' | 'latitude' | 'longitude'>;

interface PlaceParts {
  /** "28 mi SE of", or null when the place has no offset. */
  offset: string | null;
  name: string;
}

export interface PlaceFormatters {
  formatPlaceParts: (report: NamedReport) => PlaceParts;
  /** "28 mi SE of Honshu, Japan". */
  formatPlace: (report: NamedReport) => string;
}

export function createPlaceFormatters(
  formatDistance: (distanceKm: number) => string,
): PlaceFormatters {
  function formatPlaceParts({ place }: NamedReport): PlaceParts {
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

  function formatPlace(report: NamedReport): string {
    const { offset, name } = formatPlaceParts(report);
    return offset ? `${offset} ${name}` : name;
  }

  return { formatPlaceParts, formatPlace };
}
