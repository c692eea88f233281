import { HouseAd } from '@/components/ads/HouseAd';
import { AGENCY_URLS } from '@/services/agencies/agencyUrls';
import type { Services } from '@/services/services';
import { waitForDelay } from '@/services/waitForDelay';

import { createBackgroundFetchScheduler } from './background/backgroundFetchScheduler';
import { createIapBilling } from './billing/iapBilling';
import { deviceLocale } from './deviceLocale';
import { bundledAssetReader } from './files/bundledAssetReader';
import { createGeolocationProvider } from './geolocationProvider';
import { BlurTarget } from './glass/BlurTarget';
import { GlassBackdrop } from './glass/GlassBackdrop';
import { NativeGlobeView } from './globe/NativeGlobeView';
import { createInAppBrowser } from './inAppBrowser';
import { createArchiveStorage, createCacheStorage, createUserStorage } from './mmkvStorage';
import { createNotifeeNotifier } from './notifications/notifeeNotifier';
import { sharing } from './sharing';
import { clock, haptics, logError, systemSettings } from './systemServices';
import { NativeTimePicker } from './timePicker/NativeTimePicker';
import { xhrHttpClient } from './xhrHttpClient';

export function createNativeServices(): Services {
  const userStorage = createUserStorage();

  return {
    agencyUrls: AGENCY_URLS,
    httpClient: xhrHttpClient,
    waitForDelay,
    assetReader: bundledAssetReader,
    logError,
    clock,
    deviceLocale,
    userStorage,
    cacheStorage: createCacheStorage(),
    archiveStorage: createArchiveStorage(),
    locationProvider: createGeolocationProvider(),
    notifier: createNotifeeNotifier(userStorage, logError),
    backgroundScheduler: createBackgroundFetchScheduler(logError),
    billing: createIapBilling({ clock, logError }),
    haptics,
    inAppBrowser: createInAppBrowser(),
    sharing,
    systemSettings,
    GlobeView: NativeGlobeView,
    TimePicker: NativeTimePicker,
    AdSlot: HouseAd,
    BlurTarget,
    GlassBackdrop,
  };
}
