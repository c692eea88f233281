import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, type Settings } from '@/domain/settings';
import { createSettingsRecord } from '@/storage/records/settingsRecord';

import type { StoreDependencies } from './storeDependencies';

interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ services, records }: StoreDependencies): SettingsStore {
  const defaults = createDefaultSettings(services.deviceLocale.getDistanceUnit());
  // A location switch that cannot be read may have been off.
  const fallbacks = { ...defaults, locationEnabled: false };
  const record = createSettingsRecord(fallbacks);

  return createStore<SettingsState>((set, get) => ({
    settings: records.hasRecord(record) ? (records.readRecord(record) ?? fallbacks) : defaults,

    updateSettings: changes => {
      const settings = { ...get().settings, ...changes };
      records.writeRecord(record, settings);
      set({ settings });
    },
  }));
}
