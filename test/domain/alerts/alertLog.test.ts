import {
  MAX_HISTORY_LENGTH,
  recordDeferredAlerts,
  recordSentAlerts,
  recordWithdrawal,
} from '@/domain/alerts/alertLog';
import { DAY_MS } from '@/domain/time';

import { createPendingAlert, EMPTY_LOG } from '../../support/alertFactories';
import { createReport, NOW_UTC } from '../../support/factories';

const ALERT = createPendingAlert({ ruleIds: ['home', 'japan'] });
const SENT_LOG = recordSentAlerts(EMPTY_LOG, [ALERT], NOW_UTC);
const EXCESS_ALERTS = Array.from({ length: MAX_HISTORY_LENGTH + 1 }, () => createPendingAlert());

describe('recordSentAlerts', () => {
  it('records the report once for each matching rule', () => {
    expect(SENT_LOG.notifiedEvents).toEqual([
      { eventId: ALERT.report.id, ruleId: 'home', sentAt: NOW_UTC },
      { eventId: ALERT.report.id, ruleId: 'japan', sentAt: NOW_UTC },
    ]);
  });

  it('turns the deferred entry of the report into a sent one', () => {
    const log = recordSentAlerts(recordDeferredAlerts(EMPTY_LOG, [ALERT]), [ALERT], NOW_UTC);

    expect(log.history).toMatchObject([{ status: 'sent' }]);
  });

  it('prunes records that are more than three days old', () => {
    const laterUtc = NOW_UTC + 3 * DAY_MS + 1;

    const log = recordSentAlerts(SENT_LOG, [createPendingAlert()], laterUtc);

    expect(log.notifiedEvents).toMatchObject([{ sentAt: laterUtc }]);
  });

  it('limits the length of the history', () => {
    const log = recordSentAlerts(EMPTY_LOG, EXCESS_ALERTS, NOW_UTC);

    expect(log.history).toHaveLength(MAX_HISTORY_LENGTH);
  });
});

describe('recordDeferredAlerts', () => {
  it('keeps deferred entries beyond the history limit', () => {
    const log = recordDeferredAlerts(EMPTY_LOG, EXCESS_ALERTS);

    expect(log.history).toHaveLength(EXCESS_ALERTS.length);
  });

  it('returns the same log when nothing is or was deferred', () => {
    expect(recordDeferredAlerts(SENT_LOG, [])).toBe(SENT_LOG);
  });
});

describe('recordWithdrawal', () => {
  it('moves the records and the entry to the partner', () => {
    const partner = createReport({ source: 'EU' });

    expect(recordWithdrawal(SENT_LOG, ALERT.report, partner)).toMatchObject({
      notifiedEvents: [{ eventId: partner.id }, { eventId: partner.id }],
      history: [{ status: 'sent', report: { id: partner.id } }],
    });
  });

  it('marks the entry withdrawn when the report was renamed first', () => {
    const renamedReport = createReport({ aliasIds: [ALERT.report.id] });

    const log = recordWithdrawal(SENT_LOG, renamedReport, null);

    expect(log.history).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('keeps the records of a report without a partner, in case it is published again', () => {
    const log = recordWithdrawal(SENT_LOG, ALERT.report, null);

    expect(log.notifiedEvents).toBe(SENT_LOG.notifiedEvents);
  });
});
