import {
  findNearestBoundary,
  loadBoundaryLines,
  loadPlateBoundaries,
} from '@/data/plateBoundaries';
import { getDistanceKm } from '@/domain/geodesy';
import { parsePlatePairId, toCoordinates } from '@/domain/tectonics/boundaryLines';
import { MAX_SEGMENT_KM } from '@/domain/tectonics/boundaryPoint';
import { tectonics } from '@/i18n/en/tectonics';

const boundaries = loadPlateBoundaries();

function findBoundaryNear(latitude: number, longitude: number) {
  return findNearestBoundary({ latitude, longitude });
}

describe('bundled plate boundaries', () => {
  it('acceptance check 11: no segment crosses the 180° meridian', () => {
    const longitudeSteps = boundaries.flatMap(({ coordinates }) =>
      coordinates.slice(1).map(([longitude], index) => Math.abs(longitude - coordinates[index][0])),
    );

    expect(Math.max(...longitudeSteps)).toBeLessThan(20);
  });

  it('continues every line that ends at 180° E from 180° W', () => {
    const positions = boundaries.flatMap(boundary => boundary.coordinates);
    const getLatitudesAt = (meridian: number) =>
      new Set(
        positions.filter(([longitude]) => longitude === meridian).map(([, latitude]) => latitude),
      );

    expect(getLatitudesAt(180).size).toBeGreaterThan(0);
    expect(getLatitudesAt(180)).toEqual(getLatitudesAt(-180));
  });

  it.each([
    ['sanAndreasFault', 'transform', 35.9, -120.4],
    ['northAnatolianFault', 'transform', 41, 34],
    ['japanTrench', 'convergent', 38, 144],
    ['redSeaRift', 'divergent', 20, 38.5],
  ])('has the %s, %s, at %d, %d', (id, type, latitude, longitude) => {
    expect(findBoundaryNear(latitude, longitude)).toMatchObject({ id, type });
  });

  it.each([
    'sanAndreasFault',
    'northAnatolianFault',
    'eastAnatolianFault',
    'deadSeaTransform',
    'alpineFault',
    'haywardFault',
  ])('has %s as a transform along its whole length', id => {
    const types = loadBoundaryLines()
      .filter(line => line.id === id)
      .map(line => line.type);

    expect(new Set(types)).toEqual(new Set(['transform']));
  });

  it('shows the short transforms of the South Atlantic’s ridge as divergent on the whole globe', () => {
    const transforms = boundaries.filter(
      ({ id, type, coordinates: [[, latitude]] }) =>
        id === 'midAtlanticRidge' && type === 'transform' && latitude < -15 && latitude > -30,
    );

    expect(new Set(transforms.map(line => line.dominantType))).toEqual(new Set(['divergent']));
  });

  it('has no segment longer than the nearest-point search assumes', () => {
    const lengthsKm = loadBoundaryLines().flatMap(({ coordinates }) =>
      coordinates
        .slice(1)
        .map((end, index) => getDistanceKm(toCoordinates(coordinates[index]), toCoordinates(end))),
    );

    expect(Math.max(...lengthsKm)).toBeLessThan(MAX_SEGMENT_KM);
  });

  it('has the ids that the strings name', () => {
    const namedIds = loadBoundaryLines()
      .map(line => line.id)
      .filter(id => !parsePlatePairId(id));
    const plateIds = new Set(boundaries.flatMap(line => [line.leftPlateId, line.rightPlateId]));

    expect(new Set(namedIds)).toEqual(new Set(Object.keys(tectonics.boundaries)));
    expect(plateIds).toEqual(new Set(Object.keys(tectonics.plates)));
    expect(plateIds).toEqual(new Set(Object.keys(tectonics.shortPlates)));
  });

  it('does not extend the Peru–Chile Trench to the same plate pair in the Atlantic', () => {
    expect(findBoundaryNear(-60.4, -25).id).toBe('americanAntarcticRidge');
  });

  it.each([
    ['PA', 38, 144],
    ['PA', -20, -173],
    ['NZ', -30, -72.5],
    ['AU', -10.3, 110],
  ])('has plate %s sinking at %d, %d', (plateId, latitude, longitude) => {
    const { subductingSide, leftPlateId, rightPlateId } = findBoundaryNear(
      latitude,
      longitude,
    ).plates!;

    expect({ left: leftPlateId, right: rightPlateId }[subductingSide!]).toBe(plateId);
  });
});
