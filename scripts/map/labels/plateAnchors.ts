import { Quaternion, Vector3 } from 'three/webgpu';

import { wrapLongitude, type Coordinates } from '@/domain/geodesy';
import type { Position } from '@/domain/mapFeatures';
import { toDegrees } from '@/domain/math';
import { densifyLine, type PlateBoundary } from '@/domain/tectonics/boundaryLines';
import { toWorldPosition } from '@/globe/worldSpace';

import { FAULT_TRACES } from '../faults/faultTraces';
import { getNearestDistanceKm } from '../getNearestDistanceKm';
import { isInsidePolygon } from '../isInsidePolygon';
import { getPlateId, getPlateVelocity, type Plate } from '../plates/readPlates';
import { getScaleToSpan, type LabelAnchor } from './buildAnchorTable';

interface Candidate extends Coordinates {
  /** The distance to the nearest plate boundary. */
  clearanceKm: number;
}

const CANDIDATE_COUNT = 40_000;
const GOLDEN_ANGLE_DEGREES = 180 * (3 - Math.sqrt(5));
const MIN_CLEARANCE_KM = 70;
/** Also kept from faults, whose markers would cover the name on the whole Earth. */
const MAJOR_PLATE_CLEARANCE_KM = 850;
const MAJOR_PLATE_CLEARANCE_POINTS = 28;
/** Pale text is hard to read on ice. */
const ICE_SHEET_LATITUDE = 63;
const MIN_SPACING_KM = 260;
/** Anchors far from a boundary are sparser: their spacing is this share of their clearance. */
const SPACING_CLEARANCE_RATIO = 0.45;
const CLEARANCE_POINTS = 36;
const PROJECTION_AXIS = new Vector3(0, 0, 1);

/** The point of a Fibonacci lattice, which covers the sphere evenly. */
function getLatticePoint(index: number): Coordinates {
  return {
    latitude: toDegrees(Math.asin((2 * index + 1) / CANDIDATE_COUNT - 1)),
    longitude: wrapLongitude(index * GOLDEN_ANGLE_DEGREES),
  };
}

/** Tests in a stereographic projection around the plate, which may hold a pole or cross 180°. */
function createContainmentTest({ outline }: Plate): (point: Coordinates) => boolean {
  const vertices = outline.map(([longitude, latitude]) => toWorldPosition({ longitude, latitude }));
  const center = vertices.reduce((sum, vertex) => sum.add(vertex), new Vector3()).normalize();
  const rotation = new Quaternion().setFromUnitVectors(center, PROJECTION_AXIS);
  const projectVertex = (vertex: Vector3): Position => {
    const { x, y, z } = vertex.applyQuaternion(rotation);
    return [x / (1 + z), y / (1 + z)];
  };
  const polygon = [vertices.map(projectVertex)];
  return point => isInsidePolygon(projectVertex(toWorldPosition(point)), polygon);
}

function selectCandidates(boundaries: readonly PlateBoundary[]): Candidate[] {
  const boundaryPoints = boundaries
    .flatMap(boundary => boundary.coordinates.slice(1))
    .map(([longitude, latitude]) => ({ latitude, longitude }));
  const candidates = Array.from({ length: CANDIDATE_COUNT }, (_, index) => getLatticePoint(index))
    .map(({ latitude, longitude }) => ({
      latitude,
      longitude,
      clearanceKm: getNearestDistanceKm({ latitude, longitude }, boundaryPoints),
    }))
    .filter(candidate => candidate.clearanceKm >= MIN_CLEARANCE_KM)
    .sort((first, second) => second.clearanceKm - first.clearanceKm);

  const selected: Candidate[] = [];
  for (const candidate of candidates) {
    const spacingKm = Math.max(MIN_SPACING_KM, SPACING_CLEARANCE_RATIO * candidate.clearanceKm);
    if (getNearestDistanceKm(candidate, selected) >= spacingKm) {
      selected.push(candidate);
    }
  }
  return selected;
}

/** Anchors all over each plate, so that its name can show wherever enough of the plate is in view. */
export function createPlateAnchors(
  plates: readonly Plate[],
  boundaries: readonly PlateBoundary[],
): Record<'plate' | 'majorPlate', LabelAnchor[]> {
  const candidates = selectCandidates(boundaries);
  const anchors = plates.flatMap(plate =>
    candidates.filter(createContainmentTest(plate)).map(candidate => ({
      ...candidate,
      key: getPlateId(plate.code),
      velocity: getPlateVelocity(plate, candidate),
      minScale: getScaleToSpan(candidate.clearanceKm, CLEARANCE_POINTS),
    })),
  );
  const faultPoints = FAULT_TRACES.flatMap(fault => densifyLine(fault.positions, MIN_SPACING_KM));
  return {
    plate: anchors,
    majorPlate: anchors
      .filter(anchor => anchor.clearanceKm >= MAJOR_PLATE_CLEARANCE_KM)
      .filter(anchor => Math.abs(anchor.latitude) < ICE_SHEET_LATITUDE)
      .filter(anchor => getNearestDistanceKm(anchor, faultPoints) >= MAJOR_PLATE_CLEARANCE_KM)
      .map(anchor => ({
        ...anchor,
        minScale: getScaleToSpan(anchor.clearanceKm, MAJOR_PLATE_CLEARANCE_POINTS),
      })),
  };
}
