import fc from 'fast-check';

import { runToCompletion } from '@/scheduling/steps';
import { parseResponse } from '@/services/agencies/parseResponse';
import { decodeReports, encodeReports } from '@/storage/reportRows';

import { formatResponseBody } from '../../../dev/agency/agencyFeatures';
import { createReport } from '../../support/factories';

function createUsgsFeature(properties = {}, coordinates = [140, 36, 35.2]) {
  return {
    id: 'us7000abcd',
    properties: {
      mag: 4.6,
      magType: 'mb',
      place: '45 km SE of Honshu, Japan',
      time: 1717000000000,
      updated: 1717000300000,
      url: 'https://earthquake.usgs.gov/earthquakes/eventpage/us7000abcd',
      ...properties,
    },
    geometry: { coordinates },
  };
}

function createEmscFeature(properties = {}) {
  return {
    id: '20260301_0000042',
    geometry: { type: 'Point', coordinates: [28.2, 40.85, -13.1] },
    properties: {
      lastupdate: '2026-03-01T10:05:46.752028Z',
      time: '2026-03-01T10:00:00.0Z',
      flynn_region: 'WESTERN TURKEY',
      lat: 40.85,
      lon: 28.2,
      depth: 13.1,
      evtype: 'ke',
      mag: 5.2,
      magtype: 'mw',
      unid: '20260301_0000042',
      ...properties,
    },
  };
}

function parseFeatures(source, features) {
  return runToCompletion(parseResponse(source, JSON.stringify({ features })));
}

function parseUsgsReport(properties, coordinates) {
  return parseFeatures('US', [createUsgsFeature(properties, coordinates)]).reports[0];
}

function parseEmscReport(properties) {
  return parseFeatures('EU', [createEmscFeature(properties)]).reports[0];
}

describe('USGS', () => {
  it('maps a feature to a report', () => {
    expect(parseUsgsReport()).toEqual(
      createReport({ id: 'us:us7000abcd', timeUtc: 1717000000000, updatedUtc: 1717000300000 }),
    );
  });

  it('skips a null magnitude, and keeps a null place, a null depth and a negative depth', () => {
    const { reports } = parseFeatures('US', [
      createUsgsFeature(),
      createUsgsFeature({ mag: null }),
      createUsgsFeature({ place: null }),
      createUsgsFeature({}, [140, 36, null]),
      createUsgsFeature({}, [140, 36, -1.2]),
    ]);

    expect(reports).toMatchObject([
      { depthKm: 35.2 },
      { place: null },
      { depthKm: null },
      { depthKm: -1.2 },
    ]);
  });

  it.each([
    [{ mag: 4.96 }, { magnitude: 5 }],
    [{ ids: ',ci37603458,us7000abcd,' }, { aliasIds: ['us:ci37603458'] }],
    [{ updated: null }, { updatedUtc: 1717000000000 }],
    [{ place: ' ' }, { place: null }],
    [{ type: 'quarry blast' }, { kind: 'explosion' }],
    [{ type: 'mining explosion' }, { kind: 'explosion' }],
    [{ type: 'landslide' }, { kind: 'landslide' }],
    [{ type: 'ice quake' }, { kind: 'iceQuake' }],
    [{ type: 'volcanic eruption' }, { kind: 'eruption' }],
    [{ type: 'volcanic explosion' }, { kind: 'eruption' }],
    [{ type: 'mine collapse' }, { kind: 'other' }],
    [{ types: ',dyfi,origin,shakemap,' }, { productTypes: ['dyfi', 'origin', 'shakemap'] }],
    [{ magType: 'm'.repeat(21) }, { magType: null }],
    [
      { felt: 12, cdi: 4.1 },
      { feltReportCount: 12, reportedIntensity: 4.1 },
    ],
    [
      { mmi: 6.3, alert: 'yellow' },
      { modeledIntensity: 6.3, impactLevel: 'yellow' },
    ],
    [
      { mmi: 0, alert: 'pending' },
      { modeledIntensity: 0, impactLevel: null },
    ],
    [{ status: 'REVIEWED' }, { reviewStatus: 'reviewed' }],
    [{ url: 'http://earthquake.usgs.gov/' }, { url: null }],
    [{ url: 'tel:112' }, { url: null }],
  ])('reads %j as %j', (properties, expected) => {
    expect(parseUsgsReport(properties)).toMatchObject(expected);
  });

  it.each([
    ['no time', createUsgsFeature({ time: null })],
    ['a textual magnitude', createUsgsFeature({ mag: '4.6' })],
    ['a latitude beyond the pole', createUsgsFeature({}, [140, 91, 10])],
    ['no geometry', { ...createUsgsFeature(), geometry: null }],
    ['no properties', { id: 'us7000abcd' }],
  ])('skips a record with %s and keeps its id', (_name, feature) => {
    expect(parseFeatures('US', [feature])).toMatchObject({
      reports: [],
      skippedIds: ['us:us7000abcd'],
    });
  });

  it('treats a record that is marked as deleted as absent', () => {
    const response = parseFeatures('US', [createUsgsFeature({ status: 'deleted', mag: null })]);

    expect(response).toMatchObject({ reports: [], skippedIds: [] });
  });
});

