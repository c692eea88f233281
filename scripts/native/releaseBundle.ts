import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runCommand, type Platform } from './projectFiles';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

export interface ReleaseBundle {
  bundlePath: string;
  /** Relative to the project root. */
  polyfillPaths: string[];
  /** Relative to the project root. A path's index is its module id in the bundle. */
  modulePaths: string[];
  /** The directory that the native projects package. */
  assetDirectory: string;
}

/** Writes the bundle to a temporary directory. */
export function buildReleaseBundle(platform: Platform, projectDirectory = '.'): ReleaseBundle {
  const outputDirectory = createTemporaryDirectory();
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;

  const commandArguments = [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  runCommand('npx', commandArguments, projectDirectory);

  const { sections }: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(projectDirectory, source));
  // Metro's polyfills, which have no module id, precede the entry file.
  const entryIndex = sourcePaths.indexOf('index.js');
  if (entryIndex < 0) {
    throw new Error(`The sources of ${sourceMapPath} do not include index.js`);
  }
  return {
    bundlePath,
    polyfillPaths: sourcePaths.slice(0, entryIndex),
    modulePaths: sourcePaths.slice(entryIndex),
    assetDirectory: path.resolve(projectDirectory, 'assets'),
  };
}
