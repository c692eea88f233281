import { REPORT_FIELDS } from '@/domain/catalog/reportFields';
import type { Report, Source } from '@/domain/quakeEvent';
import { forEachInSteps, type Steps } from '@/scheduling/steps';

/** Copies of this share one hidden class. An object that grows key by key becomes a hash table. */
const BLANK_REPORT = Object.fromEntries<unknown>([
  ['source', null],
  ...REPORT_FIELDS.map(({ name }): [string, null] => [name, null]),
]);

/** One array of values per report. Rows take under half the space and parse time of objects. */
export function* encodeReports(reports: readonly Report[]): Steps<string> {
  const rows: string[] = [];
  yield* forEachInSteps(reports, report => {
    rows.push(JSON.stringify(REPORT_FIELDS.map(({ name }) => report[name])));
  });
  return `[${rows.join(',')}]`;
}

/** Checks types without a schema, which would take longer than all other work at launch. */
function decodeRow(row: unknown[], source: Source): Report {
  const report = { ...BLANK_REPORT };
  report.source = source;
  for (let index = 0; index < REPORT_FIELDS.length; index += 1) {
    const { name, type, isNullable } = REPORT_FIELDS[index];
    // A row of an earlier release lacks the last columns.
    const value = row[index] ?? null;
    if (value === null ? !isNullable : typeof value !== type) {
      throw new TypeError(`${name} must be of type ${type}, received ${value}`);
    }
    report[name] = value;
  }
  return report as unknown as Report;
}

/** Throws when `text` is not the output of `encodeReports`. */
export function decodeReports(text: string, source: Source): Report[] {
  const rows: unknown[][] = JSON.parse(text);
  return rows.map(row => decodeRow(row, source));
}
