import { memo, type ReactElement } from 'react';
import Svg, { G, Polygon } from 'react-native-svg';

import type { FaultingStyle } from '@/domain/impact/mechanism';
import { BLOCK_COLORS } from '@/theme/impactColors';

import { DIAGRAM_HEIGHT } from './Beachball';

/** Across the fault to the right, along it away from the viewer, and down. */
type Point = [x: number, y: number, z: number];

interface FaultMotion {
  /** The fault plane's change in x per unit of depth. */
  slant: number;
  /** The displacement of the right block; the left block has the opposite. */
  slip: Point;
}

const DIAGRAM_WIDTH = 148;
const BLOCK = { width: 44, length: 52, height: 24 };

const FAULT_MOTIONS: Record<FaultingStyle, FaultMotion> = {
  strikeSlip: { slant: 0, slip: [0, 8, 0] },
  reverse: { slant: -0.6, slip: [-2.7, 0, 4.5] },
  normal: { slant: 0.6, slip: [2.7, 0, 4.5] },
};

/** Along the arrow, and across it. */
// prettier-ignore
const ARROW_OUTLINE = [[-13, -3], [2, -3], [2, -9], [14, 0], [2, 9], [2, 3], [-13, 3]];

/** An oblique view from the front right, as an SVG coordinate list. */
function projectPoints(points: readonly Point[]): string {
  return points.map(([x, y, z]) => `${0.95 * x + 0.62 * y},${0.22 * x - 0.42 * y + z}`).join(' ');
}

/** `side` is -1 for the left block and 1 for the right one. */
function FaultBlock({ slant, slip, side }: FaultMotion & { side: number }): ReactElement {
  const { width, length, height } = BLOCK;
  const [slipX, slipY, slipZ] = slip.map(component => side * component);
  const getLeft = (y: number, z: number): Point => [side < 0 ? -width : slant * z, y, z];
  const getRight = (y: number, z: number): Point => [side < 0 ? slant * z : width, y, z];
  const getFrontFace = (top: number, bottom: number): Point[] => [
    getLeft(0, top),
    getRight(0, top),
    getRight(0, bottom),
    getLeft(0, bottom),
  ];
  const getSideFace = (top: number, bottom: number): Point[] => [
    getRight(0, top),
    getRight(length, top),
    getRight(length, bottom),
    getRight(0, bottom),
  ];

  const faces: Record<keyof typeof BLOCK_COLORS, Point[]> = {
    side: getSideFace(0, height),
    sideStratum: getSideFace(height / 3, (2 * height) / 3),
    front: getFrontFace(0, height),
    frontStratum: getFrontFace(height / 3, (2 * height) / 3),
    top: [getLeft(0, 0), getRight(0, 0), getRight(length, 0), getLeft(length, 0)],
    arrow: ARROW_OUTLINE.map(([along, across]) => [
      (side * width) / 2 + along * Math.sign(slipX) + across * Math.sign(slipY),
      length / 2 + along * Math.sign(slipY) + across * Math.sign(slipX),
      0,
    ]),
  };
  return (
    <G transform={`translate(${projectPoints([[slipX, slipY, slipZ]])})`}>
      {(Object.keys(faces) as (keyof typeof faces)[]).map(name => (
        <Polygon key={name} points={projectPoints(faces[name])} fill={BLOCK_COLORS[name]} />
      ))}
    </G>
  );
}

export const BlockDiagram = memo(
  ({ faultingStyle }: { faultingStyle: FaultingStyle }): ReactElement => (
    <Svg width={DIAGRAM_WIDTH} height={DIAGRAM_HEIGHT} viewBox="-49 -39 130 81">
      <FaultBlock {...FAULT_MOTIONS[faultingStyle]} side={-1} />
      <FaultBlock {...FAULT_MOTIONS[faultingStyle]} side={1} />
    </Svg>
  ),
);
