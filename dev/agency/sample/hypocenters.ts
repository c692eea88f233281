import { getDestination, type Coordinates } from '@/domain/geodesy';
import { toRadians } from '@/domain/math';
import { parsePlatePairId, type PlateBoundary } from '@/domain/tectonics/boundaryLines';
import { tectonics } from '@/i18n/en/tectonics';

import { listBoundarySegments, type BoundarySegment } from './boundarySegments';
import type { SeededRandom } from './SeededRandom';
import { SEISMIC_ZONES, type SeismicZone, type Slab, type ZoneGeometry } from './seismicZones';

export interface Hypocenter extends Coordinates {
  depthKm: number;
  regionName: string;
}

const TRENCH_DEPTH_KM = 8;
const TRENCH_DIP_RADIANS = toRadians(9);
const SLAB_BEND_RADIUS_KM = 330;
const SLAB_SPREAD_KM = 16;
const MAX_SHALLOW_DEPTH_KM = 70;
const BOUNDARY_SPREAD_KM = 28;

const CHILE_ACTIVITY_MIN_LATITUDE = -39;
const INACTIVE_BOUNDARY_PATTERN = /YZ|AM-EU|NA-OK|NU-SM/;

/** A slab that reaches the mantle's transition zone has a second peak of activity there. */
const DEEP_PEAK = { minDepthKm: 480, fraction: 0.35 };

function isInZone(boundary: PlateBoundary, geometry: ZoneGeometry): boolean {
  switch (geometry.kind) {
    case 'namedBoundary':
      return (
        boundary.id === geometry.boundaryId &&
        (!geometry.slab || (boundary.type === 'convergent' && boundary.subductingSide !== null))
      );
    case 'unnamedBoundaries':
      return boundary.type === geometry.type && parsePlatePairId(boundary.id) !== null;
    case 'cluster':
      return false;
  }
}

function isActiveSegment({ boundaryId, start }: BoundarySegment): boolean {
  return boundaryId === 'peruChileTrench'
    ? start.latitude > CHILE_ACTIVITY_MIN_LATITUDE
    : !INACTIVE_BOUNDARY_PATTERN.test(boundaryId);
}

const SEGMENTS_BY_ZONE = new Map(
  SEISMIC_ZONES.map(zone => [
    zone,
    listBoundarySegments(boundary => isInZone(boundary, zone.geometry)).filter(isActiveSegment),
  ]),
);

/** The slab bends along a circular arc until it reaches its steepest dip, then runs straight. */
function getDistanceFromTrenchKm(depthKm: number, slab: Slab): number {
  const maxDip = toRadians(slab.maxDipDegrees);
  const bendDepthKm = SLAB_BEND_RADIUS_KM * (Math.cos(TRENCH_DIP_RADIANS) - Math.cos(maxDip));
  const descentKm = depthKm - TRENCH_DEPTH_KM;
  const arcDescentKm = Math.min(descentKm, bendDepthKm);
  const dip = Math.acos(Math.cos(TRENCH_DIP_RADIANS) - arcDescentKm / SLAB_BEND_RADIUS_KM);
  const arcDistanceKm = SLAB_BEND_RADIUS_KM * (Math.sin(dip) - Math.sin(TRENCH_DIP_RADIANS));
  return arcDistanceKm + (descentKm - arcDescentKm) / Math.tan(maxDip);
}

function drawSlabDepthKm(random: SeededRandom, { deepFraction, maxDepthKm }: Slab): number {
  if (!random.drawBoolean(deepFraction)) {
    return random.drawUniform(TRENCH_DEPTH_KM, MAX_SHALLOW_DEPTH_KM);
  }
  if (maxDepthKm > DEEP_PEAK.minDepthKm && random.drawBoolean(DEEP_PEAK.fraction * deepFraction)) {
    return random.drawUniform(DEEP_PEAK.minDepthKm, maxDepthKm);
  }
  return MAX_SHALLOW_DEPTH_KM + (maxDepthKm - MAX_SHALLOW_DEPTH_KM) * random.drawUniform() ** 1.6;
}

/** Agencies write in English, whatever the app's language. */
function getPlatePairName(boundaryId: string): string {
  const plateNames: Record<string, string> = tectonics.shortPlates;
  return `${parsePlatePairId(boundaryId)
    ?.map(id => plateNames[id])
    .join('–')} boundary`;
}

export function drawHypocenter(random: SeededRandom, zone: SeismicZone): Hypocenter {
  const { geometry } = zone;
  if (geometry.kind === 'cluster') {
    const { center, spreadKm, depthKm } = geometry;
    const distanceKm = Math.hypot(random.drawNormal(spreadKm), random.drawNormal(spreadKm));
    return {
      ...getDestination(center, random.drawUniform(0, 360), distanceKm),
      depthKm: depthKm * random.drawUniform(0.4, 1.4),
      regionName: zone.regionName ?? '',
    };
  }

  const segment = random.drawWeighted(SEGMENTS_BY_ZONE.get(zone) ?? [], ({ lengthKm }) => lengthKm);
  const { start, bearingDegrees, lengthKm, dipBearingDegrees } = segment;
  const boundaryPoint = getDestination(start, bearingDegrees, random.drawUniform(0, lengthKm));
  const slab = geometry.kind === 'namedBoundary' ? geometry.slab : undefined;
  const depthKm = slab ? drawSlabDepthKm(random, slab) : random.drawUniform(3, 22);
  const offsetKm = slab
    ? getDistanceFromTrenchKm(depthKm, slab) + random.drawNormal(SLAB_SPREAD_KM)
    : random.drawNormal(BOUNDARY_SPREAD_KM);
  return {
    ...getDestination(boundaryPoint, dipBearingDegrees, offsetKm),
    depthKm,
    regionName: zone.regionName ?? getPlatePairName(segment.boundaryId),
  };
}
