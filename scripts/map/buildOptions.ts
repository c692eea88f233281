import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

const SOURCE_DESCRIPTIONS = {
  imagery: 'Equirectangular satellite image',
  elevation: 'Equirectangular 16-bit PNG of meters + 12000',
  steps: 'CSV of plate boundary steps',
  plates: 'JSON of plate names and outlines',
  countries: 'Natural Earth countries, as GeoJSON (may be gzipped)',
  provinces: 'Natural Earth states and provinces, as GeoJSON (may be gzipped)',
};

export type SourcePaths = Record<keyof typeof SOURCE_DESCRIPTIONS, string>;

interface BuildOptions {
  sourcePaths: SourcePaths;
  outputDirectory: string;
  partNames: readonly string[];
}

function getUsage(allPartNames: readonly string[]): string {
  const optionRows = [
    ...Object.entries(SOURCE_DESCRIPTIONS).map(([name, text]) => [`--${name} FILE`, text]),
    ['[--output DIRECTORY]', 'Receives assets/map and src/data; by default the project'],
    ['[--only PART]...', allPartNames.join(', ')],
  ];
  const lines = optionRows.map(([option, text]) => `  ${option.padEnd(22)}${text}`);
  return ['Usage: npm run build:map -- OPTIONS', ...lines].join('\n');
}

export function parseBuildOptions(args: string[], allPartNames: readonly string[]): BuildOptions {
  const pathOption = { type: 'string', default: '' } as const;
  const { output, only, ...sourcePaths } = parseArgs({
    args,
    options: {
      imagery: pathOption,
      elevation: pathOption,
      steps: pathOption,
      plates: pathOption,
      countries: pathOption,
      provinces: pathOption,
      output: { type: 'string', default: '.' },
      only: { type: 'string', multiple: true, default: [...allPartNames] },
    },
  }).values;

  for (const [name, path] of Object.entries(sourcePaths)) {
    if (path === '') {
      throw new Error(`--${name} is required\n${getUsage(allPartNames)}`);
    }
    if (!existsSync(path)) {
      throw new Error(`--${name} must be an existing file, received ${path}`);
    }
  }
  const unknownPartName = only.find(name => !allPartNames.includes(name));
  if (unknownPartName !== undefined) {
    throw new Error(
      `--only must be one of ${allPartNames.join(', ')}, received ${unknownPartName}`,
    );
  }
  return { sourcePaths, outputDirectory: output, partNames: only };
}
