import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import { dependencies } from '../../package.json';
import { MANIFEST_PATH, readPermissions } from './checkAndroidProject';
import { createTemporaryDirectory, listFiles, type Platform, runCommand } from './projectFiles';

type LinkedLibraries = Record<string, { platforms: Record<Platform, object | null> } | undefined>;

/** react-native.config.js gives the reason. */
const ANDROID_ONLY_PACKAGE = '@danielsaraldi/react-native-blur-view';
const ACCEPTED_LIBRARY_PERMISSIONS = ['VIBRATE'];

/** Returns the paths of the generated files. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = createTemporaryDirectory();
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return listFiles(outputDirectory);
}

export function checkLibraries(): void {
  const packageNames = Object.keys(dependencies).filter(name => name !== 'react-native');
  const libraries: LinkedLibraries = JSON.parse(
    runCommand('npx', ['react-native', 'config']),
  ).dependencies;
  const listLinkedPackages = (platform: Platform): string[] =>
    packageNames.filter(name => libraries[name]?.platforms[platform]);

  it('autolinks every dependency that has Android code', () => {
    const expected = packageNames.filter(name => existsSync(`node_modules/${name}/android`));
    assert.deepEqual(listLinkedPackages('android'), expected);
  });

  it('autolinks every dependency that has a podspec', () => {
    const expected = packageNames.filter(
      name =>
        name !== ANDROID_ONLY_PACKAGE &&
        readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
    );
    assert.deepEqual(listLinkedPackages('ios'), expected);
  });

  it("accounts for each permission in the libraries' source manifests", () => {
    const knownNames = [
      ...ACCEPTED_LIBRARY_PERMISSIONS,
      ...readPermissions(MANIFEST_PATH).map(({ name }) => name),
    ];
    const manifestPaths = listLinkedPackages('android')
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync);
    for (const manifestPath of manifestPaths) {
      for (const { name } of readPermissions(manifestPath)) {
        assert.ok(knownNames.includes(name), `${manifestPath} adds the permission ${name}`);
      }
    }
  });

  it('generates the Android specs', () => {
    const fileNames = runCodegen('android').map(filePath => path.basename(filePath));
    assert.ok(fileNames.includes('WebGPUViewManagerInterface.java'));
    assert.ok(fileNames.includes('BlurViewManagerInterface.java'));
  });

  it('generates the iOS specs, without the unlinked blur', () => {
    const providerPath = runCodegen('ios').find(filePath =>
      filePath.endsWith('RCTThirdPartyComponentsProvider.mm'),
    );
    assert.ok(providerPath, 'RCTThirdPartyComponentsProvider.mm was not generated');
    const provider = readFileSync(providerPath, 'utf8');
    assert.match(provider, /"WebGPUView"/);
    assert.match(provider, /"QGVisualEffectView"/);
    // A listed class that is not linked crashes the app at launch.
    assert.doesNotMatch(provider, /"BlurView"/);
  });
}
