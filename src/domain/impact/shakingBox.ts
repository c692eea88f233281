import { getCircleBox, type BoundingBox } from '../boundingBox';
import { getIntensityAt, getLevelIntensity, isAtLeastLevel } from '../event/shaking';
import { getDistanceKm, wrapLongitude, type Circle, type Coordinates } from '../geodesy';
import { lerp } from '../math';
import type { Report } from '../quakeEvent';
import { GRID_STEPS_PER_LEVEL, type IntensityGrid } from './intensityGrid';
import { getContourIntensity, getRingRadiusKm, type ShakingMap } from './shakingMap';

/** Weaker levels reach so far that the strongest would be too small to read. */
const FRAMED_LEVEL_COUNT = 3;
/** The estimate is fitted to this distance, and is too strong beyond it. */
const MAX_RING_RADIUS_KM = 300;
/** Keeps some towns or coast in view around a small earthquake. */
const MIN_RADIUS_KM = 70;
/** A user is near within this distance, and further away from intensity III. */
const NEAR_DISTANCE_KM = 300;
/** Space around the user and the epicentre, as a share of the distance between them. */
const MARGIN_RATIO = 0.25;
/** Added in the south for the legend, as a share of the height. */
const LEGEND_RATIO = 0.12;

function getCircleCorners(circle: Circle): Coordinates[] {
  const [west, south, east, north] = getCircleBox(circle);
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

/** The first and the last node of each row that reach `minIntensity`. */
function getGridOutline(grid: IntensityGrid, minIntensity: number): Coordinates[] {
  const { west, east, south, north, columnCount, rowCount, values } = grid;
  const minValue = minIntensity * GRID_STEPS_PER_LEVEL;
  const isInside = (value: number): boolean => value >= minValue;
  return Array.from({ length: rowCount }).flatMap((_, row) => {
    const rowValues = values.subarray(row * columnCount, (row + 1) * columnCount);
    const firstColumn = rowValues.findIndex(isInside);
    const lastColumn = columnCount - 1 - rowValues.slice().reverse().findIndex(isInside);
    const columns = firstColumn < 0 ? [] : [firstColumn, lastColumn];
    return columns.map(column => ({
      latitude: lerp(south, north, row / (rowCount - 1)),
      longitude: lerp(west, east, column / (columnCount - 1)),
    }));
  });
}

function getShakingOutline({ report, grid, rupture, levels }: ShakingMap): Coordinates[] {
  const [level] = levels.slice(-FRAMED_LEVEL_COUNT);
  const radiusKm = Math.min(
    getRingRadiusKm(report, getContourIntensity(level)),
    MAX_RING_RADIUS_KM,
  );
  // A grid is cut in the middle of the level: patches of soft ground reach its start far out.
  const outline = grid
    ? getGridOutline(grid, getLevelIntensity(level))
    : getCircleCorners({ center: report, radiusKm });
  return [...outline, ...rupture.flat()];
}

/**
 * Encloses the epicentre, the strongest shaking, the rupture and a user who is near. Null when
 * there is only the epicentre to show.
 */
export function getShakingBox(
  report: Report,
  shakingMap: ShakingMap | null,
  userPosition: Coordinates | null,
): BoundingBox | null {
  const points = shakingMap ? getShakingOutline(shakingMap) : [];
  if (userPosition) {
    const distanceKm = getDistanceKm(userPosition, report);
    const shaking = getIntensityAt(report, userPosition, shakingMap?.grid);
    if (distanceKm <= NEAR_DISTANCE_KM || isAtLeastLevel(shaking, 'III')) {
      const radiusKm = MARGIN_RATIO * distanceKm;
      points.push(
        ...[userPosition, report].flatMap(center => getCircleCorners({ center, radiusKm })),
      );
    }
  }
  // A ShakeMap that is still loading counts.
  const hasShaking =
    shakingMap !== null || (report.modeledIntensity ?? 0) >= getContourIntensity('III');
  if (!hasShaking && points.length === 0) {
    return null;
  }
  points.push(...getCircleCorners({ center: report, radiusKm: MIN_RADIUS_KM }));
  const latitudes = points.map(({ latitude }) => latitude);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const eastOffsets = points.map(({ longitude }) => wrapLongitude(longitude - report.longitude));
  return [
    wrapLongitude(report.longitude + Math.min(...eastOffsets)),
    Math.max(-90, south - LEGEND_RATIO * (north - south)),
    wrapLongitude(report.longitude + Math.max(...eastOffsets)),
    north,
  ];
}
