import { nanoid } from 'nanoid/non-secure';

import {
  applyRuleChanges,
  correctRuleStart,
  createRule,
  type AlertRule,
  type RuleChanges,
  type RuleInput,
  type RuleStart,
} from '@/domain/alerts/alertRule';
import { isAtRuleLimit } from '@/domain/alerts/ruleStatus';
import { ALERT_RULE_RECORD } from '@/storage/records/alertRecords';

import type { AlertEnvironment } from './alertEnvironment';

/** `newerFormat`: a later release wrote the stored rules. `limitReached`: Pro's limit. */
export type AddRuleResult = 'added' | 'newerFormat' | 'limitReached';

/** The stored rules. */
export class RuleRepository {
  /** In order of creation. */
  rules: readonly AlertRule[];

  constructor(
    private readonly environment: AlertEnvironment,
    private readonly onUserChange: () => void,
  ) {
    this.rules = environment.records.readList(ALERT_RULE_RECORD);
  }

  addRule(input: RuleInput): AddRuleResult {
    if (this.environment.records.isReadOnly(ALERT_RULE_RECORD)) {
      return 'newerFormat';
    }
    if (isAtRuleLimit(this.rules, 'pro')) {
      return 'limitReached';
    }
    this.applyUserChange([...this.rules, createRule(nanoid(), input, this.getRuleStart())]);
    return 'added';
  }

  updateRule(ruleId: string, changes: RuleChanges): void {
    this.applyUserChange(this.getChangedRules(ruleId, changes));
  }

  /** Enables the rule and gives it the first of the tier's slots. */
  preferRule(ruleId: string): void {
    const rules = this.getChangedRules(ruleId, { enabled: true });
    this.applyUserChange(rules.map(rule => ({ ...rule, isPreferred: rule.id === ruleId })));
  }

  deleteRule(ruleId: string): void {
    this.applyUserChange(this.rules.filter(rule => rule.id !== ruleId));
  }

  /** Corrects each rule that was saved on a wrong clock, once an agency has responded. */
  correctRuleStarts(): void {
    const { nowUtc, lastSuccessUtc } = this.environment.getInputs();
    const deviceNowUtc = this.environment.services.clock.getNowUtc();
    const rules = this.rules.map(rule => correctRuleStart(rule, nowUtc, deviceNowUtc));
    if (lastSuccessUtc !== null && rules.some((rule, index) => rule !== this.rules[index])) {
      this.saveRules(rules);
    }
  }

  private getChangedRules(ruleId: string, changes: RuleChanges): AlertRule[] {
    const start = this.getRuleStart();
    return this.rules.map(rule =>
      rule.id === ruleId ? applyRuleChanges(rule, changes, start) : rule,
    );
  }

  private getRuleStart(): RuleStart {
    const { nowUtc, lastSuccessUtc } = this.environment.getInputs();
    return lastSuccessUtc === null
      ? { activeSinceUtc: this.environment.services.clock.getNowUtc(), isStartUnverified: true }
      : { activeSinceUtc: nowUtc, isStartUnverified: false };
  }

  private saveRules(rules: readonly AlertRule[]): void {
    this.rules = rules;
    this.environment.records.writeList(ALERT_RULE_RECORD, rules);
  }

  private applyUserChange(rules: readonly AlertRule[]): void {
    this.saveRules(rules);
    this.onUserChange();
  }
}
