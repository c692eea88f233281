import * as v from 'valibot';

import { getDistanceKm, wrapLongitude } from '@/domain/geodesy';
import type { AftershockForecast } from '@/domain/impact/aftershocks';
import type { ProductFiles, Rupture } from '@/domain/impact/eventDetails';
import type { Exposure } from '@/domain/impact/exposure';
import { GRID_STEPS_PER_LEVEL, type IntensityGrid } from '@/domain/impact/intensityGrid';

import {
  createNullableSchema,
  createRangeSchema,
  createTextSchema,
  depthKmSchema,
  epochMsSchema,
  latitudeSchema,
  magnitudeSchema,
} from '../agencies/featureParser';

const MAX_INTENSITY = 12;
const MAX_CAVEAT_LENGTH = 4000;
const EXPOSURE_LEVEL_COUNT = 10;
/** The longest rupture on record, Sumatra's of 2004, has about 1,500 km. */
const MAX_RUPTURE_LENGTH_KM = 2500;

/** A product near the antimeridian continues past ±180. */
const unwrappedLongitudeSchema = createRangeSchema(-540, 540);
const nodeCountSchema = v.pipe(v.number(), v.integer(), v.minValue(2));

const gridSchema = v.object({
  domain: v.object({
    axes: v.object({
      x: v.object({
        start: unwrappedLongitudeSchema,
        stop: unwrappedLongitudeSchema,
        num: nodeCountSchema,
      }),
      y: v.object({ start: latitudeSchema, stop: latitudeSchema, num: nodeCountSchema }),
    }),
  }),
  // `packIntensities` checks the elements, since a schema call for each is too slow without a JIT.
  ranges: v.object({ MMI: v.object({ values: v.custom<unknown[]>(Array.isArray) }) }),
});

function packIntensities(intensities: readonly unknown[]): Uint8Array {
  const values = new Uint8Array(intensities.length);
  for (let index = 0; index < values.length; index += 1) {
    const intensity = intensities[index];
    if (typeof intensity !== 'number' || intensity < 0 || intensity > MAX_INTENSITY) {
      throw new RangeError(
        `values[${index}] must be in [0, ${MAX_INTENSITY}], received ${intensity}`,
      );
    }
    // The array truncates, so this rounds without a call.
    values[index] = intensity * GRID_STEPS_PER_LEVEL + 0.5;
  }
  return values;
}

function parseGrid(json: unknown): IntensityGrid {
  const { domain, ranges } = v.parse(gridSchema, json);
  const { x, y } = domain.axes;
  const { values } = ranges.MMI;
  const widthDegrees = wrapLongitude(x.stop - x.start);
  if (widthDegrees <= 0 || y.stop <= y.start) {
    throw new RangeError(`axes must run east and north, received ${JSON.stringify(domain.axes)}`);
  }
  if (values.length !== x.num * y.num) {
    throw new RangeError(`values must have ${x.num * y.num} elements, received ${values.length}`);
  }
  const west = wrapLongitude(x.start);
  return {
    west,
    east: west + widthDegrees,
    south: y.start,
    north: y.stop,
    columnCount: x.num,
    rowCount: y.num,
    values: packIntensities(values),
  };
}

const ringSchema = v.array(v.tuple([unwrappedLongitudeSchema, latitudeSchema, depthKmSchema]));
const ruptureGeometrySchema = v.variant('type', [
  v.object({ type: v.literal('Point') }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(v.array(ringSchema)) }),
]);
const ruptureSchema = v.object({
  features: v.array(v.object({ geometry: ruptureGeometrySchema })),
});

/** The further rings of a polygon are separate fault planes, not holes. */
function parseRupture(json: unknown): Rupture {
  const { features } = v.parse(ruptureSchema, json);
  const rupture = features
    .flatMap(({ geometry }) => (geometry.type === 'Point' ? [] : geometry.coordinates.flat()))
    .map(ring =>
      ring.map(([longitude, latitude, depthKm]) => ({
        latitude,
        longitude: wrapLongitude(longitude),
        depthKm,
      })),
    );
  const corners = rupture.flat();
  if (corners.some(corner => getDistanceKm(corners[0], corner) > MAX_RUPTURE_LENGTH_KM)) {
    throw new RangeError(`corners must be within ${MAX_RUPTURE_LENGTH_KM} km of the first corner`);
  }
  return rupture;
}

const exposureSchema = v.object({
  population_exposure: v.object({
    aggregated_exposure: v.pipe(
      v.array(createRangeSchema(0, Number.MAX_SAFE_INTEGER)),
      v.length(EXPOSURE_LEVEL_COUNT),
    ),
    maximum_border_mmi: v.fallback(v.number(), 0),
  }),
});

function parseExposure(json: unknown): Exposure {
  const exposure = v.parse(exposureSchema, json).population_exposure;
  return {
    peopleCounts: exposure.aggregated_exposure,
    maxBorderIntensity: exposure.maximum_border_mmi,
  };
}

const forecastSchema = v.object({
  advisoryTimeFrame: createNullableSchema(v.string()),
  injectableText: createNullableSchema(createTextSchema(MAX_CAVEAT_LENGTH)),
  forecast: v.array(
    v.object({
      label: v.string(),
      timeStart: epochMsSchema,
      timeEnd: epochMsSchema,
      // A probability of -1 is withheld.
      bins: v.array(
        v.object({ magnitude: magnitudeSchema, probability: createRangeSchema(-1, 1) }),
      ),
    }),
  ),
});

function parseForecast(json: unknown): AftershockForecast {
  const { advisoryTimeFrame, injectableText, forecast } = v.parse(forecastSchema, json);
  const windows = forecast.map(({ label, timeStart, timeEnd, bins }) => ({
    fromUtc: timeStart,
    toUtc: timeEnd,
    isAdvisory: label === advisoryTimeFrame,
    bins: bins.filter(bin => bin.probability >= 0),
  }));
  return { windows, caveat: injectableText };
}

/** Each parser throws on a malformed file. */
export const FILE_PARSERS: { [Name in keyof ProductFiles]: (json: unknown) => ProductFiles[Name] } =
  {
    grid: parseGrid,
    rupture: parseRupture,
    exposure: parseExposure,
    forecast: parseForecast,
  };
