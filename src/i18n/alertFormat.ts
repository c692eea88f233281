import type { AlertIssue } from '@/domain/alerts/alertIssues';
import type { NamedCriteria } from '@/domain/alerts/alertRule';
import { toWallClockUtc } from '@/domain/alerts/quietHours';
import type { AreaContext } from '@/domain/alerts/ruleArea';
import type { RuleMatches } from '@/domain/alerts/ruleMatching';

import type { Formatters } from './formatters';
import { i18n } from './i18n';

/** The name of the saved location or region. Undefined for other areas, or if it is missing. */
export function formatAreaName(
  { areaType, regionId, savedLocationId }: NamedCriteria,
  context: AreaContext,
  formatters: Formatters,
): string | undefined {
  if (areaType === 'region') {
    const region = context.findRegion(regionId);
    return region && formatters.formatRegionName(region);
  }
  return context.savedLocations.find(({ id }) => id === savedLocationId)?.name;
}

/** The name that the user typed, or else one for the criteria in the active language. */
export function formatRuleName(
  rule: NamedCriteria,
  context: AreaContext,
  formatters: Formatters,
): string {
  if (rule.name !== null) {
    return rule.name;
  }
  if (rule.intensityMin !== null) {
    return i18n.t(`alerts.defaultName.${rule.intensityMin}`);
  }
  const magnitude = formatters.formatNumber(rule.magMin, 1);
  return (
    formatAreaName(rule, context, formatters) ??
    i18n.t(`alerts.defaultName.${rule.areaType}`, { magnitude })
  );
}

/** "22:00" or "10:00 PM". */
export function formatTimeOfDay(timeOfDay: string, formatters: Formatters): string {
  return formatters.formatZonedTime(toWallClockUtc(timeOfDay), 'clock', 'UTC');
}

export function formatIssue({ kind, keys }: AlertIssue): { title: string; message: string } {
  return {
    title: i18n.t(`alerts.issue.${kind}.title`, { count: keys.length }),
    message: i18n.t(`alerts.issue.${kind}.message`, { count: keys.length }),
  };
}

export function formatMatchCount({ events, range }: RuleMatches, formatters: Formatters): string {
  const date = formatters.formatDeviceTime(range.fromUtc, 'dayMonth');
  return i18n.t('ruleEditor.matches.count', { count: events.length, date });
}
