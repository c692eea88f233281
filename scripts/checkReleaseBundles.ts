// Bundles index.js for release on both platforms and compiles each bundle to Hermes bytecode.
// Then launches the Android bundle with stubbed native modules.
import { existsSync, statSync } from 'node:fs';

import { checkLaunches } from './native/checkLaunches';
import { type Platform, runCommand } from './native/projectFiles';
import { buildReleaseBundle, type ReleaseBundle } from './native/releaseBundle';

const HERMESC_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}/hermesc`;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|bench|scripts|node_modules\/react-native-web)\//;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Metro resolves x.json before x.ts; Jest and the preview's bundler do the opposite. */
function isShadowingJson(modulePath: string): boolean {
  const basePath = modulePath.match(/^(src\/.*)\.json$/)?.[1];
  return basePath !== undefined && (existsSync(`${basePath}.ts`) || existsSync(`${basePath}.tsx`));
}

function buildCheckedBundle(platform: Platform): ReleaseBundle {
  const bundle = buildReleaseBundle(platform);
  const { bundlePath, modulePaths } = bundle;

  const forbiddenPaths = modulePaths.filter(path => FORBIDDEN_MODULE_PATTERN.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }

  const shadowingPaths = modulePaths.filter(isShadowingJson);
  if (shadowingPaths.length > 0) {
    throw new Error(`${shadowingPaths.join(', ')} shadows a TypeScript module of the same name`);
  }

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath]);
  const sizeMegabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`);
  return bundle;
}

buildCheckedBundle('ios');
checkLaunches(buildCheckedBundle('android'));
