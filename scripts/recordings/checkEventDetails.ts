import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { ProductFiles } from '@/domain/impact/eventDetails';
import { GRID_STEPS_PER_LEVEL, sampleIntensityGrid } from '@/domain/impact/intensityGrid';
import {
  createPlaneMechanism,
  getFaultingStyle,
  type Mechanism,
  type NodalPlane,
  type Vector,
} from '@/domain/impact/mechanism';
import { toDegrees } from '@/domain/math';
import { parseProductIndex, PRODUCT_FILES } from '@/services/eventDetails/parseProductIndex';
import { FILE_PARSERS } from '@/services/eventDetails/productParsers';

import type { GridBounds } from '../../dev/agency/details/productFiles';
import type { RecordedDetail } from '../../dev/agency/details/recordedDetails';

/** The values in expected.json; each file has those of its kind. */
interface Expected extends GridBounds {
  preferredProductIds: Record<string, string>;
  momentTensor?: { computedPlanes: NodalPlane[]; faultingStyle: string };
  towns?: (Coordinates & { name: string; mmi: number | null })[];
  maxMmi: number;
  southWestMmi: number;
  northEastMmi: number;
  ringVertexCounts?: number[];
  topEdgeLengthsKm?: number[];
  totalExposure: number;
  exposureAtOrAboveMmi7: number;
  advisoryTimeFrame: string;
  windows: Record<string, { timeStart: number; probabilityByMagnitude: Record<string, number> }>;
}

const USGS_BASE_URL = 'https://earthquake.usgs.gov/';
const MAX_AXIS_ERROR_DEGREES = 0.2;

