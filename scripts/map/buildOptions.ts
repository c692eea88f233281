import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

/** Relative to the source directory. docs/map-assets.md gives each file's format and origin. */
const SOURCE_FILES = {
  imagery: 'imagery/blue_marble_5400x2700.jpg',
  elevation: 'elevation/etopo5_pvlib_4320x2160_offset12000.png',
  hillshade: 'elevation/hillshade_10800x5400.jpg',
  steps: 'plates/boundary_steps.csv',
  plates: 'plates/plates.json',
  slabs: 'plates/slab2_depths.json.gz',
  countries: 'regions/ne_10m_countries.geojson.gz',
  provinces: 'regions/ne_10m_states_provinces.geojson.gz',
  marineAreas: 'regions/ne_10m_marine_areas.geojson.gz',
  towns: 'towns/towns.tsv.gz',
  land: 'vectors/osm_land.geojson.gz',
  lakes: 'vectors/ne_10m_lakes.geojson.gz',
  rivers: 'vectors/ne_10m_rivers.geojson.gz',
  roads: 'vectors/ne_10m_roads.geojson.gz',
  urbanAreas: 'vectors/ne_10m_urban_areas.geojson.gz',
  provinceBorders: 'vectors/ne_10m_province_borders.geojson.gz',
};

export type SourcePaths = typeof SOURCE_FILES;

interface BuildOptions {
  sourcePaths: SourcePaths;
  outputDirectory: string;
  partNames: readonly string[];
}

const USAGE =
  'Usage: npm run build:map -- --sources DIRECTORY [--output DIRECTORY] [--only PART]...';

function resolveSourcePaths(directory: string): SourcePaths {
  const entries = Object.entries(SOURCE_FILES).map(([name, relativePath]) => {
    const path = join(directory, relativePath);
    if (!existsSync(path)) {
      throw new Error(`--sources must contain ${relativePath}, received ${directory}`);
    }
    return [name, path];
  });
  return Object.fromEntries(entries);
}

export function parseBuildOptions(args: string[], allPartNames: readonly string[]): BuildOptions {
  const { sources, output, only } = parseArgs({
    args,
    options: {
      sources: { type: 'string' },
      output: { type: 'string', default: '.' },
      only: { type: 'string', multiple: true, default: [...allPartNames] },
    },
  }).values;

  if (sources === undefined) {
    throw new Error(`--sources is required\n${USAGE}`);
  }
  const unknownPartName = only.find(name => !allPartNames.includes(name));
  if (unknownPartName !== undefined) {
    throw new Error(
      `--only must be one of ${allPartNames.join(', ')}, received ${unknownPartName}`,
    );
  }
  return { sourcePaths: resolveSourcePaths(sources), outputDirectory: output, partNames: only };
}