describe('EMSC', () => {
  it('maps a feature to a report, with the depth positive down', () => {
    expect(parseEmscReport()).toEqual(
      createReport({
        id: 'eu:20260301_0000042',
        source: 'EU',
        magnitude: 5.2,
        magType: 'mw',
        place: 'Western Turkey',
        latitude: 40.85,
        longitude: 28.2,
        depthKm: 13.1,
        timeUtc: Date.UTC(2026, 2, 1, 10),
        updatedUtc: Date.UTC(2026, 2, 1, 10, 5, 46, 752),
      }),
    );
  });

  it.each([
    ['.5Z', 500],
    ['.05Z', 50],
    ['.29097Z', 290],
    ['Z', 0],
    ['', 0],
  ])('reads a time that ends in "%s" as %i ms past the second, in UTC', (suffix, expectedMs) => {
    const { timeUtc } = parseEmscReport({ time: `2026-03-01T10:00:00${suffix}` });

    expect(timeUtc).toBe(Date.UTC(2026, 2, 1, 10) + expectedMs);
  });

  it.each([
    ['OFF E. COAST OF N. ISLAND, N.Z.', 'Off E. Coast of N. Island, N.Z.'],
    ['EASTERN NEW GUINEA REG., P.N.G.', 'Eastern New Guinea Reg., P.N.G.'],
    ['NEAR THE COAST OF YEMEN', 'Near the Coast of Yemen'],
    ['NORTHERN MID-ATLANTIC RIDGE', 'Northern Mid-Atlantic Ridge'],
    ["LIBERTADOR O'HIGGINS, CHILE", "Libertador O'Higgins, Chile"],
    ["GEORGIA (SAK'ART'VELO)", "Georgia (Sak'art'velo)"],
    ['ISLA GUADALUPE, BC, MEX.', 'Isla Guadalupe, BC, Mex.'],
    ['ENGLAND, UK', 'England, UK'],
  ])('writes %s as %s', (regionName, expected) => {
    expect(parseEmscReport({ flynn_region: regionName }).place).toBe(expected);
  });

  it.each([
    ['se', 'earthquake'],
    ['ki', 'earthquake'],
    ['uk', 'earthquake'],
    [null, 'earthquake'],
    ['km', 'explosion'],
    ['sn', 'explosion'],
    ['kh', 'explosion'],
    ['kl', 'landslide'],
    ['ls', 'landslide'],
    ['kr', 'other'],
  ])('reads event type %s as %s', (evtype, expectedKind) => {
    expect(parseEmscReport({ evtype }).kind).toBe(expectedKind);
  });

  it.each([{ mag: null }, { time: 'yesterday' }, { time: '2026-13-01T10:00:00Z' }, { lat: null }])(
    'skips a record with %j',
    properties => {
      expect(parseEmscReport(properties)).toBeUndefined();
    },
  );
});

describe.each(['US', 'EU'])('any %s response', source => {
  const validReport = createReport({ source, place: 'Banda Sea' });
  const validBody = formatResponseBody(source, [validReport]);

  it('gives back the report that the agency encoded', () => {
    const fields = fc.record({
      magnitude: fc.integer({ min: 25, max: 95 }).map(tenths => tenths / 10),
      latitude: fc.integer({ min: -9000, max: 9000 }).map(hundredths => hundredths / 100),
      longitude: fc.integer({ min: -18000, max: 18000 }).map(hundredths => hundredths / 100),
      depthKm: fc.option(fc.integer({ min: -3, max: 700 })),
      timeUtc: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) }),
      kind: fc.constantFrom('earthquake', 'explosion', 'landslide', 'other'),
    });
    const property = fc.property(fields, overrides => {
      const report = { ...validReport, ...overrides };

      const response = runToCompletion(parseResponse(source, formatResponseBody(source, [report])));

      expect(response.reports).toEqual([report]);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('keeps the valid record and yields only storable reports, whatever a field holds', () => {
    const [feature] = JSON.parse(validBody).features;
    const keys = [...Object.keys(feature), ...Object.keys(feature.properties)];
    const property = fc.property(fc.constantFrom(...keys), fc.jsonValue(), (key, value) => {
      const { reports } = parseFeatures(source, [
        value,
        { ...feature, [key]: value },
        { ...feature, properties: { ...feature.properties, [key]: value } },
        feature,
      ]);

      expect(decodeReports(runToCompletion(encodeReports(reports)), source).at(-1)).toEqual(
        validReport,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('has a place of 10,000 characters cut to 120', () => {
    const body = formatResponseBody(source, [{ ...validReport, place: 'A'.repeat(10_000) }]);

    const [report] = runToCompletion(parseResponse(source, body)).reports;

    expect(report.place).toMatch(/^a{119}…$/i);
  });

  it('is rejected when cut short anywhere', () => {
    const property = fc.property(fc.nat(validBody.length - 1), length => {
      const steps = parseResponse(source, validBody.slice(0, length));

      expect(() => runToCompletion(steps)).toThrow('malformed');
    });
    fc.assert(property, { seed: 1 });
  });

  it.each(['null', '[]', '{}', '{"features":{}}', '<html></html>'])('is rejected as %s', body => {
    expect(() => runToCompletion(parseResponse(source, body))).toThrow('malformed');
  });
});
