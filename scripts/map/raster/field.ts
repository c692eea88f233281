import { getSampleIndex, type Raster } from './raster';

/** A square window, in texels, of a world image that is `worldWidth` wide. */
export interface TexelWindow {
  left: number;
  top: number;
  size: number;
  worldWidth: number;
}

/** One value for each texel of a `TexelWindow`, row by row. */
export type Field = Float32Array;

/** Weights of the four samples around a position, `fraction` past the second of them. */
type CubicKernel = (fraction: number) => number[];

/** Interpolates, and keeps edges sharp. */
export const getCatmullRomWeights: CubicKernel = t =>
  [
    -(t ** 3) + 2 * t ** 2 - t,
    3 * t ** 3 - 5 * t ** 2 + 2,
    -3 * t ** 3 + 4 * t ** 2 + t,
    t ** 3 - t ** 2,
  ].map(weight => weight / 2);

/** Smooths, and has a smooth derivative, so slopes show no trace of the source grid. */
export const getBSplineWeights: CubicKernel = t =>
  [(1 - t) ** 3, 3 * t ** 3 - 6 * t ** 2 + 4, -3 * t ** 3 + 3 * t ** 2 + 3 * t + 1, t ** 3].map(
    weight => weight / 6,
  );

export function getRowLatitude({ top, worldWidth }: TexelWindow, row: number): number {
  return 90 - ((top + row + 0.5) / worldWidth) * 360;
}

export function getColumnLongitude({ left, worldWidth }: TexelWindow, column: number): number {
  return ((left + column + 0.5) / worldWidth) * 360 - 180;
}

export function createField(
  size: number,
  getValue: (index: number, column: number, row: number) => number,
): Field {
  const field = new Float32Array(size * size);
  for (let row = 0, index = 0; row < size; row++) {
    for (let column = 0; column < size; column++, index++) {
      field[index] = getValue(index, column, row);
    }
  }
  return field;
}

export function resampleChannel(
  raster: Raster,
  channel: number,
  window: TexelWindow,
  getWeights: CubicKernel,
): Field {
  const { size } = window;
  const getTaps = (origin: number): { first: number; weights: number[] }[] =>
    Array.from({ length: size }, (_, offset) => {
      const position = ((origin + offset + 0.5) * raster.width) / window.worldWidth - 0.5;
      const sourceIndex = Math.floor(position);
      return { first: sourceIndex - 1, weights: getWeights(position - sourceIndex) };
    });
  const columnTaps = getTaps(window.left);
  const resampledRows = new Map<number, number[]>();
  const resampleRow = (row: number): number[] =>
    columnTaps.map(({ first, weights }) =>
      weights.reduce(
        (sum, weight, tap) =>
          sum + weight * raster.samples[getSampleIndex(raster, first + tap, row) + channel],
        0,
      ),
    );

  const field = new Float32Array(size * size);
  getTaps(window.top).forEach(({ first, weights }, row) => {
    weights.forEach((weight, tap) => {
      const sourceRow = resampledRows.get(first + tap) ?? resampleRow(first + tap);
      resampledRows.set(first + tap, sourceRow);
      for (let column = 0; column < size; column++) {
        field[row * size + column] += weight * sourceRow[column];
      }
    });
  });
  return field;
}

function convolveField(field: Field, weights: Float32Array, stride: number): Field {
  const maxOffset = ((weights.length - 1) / 2) * stride;
  const result = new Float32Array(field.length);
  for (let index = maxOffset; index < field.length - maxOffset; index++) {
    let sum = 0;
    for (let tap = 0; tap < weights.length; tap++) {
      sum += weights[tap] * field[index - maxOffset + tap * stride];
    }
    result[index] = sum;
  }
  return result;
}

/** A Gaussian blur. Texels within `2.5 * sigma` of the window's edge become invalid. */
export function blurField(field: Field, sigma: number): Field {
  const radius = Math.ceil(2.5 * sigma);
  const curve = Float32Array.from({ length: 2 * radius + 1 }, (_, tap) =>
    Math.exp(-((tap - radius) ** 2) / (2 * sigma ** 2)),
  );
  const total = curve.reduce((sum, value) => sum + value);
  const weights = curve.map(value => value / total);
  return convolveField(convolveField(field, weights, 1), weights, Math.sqrt(field.length));
}

/** An unsharp mask. */
export function sharpenField(field: Field, sigma: number, amount: number): Field {
  const result = blurField(field, sigma);
  for (let index = 0; index < field.length; index++) {
    result[index] = field[index] + amount * (field[index] - result[index]);
  }
  return result;
}
