import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { createLanguageFiles } from './createLanguageFiles';
import { APP_ID, listFiles, readXml } from './projectFiles';

const APP_DIRECTORY = `ios/${appName}`;

function readPlist(fileName: string): Record<string, unknown> {
  const text = readFileSync(`${APP_DIRECTORY}/${fileName}`, 'utf8');
  return parsePlist(text) as Record<string, unknown>;
}

/** Xcode reformats the string catalog and adds the other keys of Info.plist to it. */
function parseLocationPrompts(
  catalogText: string,
): Record<string, { stringUnit: { value: string } }> {
  return JSON.parse(catalogText).strings.NSLocationWhenInUseUsageDescription.localizations;
}

export function checkIosProject(): void {
  const info = readPlist('Info.plist');
  const project = XcodeProject.open(path.resolve(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`));
  const target = project.rootObject.getMainAppTarget('ios');
  assert.ok(target, 'project.pbxproj has no application target');

  it('builds every file of the app and the map directory', () => {
    const builtPaths = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
      .flatMap(phase => phase.props.files.map(buildFile => buildFile.props.fileRef))
      .filter(PBXFileReference.is)
      .map(reference => path.join('ios', reference.props.path ?? ''));
    const appPaths = readdirSync(APP_DIRECTORY)
      .filter(name => name !== 'Info.plist' && !name.startsWith('.'))
      .map(name => path.join(APP_DIRECTORY, name));
    assert.deepEqual(builtPaths.sort(), [path.join('assets', 'map'), ...appPaths].sort());
  });

  it('has the app id and the version of package.json', () => {
    for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
      assert.equal(props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
      assert.equal(props.buildSettings.MARKETING_VERSION, version);
    }
  });

  it('starts the registered component', () => {
    const sceneDelegate = readFileSync(`${APP_DIRECTORY}/SceneDelegate.swift`, 'utf8');
    assert.ok(sceneDelegate.includes(`withModuleName: "${appName}"`));
  });

  it('declares background fetch', () => {
    assert.deepEqual(info.UIBackgroundModes, ['fetch']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
  });

  it('asks for an approximate location', () => {
    assert.equal(info.NSLocationDefaultAccuracyReduced, true);
  });

  it('gives the reason for the location in each language of the app', () => {
    const expectedFile = createLanguageFiles().ios;
    const expectedPrompts = parseLocationPrompts(expectedFile.content);
    assert.deepEqual(
      parseLocationPrompts(readFileSync(expectedFile.path, 'utf8')),
      expectedPrompts,
    );
    assert.equal(info.NSLocationWhenInUseUsageDescription, expectedPrompts.en.stringUnit.value);
  });

  // The iOS 27 SDK ignores the application-level status bar style.
  it('lets each screen set the status bar style', () => {
    assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);
  });

  it('registers the icon font', () => {
    assert.deepEqual(info.UIAppFonts, ['Feather.ttf']);
  });

  it('declares no tracking and no collected data', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  });

  it('has the image of its launch screen', () => {
    const { document } = readXml<{ document: { resources: { image: { name: string } } } }>(
      `${APP_DIRECTORY}/${info.UILaunchStoryboardName}.storyboard`,
    );
    const imageSetPath = `${APP_DIRECTORY}/Images.xcassets/${document.resources.image.name}.imageset`;
    assert.ok(existsSync(imageSetPath), `${imageSetPath} does not exist`);
  });

  it('has every file that its asset catalog lists', () => {
    const filePaths = listFiles(`${APP_DIRECTORY}/Images.xcassets`);
    for (const contentsPath of filePaths.filter(filePath => filePath.endsWith('.json'))) {
      for (const { filename } of JSON.parse(readFileSync(contentsPath, 'utf8')).images ?? []) {
        const imagePath = path.join(path.dirname(contentsPath), filename);
        assert.ok(filePaths.includes(imagePath), `${imagePath} does not exist`);
      }
    }
  });
}
