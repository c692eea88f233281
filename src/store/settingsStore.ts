import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, type Settings } from '@/domain/settings';
import { SETTINGS_RECORD } from '@/storage/records/settingsRecord';

import type { StoreDependencies } from './storeDependencies';

interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ services, records }: StoreDependencies): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings:
      records.readRecord(SETTINGS_RECORD) ??
      createDefaultSettings(services.deviceLocale.getDistanceUnit()),

    updateSettings: changes => {
      const settings = { ...get().settings, ...changes };
      records.writeRecord(SETTINGS_RECORD, settings);
      set({ settings });
    },
  }));
}
