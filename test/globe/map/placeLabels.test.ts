import fc from 'fast-check';

import type { Coordinates } from '@/domain/geodesy';
import type { GlobeFrame } from '@/globe/globeLayer';
import type { GlobeContent } from '@/globe/globeView.types';
import type { LabelLayout } from '@/globe/map/labels/LabelLayout';
import {
  getControlBoxes,
  getLabelBox,
  getMarkerBoxes,
  getSolidBoxes,
} from '@/globe/map/labels/obstacles';
import { placeLabels, type PlacementRequest } from '@/globe/map/labels/placeLabels';
import { isOverlapping } from '@/globe/map/labels/screenBox';
import { findViewCells } from '@/globe/map/labels/viewCells';
import { DOT_SYMBOL } from '@/globe/text/glyphPage';
import { runToCompletion } from '@/scheduling/steps';

import { loadGazetteer } from '../../../dev/gazetteerFiles';
import { createEvent } from '../../support/factories';
import { createContent, createLiveScene, FLAT_TERRAIN } from '../globeFixtures';
import { createHomeFrame, createPlacementRequest } from './labelFixtures';
import { createFrame, JAPAN_POSE } from './mapFixtures';

const ISTANBUL = { latitude: 41.014, longitude: 28.95 };
const LOS_ANGELES = { latitude: 34.052, longitude: -118.244 };
const TOKYO = { latitude: 35.69, longitude: 139.69 };
const ATHENS = { latitude: 37.98, longitude: 23.73 };
const KAHRAMANMARAS = { latitude: 37.585, longitude: 36.926 };
const BURSA = { latitude: 40.196, longitude: 29.06 };
const MARMARA = { latitude: 40.83, longitude: 28.2 };
const BAY_AREA = { latitude: 37.75, longitude: -122.27 };

function createLayout(request: PlacementRequest) {
  return runToCompletion(placeLabels(request));
}

function createRequest(frame: GlobeFrame, overrides: Partial<GlobeContent> = {}) {
  return createPlacementRequest(
    frame,
    createContent({ gazetteer: loadGazetteer(overrides.language), ...overrides }),
  );
}

function layOutView(target: Coordinates, viewWidthKm: number, content: Partial<GlobeContent> = {}) {
  return createLayout(createRequest(createHomeFrame(target, viewWidthKm), content));
}

function getNameLabels({ labels }: LabelLayout) {
  return labels.filter(label => label.text !== DOT_SYMBOL.character);
}

function getNames(layout: LabelLayout) {
  return getNameLabels(layout).map(label => label.text.replaceAll('\n', ' '));
}

function findLabel({ labels }: LabelLayout, text: string) {
  return labels.find(label => label.text === text)!;
}

/** A square of 121 markers, 0.01° apart. */
function createSwarm({ latitude, longitude }: Coordinates) {
  return Array.from({ length: 121 }, (_, index) =>
    createEvent({
      magnitude: 4,
      latitude: latitude + ((index % 11) - 5) / 100,
      longitude: longitude + (Math.floor(index / 11) - 5) / 100,
    }),
  );
}

