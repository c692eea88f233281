import { SLAB_IDS } from '@/domain/depth/SlabGrid';

import { PLACES, SLAB_GRIDS } from './sectionFixtures';

function getDepthKm(id: string, latitude: number, longitude: number) {
  return SLAB_GRIDS.find(grid => grid.id === id)!.getDepthKm({ latitude, longitude });
}

it('has a grid for each slab id', () => {
  expect(SLAB_GRIDS.map(grid => grid.id).sort()).toEqual(SLAB_IDS);
});

it.each([
  ['cas', 47.6, -122.3, 52],
  ['alu', 61.2, -149.9, 31],
  ['ker', -22, -179.5, 515],
  ['ker', -25, 179.5, 477],
  ['hel', 38, 23.7, 141],
])('gives slab %s at %d, %d Slab2’s depth of %d km', (id, latitude, longitude, expectedKm) => {
  expect(getDepthKm(id, latitude, longitude)).toBeCloseTo(expectedKm);
});

it('interpolates between cells', () => {
  const expectedKm = (getDepthKm('ker', -22, -177)! + getDepthKm('ker', -22, -177.1)!) / 2;

  expect(getDepthKm('ker', -22, -177.05)).toBeCloseTo(expectedKm);
});

it('has no depth away from every slab', () => {
  expect(SLAB_GRIDS.filter(grid => grid.getDepthKm(PLACES.Hawaii) !== null)).toEqual([]);
});
