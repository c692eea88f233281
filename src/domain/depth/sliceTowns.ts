import { getDistanceKm, type Coordinates } from '../geodesy';
import type { Gazetteer } from '../geography/Gazetteer';
import type { Town } from '../geography/TownTable';
import { selectApart } from '../math';
import type { DepthSection } from './depthSection';
import { getSliceCoordinates, isInsideSlice } from './depthSlice';

/** A farther town does not name the target. */
const MAX_TARGET_TOWN_DISTANCE_KM = 50;
/** One town is taken around each of these fractions of the slice's size, which spreads them out. */
const WIDTH_FRACTIONS = [-0.4, -0.2, 0, 0.2, 0.4];
const THICKNESS_FRACTIONS = [-0.25, 0.25];
const SEARCH_RADIUS_RATIO = 0.13;
const CANDIDATE_COUNT = 3;
/** Nearer towns' names would collide. A fraction of the slice's width. */
const MIN_SPACING_RATIO = 0.14;

/** The town that a slice through `target` is named after. */
export function findTargetTown(target: Coordinates, gazetteer: Gazetteer): Town | null {
  const town = gazetteer.findNamingTown(target);
  return town && getDistanceKm(town, target) <= MAX_TARGET_TOWN_DISTANCE_KM ? town : null;
}

/** Towns spread over the slice: the target's, then the most populous first. */
export function findSliceTowns({ slice, target }: DepthSection, gazetteer: Gazetteer): Town[] {
  const radiusKm = slice.widthKm * SEARCH_RADIUS_RATIO;
  const candidates = WIDTH_FRACTIONS.flatMap(across =>
    THICKNESS_FRACTIONS.flatMap(along => {
      const offset = { acrossKm: across * slice.widthKm, alongKm: along * slice.thicknessKm };
      const center = getSliceCoordinates(slice, offset);
      const largestTowns = gazetteer.findLargestTownsInCircle(
        { center, radiusKm },
        CANDIDATE_COUNT,
      );
      return largestTowns.find(town => isInsideSlice(town, slice)) ?? [];
    }),
  ).sort((first, second) => second.population - first.population);

  const targetTown = findTargetTown(target, gazetteer);
  return selectApart(
    targetTown ? [targetTown, ...candidates] : candidates,
    (town, other) => getDistanceKm(town, other) >= slice.widthKm * MIN_SPACING_RATIO,
  );
}
