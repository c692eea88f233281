// Builds assets/map and src/data/generated. See docs/map-assets.md.

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { parseBuildOptions } from './map/buildOptions';
import { BUILD_PARTS } from './map/buildParts';

async function buildMapAssets(args: string[]): Promise<void> {
  const options = parseBuildOptions(args, Object.keys(BUILD_PARTS));
  for (const partName of options.partNames) {
    console.log(`Building ${partName}`);
    const files = await BUILD_PARTS[partName](options.sourcePaths);
    for (const { path, content } of files) {
      const outputPath = join(options.outputDirectory, path);
      mkdirSync(dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, content);
    }
    const byteCount = files.reduce((sum, file) => sum + Buffer.byteLength(file.content), 0);
    console.log(`Wrote ${files.length} files, ${(byteCount / 1e6).toFixed(2)} MB`);
  }
}

buildMapAssets(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
