import { tectonicAnchors } from './generated/tectonicLabels.json';

/** `majorPlate` names the largest plates while the whole Earth is in view. */
export type LabelKind = 'boundary' | 'fault' | 'plate' | 'majorPlate';

/** Where the labels of one kind may go: parallel columns, in order of `minScales`. */
export interface AnchorTable {
  /** The id of a plate or line. At most one anchor of a key shows at a time. */
  keys: string[];
  /** The least screen points per Earth radius at which each anchor is used. */
  minScales: number[];
  /** World-space x, y and z of each anchor, at sea level. */
  positions: number[];
  /** World-space x, y and z of each baseline; empty for a kind with horizontal labels. */
  directions: number[];
  /** World-space x, y and z of the plate's motion in mm a year; empty for other kinds. */
  velocities: number[];
}

export function loadLabelAnchors(kind: LabelKind): AnchorTable {
  return tectonicAnchors[kind];
}
