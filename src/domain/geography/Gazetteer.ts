import { getCircleBox, type BoundingBox } from '../boundingBox';
import { getDistanceKm, isInsideCircle, type Circle, type Coordinates } from '../geodesy';
import { findCountryAt, getLocalName, type Region } from './region';
import type { Town, TownTable } from './TownTable';

export const MAX_NAMING_DISTANCE_KM = 300;

const DISTANCE_OFFSET_KM = 10;
const MIN_WEIGHTED_POPULATION = 1000;
const POPULATION_EXPONENT = 0.1;

const MAX_TIME_ZONE_DISTANCES_KM = { land: 1000, sea: 400 };

interface TownQuery {
  maxDistanceKm: number;
  /** Must not decrease as `population` grows. */
  getWeight?: (population: number) => number;
  countryCode?: string | null;
}

/** The town with the lowest score is chosen. */
function getScore(distanceKm: number, weight: number): number {
  return (distanceKm + DISTANCE_OFFSET_KM) / weight;
}

function getNamingWeight(population: number): number {
  return Math.max(population, MIN_WEIGHTED_POPULATION) ** POPULATION_EXPONENT;
}

/** The Etc zones have inverted signs: Etc/GMT+3 is UTC−3. */
function getNauticalTimeZone(longitude: number): string {
  const hourCount = Math.round(longitude / 15);
  return hourCount === 0 ? 'UTC' : `Etc/GMT${hourCount < 0 ? '+' : '-'}${Math.abs(hourCount)}`;
}

/** Spatial queries of the bundled towns and seas, with names in one language. */
export class Gazetteer {
  private readonly table: TownTable;
  private readonly language: string;

  constructor(table: TownTable, language: string) {
    this.table = table;
    this.language = language;
  }

  findNearestTown(point: Coordinates, maxDistanceKm: number): Town | null {
    return this.findBestTown(point, { maxDistanceKm });
  }

  /** The town that an event at `point` is named after. A larger town can be a little farther. */
  findNamingTown(point: Coordinates): Town | null {
    return this.findBestTown(point, {
      maxDistanceKm: MAX_NAMING_DISTANCE_KM,
      getWeight: getNamingWeight,
    });
  }

  /**
   * Returns a test of whether `findNamingTown(point)` is `town`. It is quick for many points: a
   * town that is chosen at one point rules out most points around it without a query.
   */
  createNamingTest(town: Town): (point: Coordinates) => boolean {
    const otherNamingTowns: Town[] = [];
    return point => {
      const distanceKm = getDistanceKm(point, town);
      if (town.kind === 'landmark' || distanceKm > MAX_NAMING_DISTANCE_KM) {
        return false;
      }
      const score = getScore(distanceKm, getNamingWeight(town.population));
      const hasLowerScore = (other: Town): boolean =>
        getScore(getDistanceKm(point, other), getNamingWeight(other.population)) < score;
      if (otherNamingTowns.some(hasLowerScore)) {
        return false;
      }
      const namingTown = this.findNamingTown(point);
      if (namingTown && namingTown.id !== town.id) {
        otherNamingTowns.push(namingTown);
      }
      return namingTown?.id === town.id;
    };
  }

  /** Most populous first. The time taken follows `maxCount`, not the size of `box`. */
  findLargestTownsInBox(box: BoundingBox, maxCount: number): Town[] {
    return this.findLargestTowns(box, maxCount, () => true);
  }

  /** Most populous first. */
  findLargestTownsInCircle(circle: Circle, maxCount: number): Town[] {
    return this.findLargestTowns(getCircleBox(circle), maxCount, townIndex =>
      isInsideCircle(this.table.getCoordinates(townIndex), circle),
    );
  }

  findSeaName(point: Coordinates): string | null {
    const sea = this.table.findSea(point);
    return sea && getLocalName(sea, this.language);
  }

  /**
   * The IANA zone of the nearest town, which on land must be in the same country of `regions`.
   * Far out at sea, the nautical zone.
   */
  findTimeZone(point: Coordinates, regions: readonly Region[]): string {
    const countryCode = findCountryAt(point, regions)?.countryCode;
    const { land, sea } = MAX_TIME_ZONE_DISTANCES_KM;
    // An overseas territory's towns have its own code, not that of the country it belongs to.
    const town =
      (countryCode && this.findBestTown(point, { maxDistanceKm: land, countryCode })) ||
      this.findNearestTown(point, sea);
    return town?.timeZone ?? getNauticalTimeZone(point.longitude);
  }

  private findBestTown(
    center: Coordinates,
    { maxDistanceKm, getWeight = () => 1, countryCode }: TownQuery,
  ): Town | null {
    const { table } = this;
    let bestIndex: number | null = null;
    let bestScore = Infinity;
    // The best score among the sparse large towns limits the radius for the dense small ones.
    for (const tier of table.tiers) {
      const scoreRadiusKm = bestScore * getWeight(tier.maxPopulation) - DISTANCE_OFFSET_KM;
      if (scoreRadiusKm <= 0) {
        break;
      }
      const box = getCircleBox({ center, radiusKm: Math.min(maxDistanceKm, scoreRadiusKm) });
      for (const townIndex of table.findTownIndices(tier, box)) {
        const distanceKm = getDistanceKm(center, table.getCoordinates(townIndex));
        const score = getScore(distanceKm, getWeight(table.populations[townIndex]));
        if (
          score < bestScore &&
          distanceKm <= maxDistanceKm &&
          (!countryCode || table.getDivision(townIndex).countryCode === countryCode)
        ) {
          bestIndex = townIndex;
          bestScore = score;
        }
      }
    }
    return bestIndex === null ? null : table.getTown(bestIndex, this.language);
  }

  private findLargestTowns(
    box: BoundingBox,
    maxCount: number,
    isIncluded: (townIndex: number) => boolean,
  ): Town[] {
    let townIndices: number[] = [];
    for (const tier of this.table.tiers) {
      if (townIndices.length < maxCount) {
        townIndices = townIndices.concat(this.table.findTownIndices(tier, box).filter(isIncluded));
      }
    }
    return Array.from(new Uint32Array(townIndices).sort().subarray(0, maxCount), townIndex =>
      this.table.getTown(townIndex, this.language),
    );
  }
}
