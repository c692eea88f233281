import {
  getIntensityAt,
  isAtLeastLevel,
  MAX_SHAKING_DISTANCE_KM,
  type Shaking,
} from '../event/shaking';
import { getDestination, isInsideCircle, type Coordinates } from '../geodesy';
import { getDistanceToLandKm, isReportInRegion, type Region } from '../geography/region';
import { clamp } from '../math';
import type { QuakeEvent, Report } from '../quakeEvent';
import { getRangeFraction, type TimeRange } from '../time';
import type { RuleArea, WatchedSite } from './ruleArea';

export const FELT_LEVEL = 'III';
export const STRONG_LEVEL = 'VI';

/** The estimate is too low for many events below M5, so felt reports also count as `FELT_LEVEL`. */
export const WIDELY_FELT = { radiusKm: 100, minReportCount: 50 };

/** No weaker event is estimated at `STRONG_LEVEL`, even at its epicenter. */
const MIN_STRONG_MAGNITUDE = 3.9;

/** The agencies' own default. Without a depth there is no estimate, and the alert would be lost. */
const ASSUMED_DEPTH_KM = 10;

export interface SiteShaking {
  site: WatchedSite;
  shaking: Shaking;
}

/** False when either agency classifies the event as something else, such as an explosion. */
export function isEarthquake({ kind, mergedReport }: QuakeEvent): boolean {
  return kind === 'earthquake' && (mergedReport === null || mergedReport.kind === 'earthquake');
}

export function estimateSiteShaking(report: Report, site: Coordinates): Shaking | null {
  if (!isInsideCircle(report, { center: site, radiusKm: MAX_SHAKING_DISTANCE_KM })) {
    return null;
  }
  const hasDepth = report.depthKm !== null;
  return getIntensityAt(hasDepth ? report : { ...report, depthKm: ASSUMED_DEPTH_KM }, site);
}

/** The one of `sites` with the highest estimate. Undefined if none reaches `FELT_LEVEL`. */
export function findMostShakenSite(
  report: Report,
  sites: readonly WatchedSite[],
): SiteShaking | undefined {
  return sites
    .flatMap(site => {
      const shaking = estimateSiteShaking(report, site);
      return shaking && isAtLeastLevel(shaking, FELT_LEVEL) ? { site, shaking } : [];
    })
    .sort((first, second) => second.shaking.intensity - first.shaking.intensity)
    .at(0);
}

export function isStrongAt(report: Report, site: Coordinates): boolean {
  return (
    report.magnitude >= MIN_STRONG_MAGNITUDE &&
    isAtLeastLevel(estimateSiteShaking(report, site), STRONG_LEVEL)
  );
}

/** True from `STRONG_LEVEL` anywhere on the land of `region`. */
export function isStrongInRegion(report: Report, region: Region): boolean {
  // The estimate depends only on the distance, so a site in any direction stands for the land.
  return (
    isStrongAt(report, report) &&
    isStrongAt(report, getDestination(report, 0, getDistanceToLandKm(report, region)))
  );
}

function isWidelyFelt(report: Report, center: Coordinates): boolean {
  return (
    (report.feltReportCount ?? 0) >= WIDELY_FELT.minReportCount &&
    isInsideCircle(report, { center, radiusKm: WIDELY_FELT.radiusKm })
  );
}

function isAreaMatch(report: Report, area: RuleArea): boolean {
  switch (area.kind) {
    case 'circle':
      return (
        isInsideCircle(report, area) ||
        (area.radiusKm < MAX_SHAKING_DISTANCE_KM && isStrongAt(report, area.center))
      );
    case 'shaking':
      return (
        isAtLeastLevel(estimateSiteShaking(report, area.center), area.intensityMin) ||
        (area.intensityMin === FELT_LEVEL && isWidelyFelt(report, area.center))
      );
    case 'region':
      return isReportInRegion(report, area.region) || isStrongInRegion(report, area.region);
    case 'anywhere':
      return true;
  }
}

export function isMatchingReport(report: Report, magMin: number, area: RuleArea): boolean {
  return report.magnitude >= magMin && isAreaMatch(report, area);
}

/** True for an earthquake of which either agency's report matches. */
export function isMatchingEvent(event: QuakeEvent, magMin: number, area: RuleArea): boolean {
  const { mergedReport } = event;
  return (
    (isMatchingReport(event, magMin, area) ||
      (mergedReport !== null && isMatchingReport(mergedReport, magMin, area))) &&
    isEarthquake(event)
  );
}

export function findMatchingEvents(
  events: readonly QuakeEvent[],
  magMin: number,
  area: RuleArea,
): QuakeEvent[] {
  return events.filter(event => isMatchingEvent(event, magMin, area));
}

/** The events that a rule would have matched in `range`. */
export interface RuleMatches {
  events: readonly QuakeEvent[];
  range: TimeRange;
}

/** The counts in `intervalCount` equal parts of the range, oldest first. */
export function countMatchesByInterval(
  { events, range }: RuleMatches,
  intervalCount: number,
): number[] {
  const counts = new Array<number>(intervalCount).fill(0);
  for (const { timeUtc } of events) {
    const index = Math.floor(getRangeFraction(range, timeUtc) * intervalCount);
    counts[clamp(index, 0, intervalCount - 1)] += 1;
  }
  return counts;
}
