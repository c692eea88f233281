import type { DistanceUnit } from '@/domain/units';

/** Records a caught error. `message` names the operation and holds no position or place. */
export type LogError = (message: string, error: unknown) => void;

export interface Clock {
  getNowUtc(): number;
}

/** The phone's language and region settings. */
export interface DeviceLocaleSettings {
  /** ISO 639, such as "es", in order of preference. Never empty. */
  languageCodes: readonly string[];
  /** ISO 3166, such as "MX", or "419" for Latin America. */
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
  /**
   * Closes the page, if one is open, and never rejects. Await it before navigating without a tap
   * in the app: a modal route that replaces the browser on iOS leaves it unable to open again.
   */
  closeBrowser(): Promise<void>;
}

export interface SharedFile {
  /** With its extension, and without a directory. */
  fileName: string;
  mimeType: string;
  /** Encoded as UTF-8. */
  text: string;
}

/** The system's share sheet. Each promise also resolves when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}
