import { MAGNITUDE_SCALE, type MagnitudeRange } from './filter';
import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE, roundMagnitude } from './magnitude';
import type { QuakeEvent } from './quakeEvent';

const MAGNITUDE_STEP = MAGNITUDE_SCALE.step;
const LAST_BIN_INDEX = Math.round((MAX_SCALE_MAGNITUDE - MIN_MAGNITUDE) / MAGNITUDE_STEP);

export interface MagnitudeBin {
  magnitude: number;
  eventCount: number;
}

/** One bin per step of the scale; the last holds M9.0 and above. `events` are M2.5 and above. */
export function buildMagnitudeHistogram(events: readonly QuakeEvent[]): MagnitudeBin[] {
  const eventCounts = new Array<number>(LAST_BIN_INDEX + 1).fill(0);
  for (let index = 0; index < events.length; index += 1) {
    const binIndex = Math.round((events[index].magnitude - MIN_MAGNITUDE) / MAGNITUDE_STEP);
    eventCounts[binIndex < LAST_BIN_INDEX ? binIndex : LAST_BIN_INDEX] += 1;
  }
  return eventCounts.map((eventCount, binIndex) => ({
    magnitude: roundMagnitude(MIN_MAGNITUDE + binIndex * MAGNITUDE_STEP),
    eventCount,
  }));
}

export function isBinInRange(bin: MagnitudeBin, { magMin, magMax }: MagnitudeRange): boolean {
  return bin.magnitude >= magMin && bin.magnitude <= (magMax ?? Infinity);
}

export function countEventsInRange(bins: readonly MagnitudeBin[], range: MagnitudeRange): number {
  return bins
    .filter(bin => isBinInRange(bin, range))
    .reduce((total, bin) => total + bin.eventCount, 0);
}
