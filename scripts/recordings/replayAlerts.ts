import assert from 'node:assert/strict';

import type { HistoryEntry } from '@/domain/alerts/alertLog';
import { EventMerger } from '@/domain/catalog/EventMerger';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { getDistanceKm } from '@/domain/geodesy';
import { getEventReports, type QuakeEvent, type Report } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';
import { createStores } from '@/store/createStores';

import { SeededRandom } from '../../dev/agency/sample/SeededRandom';
import { createAlertServices, getTray } from '../../test/support/alertDriver';

const MIN_PUBLICATION_DELAY_MS = 2 * MINUTE_MS;
const MAX_PUBLICATION_DELAY_MS = 40 * MINUTE_MS;
const BACKGROUND_INTERVAL_MS = 15 * MINUTE_MS;

const SEEDS = [1, 2, 3];

const RULE_MAGNITUDE = 5;
const MAX_MAINSHOCK_DAY_SOUND_COUNT = 25;

interface ReplayResult {
  earthquakeCount: number;
  soundCount: number;
  mainshockDaySoundCount: number;
}

function findMainshock(reports: readonly Report[]): Report {
  return reports.reduce((first, second) => (second.magnitude > first.magnitude ? second : first));
}

function isDuplicateReport(first: Report, second: Report): boolean {
  return (
    first.source === second.source &&
    Math.abs(first.timeUtc - second.timeUtc) <= 5 * SECOND_MS &&
    Math.abs(first.magnitude - second.magnitude) < 0.55 &&
    getDistanceKm(first, second) <= 30
  );
}

/** The reports of each matching earthquake. Decided without the app's alert rules. */
function listExpectedEarthquakes(events: readonly QuakeEvent[]): Report[][] {
  const earthquakes: Report[][] = [];
  for (const reports of events.map(getEventReports)) {
    if (
      reports.some(({ magnitude }) => magnitude >= RULE_MAGNITUDE) &&
      reports.every(({ kind }) => kind === 'earthquake')
    ) {
      const original = earthquakes.find(others =>
        others.some(other => reports.some(report => isDuplicateReport(report, other))),
      );
      if (original) {
        original.push(...reports);
      } else {
        earthquakes.push(reports);
      }
    }
  }
  return earthquakes;
}

/** Every 15 minutes, and every minute for the 24 hours after the strongest report. */
function* generateCheckTimes(reports: readonly Report[]): Generator<number> {
  const times = reports.map(report => report.timeUtc);
  const endUtc = Math.max(...times) + MAX_PUBLICATION_DELAY_MS + BACKGROUND_INTERVAL_MS;
  const mainshock = findMainshock(reports);
  for (let timeUtc = Math.min(...times); timeUtc <= endUtc;) {
    yield timeUtc;
    const sinceMainshockMs = timeUtc - mainshock.timeUtc;
    const isMainshockDay = sinceMainshockMs > -BACKGROUND_INTERVAL_MS && sinceMainshockMs < DAY_MS;
    timeUtc += isMainshockDay ? MINUTE_MS : BACKGROUND_INTERVAL_MS;
  }
}

/**
 * Publishes each of `reports` 2 to 40 minutes late, to an M5.0 anywhere rule. Throws unless each
 * matching earthquake ends in exactly one notification or summary.
 */
async function replayAlerts(reports: readonly Report[], seed: number): Promise<ReplayResult> {
  const random = new SeededRandom(seed);
  const unpublishedReports = reports
    .map(report => ({
      ...report,
      updatedUtc:
        report.timeUtc + random.drawUniform(MIN_PUBLICATION_DELAY_MS, MAX_PUBLICATION_DELAY_MS),
    }))
    .sort((first, second) => second.updatedUtc - first.updatedUtc);
  const merger = new EventMerger();
  const mainshock = findMainshock(reports);
  const services = await createAlertServices({
    rules: [{ magMin: RULE_MAGNITUDE, activeSinceUtc: 0 }],
  });
  const { alerts, catalog } = createStores(services);
  const sounds = services.notifier.notifications;
  // The history keeps only its latest entries.
  const entriesById = new Map<string, HistoryEntry>();
  let mainshockDaySoundCount = 0;

  for (const nowUtc of generateCheckTimes(reports)) {
    const previousSoundCount = sounds.length;
    while ((unpublishedReports.at(-1)?.updatedUtc ?? Infinity) <= nowUtc) {
      merger.addReport(unpublishedReports.pop()!);
    }
    runToCompletion(merger.mergeChanges());
    services.clock.advanceBy(nowUtc - services.clock.getNowUtc());
    catalog.setState({ events: merger.events });
    await alerts.getState().checkAlerts();
    alerts.getState().log.history.forEach(entry => entriesById.set(entry.id, entry));
    if (nowUtc > mainshock.timeUtc && nowUtc <= mainshock.timeUtc + DAY_MS) {
      mainshockDaySoundCount += sounds.length - previousSoundCount;
    }
  }

  const entries = [...entriesById.values()];
  const earthquakes = listExpectedEarthquakes(mergeReports(reports));
  for (const ids of earthquakes.map(earthquake => earthquake.map(({ id }) => id))) {
    const deliveries = entries
      .filter(({ id }) => ids.includes(id))
      .flatMap(entry => entry.delivery ?? []);
    const soundCount = sounds.filter(({ id }) => ids.includes(id)).length;
    assert.equal(deliveries.length, 1, `${ids} is in ${deliveries.length} notifications`);
    assert.equal(soundCount, deliveries[0].kind === 'single' || ids.includes(mainshock.id) ? 1 : 0);
  }
  // A summary's title starts with the number of its earthquakes.
  const displayedCount = getTray(services).reduce(
    (count, { eventId, title }) => count + (eventId ? 1 : parseInt(title, 10)),
    0,
  );
  assert.equal(displayedCount, earthquakes.length);
  assert.ok(
    mainshockDaySoundCount <= MAX_MAINSHOCK_DAY_SOUND_COUNT,
    `mainshockDaySoundCount is ${mainshockDaySoundCount}`,
  );
  return { earthquakeCount: earthquakes.length, soundCount: sounds.length, mainshockDaySoundCount };
}

/** Returns a summary of the counts. */
export async function checkAlertReplay(reports: readonly Report[]): Promise<string> {
  const results: ReplayResult[] = [];
  for (const seed of SEEDS) {
    results.push(await replayAlerts(reports, seed));
  }
  const soundCounts = results.map(
    result => `${result.soundCount} (${result.mainshockDaySoundCount})`,
  );
  return `${results[0].earthquakeCount} M5.0+ earthquakes, each in one notification or summary; sounds per seed (in the day after the strongest): ${soundCounts.join(', ')}`;
}
