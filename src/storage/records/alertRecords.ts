import * as v from 'valibot';

import {
  NOTIFICATION_KINDS,
  type AlertLog,
  type HistoryEntry,
  type NotifiedEvent,
} from '@/domain/alerts/alertLog';
import { AREA_TYPES, RULE_INTENSITIES, type AlertRule } from '@/domain/alerts/alertRule';
import { ANYWHERE_RULE } from '@/domain/alerts/rulePresets';
import type { TrackedEvent } from '@/domain/alerts/trackedEvent';
import { EVENT_KINDS, SOURCES } from '@/domain/quakeEvent';

import type { RecordDefinition } from '../RecordStorage';

const idListSchema = v.array(v.string());
const quietTimeSchema = v.nullable(v.pipe(v.string(), v.isoTime()));

const criteriaEntries = {
  magMin: v.number(),
  areaType: v.picklist(AREA_TYPES),
  radiusKm: v.nullable(v.number()),
  intensityMin: v.nullable(v.picklist(RULE_INTENSITIES)),
  regionId: v.nullable(v.string()),
  savedLocationId: v.nullable(v.string()),
};

const criteriaVersionEntries = {
  ...criteriaEntries,
  activeSinceUtc: v.number(),
  isStartUnverified: v.optional(v.boolean(), false),
};

export const ALERT_RULE_RECORD: RecordDefinition<AlertRule> = {
  key: 'alertRules',
  schema: v.object({
    ...criteriaVersionEntries,
    id: v.string(),
    name: v.nullable(v.string()),
    quietStart: quietTimeSchema,
    quietEnd: quietTimeSchema,
    hasQuietException: v.boolean(),
    enabled: v.boolean(),
    createdAt: v.number(),
    earlierVersions: v.array(v.object(criteriaVersionEntries)),
    isPreferred: v.boolean(),
  }),
  migrations: [
    v.pipe(
      v.looseObject({}),
      v.transform(rule => ({
        ...rule,
        intensityMin: null,
        hasQuietException: false,
        earlierVersions: [],
        isPreferred: false,
      })),
    ),
  ],
};

/** Written after `ALERT_LOG_RECORD`. It prevents repeats even if that record is unreadable. */
export const NOTIFIED_EVENT_RECORD: RecordDefinition<NotifiedEvent> = {
  key: 'notifiedEvents',
  schema: v.object({ eventId: v.string(), ruleId: v.string(), sentAt: v.number() }),
  migrations: [],
};

const reportEntries = {
  id: v.string(),
  aliasIds: idListSchema,
  source: v.picklist(SOURCES),
  kind: v.picklist(EVENT_KINDS),
  magnitude: v.number(),
  magType: v.nullish(v.string(), null),
  place: v.nullable(v.string()),
  latitude: v.number(),
  longitude: v.number(),
  depthKm: v.nullish(v.number(), null),
  timeUtc: v.number(),
  updatedUtc: v.number(),
  url: v.nullish(v.string(), null),
  feltReportCount: v.nullish(v.number(), null),
  reportedIntensity: v.nullish(v.number(), null),
  modeledIntensity: v.nullish(v.number(), null),
  impactLevel: v.nullish(v.picklist(['green', 'yellow', 'orange', 'red']), null),
  reviewStatus: v.nullish(v.picklist(['automatic', 'reviewed']), null),
  productTypes: v.nullish(idListSchema, null),
};

const trackedEventEntries = {
  id: v.string(),
  reportId: v.string(),
  event: v.object({
    ...reportEntries,
    mergedWith: v.nullish(v.string(), null),
    mergedReport: v.nullish(v.object(reportEntries), null),
  }),
  firstMagnitude: v.number(),
  isWithdrawn: v.boolean(),
  rule: v.object({ ...criteriaEntries, name: v.nullable(v.string()) }),
};

const historyEntrySchema = v.object({
  ...trackedEventEntries,
  notifiedRuleIds: idListSchema,
  delivery: v.nullable(
    v.object({
      notificationId: v.string(),
      kind: v.picklist(NOTIFICATION_KINDS),
      sentUtc: v.number(),
      magnitude: v.nullable(v.number()),
    }),
  ),
});

const version1EntrySchema = v.object({
  report: v.looseObject({ id: v.string(), magnitude: v.number(), timeUtc: v.number() }),
  status: v.picklist(['sent', 'deferred', 'withdrawn']),
  ruleIds: idListSchema,
  ruleName: v.string(),
});

