import { MIN_MAGNITUDE } from '../magnitude';
import type { SavedLocation } from '../savedLocation';
import { DEFAULT_RADIUS_KM, hasSameCriteria, type RuleCriteria, type RuleInput } from './alertRule';
import { FELT_LEVEL, STRONG_LEVEL } from './ruleMatching';

export const NEARBY_MAGNITUDE = 5;
const MAJOR_MAGNITUDE = 7;

export const ANYWHERE_RULE: RuleInput = {
  name: null,
  magMin: 6.5,
  areaType: 'anywhere',
  radiusKm: null,
  intensityMin: null,
  regionId: null,
  savedLocationId: null,
  quietStart: null,
  quietEnd: null,
  hasQuietException: false,
};

export interface RulePreset {
  id: 'felt' | 'strong' | 'major';
  input: RuleInput;
}

/** The default rule around a saved location or, when `savedLocationId` is null, the user. */
export function createNearbyRule(savedLocationId: string | null): RuleInput {
  return {
    ...ANYWHERE_RULE,
    magMin: NEARBY_MAGNITUDE,
    areaType: savedLocationId === null ? 'nearMe' : 'savedLocation',
    radiusKm: DEFAULT_RADIUS_KM,
    savedLocationId,
  };
}

export function createFeltRule(savedLocationId: string | null): RuleInput {
  return {
    ...createNearbyRule(savedLocationId),
    magMin: MIN_MAGNITUDE,
    radiusKm: null,
    intensityMin: FELT_LEVEL,
  };
}

function createStrongRule(savedLocationId: string | null): RuleInput {
  return { ...createNearbyRule(savedLocationId), radiusKm: null, intensityMin: STRONG_LEVEL };
}

/** One per saved location, then the user's. With no site at all, one whose location is unset. */
function listStrongRules(
  savedLocations: readonly SavedLocation[],
  isNearMeAvailable: boolean,
): RuleInput[] {
  const locationRules = savedLocations.map(({ id }) => createStrongRule(id));
  if (isNearMeAvailable) {
    return [...locationRules, createStrongRule(null)];
  }
  return locationRules.length > 0
    ? locationRules
    : [{ ...createStrongRule(null), areaType: 'savedLocation' }];
}

/** The presets that are not yet among `rules`. */
export function listPresets(
  rules: readonly RuleCriteria[],
  savedLocations: readonly SavedLocation[],
  isNearMeAvailable: boolean,
): RulePreset[] {
  function selectUnused(id: RulePreset['id'], inputs: RuleInput[]): RulePreset[] {
    const input = inputs.find(candidate => !rules.some(rule => hasSameCriteria(rule, candidate)));
    return input ? [{ id, input }] : [];
  }

  return [
    ...selectUnused('felt', [createFeltRule(null)]),
    ...selectUnused('strong', listStrongRules(savedLocations, isNearMeAvailable)),
    ...selectUnused('major', [{ ...ANYWHERE_RULE, magMin: MAJOR_MAGNITUDE }]),
  ];
}
