import { splitAtAntimeridian } from '@/domain/antimeridian';
import { isInsideBox } from '@/domain/boundingBox';
import type { PlateBoundary, Position } from '@/domain/mapFeatures';

import { isSamePosition } from '../isSamePosition';
import { NAMED_BOUNDARIES } from './namedBoundaries';
import type { BoundaryStep } from './readBoundarySteps';
import { getPlateName, type Plate } from './readPlates';

type BoundaryProperties = Omit<PlateBoundary, 'id' | 'coordinates'>;

interface BoundaryRun {
  pairCode: string;
  properties: BoundaryProperties;
  positions: Position[];
}

function findProperName({
  leftCode,
  rightCode,
  start: [longitude, latitude],
}: BoundaryStep): Pick<PlateBoundary, 'name' | 'subductingSide'> | null {
  const subductingSideByPair = new Map<string, PlateBoundary['subductingSide']>([
    [`${leftCode}>${rightCode}`, 'left'],
    [`${rightCode}>${leftCode}`, 'right'],
    [`${leftCode}-${rightCode}`, null],
    [`${rightCode}-${leftCode}`, null],
  ]);
  for (const { name, platePairs, box } of NAMED_BOUNDARIES) {
    const pair = platePairs.find(candidate => subductingSideByPair.has(candidate));
    if (pair && (!box || isInsideBox({ latitude, longitude }, box))) {
      return { name, subductingSide: subductingSideByPair.get(pair) ?? null };
    }
  }
  return null;
}

function getStepProperties(step: BoundaryStep, plates: readonly Plate[]): BoundaryProperties {
  const leftPlateName = getPlateName(plates, step.leftCode);
  const rightPlateName = getPlateName(plates, step.rightCode);
  return {
    name: `${[leftPlateName, rightPlateName].sort().join('–')} boundary`,
    type: step.type,
    leftPlateName,
    rightPlateName,
    subductingSide: null,
    ...findProperName(step),
  };
}

function isContinuation(run: BoundaryRun, next: BoundaryRun): boolean {
  return (
    run.pairCode === next.pairCode &&
    run.properties.name === next.properties.name &&
    run.properties.type === next.properties.type &&
    isSamePosition(next.positions[0], run.positions.at(-1))
  );
}

/** Joins consecutive steps of one name and type into polylines, split at the 180° meridian. */
export function buildPlateBoundaries(
  steps: readonly BoundaryStep[],
  plates: readonly Plate[],
): PlateBoundary[] {
  const runs: BoundaryRun[] = [];
  for (const step of steps) {
    const stepRun = {
      pairCode: `${step.leftCode}-${step.rightCode}`,
      properties: getStepProperties(step, plates),
      positions: [step.start, step.end],
    };
    const previousRun = runs.at(-1);
    if (previousRun && isContinuation(previousRun, stepRun)) {
      previousRun.positions.push(step.end);
    } else {
      runs.push(stepRun);
    }
  }
  return runs
    .flatMap(run => splitAtAntimeridian(run.positions).map(positions => ({ ...run, positions })))
    .map(({ pairCode, properties, positions }, index) => ({
      id: `${pairCode}-${index}`,
      ...properties,
      coordinates: positions,
    }));
}
