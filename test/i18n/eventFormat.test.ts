import {
  formatMagnitudeType,
  formatPopulation,
  formatProbability,
  formatSpokenMagnitudeType,
} from '@/i18n/eventFormat';

import { createTestFormatters } from '../support/createTestFormatters';

const formatters = createTestFormatters();

it.each([
  ['mww', 'Mww', 'moment magnitude'],
  ['Ms_vx', 'Ms', 'surface-wave magnitude'],
  ['mb_lg', 'mbLg', 'body-wave magnitude'],
  ['ml(texnet)', 'ML', 'local magnitude'],
  ['m', 'M', null],
])('writes the magnitude type %s as %s, spoken as %s', (magType, written, spoken) => {
  expect([formatMagnitudeType(magType), formatSpokenMagnitudeType(magType)]).toEqual([
    written,
    spoken,
  ]);
});

it.each([
  [7, '7'],
  [440_118, '440,000'],
  [999_000, '1 million'],
  [1_647_927, '1.6 million'],
  [14_194_679, '14 million'],
])('writes %d people as %s', (count, expected) => {
  expect(formatPopulation(count, formatters)).toBe(expected);
});

it.each([
  [0, '< 1%'],
  [0.0069, '< 1%'],
  [0.4347, '43%'],
  [0.9875, '99%'],
  [1, '> 99%'],
])('writes the probability %d as %s', (probability, expected) => {
  expect(formatProbability(probability, formatters)).toBe(expected);
});
