import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { Gazetteer } from '@/domain/geography/Gazetteer';
import type { TownTable } from '@/domain/geography/TownTable';
import { createFormatters, type FormatterOptions, type Formatters } from '@/i18n/formatters';
import { activateLocale } from '@/i18n/i18n';
import { resolveLocale } from '@/i18n/locale';
import { getTownTableQuery } from '@/services/gazetteer/gazetteerQueries';

import type { SettingsStore } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import type { TimeStore } from './timeStore';

interface LocaleState {
  options: FormatterOptions;
  /** Keeps its identity until `options` change or `loadGazetteer` settles. */
  formatters: Formatters;
  /** In the active language. Null until it has loaded. */
  gazetteer: Gazetteer | null;
  /** Uses no JS timer and never rejects. After a failure, events keep the agencies' names. */
  loadGazetteer: () => Promise<void>;
}

export type LocaleStore = StoreApi<LocaleState>;

function flattenOptions({ locale, ...otherOptions }: FormatterOptions): object {
  return { ...locale, ...otherOptions };
}

export function createLocaleStore({
  services,
  queryClient,
  settings,
  time,
}: StoreDependencies & { settings: SettingsStore; time: TimeStore }): LocaleStore {
  let townTable: TownTable | null = null;
  let hasLoadSettled = false;
  let pendingLoad: Promise<void> | null = null;

  function readOptions(): FormatterOptions {
    const { language, units } = settings.getState().settings;
    return {
      locale: resolveLocale(services.deviceLocale.getLocaleSettings(), language),
      units,
      timeZone: time.getState().timeZone,
    };
  }

  async function fetchTownTable(): Promise<void> {
    try {
      townTable = await queryClient.fetchQuery(getTownTableQuery(services));
    } catch {
      // The query client has logged the error. The next `loadGazetteer` tries again.
      pendingLoad = null;
    }
    hasLoadSettled = true;
    store.setState(createState(store.getState().options));
  }

  function loadGazetteer(): Promise<void> {
    return (pendingLoad ??= fetchTownTable());
  }

  function createState(options: FormatterOptions): LocaleState {
    const gazetteer = townTable && new Gazetteer(townTable, options.locale.language);
    const source = hasLoadSettled ? { gazetteer } : { loadGazetteer };
    return { options, formatters: createFormatters(options, source), gazetteer, loadGazetteer };
  }

  function applyOptions(options: FormatterOptions): LocaleState {
    activateLocale(options.locale);
    return createState(options);
  }

  const store = createStore<LocaleState>(() => applyOptions(readOptions()));

  function updateState(): void {
    const options = readOptions();
    if (!shallow(flattenOptions(options), flattenOptions(store.getState().options))) {
      store.setState(applyOptions(options));
    }
  }

  settings.subscribe(updateState);
  // `time` also changes on each return to the app, when the phone's settings can have changed.
  time.subscribe(updateState);
  return store;
}
