import { isNamedFromTowns, parsePlace, type ParsedPlace } from '@/domain/event/placeText';
import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceKm,
  type Coordinates,
} from '@/domain/geodesy';
import type { Gazetteer } from '@/domain/geography/Gazetteer';
import { getLocalName, type Region } from '@/domain/geography/region';
import type { Report } from '@/domain/quakeEvent';
import type { SavedLocation } from '@/domain/savedLocation';

import { i18n } from './i18n';

export type NamedReport = Pick<Report, 'source' | 'place' | 'latitude' | 'longitude'>;

/** Before the load has settled, and after. `gazetteer` is null when the load failed. */
export type GazetteerSource = { loadGazetteer: () => void } | { gazetteer: Gazetteer | null };

/** `prefix + name + suffix` is the whole text. Each language puts the offset on its own side. */
interface PlaceParts {
  /** "28 mi SE of ", or empty. */
  prefix: string;
  name: string;
  suffix: string;
  /** The towns are still loading, and `name` is an ellipsis. */
  isPending: boolean;
}

type AreaNames = Pick<SavedLocation, 'name' | 'provinceName' | 'countryName'>;

export interface PlaceFormatters {
  formatPlaceParts: (report: NamedReport) => PlaceParts;
  /** "28 mi SE of Honshu, Japan". */
  formatPlace: (report: NamedReport) => string;
  /** "28 mi southeast of Honshu, Japan", for screen readers. */
  formatSpokenPlace: (report: NamedReport) => string;
  /** "Japan": the country or state, or the whole name of a place that has none. */
  formatPlaceArea: (report: NamedReport) => string;
  /** "WSW". */
  formatCompassPoint: (bearingDegrees: number) => string;
  /** "west-southwest". */
  formatSpokenCompassPoint: (bearingDegrees: number) => string;
  formatRegionName: (region: Region) => string;
  /** "Maine, United States". A province that is named after the town is left out. */
  formatTownArea: (town: AreaNames) => string;
}

/** Stands for the name in a translated pattern, which is then split at it. */
const NAME_MARKER = '\ufffc';
const PENDING_PARTS: PlaceParts = { prefix: '', name: '…', suffix: '', isPending: true };

/** A name from the towns has one of eight directions, and none when the town is nearer than this. */
const MIN_OFFSET_KM = 1;
const DIRECTION_STEP_DEGREES = 45;

function describeByTown(point: Coordinates, gazetteer: Gazetteer): ParsedPlace | null {
  const town = gazetteer.findNamingTown(point);
  if (!town) {
    return null;
  }
  const area = (town.countryCode === 'US' && town.provinceName) || town.countryName;
  const distanceKm = getDistanceKm(town, point);
  const stepCount = Math.round(getBearingDegrees(town, point) / DIRECTION_STEP_DEGREES);
  const direction = getCompassPoint(stepCount * DIRECTION_STEP_DEGREES);
  return {
    name: i18n.t('formats.placeInArea', { place: town.name, area }),
    area,
    offset: distanceKm < MIN_OFFSET_KM ? null : { distanceKm, direction },
  };
}

function describeBySea(point: Coordinates, gazetteer: Gazetteer): ParsedPlace | null {
  const name = gazetteer.findSeaName(point);
  return name === null ? null : { name, offset: null };
}

function describeByAgency({ place }: NamedReport): ParsedPlace {
  const text = place?.trim() || i18n.t('formats.unknownPlace');
  // USGS writes "south of the Fiji Islands".
  return parsePlace(text[0].toUpperCase() + text.slice(1));
}

export function createPlaceFormatters(
  language: string,
  source: GazetteerSource,
  formatDistance: (distanceKm: number) => string,
): PlaceFormatters {
  const placesByReport = new WeakMap<NamedReport, ParsedPlace>();

  function describeByGazetteer(report: NamedReport, gazetteer: Gazetteer): ParsedPlace {
    // In English, the agency's "Northern Mid-Atlantic Ridge" says more than "Atlantic Ocean".
    const prefersAgencyText = language === 'en' && report.place && !report.place.includes('?');
    const place =
      placesByReport.get(report) ??
      describeByTown(report, gazetteer) ??
      (prefersAgencyText ? null : describeBySea(report, gazetteer)) ??
      describeByAgency(report);
    placesByReport.set(report, place);
    return place;
  }

  /** Null while the towns load, so that no event shows the agency's name and then another. */
  function describeReport(report: NamedReport): ParsedPlace | null {
    if (!isNamedFromTowns(report, language)) {
      return describeByAgency(report);
    }
    if ('loadGazetteer' in source) {
      source.loadGazetteer();
      return null;
    }
    const { gazetteer } = source;
    return gazetteer ? describeByGazetteer(report, gazetteer) : describeByAgency(report);
  }

  function formatParts(report: NamedReport, compassKey: 'compass' | 'spokenCompass'): PlaceParts {
    const place = describeReport(report);
    if (!place) {
      return PENDING_PARTS;
    }
    const { name, offset } = place;
    const pattern = offset
      ? i18n.t('formats.placeWithOffset', {
          distance: formatDistance(offset.distanceKm),
          direction: i18n.t(`formats.${compassKey}.${offset.direction}`),
          name: NAME_MARKER,
        })
      : NAME_MARKER;
    const [prefix, suffix] = pattern.split(NAME_MARKER);
    return { prefix, name, suffix, isPending: false };
  }

  function joinParts({ prefix, name, suffix }: PlaceParts): string {
    return prefix + name + suffix;
  }

  function formatPlaceArea(report: NamedReport): string {
    const place = describeReport(report);
    return place?.area ?? place?.name.split(', ').at(-1) ?? PENDING_PARTS.name;
  }

  function formatTownArea({ name, provinceName, countryName }: AreaNames): string {
    return countryName && provinceName && !provinceName.includes(name)
      ? i18n.t('formats.placeInArea', { place: provinceName, area: countryName })
      : (countryName ?? '');
  }

  return {
    formatPlaceParts: report => formatParts(report, 'compass'),
    formatPlace: report => joinParts(formatParts(report, 'compass')),
    formatSpokenPlace: report => joinParts(formatParts(report, 'spokenCompass')),
    formatPlaceArea,
    formatCompassPoint: degrees => i18n.t(`formats.compass.${getCompassPoint(degrees)}`),
    formatSpokenCompassPoint: degrees =>
      i18n.t(`formats.spokenCompass.${getCompassPoint(degrees)}`),
    formatRegionName: region => getLocalName(region, language),
    formatTownArea,
  };
}
