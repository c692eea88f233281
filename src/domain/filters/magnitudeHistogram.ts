import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE, roundMagnitude } from '../magnitude';
import { MAGNITUDE_SCALE, type MagnitudeRange } from './filter';

const MAGNITUDE_STEP = MAGNITUDE_SCALE.step;
const LAST_BIN_INDEX = Math.round((MAX_SCALE_MAGNITUDE - MIN_MAGNITUDE) / MAGNITUDE_STEP);
const BIN_MAGNITUDES = Array.from({ length: LAST_BIN_INDEX + 1 }, (_, binIndex) =>
  roundMagnitude(MIN_MAGNITUDE + binIndex * MAGNITUDE_STEP),
);

export interface MagnitudeBin {
  magnitude: number;
  eventCount: number;
}

/** One empty bin per step of the magnitude scale. */
export function createMagnitudeBins(): MagnitudeBin[] {
  return BIN_MAGNITUDES.map(magnitude => ({ magnitude, eventCount: 0 }));
}

/** The first and last bins also take the magnitudes beyond the scale. */
export function getBinIndex(magnitude: number): number {
  if (magnitude >= MAX_SCALE_MAGNITUDE) {
    return LAST_BIN_INDEX;
  }
  return magnitude > MIN_MAGNITUDE ? Math.round((magnitude - MIN_MAGNITUDE) / MAGNITUDE_STEP) : 0;
}

export function isBinInRange(bin: MagnitudeBin, { magMin, magMax }: MagnitudeRange): boolean {
  return bin.magnitude >= magMin && bin.magnitude <= (magMax ?? Infinity);
}

export function countEventsInRange(bins: readonly MagnitudeBin[], range: MagnitudeRange): number {
  return bins
    .filter(bin => isBinInRange(bin, range))
    .reduce((total, bin) => total + bin.eventCount, 0);
}
