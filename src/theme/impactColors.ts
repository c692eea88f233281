import type { IntensityLevel } from '@/domain/event/shaking';
import type { ImpactLevel } from '@/domain/quakeEvent';

const LIGHT_NUMERAL = '#FFFFFF';
const DARK_NUMERAL = '#0A0A0C';

/** A lighter fill means stronger shaking. */
export const INTENSITY_COLORS: Record<IntensityLevel, { fill: string; numeral: string }> = {
  II: { fill: '#4A5160', numeral: LIGHT_NUMERAL },
  III: { fill: '#4A5160', numeral: LIGHT_NUMERAL },
  IV: { fill: '#4A5A80', numeral: LIGHT_NUMERAL },
  V: { fill: '#63619F', numeral: LIGHT_NUMERAL },
  VI: { fill: '#96609C', numeral: LIGHT_NUMERAL },
  VII: { fill: '#D8878F', numeral: DARK_NUMERAL },
  VIII: { fill: '#FBBBA0', numeral: DARK_NUMERAL },
  IX: { fill: '#FFE0C4', numeral: DARK_NUMERAL },
  X: { fill: '#FFF7EA', numeral: DARK_NUMERAL },
};

/** Separates a pale fill from a light surface. */
export const INTENSITY_EDGE_COLOR = 'rgba(0, 0, 0, 0.28)';

export const BEACHBALL_COLORS = { compression: '#5E5E68', dilatation: '#F6F6F8' };

/** The faces of a fault block. */
export const BLOCK_COLORS = {
  side: '#46464E',
  sideStratum: '#5A5A63',
  front: '#66666F',
  frontStratum: '#80808A',
  top: '#C9C9D1',
  arrow: '#111113',
};

export const IMPACT_LEVEL_COLORS: Record<ImpactLevel, string> = {
  green: '#22A559',
  yellow: '#EAC419',
  orange: '#F5821F',
  red: '#EF3B36',
};
