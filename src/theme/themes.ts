import { fontScaleLimits } from './tokens';

export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#000000',
  /** `background` when it lies over a blur. */
  glassTint: 'rgba(24, 26, 32, 0.88)',
  /** Rows and cards. */
  group: '#121214',
  text: '#EDEDEF',
  secondaryText: '#A1A1A8',
  errorText: '#FFA8A3',
  /** The main action and the selection. */
  accent: '#FFFFFF',
  onAccent: '#000000',
  tonalFill: 'rgba(255, 255, 255, 0.08)',
  /** Tracks, inactive bars and the sheet handle. */
  strongFill: 'rgba(255, 255, 255, 0.2)',
  selectedSegment: 'rgba(255, 255, 255, 0.17)',
  selectedSegmentEdge: 'rgba(255, 255, 255, 0.1)',
  hairline: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  switchThumb: '#FFFFFF',
  /** The tinted badge below M4. */
  minorBadgeFill: 'rgba(74, 222, 128, 0.14)',
  minorBadgeText: '#7CEDA5',
};

export type ThemeColors = typeof DARK_COLORS;

const LIGHT_COLORS: ThemeColors = {
  background: '#F6F6F8',
  glassTint: 'rgba(255, 255, 255, 0.93)',
  group: '#FFFFFF',
  text: '#111113',
  secondaryText: '#5E5E66',
  errorText: '#B3261E',
  accent: '#111113',
  onAccent: '#FFFFFF',
  tonalFill: 'rgba(0, 0, 0, 0.05)',
  strongFill: 'rgba(0, 0, 0, 0.16)',
  selectedSegment: '#FFFFFF',
  selectedSegmentEdge: 'rgba(0, 0, 0, 0.24)',
  hairline: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  switchThumb: '#FFFFFF',
  minorBadgeFill: 'rgba(74, 222, 128, 0.24)',
  minorBadgeText: '#14602F',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  maxFontScale: number;
}

function createTheme(colorScheme: ColorScheme, colors: ThemeColors): Theme {
  return { colorScheme, colors, maxFontScale: fontScaleLimits.content };
}

export const SCREEN_THEMES: Record<ColorScheme, Theme> = {
  dark: createTheme('dark', DARK_COLORS),
  light: createTheme('light', LIGHT_COLORS),
};

/** Sheets and dialogs. */
export const SHEET_THEMES: Record<ColorScheme, Theme> = {
  dark: createTheme('dark', {
    ...DARK_COLORS,
    background: '#1C1C1F',
    group: DARK_COLORS.tonalFill,
    secondaryText: '#B4B8C2',
  }),
  light: createTheme('light', {
    ...LIGHT_COLORS,
    background: '#FFFFFF',
    group: LIGHT_COLORS.tonalFill,
  }),
};

/** Controls over the globe, which are dark in both colour schemes. */
export const GLOBE_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    ...DARK_COLORS,
    background: '#14171E',
    glassTint: 'rgba(20, 23, 30, 0.86)',
    group: DARK_COLORS.tonalFill,
    text: '#FFFFFF',
    secondaryText: '#BEC2CB',
  },
  maxFontScale: fontScaleLimits.compact,
};

export const SPACE_COLOR = '#000000';

export const STATUS_BAR_GRADIENT =
  'linear-gradient(rgba(0, 0, 0, 0.7), rgba(0, 0, 0, 0.55) 40%, transparent)';

export const GLASS_EDGE_COLORS = {
  side: 'rgba(255, 255, 255, 0.12)',
  top: 'rgba(255, 255, 255, 0.16)',
} as const;
