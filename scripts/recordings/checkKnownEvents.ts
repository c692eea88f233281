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

const ISTANBUL = { latitude: 41.01, longitude: 28.98 };
const OPENING_DELAYS_MINUTES = [1, 5, 15, 30, 60];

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

function checkIstanbulFeltEvent(events: readonly QuakeEvent[]): string | null {
  const mainshock = findEventById(events, MARMARA_MAINSHOCK_ID);
  if (!mainshock) {
    return null;
  }
  for (const delayMinutes of OPENING_DELAYS_MINUTES) {
    const nowMs: number = mainshock.timeUtc + delayMinutes * MINUTE_MS;
    const pastEvents = events.filter(event => event.timeUtc <= nowMs);
    const feltEvent = findFeltEvent(
      pastEvents,
      { userPosition: ISTANBUL, savedLocations: [] },
      nowMs,
    );
    assert.equal(feltEvent?.event.id, mainshock.id, `felt event after ${delayMinutes} min`);
  }
  return `in Istanbul the M6.2 is the felt event after ${OPENING_DELAYS_MINUTES.join(', ')} min`;
}

/** Checks the historical events that `events` contains. Returns one line per passed check. */
export function checkKnownEvents(events: readonly QuakeEvent[]): string[] {
  return [checkKamchatkaForeshock, checkIstanbulFeltEvent].flatMap(check => check(events) ?? []);
}
