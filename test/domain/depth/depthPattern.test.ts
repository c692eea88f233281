import { getDepthPattern } from '@/domain/depth/depthPattern';
import { buildDepthSection } from '@/domain/depth/depthSection';
import type { QuakeEvent } from '@/domain/quakeEvent';

import { createEventAt, createSlabEvents, TRENCH_CROSSING } from './sectionFixtures';

function getPattern(events: QuakeEvent[], crossing = TRENCH_CROSSING) {
  return getDepthPattern(buildDepthSection(crossing, events));
}

describe('getDepthPattern', () => {
  it('reports a slab when events deepen away from a trench', () => {
    expect(getPattern(createSlabEvents()).kind).toBe('slab');
  });

  it('traces the slab from the trench through the middle of its events', () => {
    const expectedPoints = [125, 250, 400, 550, 650].map(depthKm => ({
      acrossKm: expect.closeTo(-depthKm),
      depthKm,
    }));

    expect(getPattern(createSlabEvents())).toMatchObject({
      trace: [{ acrossKm: 0 }, ...expectedPoints],
    });
  });

  it('does not trace the slab across a gap in depth', () => {
    const events = [...createSlabEvents(), ...createSlabEvents()].filter(
      ({ depthKm }) => depthKm! <= 300 || depthKm! > 450,
    );

    expect(getPattern(events)).toMatchObject({
      trace: [{ acrossKm: 0 }, { depthKm: 125 }, { depthKm: 250 }],
    });
  });

  it('reports no slab at a boundary that is not a trench', () => {
    expect(getPattern(createSlabEvents(), { ...TRENCH_CROSSING, subduction: null }).kind).toBe(
      'mixed',
    );
  });

  it('reports no slab when the deep events lie on the seaward side', () => {
    const events = createSlabEvents().map(event => ({ ...event, longitude: -event.longitude }));

    expect(getPattern(events).kind).toBe('mixed');
  });

  it('reports no slab when the deep events are level', () => {
    const events = createSlabEvents().map(event => ({ ...event, depthKm: 120 }));

    expect(getPattern(events).kind).toBe('mixed');
  });

  it('counts the deep events when they are too few to outline a slab', () => {
    expect(getPattern(createSlabEvents().slice(0, 4))).toEqual({
      kind: 'mixed',
      deepEventCount: 3,
    });
  });

  it('reports events down to 70 km as shallow', () => {
    expect(getPattern([createEventAt(0, 70)])).toEqual({ kind: 'shallow' });
  });
});
