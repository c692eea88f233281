import type { MarkerColorMode } from './markerColoring';
import type { DistanceUnit } from './units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  /** An ISO 639 code. Null, or a language that the app lacks, follows the phone. */
  language: string | null;
  units: DistanceUnit;
  theme: ThemePreference;
  haptics: boolean;
  platesVisible: boolean;
  plateMotionVisible: boolean;
  markerColorMode: MarkerColorMode;
  /** The position is used only when this is on and the permission is granted. */
  locationEnabled: boolean;
}

export function createDefaultSettings(units: DistanceUnit): Settings {
  return {
    language: null,
    units,
    theme: 'system',
    haptics: true,
    platesVisible: true,
    plateMotionVisible: false,
    markerColorMode: 'magnitude',
    locationEnabled: true,
  };
}
