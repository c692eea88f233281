import { blend, wcagContrast } from 'culori';

import { MAGNITUDE_COLORS, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';
import { GLOBE_THEME, SCREEN_THEMES, SHEET_THEMES } from '@/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;

// Glass is checked over the globe color that is worst for it: ice under dark, space under light.
describe.each([
  ['dark screen', SCREEN_THEMES.dark, 'black', 'background'],
  ['light screen', SCREEN_THEMES.light, 'white', 'background'],
  ['dark sheet', SHEET_THEMES.dark, 'black', 'background'],
  ['light sheet', SHEET_THEMES.light, 'white', 'background'],
  ['dark glass sheet', SHEET_THEMES.dark, 'white', 'glassTint'],
  ['light glass sheet', SHEET_THEMES.light, 'black', 'glassTint'],
  ['glass panel', GLOBE_THEME, 'white', 'glassTint'],
] as const)('a row on a %s', (_name, { colors }, backdrop, surfaceKey) => {
  const rowLayers = [backdrop, colors[surfaceKey], colors.group];

  it.each(['text', 'secondaryText', 'errorText'] as const)('has readable %s', textKey => {
    expect(wcagContrast(colors[textKey], blend(rowLayers))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has a readable tinted badge', () => {
    const badgeColor = blend([...rowLayers, colors.minorBadgeFill]);

    expect(wcagContrast(colors.minorBadgeText, badgeColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

it.each(MAGNITUDE_COLORS)('figures are readable on %s', fillColor => {
  expect(wcagContrast(ON_MAGNITUDE_COLOR, fillColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
