import { getMagnitudeClassIndex } from '@/domain/magnitude';
import type { BoundaryType } from '@/domain/mapFeatures';

/** Parallel to `MAGNITUDE_CLASS_MINIMUMS`. */
export const MAGNITUDE_COLORS = ['#4ADE80', '#FACC15', '#FB923C', '#F43F5E', '#C084FC'] as const;

/** Figures on a magnitude fill. */
export const ON_MAGNITUDE_COLOR = '#0A0A0C';

export const BOUNDARY_COLORS: Record<BoundaryType, string> = {
  convergent: '#E6F0FF',
  divergent: '#67D4F5',
  transform: '#A9BBD6',
};

export const FAULT_COLOR = '#D9CDBF';
export const USER_POSITION_COLOR = '#0A84FF';
export const OCEAN_COLOR = '#0D3059';

export const MAP_LABEL_COLORS = {
  city: '#FFFFFF',
  plate: '#DCE8F9',
  boundary: '#C9DCF5',
  fault: '#F3EADF',
};

/** Behind labels, lines and markers. */
export const MAP_SHADOW_COLOR = '#040A16';

export function getMagnitudeColor(magnitude: number): string {
  return MAGNITUDE_COLORS[getMagnitudeClassIndex(magnitude)];
}
