// Collects the license of every package that ships in the app, for the Licenses screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import type { PackageLicense } from '@/data/licenses';

import { dependencies } from '../package.json';
import { PLATFORMS } from './native/projectFiles';
import { buildReleaseBundle } from './native/releaseBundle';

const OUTPUT_PATH = 'src/data/generated/licenses.json';
/** Development dependencies whose content ships inside the map assets. */
const ASSET_PACKAGES = ['@fontsource/inter', '@fontsource/noto-sans-jp'];
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

/** Joins hard-wrapped lines, so that the text wraps at the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicense(directory: string): PackageLicense {
  const { name, license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  if (typeof license !== 'string') {
    throw new Error(`${directory}/package.json has no license field`);
  }
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => unwrapParagraphs(readFileSync(`${directory}/${fileName}`, 'utf8')));
  return { name, spdxId: license, text: texts.join('\n\n') || null };
}

const declaredDirectories = [...Object.keys(dependencies), ...ASSET_PACKAGES].map(
  name => `node_modules/${name}`,
);
const bundledDirectories = PLATFORMS.flatMap(platform => {
  const { polyfillPaths, modulePaths } = buildReleaseBundle(platform);
  return [...polyfillPaths, ...modulePaths];
}).flatMap(modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN) ?? []);

const licenseByName = new Map(
  [...new Set([...bundledDirectories, ...declaredDirectories])]
    .map(readLicense)
    .map(license => [license.name, license]),
);
const mapLicense: PackageLicense = {
  name: 'Map data',
  spdxId: 'ODbL-1.0 AND CC-BY-4.0 AND BSD-3-Clause AND MIT AND Unicode-3.0',
  text: unwrapParagraphs(readFileSync('assets/map/NOTICES.txt', 'utf8')),
};
const licenses = [...licenseByName.values(), mapLicense].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ licenses }, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`);
