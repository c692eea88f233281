import type { DistanceUnit } from '@/domain/units';

/** Records a caught error. `message` names the operation and holds no position or place. */
export type LogError = (message: string, error: unknown) => void;

export interface Clock {
  getNowMs(): number;
}

/** The phone's language and region settings. */
export interface DeviceLocaleSettings {
  /** BCP 47, such as "es-MX". */
  languageTag: string;
  /** ISO 639, such as "es". */
  languageCode: string;
  /** ISO 3166, such as "MX". */
  countryCode: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getLocaleSettings(): DeviceLocaleSettings;
  /** IANA name, such as "Europe/Rome". It can change while the app runs. */
  getTimeZone(): string;
  getDistanceUnit(): DistanceUnit;
}

export type HapticEffect = 'tick' | 'impact' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface InAppBrowser {
  openUrl(url: string): Promise<void>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}
