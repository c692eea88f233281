import { parse } from 'csv-parse/sync';

import { formatEventCsv } from '@/domain/list/eventCsv';
import { runToCompletion } from '@/scheduling/steps';

import { createReport } from '../../support/factories';

function formatCsv(reports) {
  return runToCompletion(formatEventCsv(reports, report => report.place));
}

function exportRow(overrides) {
  return parse(formatCsv([createReport(overrides)]), { bom: true, columns: true })[0];
}

it('starts with a byte order mark and USGS’s column names', () => {
  expect(formatCsv([createReport()])).toMatch(/^\ufefftime,latitude,longitude,depth,mag,magType,/);
});

it('writes one header and a row per event', () => {
  const reports = Array.from({ length: 60 }, () => createReport());

  expect(parse(formatCsv(reports))).toHaveLength(61);
});

it('keeps accents, commas and quotes', () => {
  const place = 'Ōfunato, "İzmir", Pátzcuaro';

  expect(exportRow({ place }).place).toBe(place);
});

it('leaves negative numbers as numbers', () => {
  expect(exportRow({ latitude: -33.5, depthKm: -1.2 })).toMatchObject({
    latitude: '-33.5',
    depth: '-1.2',
  });
});

it('leaves an unknown depth empty', () => {
  expect(exportRow({ depthKm: null }).depth).toBe('');
});

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1', '\t1', '=1+1\nsecond line'])(
  'does not let the text %j become a formula',
  place => {
    expect(exportRow({ place }).place).toBe(`'${place}`);
  },
);
