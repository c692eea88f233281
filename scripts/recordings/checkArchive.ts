import assert from 'node:assert/strict';

import { ARCHIVE_PARTS, type ArchivePart } from '@/domain/archive/archiveParts';
import { combineEvents, type KnownEvents } from '@/domain/archive/combineEvents';
import { getPartCoverage } from '@/domain/archive/partCoverage';
import { computeTrends } from '@/domain/archive/trends';
import { isInsideCircle } from '@/domain/geodesy';
import { findEventById, SOURCES, type Report } from '@/domain/quakeEvent';
import { findSequence, getSequenceRole, groupNearbySequences } from '@/domain/sequences/sequence';
import { DAY_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';
import { createStores } from '@/store/createStores';

import { readRecording } from '../../dev/agency/recording';
import { isCatalogIdle } from '../../test/support/catalogDriver';
import { createTestServices } from '../../test/support/createTestServices';

const KAMCHATKA_MAINSHOCK_ID = 'us:us6000qw60';
const NOTO_MAINSHOCK_ID = 'us:us6000m0xl';
const END_OF_2025_UTC = Date.UTC(2026, 0) - 1;
const USUAL_RANGE_TOLERANCE = 2;

/** Loads the catalog and `part` as the app does at `nowUtc`. */
async function loadKnownEvents(
  reports: Report[],
  part: ArchivePart,
  nowUtc: number,
): Promise<KnownEvents> {
  const pastReports = reports.filter(report => report.timeUtc <= nowUtc);
  const { archive, catalog } = createStores(createTestServices({ reports: pastReports, nowUtc }));
  await catalog.getState().refreshCatalog();
  await archive.getState().loadPart(part);
  while (!isCatalogIdle(catalog)) {
    await new Promise(resolve => setTimeout(resolve));
  }
  const { events, getLoadedRanges } = catalog.getState();
  return {
    archive: archive.getState().content,
    catalogEvents: events,
    catalogRanges: getLoadedRanges(),
  };
}

async function checkTrends(reports: Report[]): Promise<string> {
  const known = await loadKnownEvents(reports, 'twoYears', END_OF_2025_UTC);
  const { range } = getPartCoverage(known, 'twoYears', END_OF_2025_UTC);
  const { minMagnitude } = ARCHIVE_PARTS.twoYears;
  const events = runToCompletion(combineEvents(known, { ...range, minMagnitude, sources: ['US'] }));
  const { total, months } = runToCompletion(computeTrends(events, range, []));
  const julyCount = months.find(month => month.fromUtc === Date.UTC(2025, 6))?.count;
  const summary = `Trends: ${total.count} in 30 days, usually ${total.usualLow} to ${total.usualHigh}; ${julyCount} in July 2025`;
  assert.deepEqual([total.count, julyCount], [155, 413], summary);
  assert.ok(Math.abs(total.usualLow - 108) <= USUAL_RANGE_TOLERANCE, summary);
  assert.ok(Math.abs(total.usualHigh - 190) <= USUAL_RANGE_TOLERANCE, summary);
  return summary;
}

async function checkLateAftershocks(reports: Report[], mainshockUtc: number): Promise<string> {
  const known = await loadKnownEvents(reports, 'mainshocks', mainshockUtc + 35 * DAY_MS);
  const events = runToCompletion(
    combineEvents(known, { fromUtc: 0, minMagnitude: 0, sources: SOURCES }),
  );
  const mainshock = findEventById(events, KAMCHATKA_MAINSHOCK_ID)!;
  const sequence = findSequence(
    runToCompletion(groupNearbySequences(events, mainshock)),
    mainshock,
  )!;
  const zoneEvents = known.catalogEvents.filter(event => isInsideCircle(event, sequence));
  assert.notEqual(zoneEvents.length, 0);
  for (const event of zoneEvents) {
    assert.ok(sequence.events.includes(event), `${event.id} must belong to the M8.8's sequence`);
    assert.equal(getSequenceRole(sequence, event), 'aftershock');
  }
  return `five weeks after the Kamchatka M8.8, all ${zoneEvents.length} events in its zone are aftershocks`;
}

/** Returns one line per passed check; none unless the recording spans 2024 and 2025. */
export async function checkArchive(directory: string): Promise<string[]> {
  const reports = readRecording(directory);
  const mainshock = reports.find(report => report.id === KAMCHATKA_MAINSHOCK_ID);
  if (!mainshock || !reports.some(report => report.id === NOTO_MAINSHOCK_ID)) {
    return [];
  }
  return [await checkTrends(reports), await checkLateAftershocks(reports, mainshock.timeUtc)];
}
