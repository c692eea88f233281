import { Fragment, type ReactElement } from 'react';

import { HouseAd } from '@/components/ads/HouseAd';
import { AGENCY_URLS } from '@/services/agencies/agencyUrls';
import type { GlassBackdropProps, Services } from '@/services/services';
import { waitForDelay } from '@/services/waitForDelay';

import { getAgencyUrls } from '../agency/agencyUrls';
import { FakeBackgroundScheduler } from '../fakes/FakeBackgroundScheduler';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { fetchHttpClient } from '../fakes/fetchHttpClient';
import { ListGlobeView } from '../fakes/ListGlobeView';
import { createLocaleSettings } from '../fakes/localeSettings';
import { UnsupportedGlobeView } from '../fakes/UnsupportedGlobeView';
import { fetchAssetReader } from '../globe/fetchAssetReader';
import { PreviewGlobeView } from '../globe/PreviewGlobeView';
import { BrowserTimePicker } from '../notifications/BrowserTimePicker';
import { createBrowserArchiveStorage } from './browserArchiveStorage';
import { createBrowserStorage } from './browserStorage';
import { PreviewDevice } from './PreviewDevice';
import type { PreviewOptions } from './previewOptions';

const GLOBE_VIEWS = {
  '3d': PreviewGlobeView,
  list: ListGlobeView,
  unsupported: UnsupportedGlobeView,
};

export interface PreviewServices extends Services {
  backgroundScheduler: FakeBackgroundScheduler;
  billing: FakeBilling;
  device: PreviewDevice;
  locationProvider: FakeLocationProvider;
  notifier: FakeNotifier;
}

function CssGlassBackdrop({ borderRadius }: GlassBackdropProps): ReactElement {
  return <div className="glass-backdrop" style={{ borderRadius }} />;
}

function showDeviceCall(description: string): void {
  document.querySelector('output')?.replaceChildren(description);
}

export function createPreviewServices(options: PreviewOptions): PreviewServices {
  const { agencyUrl = `${window.location.origin}/agency`, tier } = options;
  const isLive = agencyUrl === 'live';
  const clock = { getNowUtc: () => Date.now() };
  const device = new PreviewDevice(showDeviceCall);
  return {
    agencyUrls: isLive ? AGENCY_URLS : getAgencyUrls(agencyUrl),
    httpClient: fetchHttpClient,
    waitForDelay,
    assetReader: fetchAssetReader,
    logError: console.warn,
    clock,
    deviceLocale: {
      getLocaleSettings: () => createLocaleSettings(navigator.language),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getDistanceUnit: () => 'km',
    },
    userStorage: createBrowserStorage('user:'),
    // Separate caches keep sample events out of the live view.
    cacheStorage: createBrowserStorage(isLive ? 'live-cache:' : 'cache:'),
    archiveStorage: createBrowserArchiveStorage(isLive ? 'live-archive' : 'archive'),
    locationProvider: new FakeLocationProvider(options.location),
    notifier: new FakeNotifier(options.notifications),
    backgroundScheduler: new FakeBackgroundScheduler(),
    billing: new FakeBilling({ clock, tier, storage: createBrowserStorage('store:') }),
    device,
    haptics: device,
    inAppBrowser: device,
    sharing: device,
    systemSettings: device,
    GlobeView: GLOBE_VIEWS[options.globe],
    TimePicker: BrowserTimePicker,
    AdSlot: HouseAd,
    BlurTarget: Fragment,
    GlassBackdrop: CssGlassBackdrop,
  };
}
