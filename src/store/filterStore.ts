import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_CRITERIA,
  hasSameCriteria,
  type Filter,
  type FilterCriteria,
  type FilterPreset,
} from '@/domain/filters/filter';
import {
  validateCriteria,
  validatePresetName,
  type FilterError,
  type PresetNameError,
} from '@/domain/filters/filterValidation';
import { getEffectiveCriteria } from '@/domain/tiers';
import { FILTER_RECORD } from '@/storage/records/filterRecord';

import type { EntitlementStore } from './entitlementStore';
import type { StoreDependencies } from './storeDependencies';

interface FilterState {
  /** The criteria in force. Stored criteria that the tier locks return when it is renewed. */
  criteria: FilterCriteria;
  /** Newest first. */
  presets: readonly FilterPreset[];
  /** Returns the error, and changes nothing, when the result would be invalid. */
  updateFilter: (changes: Partial<FilterCriteria>) => FilterError | null;
  resetFilter: () => void;
  /** Saves `criteria`. Returns the error, and changes nothing, when `name` is invalid. */
  savePreset: (name: string) => PresetNameError | null;
  deletePreset: (presetId: string) => void;
}

export type FilterStore = StoreApi<FilterState>;

function isPreset(filter: Filter): filter is FilterPreset {
  return filter.name !== null;
}

export function createFilterStore({
  records,
  entitlement,
}: StoreDependencies & { entitlement: EntitlementStore }): FilterStore {
  const storedFilters = records.readList(FILTER_RECORD);
  const storedActiveFilter = storedFilters.find(filter => filter.isActive);
  const activeFilterId = storedActiveFilter?.id ?? nanoid();
  let storedCriteria: FilterCriteria = storedActiveFilter ?? DEFAULT_CRITERIA;

  function getCriteria(): FilterCriteria {
    return getEffectiveCriteria(entitlement.getState().tier, storedCriteria);
  }

  function writeFilters(presets: readonly FilterPreset[]): void {
    const activeFilter = { ...storedCriteria, id: activeFilterId, name: null, isActive: true };
    records.writeList(FILTER_RECORD, [activeFilter, ...presets]);
    store.setState({ criteria: getCriteria(), presets });
  }

  const store = createStore<FilterState>((_set, get) => ({
    criteria: getCriteria(),
    presets: storedFilters.filter(isPreset),

    updateFilter: changes => {
      const criteria = { ...get().criteria, ...changes };
      const error = validateCriteria(criteria);
      // A choice that changes nothing keeps the stored criteria that the tier locks.
      if (error === null && !hasSameCriteria(criteria, get().criteria)) {
        storedCriteria = criteria;
        writeFilters(get().presets);
      }
      return error;
    },

    resetFilter: () => {
      get().updateFilter(DEFAULT_CRITERIA);
    },

    savePreset: name => {
      const { criteria, presets } = get();
      const error = validatePresetName(name, presets);
      if (error === null) {
        const preset = { ...criteria, id: nanoid(), name: name.trim(), isActive: false };
        writeFilters([preset, ...presets]);
      }
      return error;
    },

    deletePreset: presetId => writeFilters(get().presets.filter(preset => preset.id !== presetId)),
  }));

  entitlement.subscribe(() => store.setState({ criteria: getCriteria() }));
  return store;
}