describe('towns', () => {
  it.each([
    ['Oakland', BAY_AREA],
    ['Kawasaki', { latitude: 35.55, longitude: 139.8 }],
    ['San Jose', { latitude: 37.4, longitude: -121.95 }],
    ['Kahramanmaraş', { latitude: 37.5, longitude: 36.95 }],
  ])('names %s at full zoom', (name, target) => {
    expect(getNames(layOutView(target, 60))).toContain(name);
  });

  it.each([
    ['Istanbul', ISTANBUL],
    ['Los Angeles', LOS_ANGELES],
  ])('names %s under the user’s dot at each zoom', (name, userPosition) => {
    const viewWidthsKm = [60, 250, 600, 1500, 4000];

    expect(
      viewWidthsKm.filter(widthKm =>
        getNames(layOutView(userPosition, widthKm, { userPosition })).includes(name),
      ),
    ).toEqual(viewWidthsKm);
  });

  it('names the selected event’s town beside a far larger one', () => {
    const layout = layOutView(MARMARA, 1500, { selectedEvent: createEvent(MARMARA) });

    expect(getNames(layout)).toEqual(expect.arrayContaining(['Silivri', 'Istanbul']));
  });

  it('sets the featured event’s village at the medium size at close range', () => {
    const featuredEvent = createEvent({ latitude: 42.63, longitude: 13.29 });

    expect(
      findLabel(layOutView(featuredEvent, 250, { featuredEvent }), 'Amatrice').sizePoints,
    ).toBe(12);
  });

  it('names a city in the middle of a swarm', () => {
    const scene = createLiveScene(createSwarm(KAHRAMANMARAS));

    expect(getNames(layOutView(KAHRAMANMARAS, 60, { scene }))).toContain('Kahramanmaraş');
  });

  it('names about 20 towns on Home', () => {
    const keys = [...layOutView(MARMARA, 250).variantsByKey.keys()];

    expect(Math.abs(keys.filter(key => key.startsWith('town')).length - 20)).toBeLessThan(5);
  });

  it('moves a name from the right to the left of its town for a marker', () => {
    const scene = createLiveScene([createEvent({ ...BURSA, longitude: BURSA.longitude + 0.2 })]);

    expect(findLabel(layOutView(BURSA, 250), 'Bursa').offsetPoints![0]).toBeGreaterThan(0);
    expect(findLabel(layOutView(BURSA, 250, { scene }), 'Bursa').offsetPoints![0]).toBeLessThan(0);
  });

  it('draws no dot for a main town whose name has no space', () => {
    const controlRects = {
      left: { x: 0, y: 0, width: 188, height: 844 },
      right: { x: 202, y: 0, width: 188, height: 844 },
    };

    expect(layOutView(BURSA, 250, { controlRects }).labels).toEqual([]);
  });

  it('names the user’s town between a pin’s name and the edge of the view', () => {
    const pin = { id: 'a', name: 'Tekirdağ', latitude: 40.978, longitude: 27.511 };
    const userPosition = { latitude: 41.02, longitude: 28.58 };
    const featuredEvent = createEvent({ latitude: 40.85, longitude: 28.44, magnitude: 4.3 });

    expect(getNames(layOutView(pin, 230, { pins: [pin], userPosition, featuredEvent }))).toContain(
      'Büyükçekmece',
    );
  });

  it('draws a leader line to a name that had to move away', () => {
    const { labels } = layOutView(BURSA, 250, {
      selectedEvent: createEvent({ ...BURSA, magnitude: 7 }),
    });

    const { position } = labels.find(label => label.text === 'Bursa')!;
    expect(labels.filter(label => label.linePoints && label.position === position)).toHaveLength(1);
  });
});

describe('pins', () => {
  it('names a saved town once', () => {
    const names = getNames(
      layOutView(MARMARA, 250, { pins: [{ ...ISTANBUL, id: 'a', name: 'Istanbul' }] }),
    );

    expect(names.filter(name => name === 'Istanbul')).toHaveLength(1);
  });

  it('names a pin on the whole Earth', () => {
    expect(
      getNames(layOutView(ISTANBUL, 12_000, { pins: [{ ...ISTANBUL, id: 'a', name: 'Home' }] })),
    ).toContain('Home');
  });

  it.each(['بيتي', 'Home 🏠'])('replaces the name %s with the nearest town’s', name => {
    const layout = layOutView(BURSA, 12_000, {
      platesVisible: false,
      pins: [{ ...BURSA, id: 'a', name }],
    });

    expect(getNames(layout)).toEqual(['Bursa']);
  });

  it('leaves a pin at sea unnamed when its name cannot be drawn', () => {
    const pin = { latitude: 0, longitude: -140, id: 'a', name: '🐋' };

    expect(getNames(layOutView(pin, 12_000, { platesVisible: false, pins: [pin] }))).toEqual([]);
  });
});

describe('countries and seas', () => {
  it.each([
    ['en', MARMARA, 600, ['TÜRKIYE', 'BULGARIA', 'Black Sea']],
    ['en', MARMARA, 80, ['Sea of Marmara']],
    ['en', BAY_AREA, 60, ['San Francisco Bay']],
    ['tr', MARMARA, 600, ['TÜRKİYE', 'BULGARİSTAN', 'Karadeniz', 'İstanbul']],
    ['el', ATHENS, 600, ['ΕΛΛΑΔΑ', 'Αθήνα']],
    ['ja', TOKYO, 600, ['日本', '東京']],
  ])('names them in %s near %j at %d km', (language, target, viewWidthKm, expected) => {
    expect(getNames(layOutView(target, viewWidthKm, { language }))).toEqual(
      expect.arrayContaining(expected),
    );
  });
});

