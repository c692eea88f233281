import {
  createDraft,
  parseRadiusKm,
  toRuleInput,
  validateDraft,
  type RuleDraft,
} from '@/domain/alerts/ruleDraft';

import { createRuleInput, NEAR_ME } from '../../support/alertFactories';

const VALID_DRAFT = createDraft(createRuleInput(NEAR_ME), 'km');

const AREA_CONTEXT = {
  userPosition: { latitude: 35, longitude: 139 },
  savedLocations: [],
  findRegion: () => undefined,
};

describe('parseRadiusKm', () => {
  it.each([
    ['50', 50],
    [' 300 KM ', 300],
    ['1,000', 1000],
    ['1.500', 1500],
    ['2 000', 2000],
    ['1’500', 1500],
    ['150,5', 150.5],
    ['۳۰۰', 300],
    ['100 mi', 160.9344],
  ])('reads "%s" as %d km', (text, expected) => {
    expect(parseRadiusKm(text, 'km')).toBeCloseTo(expected);
  });

  it.each(['', 'far', '49', '2001', '-300', '1e3', '3,00,0'])('rejects "%s"', text => {
    expect(parseRadiusKm(text, 'km')).toBeNull();
  });

  it.each([
    ['30', null],
    ['31', 50],
    ['1243', 2000],
    ['1244', null],
  ])('reads "%s" miles as %s km', (text, expected) => {
    expect(parseRadiusKm(text, 'mi')).toBe(expected);
  });
});

describe('validateDraft', () => {
  it.each<[Partial<RuleDraft>, object]>([
    [{}, {}],
    [{ name: '   ' }, { name: 'nameEmpty' }],
    [{ name: '🏠'.repeat(40) }, {}],
    [{ name: 'x'.repeat(41) }, { name: 'nameTooLong' }],
    [{ radiusKm: null }, { radius: 'radiusInvalid' }],
    [{ areaType: 'region' }, { area: 'regionMissing' }],
    [{ areaType: 'savedLocation' }, { area: 'savedLocationMissing' }],
    [{ name: null }, {}],
    [{ radiusKm: null, intensityMin: 'IV' }, {}],
    [{ hasQuietHours: true, quietEnd: '22:00' }, { quietHours: 'timesEqual' }],
  ])('for %j gives %j', (changes, expected) => {
    expect(validateDraft({ ...VALID_DRAFT, ...changes }, AREA_CONTEXT)).toEqual(expected);
  });

  it('rejects a near-me rule without a position', () => {
    const errors = validateDraft(VALID_DRAFT, { ...AREA_CONTEXT, userPosition: null });

    expect(errors).toEqual({ area: 'nearMeMissing' });
  });

  it('ignores invalid values in hidden fields', () => {
    const draft = { ...VALID_DRAFT, areaType: 'anywhere', radiusKm: null, quietEnd: '22:00' };

    expect(validateDraft(draft as RuleDraft, AREA_CONTEXT)).toEqual({});
  });
});

describe('toRuleInput', () => {
  it('trims and collapses the spaces in the name', () => {
    expect(toRuleInput({ ...VALID_DRAFT, name: '  My   home ' }).name).toBe('My home');
  });

  it('returns an untouched rule unchanged when its radius is shown in miles', () => {
    const input = createRuleInput({ areaType: 'nearMe', radiusKm: 300 });

    expect(toRuleInput(createDraft(input, 'mi'))).toEqual(input);
  });
});
