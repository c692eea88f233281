import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createFormatters, type FormatterOptions, type Formatters } from '@/i18n/formatters';
import { activateLocale } from '@/i18n/i18n';
import { resolveLocale } from '@/i18n/locale';

import type { SettingsStore } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import type { TimeStore } from './timeStore';

interface LocaleState {
  options: FormatterOptions;
  /** Keeps its identity until `options` change. */
  formatters: Formatters;
}

export type LocaleStore = StoreApi<LocaleState>;

function createState(options: FormatterOptions): LocaleState {
  activateLocale(options.locale);
  return { options, formatters: createFormatters(options) };
}

function flattenOptions({ locale, ...otherOptions }: FormatterOptions): object {
  return { ...locale, ...otherOptions };
}

export function createLocaleStore({
  services: { deviceLocale },
  settings,
  time,
}: StoreDependencies & { settings: SettingsStore; time: TimeStore }): LocaleStore {
  function readOptions(): FormatterOptions {
    return {
      locale: resolveLocale(deviceLocale.getLocaleSettings()),
      units: settings.getState().settings.units,
      timeZone: time.getState().timeZone,
    };
  }

  const store = createStore<LocaleState>(() => createState(readOptions()));

  function updateState(): void {
    const options = readOptions();
    if (!shallow(flattenOptions(options), flattenOptions(store.getState().options))) {
      store.setState(createState(options));
    }
  }

  settings.subscribe(updateState);
  // `time` also changes on each return to the app, when the phone's settings can have changed.
  time.subscribe(updateState);
  return store;
}
