import type { Stores } from '@/store/createStores';

import type { PreviewServices } from './previewServices';

/** The running preview, for its controls and for browser tests. */
export interface PreviewHandle {
  services: PreviewServices;
  stores: Stores;
  /** Erases the app's storage and reloads the page. The store account keeps its purchase. */
  reinstallApp: () => Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

export function createPreviewHandle(services: PreviewServices, stores: Stores): PreviewHandle {
  async function reinstallApp(): Promise<void> {
    await services.archiveStorage.removeAllKeys();
    for (const storage of [services.userStorage, services.cacheStorage]) {
      storage.getAllKeys().forEach(key => storage.removeKey(key));
    }
    services.billing.simulateReinstall();
    window.location.reload();
  }
  return { services, stores, reinstallApp };
}
