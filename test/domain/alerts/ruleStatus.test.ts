import type { AlertRule } from '@/domain/alerts/alertRule';
import { getMissingFeature, resolveRules } from '@/domain/alerts/ruleStatus';
import type { Tier } from '@/domain/tiers';

import { createAlertRule } from '../../support/alertFactories';

const EMPTY_CONTEXT = { userPosition: null, savedLocations: [], findRegion: () => undefined };

const M4_RULE = createAlertRule({ id: 'm4', magMin: 4 });
const M5_RULE = createAlertRule({ id: 'm5', magMin: 5 });
const M6_RULE = createAlertRule({ id: 'm6', magMin: 6 });

function getStatuses(rules: AlertRule[], tier: Tier) {
  return resolveRules(rules, tier, EMPTY_CONTEXT).map(({ status }) => status);
}

describe('resolveRules', () => {
  it('runs every enabled rule on Pro', () => {
    expect(getStatuses([M4_RULE, M5_RULE, M6_RULE], 'pro')).toEqual(['active', 'active', 'active']);
  });

  it('runs only the oldest rule that the free tier allows', () => {
    expect(getStatuses([M4_RULE, M5_RULE, M6_RULE], 'free')).toEqual([
      'locked',
      'active',
      'locked',
    ]);
  });

  it('runs the next rule on the free tier when the oldest is switched off', () => {
    expect(getStatuses([{ ...M5_RULE, enabled: false }, M6_RULE], 'free')).toEqual([
      'off',
      'active',
    ]);
  });

  it('gives the free slot to the next rule when the oldest is paused', () => {
    const pausedRule = createAlertRule({ areaType: 'nearMe', radiusKm: 300 });

    expect(getStatuses([pausedRule, M6_RULE], 'free')).toEqual(['paused', 'active']);
  });

  it('gives the free slot to the preferred rule', () => {
    expect(getStatuses([M5_RULE, { ...M6_RULE, isPreferred: true }], 'free')).toEqual([
      'locked',
      'active',
    ]);
  });

  it.each([
    { areaType: 'nearMe', radiusKm: 300 },
    { areaType: 'savedLocation', savedLocationId: 'city:deleted', radiusKm: 300 },
    { areaType: 'region', regionId: 'unknown' },
  ] as const)('pauses a $areaType rule whose area is unavailable', criteria => {
    expect(getStatuses([createAlertRule(criteria)], 'pro')).toEqual(['paused']);
  });
});

describe('getMissingFeature', () => {
  it.each([
    ['lowAlertMagnitude', M4_RULE, []],
    [null, M5_RULE, []],
    ['moreRules', M6_RULE, [M5_RULE]],
  ])('gives %s on the free tier', (expected, rule, rules) => {
    expect(getMissingFeature(rule, rules, 'free')).toBe(expected);
  });
});
