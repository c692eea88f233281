import type {
  HapticEffect,
  Haptics,
  InAppBrowser,
  Sharing,
  SystemSettings,
} from '@/services/device';

/** Records the calls that leave the app on a phone. */
export class FakeDevice implements Haptics, InAppBrowser, Sharing, SystemSettings {
  readonly hapticEffects: HapticEffect[] = [];
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  settingsOpenCount = 0;

  constructor(private readonly onCall?: (description: string) => void) {}

  playEffect(effect: HapticEffect): void {
    this.hapticEffects.push(effect);
    this.onCall?.(`Haptic: ${effect}`);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.onCall?.(`In-app browser: ${url}`);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.onCall?.(`Share sheet: ${text}`);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    this.onCall?.('System settings');
  }
}
