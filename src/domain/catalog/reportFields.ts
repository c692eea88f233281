import type { Report } from '../quakeEvent';

/** `source` is implied by `id`. */
type ReportFieldName = Exclude<keyof Report, 'source'>;

interface FieldDefinition<Value> {
  /** The result of `typeof`; every `object` is a list of strings. */
  type: Value extends string ? 'string' : Value extends number ? 'number' : 'object';
  isNullable: boolean;
}

/** In the order of a stored row's columns: add a field at the end, and make it nullable. */
const FIELD_DEFINITIONS: {
  [Name in ReportFieldName]: FieldDefinition<NonNullable<Report[Name]>>;
} = {
  id: { type: 'string', isNullable: false },
  aliasIds: { type: 'object', isNullable: false },
  kind: { type: 'string', isNullable: false },
  magnitude: { type: 'number', isNullable: false },
  magType: { type: 'string', isNullable: true },
  place: { type: 'string', isNullable: true },
  latitude: { type: 'number', isNullable: false },
  longitude: { type: 'number', isNullable: false },
  depthKm: { type: 'number', isNullable: true },
  timeUtc: { type: 'number', isNullable: false },
  updatedUtc: { type: 'number', isNullable: false },
  url: { type: 'string', isNullable: true },
  feltReportCount: { type: 'number', isNullable: true },
  reportedIntensity: { type: 'number', isNullable: true },
  modeledIntensity: { type: 'number', isNullable: true },
  impactLevel: { type: 'string', isNullable: true },
  reviewStatus: { type: 'string', isNullable: true },
  productTypes: { type: 'object', isNullable: true },
};

/** Drives comparison, storage and the validation of stored reports. */
export const REPORT_FIELDS = Object.entries(FIELD_DEFINITIONS).map(
  ([name, { type, isNullable }]) => ({ name: name as ReportFieldName, type, isNullable }),
);

/** Compares every field, since an agency can revise a report and keep its `updatedUtc`. */
export function isSameReport(first: Report, second: Report): boolean {
  return REPORT_FIELDS.every(({ name, type }) =>
    type === 'object' ? String(first[name]) === String(second[name]) : first[name] === second[name],
  );
}
