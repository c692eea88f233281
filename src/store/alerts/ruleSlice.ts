import { nanoid } from 'nanoid/non-secure';
import { shallow } from 'zustand/vanilla/shallow';

import { findRegion } from '@/data/regions';
import {
  applyRuleChanges,
  correctRuleStart,
  createRule,
  type AlertRule,
  type RuleChanges,
  type RuleInput,
  type RuleStart,
} from '@/domain/alerts/alertRule';
import { resolveRules, type ResolvedRule } from '@/domain/alerts/ruleStatus';
import { getLastSuccessAt } from '@/domain/catalog/catalogStatus';
import { ALERT_RULE_RECORD } from '@/storage/records/alertRecords';

import type { AlertsDependencies, AlertsSliceCreator } from '../alertsStore';

export interface RuleSlice {
  /** In order of creation. */
  rules: readonly AlertRule[];
  addRule: (input: RuleInput) => void;
  updateRule: (ruleId: string, changes: RuleChanges) => void;
  deleteRule: (ruleId: string) => void;
  /** Corrects each rule that was saved on a wrong clock, once an agency has responded. */
  correctRuleStarts: (nowUtc: number) => void;
  getResolvedRules: () => ResolvedRule[];
}

export function createRuleSlice(dependencies: AlertsDependencies): AlertsSliceCreator<RuleSlice> {
  const { services, records, catalog, entitlement, location, savedLocations } = dependencies;

  function isClockVerified(): boolean {
    return getLastSuccessAt(catalog.getState().fetchStates) !== null;
  }

  function getRuleStart(): RuleStart {
    return isClockVerified()
      ? { activeSinceUtc: catalog.getState().getNowMs(), isStartUnverified: false }
      : { activeSinceUtc: services.clock.getNowMs(), isStartUnverified: true };
  }

  return (set, get) => {
    function setRules(rules: readonly AlertRule[]): void {
      records.writeList(ALERT_RULE_RECORD, rules);
      set({ rules });
      get().updateBackgroundSchedule();
    }

    return {
      rules: records.readList(ALERT_RULE_RECORD),

      addRule: input => setRules([...get().rules, createRule(nanoid(), input, getRuleStart())]),

      updateRule: (ruleId, changes) =>
        setRules(
          get().rules.map(rule =>
            rule.id === ruleId ? applyRuleChanges(rule, changes, getRuleStart()) : rule,
          ),
        ),

      deleteRule: ruleId => setRules(get().rules.filter(rule => rule.id !== ruleId)),

      correctRuleStarts: nowUtc => {
        const deviceNowMs = services.clock.getNowMs();
        const rules = get().rules.map(rule => correctRuleStart(rule, nowUtc, deviceNowMs));
        if (isClockVerified() && !shallow(rules, get().rules)) {
          setRules(rules);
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
