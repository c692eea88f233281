import { HouseAd } from '@/components/ads/HouseAd';
import { AGENCY_URLS } from '@/services/agencies/agencyUrls';
import type { Services } from '@/services/services';

import { createBackgroundFetchScheduler } from './background/backgroundFetchScheduler';
import { createIapBilling } from './billing/iapBilling';
import { deviceLocale } from './deviceLocale';
import { createGeolocationProvider } from './geolocationProvider';
import { BlurTarget } from './glass/BlurTarget';
import { GlassBackdrop } from './glass/GlassBackdrop';
import { bundledAssetReader } from './globe/bundledAssetReader';
import { NativeGlobeView } from './globe/NativeGlobeView';
import { haptics } from './haptics';
import { createInAppBrowser } from './inAppBrowser';
import { createCacheStorage, createUserStorage } from './mmkvStorage';
import { createNotifeeNotifier } from './notifications/notifeeNotifier';
import { clock, logError, sharing, systemSettings } from './systemServices';
import { xhrHttpClient } from './xhrHttpClient';

export function createNativeServices(): Services {
  const userStorage = createUserStorage();

  return {
    agencyUrls: AGENCY_URLS,
    httpClient: xhrHttpClient,
    assetReader: bundledAssetReader,
    logError,
    clock,
    deviceLocale,
    userStorage,
    cacheStorage: createCacheStorage(),
    locationProvider: createGeolocationProvider(),
    notifier: createNotifeeNotifier(userStorage),
    backgroundScheduler: createBackgroundFetchScheduler(),
    billing: createIapBilling(clock),
    haptics,
    inAppBrowser: createInAppBrowser(),
    sharing,
    systemSettings,
    GlobeView: NativeGlobeView,
    AdSlot: HouseAd,
    BlurTarget,
    GlassBackdrop,
  };
}
