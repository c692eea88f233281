import { recordDeferredAlerts, recordSentAlerts } from '@/domain/alerts/alertLog';
import type { AlertRule } from '@/domain/alerts/alertRule';
import { findPendingAlerts, type AlertQuery } from '@/domain/alerts/pendingAlerts';
import type { RuleArea } from '@/domain/alerts/ruleArea';
import { DAY_MS } from '@/domain/time';

import { createAlertRule, createPendingAlert, EMPTY_LOG } from '../../support/alertFactories';
import { createEvent, createReport, NOW_UTC } from '../../support/factories';

const QUIET_AT_NOON = { quietStart: '11:00', quietEnd: '13:00' };

function createActiveRule(overrides?: Partial<AlertRule>, area: RuleArea = { kind: 'anywhere' }) {
  return { rule: createAlertRule(overrides), status: 'active' as const, area };
}

function findAlerts(query: Partial<AlertQuery>) {
  return findPendingAlerts({
    events: [createEvent({ magnitude: 6 })],
    activeRules: [createActiveRule()],
    log: EMPTY_LOG,
    nowUtc: NOW_UTC,
    timeOfDay: '12:00',
    ...query,
  });
}

describe('findPendingAlerts', () => {
  it.each([
    [4.9, 0],
    [5, 1],
  ])('for an M%d event and an M5.0 rule finds %d', (magnitude, expectedCount) => {
    expect(findAlerts({ events: [createEvent({ magnitude })] })).toHaveLength(expectedCount);
  });

  it('describes the EMSC report when only it reaches the magnitude', () => {
    const mergedReport = createReport({ source: 'EU', magnitude: 5.1 });

    const [alert] = findAlerts({ events: [createEvent({ magnitude: 4.9, mergedReport })] });

    expect(alert.report).toBe(mergedReport);
  });

  it.each(['explosion', 'landslide', 'other'] as const)('ignores an event of kind %s', kind => {
    expect(findAlerts({ events: [createEvent({ magnitude: 6, kind })] })).toEqual([]);
  });

  it('ignores an event that only EMSC classifies as an explosion', () => {
    const mergedReport = createReport({ source: 'EU', kind: 'explosion' });

    expect(findAlerts({ events: [createEvent({ magnitude: 6, mergedReport })] })).toEqual([]);
  });

  it('ignores an event from before the rule became active', () => {
    expect(findAlerts({ activeRules: [createActiveRule({ activeSinceUtc: NOW_UTC })] })).toEqual(
      [],
    );
  });

  it('ignores an event that is more than 24 h old', () => {
    const event = createEvent({ magnitude: 6, timeUtc: NOW_UTC - DAY_MS - 1 });

    expect(findAlerts({ events: [event] })).toEqual([]);
  });

  it('keeps a deferred event that is more than 24 h old', () => {
    const event = createEvent({ magnitude: 6, timeUtc: NOW_UTC - 2 * DAY_MS });
    const log = recordDeferredAlerts(EMPTY_LOG, [createPendingAlert({ report: event })]);

    expect(findAlerts({ events: [event], log })).toMatchObject([
      { isDue: true, wasDeferred: true },
    ]);
  });

  it('keeps a deferred event that is not loaded', () => {
    const log = recordDeferredAlerts(EMPTY_LOG, [createPendingAlert()]);

    expect(findAlerts({ events: [], log })).toHaveLength(1);
  });

  it('drops a deferred event that was revised below the magnitude', () => {
    const event = createEvent({ magnitude: 5 });
    const log = recordDeferredAlerts(EMPTY_LOG, [createPendingAlert({ report: event })]);

    expect(findAlerts({ events: [{ ...event, magnitude: 4.7 }], log })).toEqual([]);
  });

  it('is not due while its only rule is in quiet hours', () => {
    const [alert] = findAlerts({ activeRules: [createActiveRule(QUIET_AT_NOON)] });

    expect(alert.isDue).toBe(false);
  });

  it('covers a rule in quiet hours when another rule is due', () => {
    const activeRules = [
      createActiveRule({ id: 'quiet', ...QUIET_AT_NOON }),
      createActiveRule({ id: 'due' }),
    ];

    expect(findAlerts({ activeRules })).toMatchObject([
      { isDue: true, rule: { id: 'due' }, ruleIds: ['quiet', 'due'] },
    ]);
  });

  it('names the rule with a radius when several rules match', () => {
    const center = { latitude: 36, longitude: 140 };
    const activeRules = [
      createActiveRule({ id: 'anywhere' }),
      createActiveRule({ id: 'home' }, { kind: 'circle', center, centerName: null, radiusKm: 50 }),
    ];

    expect(findAlerts({ activeRules })[0].rule.id).toBe('home');
  });

  it('alerts again only for the rule whose magnitude a revision newly reaches', () => {
    const event = createEvent({ magnitude: 6.1 });
    const log = recordSentAlerts(EMPTY_LOG, [createPendingAlert({ report: event })], NOW_UTC);
    const activeRules = [createActiveRule(), createActiveRule({ id: 'm6', magMin: 6 })];

    expect(findAlerts({ events: [event], activeRules, log })).toMatchObject([{ ruleIds: ['m6'] }]);
  });

  it('alerts for a report once its wrong pairing with a notified report ends', () => {
    const emscEvent = createEvent({ source: 'EU', magnitude: 5.5 });
    const usgsEvent = createEvent({ magnitude: 5.9 });
    const sentAlerts = findAlerts({ events: [{ ...usgsEvent, mergedReport: emscEvent }] });
    const log = recordSentAlerts(EMPTY_LOG, sentAlerts, NOW_UTC);

    const alerts = findAlerts({ events: [usgsEvent, emscEvent], log });

    expect(alerts.map(({ report }) => report.id)).toEqual([emscEvent.id]);
  });
});
