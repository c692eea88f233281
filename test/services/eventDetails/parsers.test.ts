import { wrapLongitude } from '@/domain/geodesy';
import { sampleIntensityGrid } from '@/domain/impact/intensityGrid';
import { getFaultingStyle } from '@/domain/impact/mechanism';
import { MAX_FILE_BYTES, parseProductIndex } from '@/services/eventDetails/parseProductIndex';
import { FILE_PARSERS } from '@/services/eventDetails/productParsers';

import { formatGridFile } from '../../../dev/agency/details/productFiles';

const BASE_URL = 'https://earthquake.usgs.gov/';
const FILE_URL = `${BASE_URL}pdl/products/urn:usgs-product:us:oaf:1/contents/forecast.json`;
const THRUST = {
  'nodal-plane-1-strike': '193',
  'nodal-plane-1-dip': '20',
  'nodal-plane-1-slip': '90',
};

function parseProducts(products) {
  return parseProductIndex({ properties: { products } }, BASE_URL);
}

function createForecastProduct(content = {}) {
  return {
    status: 'UPDATE',
    contents: { 'forecast.json': { url: FILE_URL, length: 100, ...content } },
  };
}

describe('parseProductIndex', () => {
  it('takes the file of the first product', () => {
    const oaf = [createForecastProduct(), createForecastProduct({ url: `${BASE_URL}older` })];

    expect(parseProducts({ oaf }).fileUrls.forecast).toBe(FILE_URL);
  });

  it.each([
    ['on another host', { url: 'https://other.invalid/forecast.json' }],
    [
      'on a host that only starts like that of USGS',
      { url: 'https://earthquake.usgs.gov.invalid/a' },
    ],
    ['on plain HTTP', { url: 'http://earthquake.usgs.gov/a' }],
    ['above the base URL', { url: `${BASE_URL}.%2E/a` }],
    ['that is too large', { length: MAX_FILE_BYTES + 1 }],
  ])('omits a file %s', (_case, content) => {
    expect(parseProducts({ oaf: [createForecastProduct(content)] }).fileUrls.forecast).toBeNull();
  });

  it.each([
    ['deleted', [{ ...createForecastProduct(), status: 'DELETE' }]],
    ['without contents', [{ contents: [] }]],
    ['an empty list', []],
    ['malformed', 'text'],
  ])('omits only a product that is %s', (_case, oaf) => {
    const losspager = [{ status: 'CONFIRMED', properties: { alertlevel: 'red' } }];

    expect(parseProducts({ oaf, losspager })).toMatchObject({
      impactLevel: 'red',
      fileUrls: { forecast: null },
    });
  });

  it('falls back to the focal mechanism when the tensor is not a number', () => {
    const { mechanism } = parseProducts({
      'moment-tensor': [{ properties: { 'tensor-mrr': 'nan', 'nodal-plane-1-strike': 'None' } }],
      'focal-mechanism': [{ properties: THRUST }],
    });

    expect(getFaultingStyle(mechanism)).toBe('reverse');
  });

  it('rejects a response that is not an event', () => {
    expect(() => parseProductIndex({ message: 'Sign in' }, BASE_URL)).toThrow();
  });
});

describe('a grid', () => {
  /** Intensity 4 at 179° E, 20° S, rising by 1 a degree eastward and by 2 a degree northward. */
  function createGridJson(west = 179, east = 182) {
    const bounds = { west: 179, east: 182, south: -20, north: -19, columnCount: 4, rowCount: 3 };
    const json = JSON.parse(
      formatGridFile(
        bounds,
        point => 4 + wrapLongitude(point.longitude - 179) + 2 * (point.latitude + 20),
      ),
    );
    Object.assign(json.domain.axes.x, { start: west, stop: east });
    return json;
  }

  it.each([
    [179, 182],
    [-181, -178],
    [179, -178],
    [-181, 182],
  ])('from %d to %d is sampled on both sides of 180°', (west, east) => {
    const grid = FILE_PARSERS.grid(createGridJson(west, east));

    const intensities = [178.9, 179.5, -178.5, -177.9, 0].map(longitude =>
      sampleIntensityGrid(grid, { latitude: -20, longitude }),
    );

    expect(intensities).toEqual([null, expect.closeTo(4.5), expect.closeTo(6.5), null, null]);
  });

  it('has its rows from south to north', () => {
    const grid = FILE_PARSERS.grid(createGridJson());

    expect(sampleIntensityGrid(grid, { latitude: -19.25, longitude: 180 })).toBeCloseTo(6.5);
  });

  it.each([null, '5', 99])('is rejected for the value %j', value => {
    const json = createGridJson();
    json.ranges.MMI.values[3] = value;

    expect(() => FILE_PARSERS.grid(json)).toThrow('values[3] must be in [0, 12]');
  });

  it('is rejected when its axes do not match its values', () => {
    const json = createGridJson();
    json.domain.axes.x.num = 1e9;

    expect(() => FILE_PARSERS.grid(json)).toThrow('values must have');
  });
});

describe('a rupture', () => {
  const parseGeometry = geometry => FILE_PARSERS.rupture({ features: [{ geometry }] });

  it('has no outline for a point', () => {
    expect(parseGeometry({ type: 'Point', coordinates: [1, 2, 3] })).toEqual([]);
  });

  it('has a fault plane for each ring of a polygon', () => {
    expect(
      parseGeometry({ type: 'MultiPolygon', coordinates: [[[[179, 1, 5]], [[181, 2, 9]]]] }),
    ).toEqual([
      [{ longitude: 179, latitude: 1, depthKm: 5 }],
      [{ longitude: -179, latitude: 2, depthKm: 9 }],
    ]);
  });

  it('is rejected when a corner is on another continent', () => {
    const coordinates = [[[[142, 38, 5]], [[0, 0, 0]]]];

    expect(() => parseGeometry({ type: 'MultiPolygon', coordinates })).toThrow(RangeError);
  });
});

it('drops the withheld probabilities of a forecast', () => {
  const bins = [
    { magnitude: 3, probability: -1 },
    { magnitude: 4, probability: 0.4 },
  ];

  const { windows } = FILE_PARSERS.forecast({
    forecast: [{ label: '1 Day', timeStart: 0, timeEnd: 1, bins }],
  });

  expect(windows[0].bins).toEqual([bins[1]]);
});
