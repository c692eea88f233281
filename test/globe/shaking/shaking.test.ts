import { getIntensityAt } from '@/domain/event/shaking';
import {
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getDestination,
  getDistanceKm,
} from '@/domain/geodesy';
import { createShakingMap } from '@/domain/impact/shakingMap';
import { HORIZONTAL_AXIS } from '@/globe/map/labels/screenBox';
import { projectToScreen } from '@/globe/projectToScreen';
import { getRuptureSegments } from '@/globe/shaking/createRuptureLayer';
import { placeNumerals } from '@/globe/shaking/placeNumerals';
import { computeShakingField } from '@/globe/shaking/shakingField';
import { getArcBoxes } from '@/globe/user/arcBoxes';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, createReport } from '../../support/factories';
import { createGrid } from '../../support/intensityGrids';
import { createContent, FLAT_TERRAIN, VIEWPORT } from '../globeFixtures';
import { createFrame } from '../map/mapFixtures';

const FIJI = { latitude: -17, longitude: 179.8 };
const REPORT = createReport({ ...FIJI, magnitude: 6.5, depthKm: 15, modeledIntensity: 7.4 });
const GRID = createGrid(FIJI, site => Math.max(1, 7.4 - getDistanceKm(FIJI, site) / 50));

function computeField(grid) {
  return runToCompletion(computeShakingField(createShakingMap(REPORT, grid, null)));
}

function getNumerals(request) {
  return runToCompletion(placeNumerals(request));
}

describe('computeShakingField', () => {
  it('smooths away the contour around a single node', () => {
    const field = computeField(createGrid(FIJI, site => (getDistanceKm(FIJI, site) < 1 ? 7 : 5)));

    expect(Math.round(field.sampleIntensity(FIJI))).toBe(5);
  });

  it('keeps a slope in place across 180°', () => {
    const grid = createGrid(FIJI, ({ longitude }) => 5 + (((longitude + 360) % 360) - 180));

    const intensity = computeField(grid).sampleIntensity({ latitude: -17, longitude: -178.5 });

    expect(intensity).toBeCloseTo(6.5);
  });
});

describe.each([
  ['a ShakeMap', GRID],
  ['estimated rings', null],
])('placeNumerals on %s', (_name, grid) => {
  const field = computeField(grid);
  const frame = createFrame({ target: FIJI, distanceKm: 1800 }, VIEWPORT.insets);
  const request = { field, frame, terrain: FLAT_TERRAIN, obstacles: [], currentNumerals: [] };

  it('puts each numeral where a place would have that level', () => {
    const numerals = getNumerals(request);

    expect(
      numerals.map(({ level, point }) => [level, getIntensityAt(REPORT, point, grid).level]),
    ).toEqual(['VII', 'VI', 'V', 'IV'].map(level => [level, level]));
  });

  it('avoids obstacles', () => {
    const leftHalf = { axis: HORIZONTAL_AXIS, halfWidth: 195, halfHeight: 844 };
    const obstacles = [{ ...leftHalf, center: HORIZONTAL_AXIS.clone().set(0, 0) }];

    const numerals = getNumerals({ ...request, obstacles });

    const centerXs = numerals.map(({ position }) => projectToScreen(position, frame).x);
    expect(centerXs.filter(x => x >= 195 + 13)).toHaveLength(4);
  });

  it.each([0, 5, 10])('fits the strongest numeral into a tight gap %d points up', offsetY => {
    const { top, bottom } = VIEWPORT.insets;
    const gapY = (VIEWPORT.height - top + bottom) / 2 + offsetY;
    const obstacles = [-1, 1].map(side => ({
      axis: HORIZONTAL_AXIS,
      center: HORIZONTAL_AXIS.clone().set(195, gapY + side * (500 + 13)),
      halfWidth: 195,
      halfHeight: 500,
    }));

    expect(getNumerals({ ...request, obstacles })[0]?.level).toBe('VII');
  });

  it('moves a numeral off the arc to the user', () => {
    const currentNumerals = getNumerals(request);
    const [, , crossedNumeral] = currentNumerals;
    const userPosition = getDestination(FIJI, getBearingDegrees(FIJI, crossedNumeral.point), 3000);
    const content = createContent({ selectedEvent: createEvent(REPORT), userPosition });
    const obstacles = getArcBoxes(content, frame, FLAT_TERRAIN);

    const numerals = getNumerals({ ...request, obstacles, currentNumerals });

    expect(numerals.filter(({ level }) => level === crossedNumeral.level)).toEqual([
      expect.not.objectContaining({ point: crossedNumeral.point }),
    ]);
  });

  it('keeps its numerals in place after a small drag', () => {
    const currentNumerals = getNumerals(request);
    const movedFrame = createFrame({ ...frame.pose, target: { ...FIJI, latitude: -17.05 } });

    expect(getNumerals({ ...request, frame: movedFrame, currentNumerals })).toEqual(
      currentNumerals,
    );
  });

  it('seeks no position while the camera moves', () => {
    expect(getNumerals({ ...request, frame: { ...frame, isCameraMoving: true } })).toEqual([]);
  });

  it('drops the numerals of bands that are too narrow to read', () => {
    const currentNumerals = getNumerals(request);
    const farFrame = createFrame({ target: FIJI, distanceKm: 80_000 });

    expect(getNumerals({ ...request, frame: farFrame, currentNumerals })).toEqual([]);
  });
});

it('outlines a vertical fault across 180° along its trace', () => {
  const [west, east] = [179.5, -179.5].map(longitude => ({ latitude: 0, longitude }));
  const ring = [west, east, east, west, west];

  const lengthsKm = getRuptureSegments([ring]).map(
    ([start, end]) => start.distanceTo(end) * EARTH_RADIUS_KM,
  );

  expect(lengthsKm).toEqual(Array(12).fill(expect.closeTo(111.2 / 6, 1)));
});
