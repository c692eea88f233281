import type { Report } from '../quakeEvent';
import type { RuleInput } from './alertRule';
import type { RuleArea, WatchedSite } from './ruleArea';
import { isStrongAt, isStrongInRegion } from './ruleMatching';

/** The UTC hour and minute of `wallClockUtc`, as "HH:mm". */
export function toTimeOfDay(wallClockUtc: number): string {
  const [, timeText] = new Date(wallClockUtc).toISOString().split('T');
  return timeText.slice(0, 'HH:mm'.length);
}

/** The inverse of `toTimeOfDay`, on an arbitrary date. */
export function toWallClockUtc(timeOfDay: string): number {
  return Date.parse(`2000-01-01T${timeOfDay}:00Z`);
}

/** `timeOfDay` is "HH:mm", which sorts as text. The start is inclusive and the end exclusive. */
export function isInQuietHours(
  { quietStart, quietEnd }: Pick<RuleInput, 'quietStart' | 'quietEnd'>,
  timeOfDay: string,
): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  return quietStart < quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

/** Whether `hasQuietException` covers `report`. A rule for anywhere measures at each of `sites`. */
export function isQuietException(
  report: Report,
  area: RuleArea,
  sites: readonly WatchedSite[],
): boolean {
  switch (area.kind) {
    case 'anywhere':
      return sites.some(site => isStrongAt(report, site));
    case 'region':
      return isStrongInRegion(report, area.region);
    default:
      return isStrongAt(report, area.center);
  }
}
