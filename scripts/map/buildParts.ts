import {
  ASSET_PATHS,
  GRAIN_SIZE,
  TERRAIN_GRID_WIDTH,
  TERRAIN_IMAGE_WIDTH,
} from '@/globe/map/assetFormats';
import { FINEST_LEVEL, getLevelWidth } from '@/globe/map/tiles/tileGrid';

import type { SourcePaths } from './buildOptions';
import { classifyEdges } from './classifyEdges';
import { buildCoastFiles } from './coast/buildCoastFiles';
import { buildGazetteerFiles } from './gazetteer/buildGazetteerFiles';
import { bakeImagery } from './imagery/bakeImagery';
import { buildCoastField } from './imagery/buildCoastField';
import { encodeImagery } from './imagery/encodeImagery';
import { buildLabelFiles } from './labels/buildLabelFiles';
import { createBorderFiles } from './lines/mapLines';
import { createAssetFile, type OutputFile } from './outputFile';
import { buildTectonicFiles } from './plates/buildTectonicFiles';
import { encodeGrayImage } from './raster/encodeGrayImage';
import { readColorRaster, readElevationRaster } from './raster/readRasters';
import { readPolygonFeatures } from './readPolygonFeatures';
import { buildRegionFiles } from './regions/buildRegionFiles';
import { buildGrain } from './terrain/buildGrain';
import { buildRuggednessGrid, buildTerrainGrid } from './terrain/terrainGrids';

const DECORATION_ENCODING = { quality: 45 };

async function buildTerrainFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const elevation = await readElevationRaster(paths.elevation);
  const { samples, width } = await buildTerrainGrid(elevation, TERRAIN_IMAGE_WIDTH);
  const coarseGrid = await buildTerrainGrid(elevation, TERRAIN_GRID_WIDTH);
  const ruggedness = await buildRuggednessGrid(elevation, width);
  return [
    createAssetFile(ASSET_PATHS.terrainImage, await encodeGrayImage(samples, width)),
    createAssetFile(ASSET_PATHS.terrainGrid, coarseGrid.samples),
    createAssetFile(
      ASSET_PATHS.ruggednessImage,
      await encodeGrayImage(ruggedness, width, DECORATION_ENCODING),
    ),
    createAssetFile(
      ASSET_PATHS.grainImage,
      await encodeGrayImage(buildGrain(), GRAIN_SIZE, DECORATION_ENCODING),
    ),
  ];
}

async function buildBorderFiles(paths: SourcePaths): Promise<OutputFile[]> {
  return createBorderFiles(classifyEdges(readPolygonFeatures(paths.countries)).sharedPolylines);
}

async function buildImageryFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const satelliteImage = await readColorRaster(paths.imagery);
  const elevation = await readElevationRaster(paths.elevation);
  const coastField = buildCoastField(
    readPolygonFeatures(paths.provinces),
    getLevelWidth(FINEST_LEVEL),
  );
  return encodeImagery(bakeImagery({ satelliteImage, elevation, coastField }), coastField);
}

/** Each part depends on the source files only, so it can be built by itself. */
export const BUILD_PARTS: Record<string, (paths: SourcePaths) => Promise<OutputFile[]>> = {
  regions: buildRegionFiles,
  gazetteer: buildGazetteerFiles,
  terrain: buildTerrainFiles,
  borders: buildBorderFiles,
  plates: buildTectonicFiles,
  coast: buildCoastFiles,
  labels: buildLabelFiles,
  imagery: buildImageryFiles,
};
