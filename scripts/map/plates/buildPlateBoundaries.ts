import { isInsideBox } from '@/domain/boundingBox';
import {
  BOUNDARY_TYPES,
  createPlatePairId,
  toCoordinates,
  type BoundaryType,
  type PlateBoundary,
} from '@/domain/tectonics/boundaryLines';

import { isSamePosition } from '../isSamePosition';
import { splitAtAntimeridian } from './antimeridian';
import { NAMED_BOUNDARIES } from './namedBoundaries';
import type { BoundaryStep } from './readBoundarySteps';

const DOMINANT_TYPE_WINDOW_KM = 900;

type NamedStep = BoundaryStep & Pick<PlateBoundary, 'id' | 'subductingSide'>;

/** Splits `items` wherever an item does not continue the one before it. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  isContinuation: (previous: Item, item: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && isContinuation(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}

function nameStep(step: BoundaryStep): NamedStep {
  const { leftPlateId, rightPlateId } = step;
  const subductingSideByPair = new Map<string, PlateBoundary['subductingSide']>([
    [`${leftPlateId}>${rightPlateId}`, 'left'],
    [`${rightPlateId}>${leftPlateId}`, 'right'],
    [`${leftPlateId}-${rightPlateId}`, null],
    [`${rightPlateId}-${leftPlateId}`, null],
  ]);
  for (const { id, platePairs, box, type = step.type } of NAMED_BOUNDARIES) {
    const pair = platePairs.find(candidate => subductingSideByPair.has(candidate));
    if (pair && (!box || isInsideBox(toCoordinates(step.start), box))) {
      return { ...step, id, type, subductingSide: subductingSideByPair.get(pair) ?? null };
    }
  }
  return { ...step, id: createPlatePairId(leftPlateId, rightPlateId), subductingSide: null };
}

function isSameBoundary(previous: NamedStep, step: NamedStep): boolean {
  return (
    previous.id === step.id &&
    previous.leftPlateId === step.leftPlateId &&
    previous.rightPlateId === step.rightPlateId &&
    isSamePosition(step.start, previous.end)
  );
}

/** For each of the consecutive `steps`, the type with the greatest length in the window around it. */
function getDominantTypes(steps: readonly NamedStep[]): BoundaryType[] {
  let totalKm = 0;
  const midpointsKm = steps.map(({ lengthKm }) => (totalKm += lengthKm) - lengthKm / 2);
  return midpointsKm.map(midpointKm => {
    const windowSteps = steps.filter(
      (_, index) => Math.abs(midpointsKm[index] - midpointKm) <= DOMINANT_TYPE_WINDOW_KM / 2,
    );
    const lengthsKm = BOUNDARY_TYPES.map(type =>
      windowSteps.reduce((sum, step) => sum + (step.type === type ? step.lengthKm : 0), 0),
    );
    return BOUNDARY_TYPES[lengthsKm.indexOf(Math.max(...lengthsKm))];
  });
}

function splitIntoPolylines(steps: readonly NamedStep[]): PlateBoundary[] {
  const dominantTypes = getDominantTypes(steps);
  const segments = steps.flatMap((step, index) =>
    splitAtAntimeridian([step.start, step.end]).map(([start, end]) => ({
      ...step,
      start,
      end,
      dominantType: dominantTypes[index],
    })),
  );
  const runs = groupConsecutive(
    segments,
    (previous, segment) =>
      isSameBoundary(previous, segment) &&
      previous.type === segment.type &&
      previous.dominantType === segment.dominantType,
  );
  return runs.map(run => {
    const [{ id, type, dominantType, leftPlateId, rightPlateId, subductingSide, start }] = run;
    return {
      id,
      type,
      dominantType,
      leftPlateId,
      rightPlateId,
      subductingSide,
      coordinates: [start, ...run.map(segment => segment.end)],
      slipAnglesDegrees: run.map(segment => Math.round(segment.slipAngleDegrees)),
      speedsMmPerYear: run.map(segment => Math.round(segment.speedMmPerYear)),
    };
  });
}

/** Joins consecutive steps of one boundary and type into polylines, split at the 180° meridian. */
export function buildPlateBoundaries(steps: readonly BoundaryStep[]): PlateBoundary[] {
  return groupConsecutive(steps.map(nameStep), isSameBoundary).flatMap(splitIntoPolylines);
}
