import * as v from 'valibot';

import { THEME_PREFERENCES, type Settings } from '@/domain/settings';
import { DISTANCE_UNITS } from '@/domain/units';

import type { RecordDefinition } from '../RecordStorage';

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  schema: v.object({
    units: v.picklist(DISTANCE_UNITS),
    theme: v.picklist(THEME_PREFERENCES),
    haptics: v.boolean(),
    platesVisible: v.boolean(),
    locationEnabled: v.boolean(),
  }),
};
