import { getDestination } from '@/domain/geodesy';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createOriginReports, type Origin } from './originReports';
import { SeededRandom } from './SeededRandom';

interface FeaturedSequence {
  mainshock: Omit<Origin, 'timeUtc'>;
  ageMs: number;
  strikeDegrees: number;
  ruptureLengthKm: number;
  foreshockCount: number;
  aftershockCount: number;
  minMagnitude: number;
}

const FEATURED_SEQUENCES: FeaturedSequence[] = [
  {
    mainshock: {
      serialNumber: 10_000,
      magnitude: 8.2,
      latitude: 52.41,
      longitude: 159.93,
      depthKm: 29,
      regionName: 'off the east coast of Kamchatka',
    },
    ageMs: 4.3 * DAY_MS,
    strikeDegrees: 35,
    ruptureLengthKm: 360,
    foreshockCount: 9,
    aftershockCount: 460,
    minMagnitude: 4.1,
  },
  {
    mainshock: {
      serialNumber: 20_000,
      magnitude: 6.4,
      latitude: 38.29,
      longitude: 141.98,
      depthKm: 41,
      regionName: 'near the east coast of Honshu, Japan',
    },
    ageMs: 2.2 * HOUR_MS,
    strikeDegrees: 15,
    ruptureLengthKm: 45,
    foreshockCount: 2,
    aftershockCount: 48,
    minMagnitude: 3.6,
  },
];

const FORESHOCK_DURATION_MS = 2 * DAY_MS;
const AFTERSHOCK_DURATION_MS = 30 * DAY_MS;
const OMORI_OFFSET_MS = 30 * MINUTE_MS;
/** Båth's law: the largest aftershock is about this much smaller than the mainshock. */
const MAGNITUDE_DEFICIT = 1.1;
/** The fault rises by this much per kilometre towards the trench. */
const FAULT_SLOPE = 0.3;

/** Omori's law: the rate decays as 1 / (time + offset). */
function drawAftershockDelayMs(random: SeededRandom): number {
  const growth = (1 + AFTERSHOCK_DURATION_MS / OMORI_OFFSET_MS) ** random.drawUniform();
  return 2 * MINUTE_MS + OMORI_OFFSET_MS * (growth - 1);
}

function createSequenceReports(sequence: FeaturedSequence, nowUtc: number): Report[] {
  const { strikeDegrees, ruptureLengthKm, foreshockCount, aftershockCount } = sequence;
  const mainshock = { ...sequence.mainshock, timeUtc: nowUtc - sequence.ageMs };
  const random = new SeededRandom(mainshock.serialNumber);
  const shocks = Array.from({ length: foreshockCount + aftershockCount }, (_, index): Origin => {
    const alongStrikeKm = random.drawUniform(-0.5, 0.5) * ruptureLengthKm;
    const upDipKm = random.drawNormal(ruptureLengthKm / 11);
    const faultPoint = getDestination(mainshock, strikeDegrees, alongStrikeKm);
    const delayMs =
      index < foreshockCount
        ? -random.drawUniform(HOUR_MS, FORESHOCK_DURATION_MS)
        : drawAftershockDelayMs(random);
    return {
      ...getDestination(faultPoint, strikeDegrees + 90, upDipKm),
      depthKm: Math.max(8, mainshock.depthKm - FAULT_SLOPE * upDipKm + random.drawNormal(4)),
      regionName: mainshock.regionName,
      serialNumber: mainshock.serialNumber + index + 1,
      timeUtc: mainshock.timeUtc + delayMs,
      magnitude: random.drawMagnitude(
        sequence.minMagnitude,
        mainshock.magnitude - MAGNITUDE_DEFICIT,
      ),
    };
  });
  return [mainshock, ...shocks].flatMap(origin => createOriginReports(random, origin));
}

/** A great earthquake some days before `nowUtc` and a strong one today. Aftershocks pass `nowUtc`. */
export function createFeaturedReports(nowUtc: number): Report[] {
  return FEATURED_SEQUENCES.flatMap(sequence => createSequenceReports(sequence, nowUtc));
}
