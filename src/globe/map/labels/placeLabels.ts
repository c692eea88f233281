import type { Steps } from '@/scheduling/steps';

import { isCloseRange, type GlobeFrame } from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import type { MarkerSet, TerrainHeights } from '../../markers/markerSet';
import { getSceneTraits } from '../../sceneTraits';
import type { Font } from '../../text/Font';
import type { AreaLabels } from './AreaLabels';
import { LabelLayout } from './LabelLayout';
import { getControlBoxes, getMarkerBoxes, getSolidBoxes } from './obstacles';
import { placeTectonicLabels } from './tectonicLabels';
import { TownPlacer } from './TownPlacer';
import type { TownSites } from './TownSites';
import { isWholeEarthView, type ViewCell } from './viewCells';

/** This share of the towns is placed before the names of areas, which have more choice. */
const LEADING_TOWN_RATIO = 0.4;

export interface PlacementRequest {
  frame: GlobeFrame;
  /** From `findViewCells(frame)`. */
  cells: readonly ViewCell[];
  content: GlobeContent;
  markers: MarkerSet | null;
  terrain: TerrainHeights;
  font: Font;
  towns: TownSites;
  areas: AreaLabels;
  previousVariants: LabelLayout['previousVariants'];
}

/** Chooses labels that fit the view without overlap, in order of priority. */
export function* placeLabels(request: PlacementRequest): Steps<LabelLayout> {
  const { frame, cells, content, markers, terrain, font, towns, areas, previousVariants } = request;
  yield;
  const obstacles = {
    solidBoxes: getSolidBoxes(content, frame, terrain, font),
    controlBoxes: getControlBoxes(content, frame),
    markerBoxes: markers && cells.length > 0 ? getMarkerBoxes(markers, frame, cells) : [],
  };
  yield;
  const layout = new LabelLayout(frame, font, obstacles, previousVariants);
  if (!getSceneTraits(content.scene).hasAnnotations) {
    return layout;
  }
  const townPlacer = new TownPlacer(layout, towns, cells, content);
  yield* townPlacer.placeEssentialSites();
  if (isCloseRange(frame)) {
    // A line's name must lie along it, but a band's can go anywhere within the band.
    yield* townPlacer.placeOtherTowns(LEADING_TOWN_RATIO);
  }
  yield* placeTectonicLabels(layout, 'boundary', content, terrain);
  yield* placeTectonicLabels(layout, 'fault', content, terrain);
  yield* townPlacer.placeOtherTowns(LEADING_TOWN_RATIO);
  yield;
  areas.placeLabels(layout, cells);
  yield* placeTectonicLabels(
    layout,
    isWholeEarthView(frame) ? 'majorPlate' : 'plate',
    content,
    terrain,
  );
  yield* townPlacer.placeOtherTowns(1);
  return layout;
}
