import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { createLanguageFiles } from './createLanguageFiles';
import { APP_ID, listFiles, readXml } from './projectFiles';

interface PermissionElement {
  name: string;
  node?: 'remove';
}

const MAIN_DIRECTORY = 'android/app/src/main';
export const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/${APP_ID.replaceAll('.', '/')}`;
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

/** Names lose the "android.permission." prefix. */
export function readPermissions(manifestPath: string): PermissionElement[] {
  const { manifest } = readXml<{
    manifest: { 'uses-permission'?: PermissionElement | PermissionElement[] };
  }>(manifestPath);
  return [manifest['uses-permission'] ?? []]
    .flat()
    .map(element => ({ ...element, name: element.name.replace('android.permission.', '') }));
}

/** "res/drawable-xhdpi/launch_logo.png" gives "@drawable/launch_logo". */
function getResourceReference(filePath: string): string {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return `@${resourceType}/${path.parse(filePath).name}`;
}

export function checkAndroidProject(): void {
  const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`);
  const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(filePath => filePath.endsWith('.xml'))];
  const appGradle = readFileSync('android/app/build.gradle', 'utf8');

  it('has well-formed XML', () => {
    xmlPaths.forEach(filePath => assert.doesNotThrow(() => readXml(filePath), filePath));
  });

  it('requests only the network, coarse location and notifications', () => {
    const requested = readPermissions(MANIFEST_PATH).filter(({ node }) => node !== 'remove');
    assert.deepEqual(
      requested.map(({ name }) => name),
      ['INTERNET', 'ACCESS_COARSE_LOCATION', 'POST_NOTIFICATIONS'],
    );
  });

  it('declares the languages of the app', () => {
    const expectedFile = createLanguageFiles().android;
    assert.equal(readFileSync(expectedFile.path, 'utf8'), expectedFile.content);
    assert.match(
      readFileSync(MANIFEST_PATH, 'utf8'),
      /android:localeConfig="@xml\/locales_config"/,
    );
  });

  it('keeps user records out of backups', () => {
    assert.match(readFileSync(MANIFEST_PATH, 'utf8'), /android:allowBackup="false"/);
  });

  it('has every image that its XML and the notifier refer to', () => {
    const definedReferences = resourcePaths.map(getResourceReference);
    // AppCompat defines the "abc_" drawables.
    const xmlReferences = xmlPaths.flatMap(
      filePath => readFileSync(filePath, 'utf8').match(/@(drawable|mipmap)\/(?!abc_)\w+/g) ?? [],
    );
    for (const reference of [...xmlReferences, '@drawable/ic_notification']) {
      assert.ok(definedReferences.includes(reference), `${reference} is not defined`);
    }
  });

  it('packages the map and no other asset directory', () => {
    assert.ok(appGradle.includes('assets.srcDir("$rootDir/../assets")'));
    assert.deepEqual(
      readdirSync('assets').filter(name => !name.startsWith('.')),
      ['map'],
    );
  });

  it('minifies the release with R8', () => {
    assert.match(appGradle, /buildTypes \{\s*release \{[^}]*^\s*minifyEnabled = true/m);
    assert.ok(appGradle.includes('("proguard-android-optimize.txt"), "proguard-rules.pro"'));
    assert.ok(existsSync('android/app/proguard-rules.pro'));
  });

  it('does not shrink resources, since only JS names the notification icon', () => {
    assert.doesNotMatch(appGradle, /shrinkResources[ =]+true/);
  });

  it('registers the AppFiles module', () => {
    const application = readFileSync(`${SOURCE_DIRECTORY}/MainApplication.kt`, 'utf8');
    assert.ok(application.includes('AppFilesPackage()'));
  });

  it('has the app id and the version of package.json', () => {
    assert.ok(appGradle.includes(`applicationId = "${APP_ID}"`));
    assert.ok(appGradle.includes(`versionName = "${version}"`));
  });

  it('starts the registered component', () => {
    const activityPath = `${SOURCE_DIRECTORY}/MainActivity.kt`;
    assert.ok(readFileSync(activityPath, 'utf8').includes(`"${appName}"`));
  });
}