function assertClose(actual: number | null, expected: number | null, tolerance: number): void {
  const isClose =
    actual === null || expected === null
      ? actual === expected
      : Math.abs(actual - expected) <= tolerance;
  assert(isClose, `Expected ${expected} ± ${tolerance}, received ${actual}`);
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getAxisAngleDegrees(first: Vector, second: Vector): number {
  const cosine = sumValues(first.map((value, index) => value * second[index]));
  return toDegrees(Math.acos(Math.min(1, Math.abs(cosine))));
}

function checkMechanism(mechanism: Mechanism | null, { momentTensor }: Expected): void {
  if (!momentTensor) {
    return;
  }
  assert(mechanism, 'mechanism must not be null');
  assert.equal(
    getFaultingStyle(mechanism).replace('strikeSlip', 'strike-slip'),
    momentTensor.faultingStyle,
  );
  for (const { tensionAxis, pressureAxis } of momentTensor.computedPlanes.map(
    createPlaneMechanism,
  )) {
    assertClose(getAxisAngleDegrees(mechanism.tensionAxis, tensionAxis), 0, MAX_AXIS_ERROR_DEGREES);
    assertClose(
      getAxisAngleDegrees(mechanism.pressureAxis, pressureAxis),
      0,
      MAX_AXIS_ERROR_DEGREES,
    );
  }
}

function checkDetail(json: unknown, expected: Expected): void {
  const { fileUrls, mechanism } = parseProductIndex(json, USGS_BASE_URL);
  const { products } = (json as RecordedDetail).properties;
  for (const [name, file] of Object.entries(PRODUCT_FILES)) {
    const preferredId = expected.preferredProductIds[file.productType];
    const url = products[file.productType]?.find(({ id }) => id === preferredId)?.contents[
      file.path
    ]?.url;
    assert.equal(fileUrls[name as keyof ProductFiles], url?.startsWith(USGS_BASE_URL) ? url : null);
  }
  checkMechanism(mechanism, expected);
}

function checkGrid(json: unknown, expected: Expected): void {
  const grid = FILE_PARSERS.grid(json);
  const { values, ...bounds } = grid;
  for (const [name, value] of Object.entries(bounds)) {
    assertClose(value, expected[name as keyof GridBounds], 1e-9);
  }
  assert.deepEqual(
    [
      values[0],
      values[values.length - 1],
      values.reduce((first, second) => Math.max(first, second)),
    ].map(value => value / GRID_STEPS_PER_LEVEL),
    [expected.southWestMmi, expected.northEastMmi, expected.maxMmi],
  );
  expected.towns?.forEach(town => assertClose(sampleIntensityGrid(grid, town), town.mmi, 0.01));
}

/** A third party's copy of a ShakeMap's values, which is rewrapped as USGS's format. */
function checkRepackagedGrid(json: unknown, expected: Expected): void {
  const { x0, x1, nx, y0, y1, ny, values } = (
    json as { shaking: { grid: Record<string, unknown> } }
  ).shaking.grid;
  const axes = { x: { start: x0, stop: x1, num: nx }, y: { start: y0, stop: y1, num: ny } };
  checkGrid({ domain: { axes }, ranges: { MMI: { values } } }, expected);
}

function checkRupture(
  json: unknown,
  { ringVertexCounts = [], topEdgeLengthsKm = [] }: Expected,
): void {
  const rings = FILE_PARSERS.rupture(json);
  assert.deepEqual(
    rings.map(ring => ring.length),
    ringVertexCounts,
  );
  rings.forEach((ring, ringIndex) => {
    const segmentEnds = ring.slice(1, (ring.length - 1) / 2);
    const lengthKm = sumValues(segmentEnds.map((end, index) => getDistanceKm(ring[index], end)));
    assertClose(lengthKm, topEdgeLengthsKm[ringIndex], 1);
  });
}

function checkExposure(json: unknown, expected: Expected): void {
  const { peopleCounts } = FILE_PARSERS.exposure(json);
  assert.equal(sumValues(peopleCounts), expected.totalExposure);
  assert.equal(sumValues(peopleCounts.slice(6)), expected.exposureAtOrAboveMmi7);
}

function checkForecast(json: unknown, expected: Expected): void {
  const { windows } = FILE_PARSERS.forecast(json);
  assert.deepEqual(
    windows.map(({ fromUtc, isAdvisory, bins }) => [
      fromUtc,
      isAdvisory,
      Object.fromEntries(bins.map(bin => [bin.magnitude, bin.probability])),
    ]),
    Object.entries(expected.windows).map(([label, { timeStart, probabilityByMagnitude }]) => [
      timeStart,
      label === expected.advisoryTimeFrame,
      probabilityByMagnitude,
    ]),
  );
}

const FILE_KINDS = [
  { name: 'responses', pattern: /detail\.json$/, checkFile: checkDetail },
  { name: 'grids', pattern: /\.covjson$/, checkFile: checkGrid },
  { name: 'repackaged grids', pattern: /repackaged\.json$/, checkFile: checkRepackagedGrid },
  { name: 'ruptures', pattern: /rupture/, checkFile: checkRupture },
  { name: 'exposures', pattern: /exposures\.json$/, checkFile: checkExposure },
  { name: 'forecasts', pattern: /forecast/, checkFile: checkForecast },
];

/** Checks each file of a kind that the app reads against expected.json. Returns a line per kind. */
export function checkEventDetails(directory: string): string[] {
  const readText = (filePath: string): string =>
    readFileSync(path.join(directory, filePath), 'utf8');
  const expectedByPath: Record<string, Expected> = JSON.parse(readText('expected.json')).files;
  return FILE_KINDS.map(({ name, pattern, checkFile }) => {
    const filePaths = Object.keys(expectedByPath).filter(filePath => pattern.test(filePath));
    for (const filePath of filePaths) {
      try {
        checkFile(JSON.parse(readText(filePath)), expectedByPath[filePath]);
      } catch (cause) {
        throw new Error(`${filePath} does not match expected.json`, { cause });
      }
    }
    return `${name} that match expected.json: ${filePaths.length}`;
  });
}
