import type { Coordinates } from '@/domain/geodesy';
import { getViewDistanceKm } from '@/globe/camera/viewport';
import type { GlobeFrame } from '@/globe/globeLayer';
import type { GlobeContent } from '@/globe/globeView.types';
import { AreaLabels } from '@/globe/map/labels/AreaLabels';
import { AREA_TABLE_PATH, AreaTable } from '@/globe/map/labels/AreaTable';
import type { PlacementRequest } from '@/globe/map/labels/placeLabels';
import { TownSites } from '@/globe/map/labels/TownSites';
import { findViewCells } from '@/globe/map/labels/viewCells';
import { buildMarkerSet } from '@/globe/markers/buildMarkerSet';
import { runToCompletion } from '@/scheduling/steps';

import { loadFont, readMapAsset } from '../text/loadFont';
import { createFrame } from './mapFixtures';

const HOME_INSETS = { top: 100, right: 0, bottom: 230, left: 0 };
const FLAT_TERRAIN = { getRadius: () => 1 };
const areaTable = new AreaTable(readMapAsset(AREA_TABLE_PATH));

export function createHomeFrame(target: Coordinates, viewWidthKm: number, tiltDegrees = 0) {
  const distanceKm = getViewDistanceKm(viewWidthKm);
  return createFrame({ target, distanceKm, tiltDegrees }, HOME_INSETS);
}

/** With the bundled towns, areas and glyphs. */
export function createPlacementRequest(frame: GlobeFrame, content: GlobeContent): PlacementRequest {
  return {
    frame,
    cells: findViewCells(frame),
    content,
    markers: runToCompletion(buildMarkerSet(content.scene, FLAT_TERRAIN, null)),
    terrain: FLAT_TERRAIN,
    font: loadFont(content.language),
    towns: new TownSites(content.gazetteer, FLAT_TERRAIN),
    areas: new AreaLabels(areaTable, content.language, FLAT_TERRAIN),
    previousVariants: new Map(),
  };
}
