import { buildDepthSection } from '@/domain/depth/depthSection';
import { getSliceOffset } from '@/domain/depth/depthSlice';
import type { QuakeEvent } from '@/domain/quakeEvent';

import { createEventAt, createSlabEvents, TRENCH_CROSSING } from './sectionFixtures';

function getSectionEvents(events: QuakeEvent[]) {
  return buildDepthSection(TRENCH_CROSSING, events).hypocenters.map(({ event }) => event);
}

describe('buildDepthSection', () => {
  it('holds every event of the slab', () => {
    const events = createSlabEvents();

    expect(getSectionEvents(events)).toEqual(events);
  });

  it('moves the slice towards the slab', () => {
    const { slice } = buildDepthSection(TRENCH_CROSSING, createSlabEvents());

    expect(slice.center.longitude).toBeLessThan(-2);
  });

  it('keeps the boundary inside the slice', () => {
    const { slice } = buildDepthSection(TRENCH_CROSSING, createSlabEvents());

    expect(getSliceOffset(slice, TRENCH_CROSSING.point).acrossKm).toBeLessThan(slice.widthKm / 2);
  });

  it.each([
    [-1.2, 100],
    [100, 100],
    [671, 700],
  ])('fits a depth of %d km in a slice %d km deep', (depthKm, expectedKm) => {
    expect(buildDepthSection(TRENCH_CROSSING, [createEventAt(0, depthKm)]).slice.maxDepthKm).toBe(
      expectedKm,
    );
  });

  it('leaves out an event of unknown depth', () => {
    expect(getSectionEvents([createEventAt(0, null)])).toEqual([]);
  });

  it('leaves out an event more than 220 km along the boundary', () => {
    const insideEvent = createEventAt(0, 10, 219);

    expect(getSectionEvents([insideEvent, createEventAt(0, 10, 221)])).toEqual([insideEvent]);
  });

  it('leaves out a separate slab beyond a wide gap', () => {
    const events = createSlabEvents();

    expect(getSectionEvents([...events, createEventAt(-1200, 200)])).toEqual(events);
  });

  it('centres an empty slice on the boundary', () => {
    expect(buildDepthSection(TRENCH_CROSSING, []).slice.center.longitude).toBeCloseTo(0);
  });
});
