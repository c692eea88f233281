import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, type Platform, runCommand } from './projectFiles';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

interface ReleaseBundle {
  /** In a temporary directory. */
  bundlePath: string;
  /** Relative to the project root. */
  modulePaths: string[];
}

export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = createTemporaryDirectory();
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;

  runCommand('npx', [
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
  ]);

  const { sections }: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(process.cwd(), source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The sources of ${sourceMapPath} do not include index.js`);
  }
  return { bundlePath, modulePaths };
}
