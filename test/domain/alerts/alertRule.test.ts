import { applyRuleChanges, findRulesUsingLocation } from '@/domain/alerts/alertRule';
import { DAY_MS } from '@/domain/time';

import { createAlertRule, createRuleInput } from '../../support/alertFactories';
import { NOW_UTC } from '../../support/factories';

const START = { activeSinceUtc: NOW_UTC, isStartUnverified: false };

describe('applyRuleChanges', () => {
  it.each([{ magMin: 4 }, { areaType: 'region', regionId: 'japan' }, { radiusKm: 500 }] as const)(
    'restarts the rule after the change %j',
    changes => {
      const rule = applyRuleChanges(createAlertRule(), createRuleInput(changes), START);

      expect(rule.activeSinceUtc).toBe(NOW_UTC);
    },
  );

  it('keeps only the earlier criteria that applied in the past day', () => {
    const editedRule = applyRuleChanges(createAlertRule(), createRuleInput({ magMin: 6 }), START);
    const laterStart = { ...START, activeSinceUtc: NOW_UTC + 2 * DAY_MS };

    const rule = applyRuleChanges(editedRule, createRuleInput({ magMin: 7 }), laterStart);

    expect(rule.earlierVersions).toMatchObject([{ magMin: 6 }]);
  });

  it('restarts a rule that is switched on', () => {
    const rule = applyRuleChanges(createAlertRule({ enabled: false }), { enabled: true }, START);

    expect(rule.activeSinceUtc).toBe(NOW_UTC);
  });

  it('does not restart a rule whose name and quiet hours change', () => {
    const rule = createAlertRule();
    const input = createRuleInput({ name: 'Renamed', quietStart: '22:00', quietEnd: '07:00' });

    expect(applyRuleChanges(rule, input, START).activeSinceUtc).toBe(rule.activeSinceUtc);
  });
});

describe('findRulesUsingLocation', () => {
  it('includes a rule that is switched off', () => {
    const rule = createAlertRule({ savedLocationId: 'city:1', enabled: false });

    expect(findRulesUsingLocation([createAlertRule(), rule], 'city:1')).toEqual([rule]);
  });
});
