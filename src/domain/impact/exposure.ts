import { getLevelIntensity, type IntensityLevel } from '../event/shaking';

/** PAGER's estimate of the people at each intensity. */
export interface Exposure {
  /** Intensities I to X. */
  peopleCounts: number[];
  /** The highest intensity on the edge of the ShakeMap. */
  maxBorderIntensity: number;
}

export interface LevelExposure<Level = IntensityLevel> {
  level: Level;
  peopleCount: number;
  /** The level extends beyond the map, so `peopleCount` is a lower bound. */
  isUndercounted: boolean;
}

const LISTED_LEVELS = ['X', 'IX', 'VIII', 'VII', 'VI', 'V', 'IV'] as const;
const HEADLINE_LEVELS = ['VI', 'V', 'IV'] as const;

function sumExposure<Level extends IntensityLevel>(
  { peopleCounts, maxBorderIntensity }: Exposure,
  level: Level,
  maxLevel: IntensityLevel,
): LevelExposure<Level> {
  const intensity = getLevelIntensity(level);
  const counts = peopleCounts.slice(intensity - 1, getLevelIntensity(maxLevel));
  return {
    level,
    peopleCount: counts.reduce((sum, count) => sum + count, 0),
    isUndercounted: intensity <= Math.round(maxBorderIntensity),
  };
}

/** The inhabited levels from IV up, strongest first. */
export function listLevelExposures(exposure: Exposure): LevelExposure[] {
  return LISTED_LEVELS.map(level => sumExposure(exposure, level, level)).filter(
    ({ peopleCount }) => peopleCount > 0,
  );
}

/** The people at VI or more; when there are none, those at V, then at IV. */
export function findHeadlineExposure(
  exposure: Exposure,
): LevelExposure<(typeof HEADLINE_LEVELS)[number]> | undefined {
  return HEADLINE_LEVELS.map(level => sumExposure(exposure, level, 'X')).find(
    ({ peopleCount }) => peopleCount > 0,
  );
}
