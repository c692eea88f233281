import * as v from 'valibot';

import { HISTORY_STATUSES, type HistoryEntry, type NotifiedEvent } from '@/domain/alerts/alertLog';
import { AREA_TYPES, type AlertRule } from '@/domain/alerts/alertRule';
import { SOURCES } from '@/domain/quakeEvent';

import type { RecordDefinition } from '../RecordStorage';

const quietTimeSchema = v.nullable(v.pipe(v.string(), v.isoTime()));

export const ALERT_RULE_RECORD: RecordDefinition<AlertRule> = {
  key: 'alertRules',
  schema: v.object({
    id: v.string(),
    name: v.string(),
    magMin: v.number(),
    areaType: v.picklist(AREA_TYPES),
    radiusKm: v.nullable(v.number()),
    regionId: v.nullable(v.string()),
    savedLocationId: v.nullable(v.string()),
    quietStart: quietTimeSchema,
    quietEnd: quietTimeSchema,
    enabled: v.boolean(),
    createdAt: v.number(),
    activeSinceUtc: v.number(),
    isStartUnverified: v.optional(v.boolean(), false),
  }),
  migrations: [],
};

export const NOTIFIED_EVENT_RECORD: RecordDefinition<NotifiedEvent> = {
  key: 'notifiedEvents',
  schema: v.object({ eventId: v.string(), ruleId: v.string(), sentAt: v.number() }),
  migrations: [],
};

export const HISTORY_ENTRY_RECORD: RecordDefinition<HistoryEntry> = {
  key: 'alertHistory',
  schema: v.object({
    report: v.object({
      id: v.string(),
      aliasIds: v.array(v.string()),
      source: v.picklist(SOURCES),
      magnitude: v.number(),
      place: v.nullable(v.string()),
      latitude: v.number(),
      longitude: v.number(),
      timeUtc: v.number(),
    }),
    status: v.picklist(HISTORY_STATUSES),
    ruleIds: v.array(v.string()),
    ruleName: v.string(),
  }),
  migrations: [],
};

export interface BackgroundCheckRecord {
  startedAt: number;
  /** The rules that could not run, of which the user has been notified. */
  stoppedRuleIds: string[];
}

export const BACKGROUND_CHECK_RECORD: RecordDefinition<BackgroundCheckRecord> = {
  key: 'lastBackgroundCheck',
  schema: v.object({ startedAt: v.number(), stoppedRuleIds: v.array(v.string()) }),
  migrations: [],
};
