import type { QuakeEvent } from '../quakeEvent';
import type { AlertReport } from './alertReport';
import { isInsideArea, type RuleArea } from './ruleArea';

/** False when either agency classifies the event as something else, such as an explosion. */
export function isEarthquake({ kind, mergedReport }: QuakeEvent): boolean {
  return kind === 'earthquake' && (mergedReport === null || mergedReport.kind === 'earthquake');
}

export function isMatchingReport(report: AlertReport, magMin: number, area: RuleArea): boolean {
  return report.magnitude >= magMin && isInsideArea(report, area);
}

/** The earthquakes of any age that either agency reports at `magMin` or more inside `area`. */
export function findMatchingEvents(
  events: readonly QuakeEvent[],
  magMin: number,
  area: RuleArea,
): QuakeEvent[] {
  return events.filter(
    event =>
      (isMatchingReport(event, magMin, area) ||
        (event.mergedReport !== null && isMatchingReport(event.mergedReport, magMin, area))) &&
      isEarthquake(event),
  );
}
