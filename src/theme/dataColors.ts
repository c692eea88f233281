import { getMagnitudeClassIndex } from '@/domain/magnitude';
import type { MarkerColorMode } from '@/domain/markerColoring';
import type { BoundaryType } from '@/domain/tectonics/boundaryLines';

/** Parallel to `MAGNITUDE_CLASS_MINIMUMS`. */
export const MAGNITUDE_COLORS = ['#4ADE80', '#FACC15', '#FB923C', '#F43F5E', '#C084FC'] as const;

/** Shallow, intermediate and deep. */
export const DEPTH_COLORS = ['#FFDDA1', '#FF7AAE', '#8B6CFF'] as const;

const NEUTRAL_MARKER_COLOR = '#77777F';

/** Indexed by `getColorClassIndex`. */
export const MARKER_PALETTES: Record<MarkerColorMode, readonly string[]> = {
  magnitude: MAGNITUDE_COLORS,
  depth: [...DEPTH_COLORS, NEUTRAL_MARKER_COLOR],
  age: ['#FFFFFF', '#3FD6CE', '#2A8FD8', NEUTRAL_MARKER_COLOR],
};

/** Figures on a magnitude fill. */
export const ON_MAGNITUDE_COLOR = '#0A0A0C';

export const BOUNDARY_COLORS: Record<BoundaryType, string> = {
  convergent: '#E6F0FF',
  divergent: '#67D4F5',
  transform: '#A9BBD6',
};

export const BOUNDARY_COLORS_ON_LIGHT: Record<BoundaryType, string> = {
  convergent: '#1F2937',
  divergent: '#0E86AD',
  transform: '#5B6B85',
};

/** The two plates of a boundary's diagram, and the names and arrows on them. */
export const PLATE_DIAGRAM_COLORS = [
  { fill: '#626774', content: '#FFFFFF' },
  { fill: '#CFD4DE', content: '#111113' },
];

export const USER_POSITION_COLOR = '#0A84FF';
export const OCEAN_COLOR = '#0D3059';

export const MAP_LABEL_COLORS = {
  largeTown: '#FFFFFF',
  mediumTown: '#E3E7ED',
  smallTown: '#BCC4D0',
  country: '#C6CFDC',
  sea: '#7FA6D4',
  plate: '#DCE8F9',
  boundary: '#C9DCF5',
};

/** Behind labels, lines and markers. */
export const MAP_SHADOW_COLOR = '#040A16';

export function getMagnitudeColor(magnitude: number): string {
  return MAGNITUDE_COLORS[getMagnitudeClassIndex(magnitude)];
}

export const RADIUS_TAG_COLOR = '#1C1C1F';
