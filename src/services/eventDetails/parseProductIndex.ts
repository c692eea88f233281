import * as v from 'valibot';

import {
  MECHANISM_PRODUCT_TYPES,
  type ProductFiles,
  type ProductIndex,
} from '@/domain/impact/eventDetails';
import {
  createPlaneMechanism,
  createTensorMechanism,
  type Mechanism,
} from '@/domain/impact/mechanism';

import { createNullableSchema } from '../agencies/featureParser';

/** The largest low-resolution grid that USGS is known to publish has 127 kB. */
export const MAX_FILE_BYTES = 200_000;

export const PRODUCT_FILES = {
  grid: { productType: 'shakemap', path: 'download/coverage_mmi_low_res.covjson' },
  rupture: { productType: 'shakemap', path: 'download/rupture.json' },
  exposure: { productType: 'losspager', path: 'json/exposures.json' },
  forecast: { productType: 'oaf', path: 'forecast.json' },
} satisfies Record<keyof ProductFiles, object>;

const PARENT_SEGMENT_PATTERN = /(\.|%2e)\s*(\.|%2e)/i;

/** USGS writes an empty map as `[]`. */
const mapSchema = v.fallback(v.record(v.string(), v.unknown()), {});

const responseSchema = v.object({
  properties: v.object({ updated: v.fallback(v.number(), 0), products: mapSchema }),
});

const productSchema = v.object({
  status: v.optional(v.pipe(v.string(), v.toUpperCase(), v.notValue('DELETE'))),
  properties: mapSchema,
  contents: mapSchema,
});

type Product = v.InferOutput<typeof productSchema>;

/** The first product of a type is the preferred one. */
const productListSchema = createNullableSchema(v.tuple([productSchema]));

const contentSchema = createNullableSchema(
  v.object({ url: v.string(), length: v.pipe(v.number(), v.maxValue(MAX_FILE_BYTES)) }),
);

const impactLevelSchema = createNullableSchema(
  v.picklist(['green', 'yellow', 'orange', 'red', 'pending']),
);

function parseMechanism({ properties }: Product): Mechanism | null {
  // Every property is a string, and a number can be "nan" or "None".
  const readNumber = (name: string): number => Number.parseFloat(String(properties[name]));
  const components = ['rr', 'tt', 'pp', 'rt', 'rp', 'tp'].map(name =>
    readNumber(`tensor-m${name}`),
  );
  if (components.every(Number.isFinite) && components.some(component => component !== 0)) {
    const [rr, tt, pp, rt, rp, tp] = components;
    return createTensorMechanism({ rr, tt, pp, rt, rp, tp });
  }
  const plane = {
    strike: readNumber('nodal-plane-1-strike'),
    dip: readNumber('nodal-plane-1-dip'),
    rake: readNumber(
      'nodal-plane-1-rake' in properties ? 'nodal-plane-1-rake' : 'nodal-plane-1-slip',
    ),
  };
  return Object.values(plane).every(Number.isFinite) ? createPlaneMechanism(plane) : null;
}

/**
 * Throws unless `json` is USGS's response for one event. A product that is deleted or malformed is
 * omitted, as is a file that is too large or whose URL is outside `baseUrl`.
 */
export function parseProductIndex(json: unknown, baseUrl: string): ProductIndex {
  const { products, updated } = v.parse(responseSchema, json).properties;

  function findProduct(productType: string): Product | undefined {
    return v.parse(productListSchema, products[productType])?.[0];
  }

  function findFileUrl(name: keyof ProductFiles): string | null {
    const { productType, path } = PRODUCT_FILES[name];
    const url = v.parse(contentSchema, findProduct(productType)?.contents[path])?.url;
    return url?.startsWith(baseUrl) && !PARENT_SEGMENT_PATTERN.test(url) ? url : null;
  }

  const impactLevel = v.parse(impactLevelSchema, findProduct('losspager')?.properties.alertlevel);
  const mechanismProducts = MECHANISM_PRODUCT_TYPES.flatMap(type => findProduct(type) ?? []);
  return {
    updatedUtc: updated,
    impactLevel,
    mechanism: mechanismProducts.map(parseMechanism).find(Boolean) ?? null,
    fileUrls: {
      grid: findFileUrl('grid'),
      rupture: findFileUrl('rupture'),
      // USGS lists the files of an estimate that it has not released.
      exposure: impactLevel === 'pending' ? null : findFileUrl('exposure'),
      forecast: findFileUrl('forecast'),
    },
  };
}
