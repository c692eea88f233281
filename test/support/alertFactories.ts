import type { AlertLog } from '@/domain/alerts/alertLog';
import type { AlertRule, RuleInput } from '@/domain/alerts/alertRule';
import type { PendingAlert } from '@/domain/alerts/pendingAlerts';
import { DAY_MS } from '@/domain/time';

import { createReport, NOW_UTC } from './factories';

export const EMPTY_LOG: AlertLog = { notifiedEvents: [], history: [] };

/** M5.0+ anywhere, with no quiet hours. */
export function createRuleInput(overrides: Partial<RuleInput> = {}): RuleInput {
  return {
    name: 'Worldwide',
    magMin: 5,
    areaType: 'anywhere',
    radiusKm: null,
    regionId: null,
    savedLocationId: null,
    quietStart: null,
    quietEnd: null,
    ...overrides,
  };
}

/** An enabled rule that was created 30 days before `NOW_UTC`. */
export function createAlertRule(overrides: Partial<AlertRule> = {}): AlertRule {
  const createdAt = NOW_UTC - 30 * DAY_MS;
  return {
    ...createRuleInput(),
    id: 'rule',
    enabled: true,
    createdAt,
    activeSinceUtc: createdAt,
    isStartUnverified: false,
    ...overrides,
  };
}

export function createPendingAlert(overrides: Partial<PendingAlert> = {}): PendingAlert {
  const rule = createAlertRule();
  return {
    report: createReport({ magnitude: 5.2 }),
    rule,
    area: { kind: 'anywhere' },
    ruleIds: [rule.id],
    isDue: true,
    wasDeferred: false,
    ...overrides,
  };
}
