import { getDistanceKm, KM_PER_DEGREE, type Coordinates } from './geodesy';
import { toRadians } from './math';
import type { QuakeEvent } from './quakeEvent';
import type { Steps } from './steps';
import { DAY_MS, type TimeRange } from './time';

export interface Sequence {
  mainshock: QuakeEvent;
  /** Strongest first, beginning with `mainshock`. */
  events: QuakeEvent[];
  radiusKm: number;
  /** Extends equally before and after the mainshock. */
  window: TimeRange;
}

export type SequenceRole = 'foreshock' | 'mainshock' | 'aftershock';

const LONG_WINDOW_MAGNITUDE = 6.5;
const LONG_RUPTURE_MAGNITUDE = 7.5;

/** The spatial index has cells of one degree. */
const GRID_COLUMN_COUNT = 360;
const EVENTS_PER_STEP = 250;

/** Gardner and Knopoff (1974), or the rupture length of Wells and Coppersmith (1994) if longer. */
export function getSequenceRadiusKm(magnitude: number): number {
  const radiusKm = 10 ** (0.1238 * magnitude + 0.983);
  return magnitude < LONG_RUPTURE_MAGNITUDE
    ? radiusKm
    : Math.max(radiusKm, 10 ** (0.59 * magnitude - 2.44));
}

/** Gardner and Knopoff (1974). */
export function getSequenceWindowDays(magnitude: number): number {
  return magnitude < LONG_WINDOW_MAGNITUDE
    ? 10 ** (0.5409 * magnitude - 0.547)
    : 10 ** (0.032 * magnitude + 2.7389);
}

function getCellKey(latitude: number, longitude: number): number {
  const column = (Math.floor(longitude) + GRID_COLUMN_COUNT) % GRID_COLUMN_COUNT;
  return Math.floor(latitude) * GRID_COLUMN_COUNT + column;
}

/** Keys of the cells under the bounding box of a circle. */
function getCoveredCellKeys({ latitude, longitude }: Coordinates, radiusKm: number): number[] {
  const latitudeRadius = radiusKm / KM_PER_DEGREE;
  const polewardLatitude = Math.min(90, Math.abs(latitude) + latitudeRadius);
  const longitudeRadius = Math.min(180, latitudeRadius / Math.cos(toRadians(polewardLatitude)));
  const firstColumn = Math.floor(longitude - longitudeRadius);
  const cellKeys: number[] = [];
  for (let row = Math.floor(latitude - latitudeRadius); row <= latitude + latitudeRadius; row++) {
    for (let column = firstColumn; column <= longitude + longitudeRadius; column++) {
      cellKeys.push(getCellKey(row, column));
    }
  }
  return cellKeys;
}

function createSequence(mainshock: QuakeEvent): Sequence {
  const { magnitude, timeUtc } = mainshock;
  const windowMs = getSequenceWindowDays(magnitude) * DAY_MS;
  return {
    mainshock,
    events: [mainshock],
    radiusKm: getSequenceRadiusKm(magnitude),
    window: { fromUtc: timeUtc - windowMs, toUtc: timeUtc + windowMs },
  };
}

function isInsideWindow(sequence: Sequence, event: QuakeEvent): boolean {
  return (
    event.timeUtc >= sequence.window.fromUtc &&
    event.timeUtc <= sequence.window.toUtc &&
    getDistanceKm(sequence.mainshock, event) <= sequence.radiusKm
  );
}

/**
 * Assigns each earthquake to the strongest mainshock whose window contains it.
 * An earthquake outside every window is a mainshock. Omits mainshocks that remain alone.
 */
export function* groupSequences(events: readonly QuakeEvent[]): Steps<Sequence[]> {
  const earthquakes = events
    .filter(event => event.kind === 'earthquake')
    .sort((first, second) => second.magnitude - first.magnitude || first.timeUtc - second.timeUtc);
  const sequences: Sequence[] = [];
  const sequencesByCell = new Map<number, Sequence[]>();

  function addSequence(sequence: Sequence): void {
    sequences.push(sequence);
    getCoveredCellKeys(sequence.mainshock, sequence.radiusKm).forEach(cellKey => {
      const cellSequences = sequencesByCell.get(cellKey);
      if (cellSequences) {
        cellSequences.push(sequence);
      } else {
        sequencesByCell.set(cellKey, [sequence]);
      }
    });
  }

  function assignEvent(event: QuakeEvent): void {
    const cellSequences = sequencesByCell.get(getCellKey(event.latitude, event.longitude));
    const sequence = cellSequences?.find(candidate => isInsideWindow(candidate, event));
    if (sequence) {
      sequence.events.push(event);
    } else {
      addSequence(createSequence(event));
    }
  }

  for (let index = 0; index < earthquakes.length; index += EVENTS_PER_STEP) {
    yield;
    earthquakes.slice(index, index + EVENTS_PER_STEP).forEach(assignEvent);
  }
  return sequences.filter(sequence => sequence.events.length > 1);
}

export function findSequence(
  sequences: readonly Sequence[],
  event: QuakeEvent,
): Sequence | undefined {
  return sequences.find(
    sequence =>
      isInsideWindow(sequence, event) && sequence.events.some(({ id }) => id === event.id),
  );
}

export function getSequenceRole({ mainshock }: Sequence, event: QuakeEvent): SequenceRole {
  if (event.id === mainshock.id) {
    return 'mainshock';
  }
  return event.timeUtc < mainshock.timeUtc ? 'foreshock' : 'aftershock';
}

export function countEventsInRole(sequence: Sequence, role: SequenceRole): number {
  return sequence.events.filter(event => getSequenceRole(sequence, event) === role).length;
}
