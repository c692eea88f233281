import assert from 'node:assert/strict';

import { findFeltEvent } from '@/domain/event/feltEvent';
import { findEventById, type QuakeEvent } from '@/domain/quakeEvent';
import {
  countEventsInRole,
  findSequence,
  getSequenceRole,
  groupNearbySequences,
} from '@/domain/sequences/sequence';
import { MINUTE_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

const KAMCHATKA_FORESHOCK_ID = 'us:us7000qdyl';
const KAMCHATKA_MAINSHOCK_ID = 'us:us6000qw60';
const MARMARA_MAINSHOCK_ID = 'us:us7000pufs';

const FELT_CASES = [
  {
    town: 'Istanbul',
    userPosition: { latitude: 41.01, longitude: 28.98 },
    mainshockId: MARMARA_MAINSHOCK_ID,
    delaysMinutes: [1, 5, 15, 30, 60],
  },
  {
    town: 'Petropavlovsk',
    userPosition: { latitude: 53.04, longitude: 158.65 },
    mainshockId: KAMCHATKA_MAINSHOCK_ID,
    delaysMinutes: [30, 120, 720, 1400],
  },
];

function checkKamchatkaForeshock(events: readonly QuakeEvent[]): string | null {
  const foreshock = findEventById(events, KAMCHATKA_FORESHOCK_ID);
  const mainshock = findEventById(events, KAMCHATKA_MAINSHOCK_ID);
  if (!foreshock || !mainshock) {
    return null;
  }
  const sequence = findSequence(
    runToCompletion(groupNearbySequences(events, foreshock)),
    foreshock,
  );
  assert(sequence, `${foreshock.id} must belong to a sequence`);
  assert.equal(sequence.mainshock.id, mainshock.id);
  assert.equal(getSequenceRole(sequence, foreshock), 'foreshock');
  const aftershockCount = countEventsInRole(sequence, 'aftershock');
  return `the Kamchatka M7.4 is a foreshock of the M8.8, which has ${aftershockCount} aftershocks`;
}

function checkFeltEvent(
  events: readonly QuakeEvent[],
  { town, userPosition, mainshockId, delaysMinutes }: (typeof FELT_CASES)[number],
): string | null {
  const mainshock = findEventById(events, mainshockId);
  if (!mainshock) {
    return null;
  }
  for (const delayMinutes of delaysMinutes) {
    const nowUtc: number = mainshock.timeUtc + delayMinutes * MINUTE_MS;
    const pastEvents = events.filter(event => event.timeUtc <= nowUtc);
    const feltEvent = findFeltEvent(pastEvents, { userPosition, savedLocations: [] }, nowUtc);
    assert.equal(feltEvent?.event.id, mainshock.id, `felt event after ${delayMinutes} min`);
  }
  return `in ${town} the M${mainshock.magnitude} is the felt event after ${delaysMinutes.join(', ')} min`;
}

/** Checks the historical events that `events` contains. Returns one line per passed check. */
export function checkKnownEvents(events: readonly QuakeEvent[]): string[] {
  const feltLines = FELT_CASES.map(feltCase => checkFeltEvent(events, feltCase));
  return [checkKamchatkaForeshock(events), ...feltLines].filter(line => line !== null);
}
