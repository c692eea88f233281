import { toRadians } from '../math';

/** North, east and down. */
export type Vector = readonly number[];
type Matrix = readonly Vector[];

/** A double couple, as the unit vectors of its tension (T) and pressure (P) axes. */
export interface Mechanism {
  tensionAxis: Vector;
  pressureAxis: Vector;
}

/** Degrees, in the convention of Aki and Richards. */
export interface NodalPlane {
  strike: number;
  dip: number;
  rake: number;
}

/** r is up, t is south and p is east. */
export type MomentTensor = Record<'rr' | 'tt' | 'pp' | 'rt' | 'rp' | 'tp', number>;

export type FaultingStyle = 'normal' | 'reverse' | 'strikeSlip';

const SQUARING_COUNT = 16;

/** `firstWeight × first + secondWeight × second`. */
export function combineVectors(
  first: Vector,
  firstWeight: number,
  second: Vector,
  secondWeight: number,
): Vector {
  return first.map((value, index) => firstWeight * value + secondWeight * second[index]);
}

/** Converts the two nodal planes' normals to the T and P axes, and back. */
export function getBisectors(first: Vector, second: Vector): [Vector, Vector] {
  return [
    combineVectors(first, Math.SQRT1_2, second, Math.SQRT1_2),
    combineVectors(first, Math.SQRT1_2, second, -Math.SQRT1_2),
  ];
}

export function createPlaneMechanism(plane: NodalPlane): Mechanism {
  const [strike, dip, rake] = [plane.strike, plane.dip, plane.rake].map(toRadians);
  const down = [0, 0, 1];
  const alongStrike = [Math.cos(strike), Math.sin(strike), 0];
  const dipDirection = [-Math.sin(strike), Math.cos(strike), 0];
  const normal = combineVectors(dipDirection, Math.sin(dip), down, -Math.cos(dip));
  const downDip = combineVectors(dipDirection, Math.cos(dip), down, Math.sin(dip));
  const slip = combineVectors(alongStrike, Math.cos(rake), downDip, -Math.sin(rake));
  const [tensionAxis, pressureAxis] = getBisectors(normal, slip);
  return { tensionAxis, pressureAxis };
}

function normalizeMatrix(matrix: Matrix): Matrix {
  const norm = Math.hypot(...matrix.flat());
  return matrix.map(row => row.map(value => value / norm));
}

function squareSymmetricMatrix(matrix: Matrix): Matrix {
  return matrix.map(row =>
    matrix.map(column => row.reduce((sum, value, index) => sum + value * column[index], 0)),
  );
}

/** The eigenvector of the largest eigenvalue of `sign × matrix`, by the power method. */
function findPrincipalAxis(matrix: Matrix, sign: 1 | -1): Vector {
  // Adding the identity makes every eigenvalue non-negative and keeps the eigenvectors.
  let power: Matrix = normalizeMatrix(matrix).map((row, rowIndex) =>
    row.map((value, columnIndex) => sign * value + (rowIndex === columnIndex ? 1 : 0)),
  );
  for (let count = 0; count < SQUARING_COUNT; count += 1) {
    power = normalizeMatrix(squareSymmetricMatrix(power));
  }
  const rowLengths = power.map(row => Math.hypot(...row));
  const maxLength = Math.max(...rowLengths);
  return power[rowLengths.indexOf(maxLength)].map(value => value / maxLength);
}

/** The double couple that best fits a non-zero tensor. */
export function createTensorMechanism({ rr, tt, pp, rt, rp, tp }: MomentTensor): Mechanism {
  const matrix = [
    [tt, -tp, rt],
    [-tp, pp, -rp],
    [rt, -rp, rr],
  ];
  return { tensionAxis: findPrincipalAxis(matrix, 1), pressureAxis: findPrincipalAxis(matrix, -1) };
}

/** By the steepest axis: P is normal, T is reverse, and the null axis is strike-slip. */
export function getFaultingStyle({ tensionAxis, pressureAxis }: Mechanism): FaultingStyle {
  // The squared vertical components of three orthonormal axes sum to 1.
  const tensionShare = tensionAxis[2] ** 2;
  const pressureShare = pressureAxis[2] ** 2;
  if (1 - tensionShare - pressureShare > Math.max(tensionShare, pressureShare)) {
    return 'strikeSlip';
  }
  return tensionShare > pressureShare ? 'reverse' : 'normal';
}
