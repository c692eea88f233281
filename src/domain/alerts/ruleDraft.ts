import { toCompactText } from '../compactText';
import { clamp } from '../math';
import { TIER_LIMITS, type Tier } from '../tiers';
import { convertFromKm, convertToKm, type DistanceUnit } from '../units';
import {
  DEFAULT_RADIUS_KM,
  getCriteria,
  hasCenter,
  MAX_RADIUS_KM,
  MAX_RULE_NAME_LENGTH,
  MIN_RADIUS_KM,
  type RuleInput,
} from './alertRule';
import { resolveArea, type AreaContext } from './ruleArea';
import { ANYWHERE_RULE, NEARBY_MAGNITUDE } from './rulePresets';

const DEFAULT_QUIET_START = '22:00';
const DEFAULT_QUIET_END = '07:00';

const THOUSANDS_SEPARATOR_PATTERN = /^(\d)[.,](?=\d{3}(?!\d))/;
const RADIUS_PATTERN = /^(\d+(?:[.,]\d*)?)(km|mi)?$/;

/** The rule editor's fields as typed. Hidden fields keep their values. */
export interface RuleDraft extends RuleInput {
  /** `radiusKm` is null while this is invalid. They are apart so that miles round only the text. */
  radiusText: string;
  hasQuietHours: boolean;
  quietStart: string;
  quietEnd: string;
}

export interface DraftErrors {
  name?: 'nameEmpty' | 'nameTooLong';
  area?: 'nearMeMissing' | 'savedLocationMissing' | 'regionMissing';
  radius?: 'radiusInvalid';
  quietHours?: 'timesEqual';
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

export function createDraft(rule: RuleInput, unit: DistanceUnit): RuleDraft {
  const radiusKm = rule.radiusKm ?? DEFAULT_RADIUS_KM;
  return {
    ...getCriteria(rule),
    name: rule.name,
    radiusText: String(getRadiusInUnit(radiusKm, unit)),
    radiusKm,
    hasQuietHours: rule.quietStart !== null,
    quietStart: rule.quietStart ?? DEFAULT_QUIET_START,
    quietEnd: rule.quietEnd ?? DEFAULT_QUIET_END,
    hasQuietException: rule.hasQuietException,
  };
}

/** The magnitude of a new rule with the area of `draft`, until the user chooses one. */
export function getDefaultMagnitude(draft: RuleDraft, tier: Tier): number {
  if (draft.areaType === 'anywhere') {
    return ANYWHERE_RULE.magMin;
  }
  return toRuleInput(draft).intensityMin ? TIER_LIMITS[tier].minRuleMagnitude : NEARBY_MAGNITUDE;
}

/** The rule that `draft` describes. It is valid only if `validateDraft` finds no error. */
export function toRuleInput(draft: RuleDraft): RuleInput {
  const { name, magMin, areaType, intensityMin, hasQuietHours } = draft;
  return {
    name: name && name.normalize().trim().replace(/\s+/g, ' '),
    magMin,
    areaType,
    radiusKm: hasCenter(areaType) && intensityMin === null ? draft.radiusKm : null,
    intensityMin: hasCenter(areaType) ? intensityMin : null,
    regionId: areaType === 'region' ? draft.regionId : null,
    savedLocationId: areaType === 'savedLocation' ? draft.savedLocationId : null,
    quietStart: hasQuietHours ? draft.quietStart : null,
    quietEnd: hasQuietHours ? draft.quietEnd : null,
    hasQuietException: hasQuietHours && draft.hasQuietException,
  };
}

/** `savedRule` is the rule being edited. It can be saved while paused, if it keeps its area. */
export function validateDraft(
  draft: RuleDraft,
  context: AreaContext,
  savedRule?: RuleInput,
): DraftErrors {
  const input = toRuleInput(draft);
  const keepsArea = input.areaType === savedRule?.areaType;
  const errors: DraftErrors = {};
  if (input.name === '') {
    errors.name = 'nameEmpty';
  } else if (input.name && [...input.name].length > MAX_RULE_NAME_LENGTH) {
    errors.name = 'nameTooLong';
  }
  if (hasCenter(input.areaType) && input.radiusKm === null && input.intensityMin === null) {
    errors.radius = 'radiusInvalid';
  } else if (input.areaType !== 'anywhere' && !keepsArea && !resolveArea(input, context)) {
    errors.area = `${input.areaType}Missing`;
  }
  if (draft.hasQuietHours && input.quietEnd === input.quietStart) {
    errors.quietHours = 'timesEqual';
  }
  return errors;
}
