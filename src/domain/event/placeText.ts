import { COMPASS_POINTS, type CompassPoint } from '../geodesy';
import type { Report } from '../quakeEvent';

export interface ParsedPlace {
  /** The "45 km SE of" prefix of a USGS place. */
  offset: { distanceKm: number; direction: CompassPoint } | null;
  name: string;
  /** The country or state in `name`, when it comes from the towns. */
  area?: string;
}

const OFFSET_PATTERN = new RegExp(`^(\\d+(?:\\.\\d+)?) ?km (${COMPASS_POINTS.join('|')}) of (.+)$`);

export function parsePlace(place: string): ParsedPlace {
  const match = OFFSET_PATTERN.exec(place);
  if (!match) {
    return { offset: null, name: place };
  }
  const direction = match[2] as CompassPoint;
  return { offset: { distanceKm: Number(match[1]), direction }, name: match[3] };
}

/**
 * The agencies write in English only. EMSC names a wide region, and USGS has "?" in place of
 * letters that it lost: "?funato".
 */
export function isNamedFromTowns(
  { source, place }: Pick<Report, 'source' | 'place'>,
  language: string,
): boolean {
  return language !== 'en' || source === 'EU' || !place || place.includes('?');
}
