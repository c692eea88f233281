import type { Position } from '@/domain/mapFeatures';
import { densifyLine, type Fault } from '@/domain/tectonics/boundaryLines';

import { roundTo } from '../roundTo';

const SLIP_KINDS = {
  leftLateral: { type: 'transform', slipAngleDegrees: 0 },
  rightLateral: { type: 'transform', slipAngleDegrees: 180 },
  normal: { type: 'divergent', slipAngleDegrees: 90 },
  thrust: { type: 'convergent', slipAngleDegrees: -90 },
} as const;

const SEGMENT_KM = 100;
const COORDINATE_DECIMALS = 3;

interface FaultTrace {
  /** A key of `tectonics.boundaries` in the strings. */
  id: string;
  /** Model-labelled. */
  slip: keyof typeof SLIP_KINDS;
  positions: readonly Position[];
}

/**
 * Approximate, model-drawn traces of major faults that the plate boundaries do not follow.
 * `npm run check:faults` measures them against a reference.
 */
// prettier-ignore
export const FAULT_TRACES: readonly FaultTrace[] = [
  { id: 'haywardFault', slip: 'rightLateral', positions: [[-122.8, 38.6], [-122.45, 38.15], [-122.25, 37.87], [-122.08, 37.67], [-121.8, 37.38]] },
  { id: 'garlockFault', slip: 'leftLateral', positions: [[-118.9, 34.82], [-118.0, 35.3], [-117.2, 35.55], [-116.4, 35.6]] },
  { id: 'sanJacintoFault', slip: 'rightLateral', positions: [[-117.5, 34.27], [-116.95, 33.8], [-116.3, 33.3], [-115.7, 32.9]] },
  { id: 'wasatchFault', slip: 'normal', positions: [[-112.2, 42.2], [-111.95, 41.25], [-111.8, 40.65], [-111.62, 40.2], [-111.85, 39.4]] },
  { id: 'denaliFault', slip: 'rightLateral', positions: [[-154.0, 62.4], [-151.0, 63.2], [-148.8, 63.47], [-147.0, 63.52], [-145.7, 63.38], [-143.5, 62.8], [-141.0, 62.0], [-138.5, 61.0], [-137.0, 60.1]] },
  { id: 'fairweatherFault', slip: 'rightLateral', positions: [[-139.6, 60.1], [-138.5, 59.3], [-137.5, 58.65], [-136.8, 58.2]] },
  { id: 'enriquilloFault', slip: 'leftLateral', positions: [[-74.4, 18.3], [-73.4, 18.4], [-72.5, 18.47], [-71.7, 18.45]] },
  { id: 'liquineOfquiFault', slip: 'rightLateral', positions: [[-71.3, -38.2], [-71.85, -39.75], [-72.3, -41.4], [-72.5, -43.0], [-72.7, -44.5], [-73.3, -45.8], [-73.9, -46.7]] },
  { id: 'northTabrizFault', slip: 'rightLateral', positions: [[45.6, 38.45], [46.3, 38.12], [47.1, 37.7]] },
  { id: 'mainKopetDagFault', slip: 'rightLateral', positions: [[55.5, 39.25], [57.0, 38.55], [58.3, 37.9]] },
  { id: 'dorunehFault', slip: 'leftLateral', positions: [[57.0, 35.15], [58.4, 35.3], [59.3, 35.22], [60.2, 34.85]] },
  { id: 'chamanFault', slip: 'leftLateral', positions: [[66.0, 28.8], [66.3, 30.0], [66.5, 30.9], [67.2, 32.1], [68.1, 33.3], [68.9, 34.5]] },
  { id: 'talasFerganaFault', slip: 'rightLateral', positions: [[71.0, 42.5], [72.8, 41.7], [74.2, 40.8], [75.0, 40.1]] },
  { id: 'karakoramFault', slip: 'rightLateral', positions: [[75.6, 36.8], [77.1, 35.3], [78.2, 34.0], [79.6, 32.5], [80.8, 31.3]] },
  { id: 'mainFrontalThrust', slip: 'thrust', positions: [[76.8, 30.75], [78.1, 29.95], [79.5, 29.2], [81.3, 28.55], [83.4, 27.7], [85.0, 27.2], [87.0, 26.7], [88.4, 26.8], [90.4, 26.8], [92.5, 26.9]] },
  { id: 'altynTaghFault', slip: 'leftLateral', positions: [[82.0, 36.1], [85.0, 37.2], [88.0, 38.1], [91.0, 38.75], [94.2, 39.4], [96.6, 39.9]] },
  { id: 'kunlunFault', slip: 'leftLateral', positions: [[90.5, 36.0], [92.5, 35.85], [94.1, 35.7], [96.5, 35.6], [98.5, 35.3], [100.3, 34.5], [102.1, 34.05]] },
  { id: 'haiyuanFault', slip: 'leftLateral', positions: [[101.3, 37.75], [103.0, 37.15], [104.3, 37.0], [105.5, 36.5], [106.2, 35.9]] },
  { id: 'xianshuiheFault', slip: 'leftLateral', positions: [[100.2, 31.7], [101.1, 31.0], [101.95, 30.05], [102.35, 29.1]] },
  { id: 'longmenshanFault', slip: 'thrust', positions: [[102.7, 30.3], [103.5, 31.05], [104.45, 31.85], [105.3, 32.55]] },
  { id: 'redRiverFault', slip: 'rightLateral', positions: [[100.3, 25.5], [101.2, 24.4], [102.0, 23.6], [103.0, 23.15], [104.0, 22.5], [105.0, 21.6]] },
  { id: 'sagaingFault', slip: 'rightLateral', positions: [[96.5, 25.4], [96.05, 23.9], [95.98, 22.0], [96.15, 20.0], [96.42, 18.4], [96.58, 16.9]] },
  { id: 'greatSumatranFault', slip: 'rightLateral', positions: [[95.3, 5.5], [96.4, 4.5], [97.7, 3.5], [99.0, 2.0], [99.8, 0.5], [100.4, -0.4], [101.5, -2.1], [102.6, -3.6], [104.0, -4.9], [104.6, -5.5]] },
  { id: 'philippineFault', slip: 'leftLateral', positions: [[120.98, 16.1], [121.35, 15.45], [121.7, 14.75], [122.4, 13.9], [123.75, 12.3]] },
  { id: 'philippineFault', slip: 'leftLateral', positions: [[124.65, 11.15], [125.05, 10.4], [125.45, 9.65], [125.9, 8.3], [126.15, 7.0]] },
  { id: 'medianTectonicLine', slip: 'rightLateral', positions: [[132.1, 33.45], [133.2, 33.9], [134.5, 34.17], [135.7, 34.38]] },
];

export function buildFaults(): Fault[] {
  return FAULT_TRACES.map(({ id, slip, positions }) => {
    const { type, slipAngleDegrees } = SLIP_KINDS[slip];
    const coordinates = densifyLine(positions, SEGMENT_KM).map(
      ({ longitude, latitude }): Position => [
        roundTo(longitude, COORDINATE_DECIMALS),
        roundTo(latitude, COORDINATE_DECIMALS),
      ],
    );
    return {
      id,
      type,
      coordinates,
      slipAnglesDegrees: coordinates.slice(1).map(() => slipAngleDegrees),
    };
  });
}
