import type { QuakeEvent } from '../quakeEvent';
import { getCriteria } from './alertRule';
import { getAreaCenter } from './ruleArea';
import { isMatchingEvent } from './ruleMatching';
import type { ActiveRule } from './ruleStatus';

function getRuleKey({ rule, area }: ActiveRule): string {
  const center = getAreaCenter(area);
  return JSON.stringify([rule.id, getCriteria(rule), center?.latitude, center?.longitude]);
}

/**
 * Caches which rules each event matches. An event keeps its identity until it changes, so a
 * check measures distances only for the new and revised ones.
 */
export class MatchCache {
  private rules: readonly ActiveRule[] = [];
  private ruleIdsByEvent = new WeakMap<QuakeEvent, string[]>();

  setRules(rules: readonly ActiveRule[]): void {
    if (rules.map(getRuleKey).join() !== this.rules.map(getRuleKey).join()) {
      this.ruleIdsByEvent = new WeakMap();
    }
    this.rules = rules;
  }

  getMatchingRuleIds(event: QuakeEvent): string[] {
    let ruleIds = this.ruleIdsByEvent.get(event);
    if (!ruleIds) {
      ruleIds = this.rules
        .filter(({ rule, area }) => isMatchingEvent(event, rule.magMin, area))
        .map(({ rule }) => rule.id);
      this.ruleIdsByEvent.set(event, ruleIds);
    }
    return ruleIds;
  }
}
