import { MathUtils } from 'three/webgpu';

import { clamp, lerp } from '@/domain/math';

import type { VectorLayer } from './vectorTileFormat';

type Range = readonly [number, number];

export interface StrokeStyle {
  color: string;
  opacity?: number;
  /** At the two ends of `STROKE_VIEW_WIDTHS_KM`. */
  widthsPoints: Range;
  /** The stroke appears as the view narrows through these widths. */
  fadeInKm?: Range;
  /** The stroke disappears as the view narrows through these widths. */
  fadeOutKm?: Range;
  isDashed?: boolean;
}

/** The map is dark in both themes. */
export const GROUND_COLORS = {
  land: '#313A47',
  urban: '#DCE8F9',
  lake: '#0F2848',
  shallowSea: '#0C2240',
  middleSea: '#091C37',
  deepSea: '#07152B',
  flatSea: '#0A1E3A',
};
export const URBAN_OPACITY = 0.075;

const STROKE_VIEW_WIDTHS_KM: Range = [600, 60];

// Shores are opaque because they cover the aliased edges of the fills.
export const STROKE_STYLES: Partial<Record<VectorLayer, StrokeStyle>> = {
  land: { color: '#567090', widthsPoints: [0.5, 0.7] },
  lake: { color: '#35587F', widthsPoints: [0.5, 0.7] },
  river: { color: '#35587F', widthsPoints: [0.7, 1.3] },
  highway: { color: '#647082', widthsPoints: [0.6, 1.4], fadeInKm: [500, 900] },
  road: { color: '#505B6A', widthsPoints: [0.5, 0.9], fadeInKm: [300, 500] },
  country: { color: '#FFFFFF', opacity: 0.4, widthsPoints: [0.9, 0.9] },
  province: {
    color: '#FFFFFF',
    opacity: 0.16,
    widthsPoints: [0.6, 0.6],
    fadeInKm: [350, 500],
    fadeOutKm: [100, 150],
    isDashed: true,
  },
};

export function getStrokeOpacity(layer: VectorLayer, viewWidthKm: number): number {
  const style = STROKE_STYLES[layer];
  if (!style) {
    return 0;
  }
  const { opacity = 1, fadeInKm, fadeOutKm } = style;
  const fadeInRatio = fadeInKm ? 1 - MathUtils.smoothstep(viewWidthKm, ...fadeInKm) : 1;
  const fadeOutRatio = fadeOutKm ? MathUtils.smoothstep(viewWidthKm, ...fadeOutKm) : 1;
  return opacity * fadeInRatio * fadeOutRatio;
}

export function getStrokeWidthPoints({ widthsPoints }: StrokeStyle, viewWidthKm: number): number {
  const [farKm, closeKm] = STROKE_VIEW_WIDTHS_KM;
  const zoomRatio = Math.log(viewWidthKm / farKm) / Math.log(closeKm / farKm);
  return lerp(...widthsPoints, clamp(zoomRatio, 0, 1));
}
