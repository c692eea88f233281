import { wrapLongitude } from '@/domain/geodesy';
import { hasProduct } from '@/domain/impact/eventDetails';
import type { Report } from '@/domain/quakeEvent';
import { MINUTE_MS } from '@/domain/time';

import { loadGazetteer } from '../../gazetteerFiles';
import type { FakeProduct, FakeProducts } from './detailsRoute';
import {
  createForecastProduct,
  createMechanismProduct,
  createPagerProduct,
  createShakeMapProduct,
  formatGridFile,
} from './productFiles';
import {
  createSampleRupture,
  createSampleSource,
  getSampleBounds,
  getSampleIntensity,
  type SampleSource,
} from './sampleSource';

interface SampleProduct {
  type: string;
  /** USGS's median. */
  delayMinutes: number;
  appliesTo: (report: Report) => boolean;
  createProduct: (source: SampleSource, report: Report) => FakeProduct;
}

/** Lower than at USGS, so that the featured earthquake has a forecast. */
const MIN_FORECAST_MAGNITUDE = 6.3;
const MAX_EXPOSED_TOWN_COUNT = 5000;

function createShakeMap(source: SampleSource): FakeProduct {
  const gridFile = formatGridFile(getSampleBounds(source), site =>
    getSampleIntensity(source, site),
  );
  return createShakeMapProduct(gridFile, createSampleRupture(source));
}

function createPager(source: SampleSource, report: Report): FakeProduct {
  const { west, south, east, north } = getSampleBounds(source);
  const towns = loadGazetteer().findLargestTownsInBox(
    [wrapLongitude(west), south, wrapLongitude(east), north],
    MAX_EXPOSED_TOWN_COUNT,
  );
  const peopleCounts = new Array<number>(10).fill(0);
  for (const town of towns) {
    peopleCounts[Math.round(getSampleIntensity(source, town)) - 1] += town.population;
  }
  const maxBorderIntensity = getSampleIntensity(source, {
    latitude: north,
    longitude: source.longitude,
  });
  return createPagerProduct(report.impactLevel ?? 'pending', { peopleCounts, maxBorderIntensity });
}

/** Reasenberg and Jones (1989), with b = 1 and p = 1. */
function createForecast({ magnitude }: SampleSource, report: Report): FakeProduct {
  return createForecastProduct(report.updatedUtc, (minMagnitude, dayCount) => {
    const expectedCount = 10 ** (magnitude - minMagnitude - 2.7) * Math.log(1 + dayCount / 0.05);
    return 1 - Math.exp(-expectedCount);
  });
}

const SAMPLE_PRODUCTS: SampleProduct[] = [
  {
    type: 'dyfi',
    delayMinutes: 18,
    appliesTo: report => report.feltReportCount !== null,
    createProduct: (_source, report) => ({
      properties: { 'num-responses': String(report.feltReportCount) },
    }),
  },
  {
    type: 'moment-tensor',
    delayMinutes: 19,
    appliesTo: report => report.magType === 'mww',
    createProduct: createMechanismProduct,
  },
  {
    type: 'oaf',
    delayMinutes: 20,
    appliesTo: report => report.magnitude >= MIN_FORECAST_MAGNITUDE,
    createProduct: createForecast,
  },
  {
    type: 'shakemap',
    delayMinutes: 24,
    appliesTo: report => report.modeledIntensity !== null,
    createProduct: createShakeMap,
  },
  {
    type: 'losspager',
    delayMinutes: 27,
    appliesTo: report => report.impactLevel !== null,
    createProduct: createPager,
  },
];

/** `report` as USGS would list it at `nowUtc`: without the products that are not yet due. */
export function applyProductDelays(report: Report, nowUtc: number): Report {
  if (report.source !== 'US') {
    return report;
  }
  const getPublishedUtc = (product: SampleProduct): number =>
    report.timeUtc + product.delayMinutes * MINUTE_MS;
  const products = SAMPLE_PRODUCTS.filter(
    product => product.appliesTo(report) && getPublishedUtc(product) <= nowUtc,
  );
  const productTypes = ['origin', ...products.map(product => product.type)];
  return {
    ...report,
    productTypes,
    updatedUtc: Math.max(report.updatedUtc, ...products.map(getPublishedUtc)),
    ...(!productTypes.includes('dyfi') && { feltReportCount: null, reportedIntensity: null }),
    ...(!productTypes.includes('shakemap') && { modeledIntensity: null }),
    ...(!productTypes.includes('losspager') && { impactLevel: null }),
  };
}

/** Invents the products that `report` lists. */
export function createSampleProducts(report: Report): FakeProducts {
  const source = createSampleSource(report);
  const products = SAMPLE_PRODUCTS.filter(({ type }) => hasProduct(report, type));
  return Object.fromEntries(
    products.map(({ type, createProduct }) => [type, createProduct(source, report)]),
  );
}
