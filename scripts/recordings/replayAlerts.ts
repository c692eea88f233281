import assert from 'node:assert/strict';

import type { AlertLog } from '@/domain/alerts/alertLog';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { getEventReports, type Report } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { AlertChecker, type CheckContext } from '@/services/alerts/AlertChecker';

import { SeededRandom } from '../../dev/agency/sample/SeededRandom';
import { FakeNotifier } from '../../dev/fakes/FakeNotifier';
import { createAlertRule, EMPTY_LOG } from '../../test/support/alertFactories';
import { createTestFormatters } from '../../test/support/createTestFormatters';

const MIN_PUBLICATION_DELAY_MS = 2 * MINUTE_MS;
const MAX_PUBLICATION_DELAY_MS = 40 * MINUTE_MS;
const BACKGROUND_INTERVAL_MS = 15 * MINUTE_MS;
const LOADED_DURATION_MS = DAY_MS + HOUR_MS;

const SEEDS = [1, 2, 3];

const RULE = createAlertRule({ magMin: 5, areaType: 'anywhere', activeSinceUtc: 0 });

interface ReplayResult {
  /** Events of the complete recording that match the rule. */
  matchCount: number;
  /** Events that the checks notified, alone or in a summary. */
  alertCount: number;
  notificationCount: number;
  missedEventIds: string[];
  repeatedEventIds: string[];
}

/** Decided without the app's matching rules, as an independent expectation. */
function isExpectedAlert(eventReports: readonly Report[]): boolean {
  return (
    eventReports.some(report => report.magnitude >= RULE.magMin) &&
    eventReports.every(report => report.kind === 'earthquake')
  );
}

/** Every 15 minutes, and every minute for the 24 hours after the strongest report. */
function* generateCheckTimes(reports: readonly Report[]): Generator<number> {
  const times = reports.map(report => report.timeUtc);
  const endUtc = Math.max(...times) + MAX_PUBLICATION_DELAY_MS + BACKGROUND_INTERVAL_MS;
  const mainshock = reports.reduce((first, second) =>
    second.magnitude > first.magnitude ? second : first,
  );
  for (let timeUtc = Math.min(...times); timeUtc <= endUtc;) {
    yield timeUtc;
    const sinceMainshockMs = timeUtc - mainshock.timeUtc;
    const isMainshockDay = sinceMainshockMs > -BACKGROUND_INTERVAL_MS && sinceMainshockMs < DAY_MS;
    timeUtc += isMainshockDay ? MINUTE_MS : BACKGROUND_INTERVAL_MS;
  }
}

/** Publishes each of `reports` 2 to 40 minutes late, to an M5.0 anywhere rule. */
async function replayAlerts(reports: readonly Report[], seed: number): Promise<ReplayResult> {
  const random = new SeededRandom(seed);
  const delayedReports = reports.map(report => ({
    ...report,
    updatedUtc:
      report.timeUtc + random.drawUniform(MIN_PUBLICATION_DELAY_MS, MAX_PUBLICATION_DELAY_MS),
  }));
  const formatters = createTestFormatters();
  const notifier = new FakeNotifier();
  const alertedIds: string[] = [];
  let log = EMPTY_LOG;
  let nowUtc = 0;

  function getContext(): CheckContext {
    const loadedReports = delayedReports.filter(
      report => report.updatedUtc <= nowUtc && report.timeUtc >= nowUtc - LOADED_DURATION_MS,
    );
    return {
      events: mergeReports(loadedReports),
      activeRules: [{ rule: RULE, area: { kind: 'anywhere' }, status: 'active' }],
      nowUtc,
      timeOfDay: '12:00',
      formatters,
      userPosition: null,
    };
  }

  function saveLog(nextLog: AlertLog): void {
    const knownRecords = new Set(log.notifiedEvents);
    const newRecords = nextLog.notifiedEvents.filter(record => !knownRecords.has(record));
    alertedIds.push(...newRecords.map(record => record.eventId));
    log = nextLog;
  }

  const checker = new AlertChecker({ notifier, getContext, getLog: () => log, saveLog });
  for (nowUtc of generateCheckTimes(reports)) {
    await checker.checkAlerts();
  }

  const matches = mergeReports(reports)
    .map(getEventReports)
    .filter(isExpectedAlert)
    .map(eventReports => ({
      id: eventReports[0].id,
      alertCount: alertedIds.filter(id => eventReports.some(report => report.id === id)).length,
    }));
  return {
    matchCount: matches.length,
    alertCount: alertedIds.length,
    notificationCount: notifier.notifications.length,
    missedEventIds: matches.filter(match => match.alertCount === 0).map(match => match.id),
    repeatedEventIds: matches.filter(match => match.alertCount > 1).map(match => match.id),
  };
}

/** Throws if a replay of `reports` misses or repeats an event. Returns a summary of the counts. */
export async function checkAlertReplay(reports: readonly Report[]): Promise<string> {
  const results: ReplayResult[] = [];
  for (const seed of SEEDS) {
    const result = await replayAlerts(reports, seed);
    assert.deepEqual(result.missedEventIds, []);
    assert.deepEqual(result.repeatedEventIds, []);
    assert.equal(result.alertCount, result.matchCount);
    results.push(result);
  }
  const notificationCounts = results.map(result => result.notificationCount).join(', ');
  return `${results[0].alertCount} M5.0+ alerts, none missed or repeated (notifications per seed: ${notificationCounts})`;
}
