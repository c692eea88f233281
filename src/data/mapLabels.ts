import { labelAnchors } from './generated/mapLabels.json';

/** `majorPlate` names the largest plates while the whole Earth is in view. */
export type LabelKind = 'city' | 'boundary' | 'fault' | 'plate' | 'majorPlate';

/** Where the labels of one kind may go: parallel columns, in order of `minScales`. */
export interface AnchorTable {
  /** A plate or a line has many anchors, and at most one of them shows at a time. */
  texts: string[];
  /** The least screen points per Earth radius at which each anchor is used. */
  minScales: number[];
  /** World-space x, y and z of each anchor, on the terrain. */
  positions: number[];
  /** World-space x, y and z of each baseline; empty for a kind with horizontal labels. */
  directions: number[];
}

export function loadLabelAnchors(): Record<LabelKind, AnchorTable> {
  return labelAnchors;
}
