import { BOUNDARY_COLORS, FAULT_COLOR } from '@/theme/dataColors';

import type { LineKind } from './lineVertices';

export interface LineStyle {
  color: string;
  /** With the whole Earth in view. */
  farOpacity: number;
  closeOpacity: number;
  widthPoints: number;
  /** The opacity of a dark edge, which keeps the line visible on pale land. */
  casingOpacity: number;
  /** The distance between dashes, dots or teeth. */
  periodPoints: number;
  /** The fraction of a period between the round caps of a dash: 0 is dotted and 1 is solid. */
  dashRatio: number;
  /** Teeth stand on the left side of the line. */
  toothHeightPoints: number;
}

const BOUNDARY_STYLE: LineStyle = {
  color: BOUNDARY_COLORS.convergent,
  farOpacity: 0.55,
  closeOpacity: 0.72,
  widthPoints: 1.1,
  casingOpacity: 0.42,
  periodPoints: 22,
  dashRatio: 1,
  toothHeightPoints: 0,
};

export const LINE_STYLES: Record<LineKind, LineStyle> = {
  convergent: BOUNDARY_STYLE,
  subduction: { ...BOUNDARY_STYLE, toothHeightPoints: 4 },
  divergent: {
    ...BOUNDARY_STYLE,
    color: BOUNDARY_COLORS.divergent,
    periodPoints: 7,
    dashRatio: 0.45,
  },
  transform: {
    ...BOUNDARY_STYLE,
    color: BOUNDARY_COLORS.transform,
    closeOpacity: 1,
    widthPoints: 1.5,
    casingOpacity: 0.38,
    periodPoints: 3.6,
    dashRatio: 0,
  },
  fault: {
    ...BOUNDARY_STYLE,
    color: FAULT_COLOR,
    farOpacity: 0,
    closeOpacity: 0.95,
    widthPoints: 0.9,
    casingOpacity: 0.45,
  },
  border: {
    ...BOUNDARY_STYLE,
    color: 'white',
    farOpacity: 0.2,
    closeOpacity: 0.38,
    widthPoints: 0.6,
    casingOpacity: 0,
  },
  outline: {
    ...BOUNDARY_STYLE,
    color: 'white',
    farOpacity: 0.9,
    closeOpacity: 0.9,
    widthPoints: 1.6,
  },
};
