import assert from 'node:assert/strict';

import type { Language } from '@/i18n/languages';

import storedFormat1 from '../../test/fixtures/storedFormat1.json';
import type { ReleaseBundle } from './releaseBundle';
import { compileBundle, launchBundle, type LaunchRecord } from './stubRuntime/launchBundle';
import type { Milestone, StubDevice } from './stubRuntime/stubHost';

// react-native-worklets is absent from the list: Nitro, which MMKV needs, imports it.
const UI_MODULE_PATTERN =
  /^(src\/screens|node_modules\/(three|@react-navigation|react-native-(reanimated|gesture-handler|webgpu)))\//;

const STRINGS_MODULE_PATTERN = /^src\/i18n\/(\w+)\//;

/** Has alert rules, and `language` as its setting. The agencies report no earthquakes. */
function createDevice(language: Language, requestUrls: string[] = []): StubDevice {
  const { version, data } = JSON.parse(storedFormat1.userStorage.settings);
  const settings = JSON.stringify({ version, data: { ...data, language } });
  return {
    launchUtc: Date.now(),
    storedValues: { user: { ...storedFormat1.userStorage, settings } },
    async fetchText(url) {
      requestUrls.push(url);
      return { status: 200, body: '{"features":[]}' };
    },
  };
}

function assertMilestone({ milestones, loggedErrors }: LaunchRecord, expected: Milestone): void {
  assert.deepEqual(loggedErrors, []);
  assert.ok(
    milestones.some(({ name }) => name === expected),
    `The launch did not reach the milestone ${expected}`,
  );
}

function assertSingleLanguage({ evaluatedModulePaths }: LaunchRecord, expected: Language): void {
  const languages = evaluatedModulePaths.flatMap(
    path => STRINGS_MODULE_PATTERN.exec(path)?.[1] ?? [],
  );
  assert.deepEqual([...new Set(languages)], [expected]);
}

/** Launches the Android bundle with stubbed native modules, with a screen and without one. */
export async function checkLaunches(androidBundle: ReleaseBundle): Promise<void> {
  const bundle = compileBundle(androidBundle);

  const foregroundLaunch = await launchBundle(bundle, createDevice('el'), 'foreground');
  assertMilestone(foregroundLaunch, 'framePresented');
  assertSingleLanguage(foregroundLaunch, 'el');

  const requestUrls: string[] = [];
  const headlessLaunch = await launchBundle(bundle, createDevice('en', requestUrls), 'headless');
  assertMilestone(headlessLaunch, 'backgroundTaskFinished');
  assertSingleLanguage(headlessLaunch, 'en');
  assert.ok(requestUrls.length > 0, 'The headless launch sent no request');
  const uiPaths = headlessLaunch.evaluatedModulePaths.filter(path => UI_MODULE_PATTERN.test(path));
  assert.ok(uiPaths.length === 0, `The headless launch evaluated ${uiPaths.join(', ')}`);
}
