import path from 'node:path';
import type { Page } from '@playwright/test';

import type { GlobeInsets } from '@/globe/globeView.types';

import { test as e2eTest, type Fixtures } from '../e2e/support/fixtures';
import { applyLargestText } from './applyLargestText';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');
const CAPTURE_INTERVAL_MS = 250;
const MAX_CAPTURE_COUNT = 12;

export interface SceneFixtures extends Fixtures {
  page: Page;
}

export interface DeviceOptions {
  safeAreaInsets: Partial<GlobeInsets>;
  hasLargestText: boolean;
}

const test = e2eTest.extend<DeviceOptions>({
  safeAreaInsets: [{}, { option: true }],
  hasLargestText: [false, { option: true }],
});

/** Runs in the page, so that the app has the device's full height from its first layout. */
function hideDataLabel(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('.data-label { display: none }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Captures until two consecutive screenshots are equal, so that tiles and layout have settled. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/**
 * Saves the state that `setUpScene` reaches as output/screenshots/DEVICE/NAME.THEME.png. On the
 * way there, `saveStep` saves the current state as NAME.STEP.png.
 */
export function defineScene(
  name: string,
  setUpScene: (
    fixtures: SceneFixtures,
    saveStep: (stepName: string) => Promise<void>,
  ) => Promise<unknown>,
): void {
  test(name, async ({ page, agency, agencyUrl, safeAreaInsets, hasLargestText }, { project }) => {
    const cdpSession = await page.context().newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.addInitScript(hideDataLabel);
    const saveStep = (stepName: string): Promise<void> =>
      saveStableScreenshot(
        page,
        path.join(OUTPUT_DIRECTORY, project.name, `${name}.${stepName}.png`),
      );
    await setUpScene({ page, agency, agencyUrl }, saveStep);
    if (hasLargestText) {
      await page.waitForTimeout(CAPTURE_INTERVAL_MS);
      await page.evaluate(applyLargestText);
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveStep(colorScheme);
    }
  });
}
