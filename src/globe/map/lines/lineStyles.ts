import { BOUNDARY_COLORS } from '@/theme/dataColors';

import { CLOSE_RANGE_WIDTHS_KM, TERRAIN_FADE_WIDTHS_KM } from '../../globeLayer';
import type { LineKind } from './lineVertices';

export interface LineStyle {
  color: string;
  /** With the whole Earth in view. */
  farOpacity: number;
  closeOpacity: number;
  /** Of one stroke. */
  widthPoints: number;
  /** From the middle of the line to each stroke of a double line; 0 for a single stroke. */
  strokeOffsetPoints: number;
  /** The opacity of a dark edge, which keeps the line visible on pale land. */
  casingOpacity: number;
  /** The distance between dots or teeth. */
  periodPoints: number;
  /** The fraction of a period between the round caps of a dash: 0 is dotted and 1 is solid. */
  dashRatio: number;
  /** Teeth stand on the left side of the line. */
  toothHeightPoints: number;
  /** The line is absent below the first of these view widths, and whole above the second. */
  fadeWidthsKm: readonly [number, number];
}

const BOUNDARY_STYLE: LineStyle = {
  color: BOUNDARY_COLORS.convergent,
  farOpacity: 0.8,
  closeOpacity: 0.85,
  widthPoints: 1.6,
  strokeOffsetPoints: 0,
  casingOpacity: 0.42,
  periodPoints: 16,
  dashRatio: 1,
  toothHeightPoints: 0,
  fadeWidthsKm: CLOSE_RANGE_WIDTHS_KM,
};

export const LINE_STYLES: Record<LineKind, LineStyle> = {
  convergent: BOUNDARY_STYLE,
  subduction: { ...BOUNDARY_STYLE, toothHeightPoints: 4.6 },
  divergent: {
    ...BOUNDARY_STYLE,
    color: BOUNDARY_COLORS.divergent,
    farOpacity: 1,
    closeOpacity: 1,
    widthPoints: 0.9,
    strokeOffsetPoints: 1.25,
  },
  transform: {
    ...BOUNDARY_STYLE,
    color: BOUNDARY_COLORS.transform,
    farOpacity: 1,
    closeOpacity: 1,
    widthPoints: 2,
    casingOpacity: 0.5,
    periodPoints: 4.6,
    dashRatio: 0,
  },
  border: {
    ...BOUNDARY_STYLE,
    color: 'white',
    farOpacity: 0.16,
    closeOpacity: 0.38,
    widthPoints: 0.6,
    casingOpacity: 0,
    // The vector map has its own borders.
    fadeWidthsKm: TERRAIN_FADE_WIDTHS_KM,
  },
  outline: { ...BOUNDARY_STYLE, color: 'white', widthPoints: 1.3, fadeWidthsKm: [0, 1] },
};
