import type { ComponentType, PropsWithChildren } from 'react';

import type { Source } from '@/domain/quakeEvent';
import type { AssetReader } from '@/globe/globePlatform';
import type { GlobeViewProps } from '@/globe/globeView.types';
import type { ArchiveStorage } from '@/storage/BandStorage';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import type { BackgroundScheduler } from './backgroundScheduler';
import type { Billing } from './billing';
import type {
  Clock,
  DeviceLocale,
  Haptics,
  InAppBrowser,
  LogError,
  Sharing,
  SystemSettings,
} from './device';
import type { HttpClient } from './httpClient';
import type { LocationProvider } from './locationProvider';
import type { Notifier } from './notifier';

export interface AdSlotProps {
  /** Opens the Paywall. */
  onUpgradePress: () => void;
}

export interface GlassBackdropProps {
  borderRadius: number;
  colorScheme: 'light' | 'dark';
}

export interface TimePickerProps {
  title: string;
  /** "HH:mm". */
  timeOfDay: string;
  uses24HourClock: boolean;
  onConfirm: (timeOfDay: string) => void;
  onCancel: () => void;
}

/** Everything that `App` needs from the platform. The entry point supplies the implementations. */
export interface Services {
  /** FDSN query endpoint of each agency. */
  agencyUrls: Record<Source, string>;
  httpClient: HttpClient;
  /** The wait between retries. Rejects when `signal` aborts. */
  waitForDelay: (delayMs: number, signal?: AbortSignal) => Promise<void>;
  assetReader: Pick<AssetReader, 'readBytes'>;
  logError: LogError;
  clock: Clock;
  deviceLocale: DeviceLocale;
  /** Settings, presets, rules, saved locations, alert history and the entitlement. */
  userStorage: KeyValueStorage;
  /** Agency reports, which can be downloaded again. */
  cacheStorage: KeyValueStorage;
  /** USGS reports from before the cache's 30 days. */
  archiveStorage: ArchiveStorage;
  locationProvider: LocationProvider;
  notifier: Notifier;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  haptics: Haptics;
  inAppBrowser: InAppBrowser;
  sharing: Sharing;
  systemSettings: SystemSettings;
  GlobeView: ComponentType<GlobeViewProps>;
  /** The system's time picker, open while mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  AdSlot: ComponentType<AdSlotProps>;
  /** Fills its parent and wraps the content that `GlassBackdrop` samples. */
  BlurTarget: ComponentType<PropsWithChildren>;
  /** Fills its parent with a blur of the `BlurTarget` content behind it. */
  GlassBackdrop: ComponentType<GlassBackdropProps>;
}
