import { getDestination } from '@/domain/geodesy';
import { MIN_MAGNITUDE, roundMagnitude } from '@/domain/magnitude';
import { clamp } from '@/domain/math';
import type { ImpactLevel, Report } from '@/domain/quakeEvent';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { roundTo } from '../../../scripts/map/roundTo';
import type { Hypocenter } from './hypocenters';
import { describePlace, type PlaceDescription } from './placeTexts';
import type { SeededRandom } from './SeededRandom';

/** An earthquake as it happened, before either agency has measured it. */
export interface Origin extends Hypocenter {
  /** Unique in the catalog; each agency's id is derived from it. */
  serialNumber: number;
  timeUtc: number;
  magnitude: number;
}

type ImpactFields = Pick<
  Report,
  'feltReportCount' | 'reportedIntensity' | 'modeledIntensity' | 'impactLevel'
>;

const NO_IMPACT: ImpactFields = {
  feltReportCount: null,
  reportedIntensity: null,
  modeledIntensity: null,
  impactLevel: null,
};

/** How far EMSC's origin time can precede the true one. */
export const MAX_REPORT_LEAD_MS = 2 * SECOND_MS;

/** Outside the United States, USGS records little below this. */
const MIN_GLOBAL_MAGNITUDE = 4;
const MIN_MOMENT_MAGNITUDE = 5.3;
const REMOTE_DISTANCE_KM = 500;

function getMagnitudeType(magnitude: number, momentType: string): string {
  if (magnitude >= MIN_MOMENT_MAGNITUDE) {
    return momentType;
  }
  return magnitude >= MIN_GLOBAL_MAGNITUDE ? 'mb' : 'ml';
}

function getImpactLevel(intensity: number): ImpactLevel {
  const levels = ['green', 'yellow', 'orange', 'red'] as const;
  return levels[clamp(Math.floor(intensity) - 6, 0, levels.length - 1)];
}

function drawImpact(random: SeededRandom, origin: Origin, place: PlaceDescription): ImpactFields {
  const distanceKm = Math.hypot(place.townDistanceKm ?? REMOTE_DISTANCE_KM, origin.depthKm);
  const intensity = clamp(2 + 1.45 * origin.magnitude - 1.3 * Math.log(distanceKm), 1, 9.5);
  const responseRate = place.isInUnitedStates ? 1 : 0.1;
  const feltReportCount = Math.floor(responseRate * 4 ** (intensity + random.drawNormal(0.5) - 1));
  const isFelt = intensity >= 2 && feltReportCount > 0;
  const hasShakeMap = origin.magnitude >= MIN_MOMENT_MAGNITUDE;
  return {
    feltReportCount: isFelt ? feltReportCount : null,
    reportedIntensity: isFelt ? roundTo(intensity + random.drawUniform(-0.5, 0.5), 1) : null,
    modeledIntensity: hasShakeMap ? roundTo(intensity, 3) : null,
    impactLevel: hasShakeMap ? getImpactLevel(intensity) : null,
  };
}

function createUsgsReport(random: SeededRandom, origin: Origin, place: PlaceDescription): Report {
  const agencyId = `us${origin.serialNumber.toString(36).padStart(8, '0')}`;
  const magnitude = roundMagnitude(origin.magnitude);
  const isAutomatic = magnitude < MIN_GLOBAL_MAGNITUDE && random.drawBoolean(0.3);
  return {
    id: `us:${agencyId}`,
    aliasIds: [],
    source: 'US',
    kind: 'earthquake',
    magnitude,
    magType: getMagnitudeType(magnitude, 'mww'),
    place: place.usgsText,
    latitude: roundTo(origin.latitude, 4),
    longitude: roundTo(origin.longitude, 4),
    depthKm: roundTo(origin.depthKm, 2),
    timeUtc: Math.round(origin.timeUtc),
    updatedUtc: Math.round(origin.timeUtc + random.drawUniform(4, 20) * MINUTE_MS),
    url: `https://earthquake.usgs.gov/earthquakes/eventpage/${agencyId}`,
    ...drawImpact(random, origin, place),
    reviewStatus: isAutomatic ? 'automatic' : 'reviewed',
    productTypes: ['origin', 'phase-data'],
  };
}

function createEmscReport(random: SeededRandom, origin: Origin, place: PlaceDescription): Report {
  const agencyId = `sample_${origin.serialNumber}`;
  const magnitude = roundMagnitude(
    Math.max(MIN_MAGNITUDE, origin.magnitude + random.drawNormal(0.08)),
  );
  const epicenter = getDestination(origin, random.drawUniform(0, 360), random.drawUniform(0, 14));
  return {
    id: `eu:${agencyId}`,
    aliasIds: [],
    source: 'EU',
    kind: 'earthquake',
    magnitude,
    magType: getMagnitudeType(magnitude, 'mw'),
    place: place.emscText,
    latitude: roundTo(epicenter.latitude, 4),
    longitude: roundTo(epicenter.longitude, 4),
    depthKm: roundTo(Math.max(1, origin.depthKm + random.drawNormal(3)), 1),
    timeUtc: Math.round(origin.timeUtc - random.drawUniform(0, MAX_REPORT_LEAD_MS)),
    updatedUtc: Math.round(origin.timeUtc + random.drawUniform(2, 9) * MINUTE_MS),
    url: `https://www.seismicportal.eu/eventdetails.html?unid=${agencyId}`,
    ...NO_IMPACT,
    reviewStatus: null,
    productTypes: null,
  };
}

/** The report of each agency that records `origin`. `updatedUtc` is the time of publication. */
export function createOriginReports(random: SeededRandom, origin: Origin): Report[] {
  const place = describePlace(origin);
  const magnitude = roundMagnitude(origin.magnitude);
  const hasUsgsReport = magnitude >= MIN_GLOBAL_MAGNITUDE || place.isInUnitedStates;
  const hasEmscReport = !hasUsgsReport || magnitude >= 4.5 || random.drawBoolean(0.7);
  return [
    ...(hasUsgsReport ? [createUsgsReport(random, origin, place)] : []),
    ...(hasEmscReport ? [createEmscReport(random, origin, place)] : []),
  ];
}
