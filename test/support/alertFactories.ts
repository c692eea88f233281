import { createRule, type AlertRule, type RuleInput } from '@/domain/alerts/alertRule';
import { ANYWHERE_RULE } from '@/domain/alerts/rulePresets';
import { getDestination } from '@/domain/geodesy';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { createReport, NOW_UTC } from './factories';

export const TOKYO = { latitude: 35.68, longitude: 139.69 };
export const CHILE = { latitude: -36.1, longitude: -72.9 };

export const SAVED_LIMA = {
  id: 'city:3936456',
  name: 'Lima',
  provinceName: null,
  countryName: 'Peru',
  latitude: -12.04,
  longitude: -77.03,
};

export const NEAR_ME = { areaType: 'nearMe', radiusKm: 300 } as const;

/** Covers the first background check, at 12:15 UTC, and has ended an hour later. */
export const QUIET_UNTIL_ONE = { quietStart: '22:00', quietEnd: '13:00' };

/** M5.0+ anywhere, with no quiet hours. */
export function createRuleInput(overrides: Partial<RuleInput> = {}): RuleInput {
  return { ...ANYWHERE_RULE, name: 'Worldwide', magMin: 5, ...overrides };
}

/** An enabled rule that was created 30 days before `NOW_UTC`. */
export function createAlertRule(overrides: Partial<AlertRule> = {}): AlertRule {
  const start = { activeSinceUtc: NOW_UTC - 30 * DAY_MS, isStartUnverified: false };
  return { ...createRule('rule', createRuleInput(), start), ...overrides };
}

/** 10 km deep, `distanceKm` north-east of `TOKYO`. */
export function createReportNearTokyo(
  magnitude: number,
  distanceKm: number,
  overrides?: Partial<Report>,
) {
  return createReport({
    magnitude,
    depthKm: 10,
    ...getDestination(TOKYO, 45, distanceKm),
    ...overrides,
  });
}

/** Separate earthquakes at one epicenter, a minute apart, the last just before `NOW_UTC`. */
export function createSequence(magnitudes: number[], overrides?: Partial<Report>) {
  return magnitudes.map((magnitude, index) =>
    createReport({
      magnitude,
      timeUtc: NOW_UTC - (magnitudes.length - index) * MINUTE_MS,
      ...overrides,
    }),
  );
}
