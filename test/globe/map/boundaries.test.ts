import { findNearestBoundary, loadPlateBoundaries } from '@/data/plateBoundaries';
import { getDestination, type Coordinates } from '@/domain/geodesy';
import { toCoordinates } from '@/domain/tectonics/boundaryLines';
import { getViewCenter } from '@/globe/camera/viewport';
import { isOverlapping } from '@/globe/map/labels/screenBox';
import {
  computeBandField,
  FIELD_RADIUS_KM,
  FIELD_RANGE_KM,
  FIELD_SIZE,
} from '@/globe/map/lines/bandField';
import { pickBoundary } from '@/globe/map/lines/pickBoundary';
import { getArrowBox, getSlipArrows, placePlateArrows } from '@/globe/motion/motionArrows';
import { runToCompletion } from '@/scheduling/steps';

import { FLAT_TERRAIN } from '../globeFixtures';
import { createFrame } from './mapFixtures';

/** The camera's distance for each kilometre of view width, on the fixture's 390 by 844 points. */
const DISTANCE_PER_WIDTH = 3.46;

const JAPAN_TRENCH = findNearestBoundary({ latitude: 38, longitude: 144 });

function createView(target: Coordinates, widthKm: number) {
  return createFrame({ target, distanceKm: DISTANCE_PER_WIDTH * widthKm });
}

function tapAt(target: Coordinates, widthKm: number) {
  const frame = createView(target, widthKm);
  return pickBoundary(getViewCenter(frame.viewport), frame);
}

describe('pickBoundary', () => {
  it.each([
    [50, 1400, 'japanTrench'],
    [100, 1400, undefined],
    [20, 60, 'japanTrench'],
    [30, 60, undefined],
  ])('at %d km from a trench in a view %d km wide, finds %s', (offsetKm, widthKm, expectedId) => {
    const target = getDestination(JAPAN_TRENCH.point, JAPAN_TRENCH.strikeDegrees + 90, offsetKm);

    expect(tapAt(target, widthKm)?.id).toBe(expectedId);
  });

  it('finds a fault only at a zoom that draws it', () => {
    const wasatch = { latitude: 41.25, longitude: -111.95 };

    expect([1400, 6000].map(widthKm => tapAt(wasatch, widthKm)?.id)).toEqual([
      'wasatchFault',
      undefined,
    ]);
  });

  it('gives the type that is drawn at the zoom', () => {
    const { coordinates } = loadPlateBoundaries().find(
      line =>
        line.id === 'midAtlanticRidge' &&
        line.type === 'transform' &&
        Math.abs(line.coordinates[0][1] + 22) < 5 &&
        line.coordinates.length > 2,
    )!;

    const types = [600, 13_000].map(widthKm => tapAt(toCoordinates(coordinates[1]), widthKm)?.type);

    expect(types).toEqual(['transform', 'divergent']);
  });

  it('finds nothing in space', () => {
    expect(pickBoundary({ x: 0, y: 0 }, createFrame({}))).toBeNull();
  });
});

describe('computeBandField', () => {
  it('holds the distance to a line across 180°, in the channel of its type', () => {
    const line = {
      id: 'rift',
      type: 'divergent',
      coordinates: [
        [-180, -1],
        [-180, 1],
      ],
      slipAnglesDegrees: [90],
    } as const;
    const center = getDestination({ latitude: 0, longitude: 180 }, 270, 20);

    const field = runToCompletion(computeBandField([line], center, undefined));

    const offset = 4 * (FIELD_SIZE / 2) * (FIELD_SIZE + 1);
    const distancesKm = [...field.slice(offset, offset + 3)].map(value =>
      Math.round((1 - value / 255) * FIELD_RANGE_KM),
    );
    const halfCellKm = FIELD_RADIUS_KM / FIELD_SIZE;
    expect(distancesKm).toEqual([FIELD_RANGE_KM, 20 - halfCellKm, FIELD_RANGE_KM]);
  });
});

describe('motion arrows', () => {
  const nazcaFrame = createView({ latitude: -20, longitude: -92 }, 2500);

  it('point the Nazca Plate east', () => {
    const arrows = [...placePlateArrows(nazcaFrame, FLAT_TERRAIN, [], new Map()).values()];

    expect(getArrowBox(arrows[0], nazcaFrame).axis.x).toBeGreaterThan(0.9);
  });

  it('keep clear of a label', () => {
    const [firstArrow] = placePlateArrows(nazcaFrame, FLAT_TERRAIN, [], new Map()).values();
    const obstacle = getArrowBox(firstArrow, nazcaFrame);

    const arrows = [...placePlateArrows(nazcaFrame, FLAT_TERRAIN, [obstacle], new Map()).values()];

    expect(arrows.filter(arrow => isOverlapping(getArrowBox(arrow, nazcaFrame), obstacle))).toEqual(
      [],
    );
  });

  it('show the sinking plate moving towards a selected trench', () => {
    const frame = createView(JAPAN_TRENCH.point, 1400);

    const [{ center, axis }, ...others] = getSlipArrows(JAPAN_TRENCH, FLAT_TERRAIN).map(arrow =>
      getArrowBox(arrow, frame),
    );

    expect(others).toEqual([]);
    expect(center.x).toBeGreaterThan(frame.viewport.width / 2);
    expect(axis.x).toBeLessThan(-0.8);
  });
});
