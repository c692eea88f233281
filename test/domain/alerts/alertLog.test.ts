import {
  addNotifiedEvents,
  EMPTY_LOG,
  MAX_HISTORY_LENGTH,
  recordSentAlerts,
  recordWithdrawals,
} from '@/domain/alerts/alertLog';
import { updateQueue } from '@/domain/alerts/alertQueue';
import { MatchCache } from '@/domain/alerts/MatchCache';
import { isActiveRule, resolveRules } from '@/domain/alerts/ruleStatus';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

import {
  createAlertRule,
  createSequence,
  NEAR_ME,
  QUIET_UNTIL_ONE,
  TOKYO,
} from '../../support/alertFactories';
import { createReport, NOW_UTC } from '../../support/factories';

const AREA_CONTEXT = { userPosition: TOKYO, savedLocations: [], findRegion: () => undefined };
const REPORT = createReport({ magnitude: 6 });

function queueReports(reports, { rules = [{}], log = EMPTY_LOG, nowUtc = NOW_UTC } = {}) {
  const query = {
    events: mergeReports(reports),
    activeRules: resolveRules(rules.map(createAlertRule), 'pro', AREA_CONTEXT).filter(isActiveRule),
    areaContext: AREA_CONTEXT,
    nowUtc,
    timeOfDay: '12:00',
  };
  return runToCompletion(updateQueue(log, [], query, new MatchCache()));
}

function sendQueue(log, nowUtc = NOW_UTC) {
  return runToCompletion(
    recordSentAlerts(log, log.queue, { notificationId: 'id', kind: 'single' }, nowUtc),
  );
}

describe('the queue', () => {
  it('ignores an event from before the rule became active', () => {
    expect(queueReports([REPORT], { rules: [{ activeSinceUtc: NOW_UTC }] }).queue).toEqual([]);
  });

  it('ignores an event that is more than 24 h old', () => {
    expect(queueReports([{ ...REPORT, timeUtc: NOW_UTC - DAY_MS - 1 }]).queue).toEqual([]);
  });

  it('drops a deferred event that was revised below the magnitude', () => {
    const log = queueReports([REPORT], { rules: [QUIET_UNTIL_ONE] });

    expect(queueReports([{ ...REPORT, magnitude: 4.7 }], { log }).queue).toEqual([]);
  });

  it('names the rule with a radius when several rules match', () => {
    const rules = [{ id: 'anywhere' }, { id: 'home', name: 'Home', ...NEAR_ME }];

    expect(queueReports([REPORT], { rules }).queue).toMatchObject([
      { rule: { name: 'Home' }, pendingRuleIds: ['anywhere', 'home'] },
    ]);
  });

  it('takes a report once its wrong pairing with a notified report ends', () => {
    const laterReport = createReport({
      source: 'EU',
      magnitude: 5.5,
      timeUtc: REPORT.timeUtc + 40 * SECOND_MS,
    });
    const log = sendQueue(queueReports([REPORT, laterReport]));
    const truePartner = createReport({ source: 'EU', magnitude: 6 });

    const { queue } = queueReports([REPORT, laterReport, truePartner], { log });

    expect(queue).toMatchObject([{ id: laterReport.id }]);
  });

  it.each([{ timeUtc: REPORT.timeUtc + 6 * SECOND_MS }, { latitude: 36.3 }, { magnitude: 5.4 }])(
    'takes a second report of one agency that differs by %j as another earthquake',
    difference => {
      expect(
        queueReports([REPORT, { ...REPORT, id: 'us:other', ...difference }]).queue,
      ).toHaveLength(2);
    },
  );
});

describe('the history', () => {
  const LONG_LOG = sendQueue(queueReports(createSequence(Array(MAX_HISTORY_LENGTH + 1).fill(5))));

  it('keeps every entry of the past day', () => {
    expect(LONG_LOG.history).toHaveLength(MAX_HISTORY_LENGTH + 1);
  });

  it('is limited in length after that', () => {
    const nowUtc = NOW_UTC + 2 * DAY_MS;

    const log = queueReports([{ ...REPORT, timeUtc: nowUtc - HOUR_MS }], { log: LONG_LOG, nowUtc });

    expect(sendQueue(log, nowUtc).history).toHaveLength(MAX_HISTORY_LENGTH);
  });

  it('marks an entry withdrawn when its report was renamed first', () => {
    const log = recordWithdrawals(sendQueue(queueReports([REPORT])), [
      createReport({ aliasIds: [REPORT.id] }),
    ]);

    expect(log.history).toMatchObject([{ isWithdrawn: true }]);
  });
});

it('prunes a NotifiedEvent that is more than three days old', () => {
  const oldRecord = { eventId: 'us:old', ruleId: 'rule', sentAt: NOW_UTC - 3 * DAY_MS - 1 };

  const steps = addNotifiedEvents([oldRecord], queueReports([REPORT]).queue, NOW_UTC);

  expect(runToCompletion(steps)).toEqual([{ eventId: REPORT.id, ruleId: 'rule', sentAt: NOW_UTC }]);
});
