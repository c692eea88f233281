import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Services } from '@/services/services';
import type { StateStores, Stores } from '@/store/createStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('AppContext is null; render the component inside <App>');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For handlers and effects that read state without subscribing to it. */
export function useStores(): Stores {
  return useAppContext().stores;
}

export function useAppStore<Name extends keyof StateStores, Selection>(
  storeName: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[storeName], selector);
}
