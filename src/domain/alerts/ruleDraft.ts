import { toCompactText } from '../compactText';
import { clamp } from '../math';
import { convertFromKm, convertToKm, type DistanceUnit } from '../units';
import {
  DEFAULT_RADIUS_KM,
  hasRadius,
  MAX_RADIUS_KM,
  MAX_RULE_NAME_LENGTH,
  MIN_RADIUS_KM,
  type AreaType,
  type RuleInput,
} from './alertRule';
import { parseTimeOfDay } from './quietHours';
import { resolveArea, type AreaContext } from './ruleArea';

const DEFAULT_MAGNITUDE = 5;
const DEFAULT_QUIET_START = '22:00';
const DEFAULT_QUIET_END = '07:00';

const THOUSANDS_SEPARATOR_PATTERN = /^(\d)[.,'](?=\d{3}(?!\d))/;
const RADIUS_PATTERN = /^(\d+(?:[.,]\d*)?)(km|mi)?$/;

/** The rule editor's fields as typed. Hidden fields keep their values. */
export interface RuleDraft {
  name: string;
  magMin: number;
  areaType: AreaType;
  radiusText: string;
  /** Null while `radiusText` is invalid. Kept apart so that rounding to miles does not change it. */
  radiusKm: number | null;
  regionId: string | null;
  savedLocationId: string | null;
  hasQuietHours: boolean;
  quietStartText: string;
  quietEndText: string;
}

export interface DraftErrors {
  name?: 'nameEmpty' | 'nameTooLong';
  area?: 'nearMeMissing' | 'savedLocationMissing' | 'regionMissing';
  radius?: 'radiusInvalid';
  quietStart?: 'timeInvalid';
  quietEnd?: 'timeInvalid' | 'timesEqual';
}

function getRadiusInUnit(radiusKm: number, unit: DistanceUnit): number {
  return Math.round(convertFromKm(radiusKm, unit));
}

/** Reads "300", "1,000", "150,5" or "200 mi" as kilometres. Null when invalid or out of range. */
export function parseRadiusKm(text: string, defaultUnit: DistanceUnit): number | null {
  const match = RADIUS_PATTERN.exec(toCompactText(text).replace(THOUSANDS_SEPARATOR_PATTERN, '$1'));
  if (!match) {
    return null;
  }
  const radius = Number(match[1].replace(',', '.'));
  const unit = (match[2] as DistanceUnit | undefined) ?? defaultUnit;
  // The editor states the limits as whole numbers, so 31 mi (49.9 km) is valid.
  const isInRange =
    radius >= getRadiusInUnit(MIN_RADIUS_KM, unit) &&
    radius <= getRadiusInUnit(MAX_RADIUS_KM, unit);
  return isInRange ? clamp(convertToKm(radius, unit), MIN_RADIUS_KM, MAX_RADIUS_KM) : null;
}

export function createDraft(
  rule: Partial<RuleInput> & Pick<RuleInput, 'areaType'>,
  unit: DistanceUnit,
): RuleDraft {
  const radiusKm = rule.radiusKm ?? DEFAULT_RADIUS_KM;
  return {
    name: rule.name ?? '',
    magMin: rule.magMin ?? DEFAULT_MAGNITUDE,
    areaType: rule.areaType,
    radiusText: String(getRadiusInUnit(radiusKm, unit)),
    radiusKm,
    regionId: rule.regionId ?? null,
    savedLocationId: rule.savedLocationId ?? null,
    hasQuietHours: Boolean(rule.quietStart),
    quietStartText: rule.quietStart ?? DEFAULT_QUIET_START,
    quietEndText: rule.quietEnd ?? DEFAULT_QUIET_END,
  };
}

/** The rule that `draft` describes. It is valid only if `validateDraft` finds no error. */
export function toRuleInput(draft: RuleDraft): RuleInput {
  const { magMin, areaType } = draft;
  return {
    name: draft.name.normalize().trim().replace(/\s+/g, ' '),
    magMin,
    areaType,
    radiusKm: hasRadius(areaType) ? draft.radiusKm : null,
    regionId: areaType === 'region' ? draft.regionId : null,
    savedLocationId: areaType === 'savedLocation' ? draft.savedLocationId : null,
    quietStart: draft.hasQuietHours ? parseTimeOfDay(draft.quietStartText) : null,
    quietEnd: draft.hasQuietHours ? parseTimeOfDay(draft.quietEndText) : null,
  };
}

export function validateDraft(draft: RuleDraft, context: AreaContext): DraftErrors {
  const input = toRuleInput(draft);
  const errors: DraftErrors = {};
  if (input.name === '') {
    errors.name = 'nameEmpty';
  } else if ([...input.name].length > MAX_RULE_NAME_LENGTH) {
    errors.name = 'nameTooLong';
  }
  if (hasRadius(input.areaType) && input.radiusKm === null) {
    errors.radius = 'radiusInvalid';
  } else if (input.areaType !== 'anywhere' && resolveArea(input, context) === null) {
    errors.area = `${input.areaType}Missing`;
  }
  if (draft.hasQuietHours && input.quietStart === null) {
    errors.quietStart = 'timeInvalid';
  }
  if (draft.hasQuietHours && input.quietEnd === null) {
    errors.quietEnd = 'timeInvalid';
  } else if (draft.hasQuietHours && input.quietEnd === input.quietStart) {
    errors.quietEnd = 'timesEqual';
  }
  return errors;
}