function migrateEntry(entry: v.InferOutput<typeof version1EntrySchema>): object {
  const { report, status, ruleIds, ruleName } = entry;
  const tracked = {
    id: report.id,
    reportId: report.id,
    event: { ...report, kind: 'earthquake', updatedUtc: report.timeUtc },
    firstMagnitude: report.magnitude,
    isWithdrawn: status === 'withdrawn',
    rule: { ...ANYWHERE_RULE, name: ruleName },
  };
  if (status === 'deferred') {
    return { ...tracked, pendingRuleIds: ruleIds, isDue: false, wasDeferred: true };
  }
  const magnitude = status === 'sent' ? report.magnitude : null;
  return {
    ...tracked,
    // Only `NOTIFIED_EVENT_RECORD` tells whether a withdrawn event had been sent.
    notifiedRuleIds: status === 'sent' ? ruleIds : [],
    delivery: { notificationId: report.id, kind: 'single', sentUtc: report.timeUtc, magnitude },
  };
}

const textsByEvent = new WeakMap<TrackedEvent, string>();

/** Cached, because a write changes few entries, and a swarm's log has thousands. */
export function encodeTrackedEvent(tracked: TrackedEvent): string {
  const text = textsByEvent.get(tracked) ?? JSON.stringify(tracked);
  textsByEvent.set(tracked, text);
  return text;
}

function encodeTrackedEvents(trackedEvents: readonly TrackedEvent[]): string {
  return `[${trackedEvents.map(encodeTrackedEvent).join(',')}]`;
}

/** The queue and the history share one key, so that moving an alert between them is one write. */
export const ALERT_LOG_RECORD: RecordDefinition<AlertLog> = {
  key: 'alertHistory',
  encodeValue: ({ queue, history }) =>
    `{"queue":${encodeTrackedEvents(queue)},"history":${encodeTrackedEvents(history)}}`,
  schema: v.object({
    queue: v.array(
      v.object({
        ...trackedEventEntries,
        pendingRuleIds: idListSchema,
        isDue: v.boolean(),
        wasDeferred: v.boolean(),
      }),
    ),
    history: v.array(historyEntrySchema),
  }),
  migrations: [
    v.pipe(
      v.array(version1EntrySchema),
      v.transform(entries => ({
        queue: entries.filter(({ status }) => status === 'deferred').map(migrateEntry),
        history: entries.filter(({ status }) => status !== 'deferred').map(migrateEntry),
      })),
    ),
  ],
};

/** The part of the history that `ALERT_LOG_RECORD` omits, by the UTC hour of the origin time. */
export const HISTORY_OVERFLOW_RECORDS = Array.from(
  { length: 24 },
  (_, hour): RecordDefinition<readonly HistoryEntry[]> => ({
    key: `alertHistoryOverflow${hour}`,
    schema: v.array(historyEntrySchema),
    migrations: [],
    encodeValue: encodeTrackedEvents,
  }),
);

export interface CheckStatus {
  /** The start of the last background check, on the device's clock. */
  backgroundStartUtc: number | null;
  backgroundSuccessUtc: number | null;
  /** The first check of the current run in which no agency responded. */
  firstFailureUtc: number | null;
  notifiedIssueKeys: string[];
  dismissedIssueKeys: string[];
}

export const INITIAL_CHECK_STATUS: CheckStatus = {
  backgroundStartUtc: null,
  backgroundSuccessUtc: null,
  firstFailureUtc: null,
  notifiedIssueKeys: [],
  dismissedIssueKeys: [],
};

export const CHECK_STATUS_RECORD: RecordDefinition<CheckStatus> = {
  key: 'lastBackgroundCheck',
  schema: v.object({
    backgroundStartUtc: v.nullable(v.number()),
    backgroundSuccessUtc: v.nullable(v.number()),
    firstFailureUtc: v.nullable(v.number()),
    notifiedIssueKeys: idListSchema,
    dismissedIssueKeys: idListSchema,
  }),
  migrations: [
    v.pipe(
      v.object({ startedAt: v.number(), stoppedRuleIds: idListSchema }),
      v.transform(({ startedAt, stoppedRuleIds }) => ({
        ...INITIAL_CHECK_STATUS,
        backgroundStartUtc: startedAt,
        notifiedIssueKeys: stoppedRuleIds,
      })),
    ),
  ],
};
