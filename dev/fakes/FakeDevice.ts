import type {
  HapticEffect,
  Haptics,
  InAppBrowser,
  SharedFile,
  Sharing,
  SystemSettings,
} from '@/services/device';

/** Records the calls that leave the app on a phone. */
export class FakeDevice implements Haptics, InAppBrowser, Sharing, SystemSettings {
  readonly hapticEffects: HapticEffect[] = [];
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  /** True from `openUrl` until `closeBrowser`. */
  isBrowserOpen = false;
  settingsOpenCount = 0;

  constructor(private readonly onCall?: (description: string) => void) {}

  playEffect(effect: HapticEffect): void {
    this.hapticEffects.push(effect);
    this.onCall?.(`Haptic: ${effect}`);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.isBrowserOpen = true;
    this.onCall?.(`In-app browser: ${url}`);
  }

  async closeBrowser(): Promise<void> {
    this.isBrowserOpen = false;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.onCall?.(`Share sheet: ${text}`);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    this.onCall?.(`Share sheet: ${file.fileName}`);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    this.onCall?.('System settings');
  }
}
