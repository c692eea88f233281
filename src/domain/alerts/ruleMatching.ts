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

/** For each earthquake, the highest magnitude that an agency reports for it inside `area`. */
export function getMagnitudesInArea(events: readonly QuakeEvent[], area: RuleArea): number[] {
  const magnitudes: number[] = [];
  for (const event of events) {
    const magnitude = Math.max(
      getMagnitudeInArea(event, area),
      getMagnitudeInArea(event.mergedReport, area),
    );
    if (magnitude > -Infinity && isEarthquake(event)) {
      magnitudes.push(magnitude);
    }
  }
  return magnitudes;
}

function getMagnitudeInArea(report: AlertReport | null, area: RuleArea): number {
  return report && isInsideArea(report, area) ? report.magnitude : -Infinity;
}
