import { nanoid } from 'nanoid/non-secure';

import { findRegion } from '@/data/regions';
import {
  applyRuleChanges,
  createRule,
  type AlertRule,
  type RuleChanges,
  type RuleInput,
} from '@/domain/alerts/alertRule';
import { resolveRules, type ResolvedRule } from '@/domain/alerts/ruleStatus';
import { ALERT_RULE_RECORD } from '@/storage/records/alertRecords';

import type { AlertsDependencies, AlertsSliceCreator } from '../alertsStore';

export interface RuleSlice {
  /** In order of creation. */
  rules: readonly AlertRule[];
  addRule: (input: RuleInput) => void;
  updateRule: (ruleId: string, changes: RuleChanges) => void;
  deleteRule: (ruleId: string) => void;
  /** Starts now each rule that was saved while the clock was ahead. */
  startFutureRules: () => void;
  getResolvedRules: () => ResolvedRule[];
}

export function createRuleSlice(dependencies: AlertsDependencies): AlertsSliceCreator<RuleSlice> {
  const { records, catalog, entitlement, location, savedLocations } = dependencies;
  const { getNowMs } = catalog.getState();

  return (set, get) => {
    function setRules(rules: readonly AlertRule[]): void {
      records.writeList(ALERT_RULE_RECORD, rules);
      set({ rules });
      get().updateBackgroundSchedule();
    }

    return {
      rules: records.readList(ALERT_RULE_RECORD),

      addRule: input => setRules([...get().rules, createRule(nanoid(), input, getNowMs())]),

      updateRule: (ruleId, changes) =>
        setRules(
          get().rules.map(rule =>
            rule.id === ruleId ? applyRuleChanges(rule, changes, getNowMs()) : rule,
          ),
        ),

      deleteRule: ruleId => setRules(get().rules.filter(rule => rule.id !== ruleId)),

      startFutureRules: () => {
        const { rules } = get();
        const nowUtc = getNowMs();
        const isFutureRule = (rule: AlertRule): boolean => rule.activeSinceUtc > nowUtc;
        if (rules.some(isFutureRule)) {
          setRules(
            rules.map(rule => (isFutureRule(rule) ? { ...rule, activeSinceUtc: nowUtc } : rule)),
          );
        }
      },

      getResolvedRules: () =>
        resolveRules(get().rules, entitlement.getState().tier, {
          userPosition: location.getState().position,
          savedLocations: savedLocations.getState().locations,
          findRegion,
        }),
    };
  };
}
