import type { Coordinates } from '../geodesy';
import type { ImpactLevel, Report } from '../quakeEvent';
import { HOUR_MS } from '../time';
import type { AftershockForecast } from './aftershocks';
import type { Exposure } from './exposure';
import type { IntensityGrid } from './intensityGrid';
import type { Mechanism } from './mechanism';

/**
 * One closed ring per fault plane, along its top edge and back along its bottom edge. A vertical
 * plane has no area on a map. Empty for a point source.
 */
export type Rupture = (Coordinates & { depthKm: number })[][];

/** The parsed content of each product file that the app downloads. */
export interface ProductFiles {
  grid: IntensityGrid;
  rupture: Rupture;
  exposure: Exposure;
  forecast: AftershockForecast;
}

/** What USGS's response for one event contains, and where its files are. */
export interface ProductIndex {
  updatedUtc: number;
  /** `pending` is an orange or red level that awaits review. */
  impactLevel: ImpactLevel | 'pending' | null;
  mechanism: Mechanism | null;
  /** A URL names one version of a file, so its content never changes. */
  fileUrls: Record<keyof ProductFiles, string | null>;
}

/** Each part is one request and one stored value. */
export interface DetailParts extends ProductFiles {
  index: ProductIndex;
}

export type DetailPartName = keyof DetailParts;

/** In order of preference. */
export const MECHANISM_PRODUCT_TYPES = ['moment-tensor', 'focal-mechanism'];

/** From this magnitude, practically every earthquake gets a ShakeMap. */
const MIN_SHAKE_MAP_MAGNITUDE = 5.5;
const MAX_SHAKE_MAP_DELAY_MS = 2 * HOUR_MS;

/** Whether the summary lists the product; no request is needed. */
export function hasProduct(report: Report, productType: string): boolean {
  return report.productTypes?.includes(productType) ?? false;
}

export function isIndexOutdated(index: ProductIndex, report: Report): boolean {
  return index.updatedUtc < report.updatedUtc;
}

/** The level in the newer of the summary and `index`, or else in the other. */
export function getImpactLevel(
  report: Report,
  index: ProductIndex | null,
): ProductIndex['impactLevel'] {
  return index && !isIndexOutdated(index, report)
    ? (index.impactLevel ?? report.impactLevel)
    : (report.impactLevel ?? index?.impactLevel ?? null);
}

export function isShakeMapExpected(report: Report, nowUtc: number): boolean {
  return (
    report.kind === 'earthquake' &&
    report.magnitude >= MIN_SHAKE_MAP_MAGNITUDE &&
    report.modeledIntensity === null &&
    nowUtc - report.timeUtc <= MAX_SHAKE_MAP_DELAY_MS
  );
}
