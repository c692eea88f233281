import fc from 'fast-check';

import type { GlobeFrame } from '@/globe/globeLayer';
import { getLabelBox } from '@/globe/map/labels/labelBoxes';
import { LABEL_STYLES } from '@/globe/map/labels/labelStyles';
import { placeLabels } from '@/globe/map/labels/placeLabels';
import { isOverlapping } from '@/globe/map/labels/screenBox';

import { createContent, FLAT_TERRAIN } from '../globeFixtures';
import { createFrame, JAPAN_POSE } from './mapFixtures';

const arbitraryFrame = fc
  .record({
    target: fc.record({
      latitude: fc.integer({ min: -85, max: 85 }),
      longitude: fc.integer({ min: -180, max: 179 }),
    }),
    distanceKm: fc.constantFrom(900, 2500, 6000, 15_000, 42_000),
    tiltDegrees: fc.integer({ min: 0, max: 70 }),
    headingDegrees: fc.integer({ min: -180, max: 179 }),
  })
  .map(pose => createFrame(pose));

function placeAllKinds(
  frame: GlobeFrame,
  overrides: Partial<Parameters<typeof placeLabels>[0]> = {},
) {
  return placeLabels({
    frame,
    content: createContent(),
    terrain: FLAT_TERRAIN,
    styles: LABEL_STYLES,
    obstacles: [],
    currentLabels: [],
    ...overrides,
  }).labels;
}

function getTexts(labels: { text: string }[]) {
  return labels.map(label => label.text);
}

describe('placeLabels', () => {
  it.each([
    ['Japan', 37, 139, 6000, ['Tokyo', 'Japan Trench', 'PACIFIC\nPLATE']],
    ['California', 36, -120, 3000, ['Los Angeles', 'San Andreas Fault', 'Garlock Fault']],
    ['Fiji', -18, -179, 7000, ['Suva', 'Tonga Trench', 'AUSTRALIAN\nPLATE']],
    ['the South Pole', -85, 0, 6000, ['ANTARCTIC\nPLATE']],
    ['the Americas', 5, -85, 42_000, ['NAZCA', 'SOUTH\nAMERICAN', 'PACIFIC']],
  ])('names the features of %s', (_name, latitude, longitude, distanceKm, expected) => {
    const labels = placeAllKinds(createFrame({ target: { latitude, longitude }, distanceKm }));

    expect(getTexts(labels)).toEqual(expect.arrayContaining(expected));
  });

  it('adds each plate’s speed while plate motion is on', () => {
    const frame = createFrame({ target: { latitude: -10, longitude: -85 }, distanceKm: 42_000 });

    const labels = placeAllKinds(frame, { content: createContent({ plateMotionVisible: true }) });

    expect(getTexts(labels)).toContainEqual(expect.stringMatching(/^NAZCA\n[67]\d mm\/yr$/));
  });

  it('says at close range that a fault is somewhere in its band', () => {
    const frame = createFrame({ target: { latitude: 40.7, longitude: 28.5 }, distanceKm: 860 });

    expect(getTexts(placeAllKinds(frame))).toContain(
      'North Anatolian Fault\nsomewhere in this band',
    );
  });

  it('names only major plates on the whole Earth', () => {
    const labels = placeAllKinds(createFrame({ ...JAPAN_POSE, distanceKm: 42_000 }));

    expect(new Set(labels.map(label => label.kind))).toEqual(new Set(['majorPlate']));
  });

  it('never overlaps two labels', () => {
    fc.assert(
      fc.property(arbitraryFrame, frame => {
        const boxes = placeAllKinds(frame).map(label => getLabelBox(label, frame));

        expect(
          boxes.filter(box => boxes.some(other => other !== box && isOverlapping(box, other))),
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('never places a label past the horizon', () => {
    fc.assert(
      fc.property(arbitraryFrame, frame => {
        const hiddenLabels = placeAllKinds(frame).filter(
          label => label.position.dot(frame.camera.position) < 1,
        );

        expect(hiddenLabels).toEqual([]);
      }),
      { seed: 2 },
    );
  });

  it('keeps clear of an obstacle', () => {
    const frame = createFrame(JAPAN_POSE);
    const tokyo = placeAllKinds(frame).find(label => label.text === 'Tokyo')!;

    expect(
      getTexts(placeAllKinds(frame, { obstacles: [getLabelBox(tokyo, frame)] })),
    ).not.toContain('Tokyo');
  });

  it('keeps clear of a panel', () => {
    const frame = createFrame(JAPAN_POSE, { top: 0, right: 0, bottom: 400, left: 0 });

    const heights = placeAllKinds(frame).map(label => getLabelBox(label, frame).center.y);

    expect(Math.min(...heights)).toBeGreaterThan(400);
  });

  it('leaves a plate name where it is when a better anchor becomes free', () => {
    const frame = createFrame(JAPAN_POSE);
    const findPacific = (overrides = {}) =>
      placeAllKinds(frame, overrides).find(label => label.text === 'PACIFIC\nPLATE')!;
    const secondChoice = findPacific({ obstacles: [getLabelBox(findPacific(), frame)] });

    expect(findPacific({ currentLabels: [secondChoice] })).toBe(secondChoice);
  });
});
