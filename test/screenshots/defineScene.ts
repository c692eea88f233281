import path from 'node:path';
import type { Page, ViewportSize } from '@playwright/test';

import type { GlobeInsets } from '@/globe/globeView.types';
import { isLanguage, LANGUAGE_CODES } from '@/i18n/languages';

import { test as e2eTest, type Fixtures } from '../e2e/support/fixtures';
import { applyLargestText } from './applyLargestText';
import { findTextOverflows } from './findTextOverflows';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');
const CAPTURE_INTERVAL_MS = 250;
const MAX_CAPTURE_COUNT = 12;
/** Each is a language, with an optional viewport width: "ja" or "el@320". */
const LANGUAGE_VARIANTS = process.env.SCREENSHOT_LANGUAGES?.split(',');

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

/** Runs in the page. The phone's locale changes too, so that numbers and dates match the text. */
function switchLanguage(language: string): Promise<void> {
  const { locale, settings } = window.preview.stores;
  Object.defineProperty(navigator, 'language', { value: language, configurable: true });
  document.documentElement.lang = language;
  settings.getState().updateSettings({ language });
  return locale.getState().loadGazetteer();
}

async function applyLanguageVariant(
  page: Page,
  variant: string,
  viewport: ViewportSize,
): Promise<void> {
  const [language, width = viewport.width] = variant.split('@');
  if (!isLanguage(language)) {
    throw new Error(
      `SCREENSHOT_LANGUAGES must list some of ${LANGUAGE_CODES}, received ${variant}`,
    );
  }
  await page.setViewportSize({ ...viewport, width: Number(width) });
  await page.evaluate(switchLanguage, language);
}

/**
 * Saves the state that `setUpScene` reaches as output/screenshots/DEVICE/NAME.THEME.png. On the
 * way there, `saveStep` saves the current state as NAME.STEP.png.
 *
 * With SCREENSHOT_LANGUAGES, it saves NAME.VARIANT.png in the dark theme instead, and prints each
 * text that does not fit.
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
    if (LANGUAGE_VARIANTS) {
      const viewport = page.viewportSize()!;
      await page.emulateMedia({ colorScheme: 'dark' });
      for (const variant of LANGUAGE_VARIANTS) {
        await applyLanguageVariant(page, variant, viewport);
        await saveStep(variant);
        const overflows = await page.evaluate(findTextOverflows);
        overflows.forEach(overflow => console.log(`${name}.${variant} ${overflow}`));
      }
    } else {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveStep(colorScheme);
      }
    }
  });
}
