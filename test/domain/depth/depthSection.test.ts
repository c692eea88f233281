import fc from 'fast-check';

import { findSliceEvents } from '@/domain/depth/depthSection';
import { getSliceCoordinates, isInsideSlice } from '@/domain/depth/depthSlice';
import { isDippingRight } from '@/domain/depth/slabProfile';
import { findSliceTowns } from '@/domain/depth/sliceTowns';
import { getCompassPoint } from '@/domain/geodesy';
import { runToCompletion } from '@/scheduling/steps';

import { loadGazetteer } from '../../../dev/gazetteerFiles';
import { buildSection, createEventAt, PLACES, SLAB_GRIDS, SLICE } from './sectionFixtures';

describe('buildDepthSection', () => {
  it.each(Object.entries(PLACES))('has %s inside its slice', (_, target) => {
    expect(isInsideSlice(target, buildSection(target).slice)).toBe(true);
  });

  it('has any target inside its slice', () => {
    const anyTarget = fc.record({
      latitude: fc.integer({ min: -89, max: 89 }),
      longitude: fc.integer({ min: -180, max: 179 }),
    });

    fc.assert(
      fc.property(anyTarget, target => {
        expect(isInsideSlice(target, buildSection(target).slice)).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['Seattle', ['cas']],
    ['Anchorage', ['alu']],
    ['Athens', ['hel']],
    ['Tokyo', ['kur', 'ryu']],
    ['Mindanao', ['hal', 'phi', 'cot']],
    ['San Francisco', []],
  ] as const)('finds the slabs beneath %s: %j', (name, expectedIds) => {
    expect(buildSection(PLACES[name]).slabs.map(slab => slab.id)).toEqual(expectedIds);
  });

  it('gives each of Mindanao’s slabs the depths of its own grid', () => {
    const { slice, slabs } = buildSection(PLACES.Mindanao);

    for (const { id, profile } of slabs) {
      const grid = SLAB_GRIDS.find(candidate => candidate.id === id)!;
      expect(profile.map(point => point.depthKm)).toEqual(
        profile.map(point => grid.getDepthKm(getSliceCoordinates(slice, point))),
      );
    }
  });

  it.each([
    ['Seattle', 'cascadiaSubductionZone'],
    ['Anchorage', 'aleutianTrench'],
    ['Mindanao', 'philippineTrench'],
    ['Athens', 'hellenicSubductionZone'],
    ['Tokyo', 'japanTrench'],
    ['San Francisco', 'sanAndreasFault'],
    ['Istanbul', 'northAnatolianFault'],
    ['Hawaii', undefined],
  ] as const)('finds the boundary at %s: %s', (name, expectedId) => {
    expect(buildSection(PLACES[name]).boundary?.id).toBe(expectedId);
  });

  it('has west on the left, so Cascadia dips to the right', () => {
    expect(isDippingRight(buildSection(PLACES.Seattle).slabs[0].profile)).toBe(true);
  });

  it('looks north-west along the San Andreas Fault', () => {
    const { slice } = buildSection({ latitude: 36, longitude: -120.5 });

    expect(getCompassPoint(slice.strikeDegrees)).toBe('NW');
  });
});

describe('findSliceEvents', () => {
  it.each([
    ['of unknown depth', createEventAt(0, 0, null)],
    ['beyond its thickness', createEventAt(0, 221, 10)],
    ['beyond its width', createEventAt(-451, 0, 10)],
  ])('leaves an event %s out of a slice', (_, event) => {
    const insideEvent = createEventAt(-449, 219, 10);

    expect(runToCompletion(findSliceEvents([insideEvent, event], SLICE))).toEqual([insideEvent]);
  });
});

describe('findSliceTowns', () => {
  it('starts with the town at the target', () => {
    expect(findSliceTowns(buildSection(PLACES.Seattle), loadGazetteer())[0].name).toBe('Seattle');
  });

  it('finds several towns, all inside the slice', () => {
    const section = buildSection(PLACES.Tokyo);

    const towns = findSliceTowns(section, loadGazetteer());

    expect(towns.length).toBeGreaterThan(2);
    expect(towns.filter(town => !isInsideSlice(town, section.slice))).toEqual([]);
  });
});
