import type { EventKind, ImpactLevel, Report, ReviewStatus, Source } from '@/domain/quakeEvent';

/** A cached report. Rows take under half the space and parse time of objects. */
type ReportRow = [
  id: string,
  aliasIds: readonly string[],
  kind: EventKind,
  magnitude: number,
  magType: string | null,
  place: string | null,
  latitude: number,
  longitude: number,
  depthKm: number | null,
  timeUtc: number,
  updatedUtc: number,
  url: string | null,
  feltReportCount: number | null,
  reportedIntensity: number | null,
  modeledIntensity: number | null,
  impactLevel: ImpactLevel | null,
  reviewStatus: ReviewStatus | null,
];

export function encodeReports(reports: readonly Report[]): string {
  const rows = reports.map((report): ReportRow => [
    report.id,
    report.aliasIds,
    report.kind,
    report.magnitude,
    report.magType,
    report.place,
    report.latitude,
    report.longitude,
    report.depthKm,
    report.timeUtc,
    report.updatedUtc,
    report.url,
    report.feltReportCount,
    report.reportedIntensity,
    report.modeledIntensity,
    report.impactLevel,
    report.reviewStatus,
  ]);
  return JSON.stringify(rows);
}

// Indexed access: array destructuring allocates an iterator per call without a JIT.
function decodeRow(row: ReportRow, source: Source): Report {
  return {
    id: row[0],
    aliasIds: row[1],
    source,
    kind: row[2],
    magnitude: row[3],
    magType: row[4],
    place: row[5],
    latitude: row[6],
    longitude: row[7],
    depthKm: row[8],
    timeUtc: row[9],
    updatedUtc: row[10],
    url: row[11],
    feltReportCount: row[12],
    reportedIntensity: row[13],
    modeledIntensity: row[14],
    impactLevel: row[15],
    reviewStatus: row[16],
  };
}

/** Plain checks, because this runs at launch, where a schema takes longer than all other work. */
function hasValidTypes(report: Report): boolean {
  return (
    typeof report.id === 'string' &&
    Array.isArray(report.aliasIds) &&
    typeof report.kind === 'string' &&
    typeof report.magnitude === 'number' &&
    typeof report.latitude === 'number' &&
    typeof report.longitude === 'number' &&
    typeof report.timeUtc === 'number' &&
    typeof report.updatedUtc === 'number' &&
    (report.depthKm === null || typeof report.depthKm === 'number') &&
    (report.magType === null || typeof report.magType === 'string') &&
    (report.place === null || typeof report.place === 'string') &&
    (report.url === null || typeof report.url === 'string') &&
    (report.reviewStatus === null || typeof report.reviewStatus === 'string')
  );
}

/** Returns null when `text` is not the output of `encodeReports`. */
export function decodeReports(text: string, source: Source): Report[] | null {
  try {
    const rows: ReportRow[] = JSON.parse(text);
    const reports = rows.map(row => decodeRow(row, source));
    return reports.every(hasValidTypes) ? reports : null;
  } catch {
    return null;
  }
}
