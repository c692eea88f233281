import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import { dependencies } from '../../package.json';
import { MANIFEST_PATH, readPermissions, SOURCE_DIRECTORY } from './checkAndroidProject';
import {
  createTemporaryDirectory,
  listFiles,
  readXml,
  runCommand,
  type Platform,
} from './projectFiles';

type LinkedLibraries = Record<string, { platforms: Record<Platform, object | null> } | undefined>;

/** react-native.config.js gives the reason. */
const ANDROID_ONLY_PACKAGE = '@danielsaraldi/react-native-blur-view';
const ACCEPTED_LIBRARY_PERMISSIONS = ['VIBRATE'];

/** Returns the function that reads a generated file. */
function runCodegen(platform: Platform): (fileName: string) => string {
  const outputDirectory = createTemporaryDirectory();
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return fileName => {
    const filePath = listFiles(outputDirectory).find(file => path.basename(file) === fileName);
    assert.ok(filePath, `${fileName} was not generated`);
    return readFileSync(filePath, 'utf8');
  };
}

function readGradleScript(packageName: string): string {
  const groovyPath = `node_modules/${packageName}/android/build.gradle`;
  return readFileSync(existsSync(groovyPath) ? groovyPath : `${groovyPath}.kts`, 'utf8');
}

/** The first group of each match, with its white space collapsed. */
function listMatches(source: string, pattern: RegExp): string[] {
  return Array.from(source.matchAll(pattern), match => match[1].replace(/\s+/g, ' ').trim());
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

  it("compiles each library's C++ with the app's NDK", () => {
    const overriddenNames = listMatches(
      readFileSync('android/build.gradle', 'utf8'),
      /project\(":(.+)"\)\.afterEvaluate \{[^}]*ndkVersion = rootProject\.ext\.ndkVersion/g,
    );
    const namesWithoutNdk = listLinkedPackages('android').filter(name => {
      const script = readGradleScript(name);
      return script.includes('externalNativeBuild') && !script.includes('ndkVersion');
    });
    assert.deepEqual(overriddenNames, namesWithoutNdk);
  });

  it("can share a file from the cache directory through react-native-share's provider", () => {
    const resourceDirectory = 'node_modules/react-native-share/android/src/main/res';
    const { paths } = readXml<{ paths: { 'cache-path'?: { path: string } } }>(
      `${resourceDirectory}/xml/share_download_paths.xml`,
    );
    assert.equal(paths['cache-path']?.path, '/');
  });

  const readAndroidFile = runCodegen('android');
  const readIosFile = runCodegen('ios');

  it('generates the Android specs', () => {
    for (const className of [
      'WebGPUViewManagerInterface',
      'BlurViewManagerInterface',
      'NativeModuleTimePickerSpec',
      'NativeRNShareSpec',
    ]) {
      assert.ok(readAndroidFile(`${className}.java`).includes(className));
    }
  });

  it('generates the iOS specs, without the unlinked blur', () => {
    const provider = readIosFile('RCTThirdPartyComponentsProvider.mm');
    assert.match(provider, /"WebGPUView"/);
    assert.match(provider, /"QGVisualEffectView"/);
    assert.match(provider, /"RNDateTimePickerComponentView"/);
    assert.match(readIosFile('RCTModuleProviders.mm'), /"QGAppFiles"/);
    assert.match(readIosFile('RNShareSpec.h'), /@protocol NativeRNShareSpec/);
    // A listed class that is not linked crashes the app at launch.
    assert.doesNotMatch(provider, /"BlurView"/);
  });

  it('implements each method of the AppFiles spec in Kotlin', () => {
    const source = readFileSync(`${SOURCE_DIRECTORY}/AppFilesModule.kt`, 'utf8');
    assert.deepEqual(
      listMatches(source, /override fun (\w+)/g),
      listMatches(readAndroidFile('NativeAppFilesSpec.java'), /public abstract \w+ (\w+)\(/g),
    );
  });

  it('implements each signature of the AppFiles spec in Objective-C', () => {
    const source = readFileSync('ios/Quakeglass/QGAppFiles.mm', 'utf8');
    const [protocol] = readIosFile('QuakeglassSpec.h').split('@end');
    const signaturePattern = /^- (\((?:void|NS)[^;{]+)/gm;
    assert.deepEqual(
      listMatches(source, signaturePattern),
      listMatches(protocol, signaturePattern),
    );
  });
}
