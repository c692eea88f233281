import * as v from 'valibot';

import { MARKER_COLOR_MODES } from '@/domain/markerColoring';
import { THEME_PREFERENCES, type Settings } from '@/domain/settings';
import { DISTANCE_UNITS } from '@/domain/units';

import type { RecordDefinition } from '../RecordStorage';

/** A field that is missing or invalid takes its value from `fallbacks`. */
export function createSettingsRecord(fallbacks: Settings): RecordDefinition<Settings> {
  return {
    key: 'settings',
    schema: v.object({
      language: v.fallback(v.nullable(v.string()), fallbacks.language),
      units: v.fallback(v.picklist(DISTANCE_UNITS), fallbacks.units),
      theme: v.fallback(v.picklist(THEME_PREFERENCES), fallbacks.theme),
      haptics: v.fallback(v.boolean(), fallbacks.haptics),
      platesVisible: v.fallback(v.boolean(), fallbacks.platesVisible),
      plateMotionVisible: v.fallback(v.boolean(), fallbacks.plateMotionVisible),
      markerColorMode: v.fallback(v.picklist(MARKER_COLOR_MODES), fallbacks.markerColorMode),
      locationEnabled: v.fallback(v.boolean(), fallbacks.locationEnabled),
    }),
    migrations: [],
  };
}
