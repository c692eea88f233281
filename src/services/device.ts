import type { DistanceUnit } from '@/domain/units';

export interface Clock {
  getNowMs(): number;
}

export interface DeviceLocale {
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