describe('plates and boundaries', () => {
  function getFrameNames(frame: GlobeFrame, content: Partial<GlobeContent> = {}) {
    return getNames(createLayout(createRequest(frame, content)));
  }

  it.each([
    ['Japan', 37, 139, 6000, ['Tokyo', 'Japan Trench', 'PACIFIC PLATE']],
    [
      'California',
      36,
      -120,
      3000,
      ['Los Angeles', 'San Francisco', 'San Andreas Fault', 'Garlock Fault'],
    ],
    ['Fiji', -18, -179, 7000, ['Suva', 'Tonga Trench', 'AUSTRALIAN PLATE']],
    ['the South Pole', -85, 0, 6000, ['ANTARCTIC PLATE']],
    ['the Americas', 5, -85, 42_000, ['NAZCA', 'SOUTH AMERICAN', 'PACIFIC']],
  ])('names the features of %s', (_name, latitude, longitude, distanceKm, expected) => {
    expect(getFrameNames(createFrame({ target: { latitude, longitude }, distanceKm }))).toEqual(
      expect.arrayContaining(expected),
    );
  });

  it('adds each plate’s speed while plate motion is on', () => {
    const frame = createFrame({ target: { latitude: -10, longitude: -85 }, distanceKm: 42_000 });

    expect(getFrameNames(frame, { plateMotionVisible: true })).toContainEqual(
      expect.stringMatching(/^NAZCA [67]\d mm\/yr$/),
    );
  });

  it.each([250, 60])('says at %d km that a fault is somewhere in its band', viewWidthKm => {
    expect(getNames(layOutView({ latitude: 40.65, longitude: 28.5 }, viewWidthKm))).toContain(
      'North Anatolian Fault somewhere in this band',
    );
  });

  it('names only major plates on the whole Earth', () => {
    const layout = createLayout(createRequest(createFrame({ ...JAPAN_POSE, distanceKm: 42_000 })));

    expect(new Set([...layout.variantsByKey.keys()].map(key => key.split(' ')[0]))).toEqual(
      new Set(['majorPlate']),
    );
  });
});

describe('any view', () => {
  const request = createRequest(createHomeFrame(MARMARA, 250), {
    scene: createLiveScene([createEvent({ latitude: 40.4, longitude: 27.9 })]),
    userPosition: ISTANBUL,
    selectedEvent: createEvent(MARMARA),
    distanceLabel: '66 km',
    pins: [{ ...BURSA, id: 'a', name: 'Home' }],
    radiusCircle: { center: BURSA, radiusKm: 100, label: '100 km' },
    controlRects: { zoom: { x: 326, y: 110, width: 48, height: 96 } },
  });
  const arbitraryTarget = fc.oneof(
    fc.record({
      latitude: fc.integer({ min: -85, max: 85 }),
      longitude: fc.integer({ min: -180, max: 179 }),
    }),
    fc.constantFrom(MARMARA, ISTANBUL, BURSA),
  );
  const arbitraryLayout = fc
    .tuple(
      arbitraryTarget,
      fc.constantFrom(60, 250, 600, 1700, 4000, 12_000),
      fc.integer({ min: 0, max: 70 }),
    )
    .map(view => createHomeFrame(...view))
    .map(frame => createLayout({ ...request, frame, cells: findViewCells(frame) }));

  it('has no name that overlaps another, a marker, a pin, the user’s dot or a control', () => {
    fc.assert(
      fc.property(arbitraryLayout, layout => {
        const { frame, font } = layout;
        const boxes = getNameLabels(layout).map(label => getLabelBox(label, frame, font));
        const others = [
          ...boxes,
          ...getSolidBoxes(request.content, frame, FLAT_TERRAIN, font),
          ...getControlBoxes(request.content, frame),
          ...getMarkerBoxes(request.markers!, frame, findViewCells(frame)),
        ];

        expect(
          boxes.filter(box => others.some(other => other !== box && isOverlapping(box, other))),
        ).toEqual([]);
      }),
      { seed: 1, endOnFailure: true },
    );
  });

  it('has no label past the horizon', () => {
    fc.assert(
      fc.property(arbitraryLayout, ({ labels, frame }) => {
        expect(labels.every(label => label.position.dot(frame.camera.position) >= 1)).toBe(true);
      }),
      { seed: 2, endOnFailure: true },
    );
  });
});

describe('during a drag', () => {
  it('moves no town’s name to another side', () => {
    const request = createRequest(createHomeFrame(MARMARA, 250));
    const previousVariants = createLayout(request).variantsByKey;
    const frame = {
      ...createHomeFrame({ latitude: 40.9, longitude: 28.4 }, 250),
      isCameraMoving: true,
    };

    const { variantsByKey } = createLayout({
      ...request,
      frame,
      cells: findViewCells(frame),
      previousVariants,
    });

    const keptKeys = [...variantsByKey.keys()].filter(
      key => key.startsWith('town') && previousVariants.has(key),
    );
    expect(keptKeys.length).toBeGreaterThan(14);
    expect(keptKeys.filter(key => variantsByKey.get(key) !== previousVariants.get(key))).toEqual(
      [],
    );
  });
});
