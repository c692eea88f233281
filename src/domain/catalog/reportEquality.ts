import type { Report } from '../quakeEvent';

/** Compares every field, since an agency can revise a report and keep its `updatedUtc`. */
export function isSameReport(first: Report, second: Report): boolean {
  return (
    first.id === second.id &&
    first.updatedUtc === second.updatedUtc &&
    first.timeUtc === second.timeUtc &&
    first.latitude === second.latitude &&
    first.longitude === second.longitude &&
    first.depthKm === second.depthKm &&
    first.magnitude === second.magnitude &&
    first.magType === second.magType &&
    first.kind === second.kind &&
    first.place === second.place &&
    first.url === second.url &&
    first.feltReportCount === second.feltReportCount &&
    first.reportedIntensity === second.reportedIntensity &&
    first.modeledIntensity === second.modeledIntensity &&
    first.impactLevel === second.impactLevel &&
    first.reviewStatus === second.reviewStatus &&
    first.aliasIds.join() === second.aliasIds.join()
  );
}
