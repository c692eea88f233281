import { Fragment } from 'react';

import type { Report } from '@/domain/quakeEvent';
import type { Tier } from '@/domain/tiers';
import type { NotificationPermission } from '@/services/notifier';
import type { Services } from '@/services/services';

import { FakeAgencyServer } from '../../dev/agency/FakeAgencyServer';
import { FakeBackgroundScheduler } from '../../dev/fakes/FakeBackgroundScheduler';
import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { FakeLocationProvider, type LocationSetup } from '../../dev/fakes/FakeLocationProvider';
import { FakeNotifier } from '../../dev/fakes/FakeNotifier';
import { FakeClock } from '../fakes/FakeClock';
import { fileAssetReader } from '../fakes/fileAssetReader';
import { MemoryArchiveStorage } from '../fakes/MemoryArchiveStorage';
import { MemoryStorage } from '../fakes/MemoryStorage';

export interface TestServicesOptions {
  /** Published by the agencies before launch. */
  reports?: Report[];
  tier?: Tier;
  location?: LocationSetup;
  notifications?: NotificationPermission;
  nowUtc?: number;
  timeZone?: string;
  languageTag?: string;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Imports nothing from react-native, so Node scripts can use it too. `renderApp` adds the views. */
export function createTestServices({
  reports = [],
  tier = 'free',
  location,
  notifications = 'granted',
  nowUtc,
  timeZone = 'UTC',
  languageTag = 'en-GB',
}: TestServicesOptions = {}) {
  const clock = new FakeClock(nowUtc);
  clock.timeZone = timeZone;
  clock.languageTag = languageTag;
  const agency = new FakeAgencyServer({ clock });
  agency.publishReports(reports);
  const device = new FakeDevice();
  const loggedErrors: { message: string; error: unknown }[] = [];

  const services = {
    agencyUrls: agency.agencyUrls,
    httpClient: agency.httpClient,
    waitForDelay: async (_delayMs: number) => {},
    assetReader: fileAssetReader,
    logError: (message: string, error: unknown) => {
      loggedErrors.push({ message, error });
    },
    clock,
    deviceLocale: clock,
    userStorage: new MemoryStorage(),
    cacheStorage: new MemoryStorage(),
    archiveStorage: new MemoryArchiveStorage(),
    locationProvider: new FakeLocationProvider(location),
    notifier: new FakeNotifier(notifications),
    backgroundScheduler: new FakeBackgroundScheduler(),
    billing: new FakeBilling({ clock, tier }),
    haptics: device,
    inAppBrowser: device,
    sharing: device,
    systemSettings: device,
    GlobeView: () => null,
    TimePicker: () => null,
    AdSlot: () => null,
    BlurTarget: Fragment,
    GlassBackdrop: () => null,
  } satisfies Services;
  return { ...services, agency, device, loggedErrors };
}
