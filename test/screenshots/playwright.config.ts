import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import type { DeviceOptions } from './defineScene';

const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20 };

export default defineConfig<DeviceOptions>({
  ...e2eConfig,
  testDir: 'scenes',
  fullyParallel: true,
  workers: '75%',
  use: {
    ...e2eConfig.use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'phone', use: { safeAreaInsets: NOTCH_INSETS } },
    {
      name: 'small',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: STATUS_BAR_INSETS },
    },
    {
      name: 'landscape',
      use: {
        viewport: { width: 844, height: 390 },
        safeAreaInsets: { left: 47, right: 47, bottom: 21 },
      },
    },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
    { name: 'large-text', use: { safeAreaInsets: NOTCH_INSETS, hasLargestText: true } },
  ],
});
