import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { createStores } from '@/store/createStores';

import { BlankAdSlot } from '../../dev/fakes/BlankAdSlot';
import { ListGlobeView } from '../../dev/fakes/ListGlobeView';
import { isCatalogIdle } from './catalogDriver';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';

// On a busy machine, a few requests and renders of the whole app exceed the default of 1 s.
configure({ asyncUtilTimeout: 15_000 });

/** Starts the app on `services` and returns at once, while it is still loading. */
export async function mountApp(services: TestServices, overrides: Partial<Services> = {}) {
  const appServices = { ...services, GlobeView: ListGlobeView, AdSlot: BlankAdSlot, ...overrides };
  const stores = createStores(appServices);
  // An eviction timer would keep the whole test file in memory for minutes after it ends.
  stores.queryClient.setQueryDefaults([], { gcTime: Infinity });
  // The catalog loads across several tasks, some of which end outside any `act` scope.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await render(<App services={appServices} stores={stores} />);

  const waitForCatalog = () =>
    act(async () => {
      await stores.catalog.getState().loadCachedDays();
      do {
        await new Promise(resolve => setTimeout(resolve));
      } while (!isCatalogIdle(stores.catalog));
    });

  return {
    services,
    stores,
    waitForCatalog,
    /** Fetches what the agencies have published since. */
    refreshCatalog: async () => {
      await act(() => stores.catalog.getState().refreshCatalog());
      await waitForCatalog();
    },
  };
}

/** Starts the app on `services` and waits until the catalog has loaded or failed. */
export async function launchApp(services: TestServices, overrides?: Partial<Services>) {
  const app = await mountApp(services, overrides);
  await app.waitForCatalog();
  return app;
}

/** A fresh install. */
export function renderApp(options?: TestServicesOptions) {
  return launchApp(createTestServices(options));
}

/** Closes the app and starts it again on the same storage. */
export async function relaunchApp(services: TestServices) {
  await screen.unmount();
  return launchApp(services);
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
