import type { LabelKind } from '@/data/mapLabels';
import { MAP_LABEL_COLORS } from '@/theme/dataColors';

import type { GlobeContent } from '../../globeView.types';
import type { TextStyle } from '../../text/createTextBatch';

export interface LabelStyle {
  kind: LabelKind;
  textStyle: TextStyle;
  isEnabled: (content: GlobeContent) => boolean;
  /** The camera's points per unit between which the kind shows. */
  minScale: number;
  maxScale: number;
  /** Keeps labels off the limb, where the ground is too foreshortened to name. */
  minFacingCosine: number;
  maxCount: number;
}

const PLATE_TEXT: TextStyle = { sizePoints: 9, trackingEm: 0.18, color: MAP_LABEL_COLORS.plate };
/** To the right of the line, opposite a trench's teeth and most of its earthquakes. */
const LINE_TEXT: TextStyle = {
  sizePoints: 9.5,
  trackingEm: 0.04,
  color: MAP_LABEL_COLORS.boundary,
  offsetPoints: [0, -11],
};
const DEFAULTS = {
  isEnabled: (content: GlobeContent) => content.platesVisible,
  maxScale: Infinity,
  minFacingCosine: 0.28,
  maxCount: 8,
};
const PLATE_DEFAULTS = {
  ...DEFAULTS,
  textStyle: PLATE_TEXT,
  isEnabled: (content: GlobeContent) => content.platesVisible || content.plateMotionVisible,
};
const REGIONAL_SCALE = 430;

export const CITY_DOT = { text: '•', sizePoints: 13, color: MAP_LABEL_COLORS.city };

const CITY_STYLE: LabelStyle = {
  ...DEFAULTS,
  kind: 'city',
  textStyle: { sizePoints: 10.5, color: MAP_LABEL_COLORS.city, offsetPoints: [0, 10] },
  isEnabled: () => true,
  minScale: REGIONAL_SCALE,
};

/** In order of priority: the main cities in view, then the geology, then the other cities. */
export const LABEL_STYLES: readonly LabelStyle[] = [
  { ...CITY_STYLE, maxCount: 4 },
  { ...DEFAULTS, kind: 'boundary', textStyle: LINE_TEXT, minScale: 600 },
  { ...DEFAULTS, kind: 'fault', textStyle: LINE_TEXT, minScale: 1000 },
  { ...PLATE_DEFAULTS, kind: 'plate', minScale: REGIONAL_SCALE },
  {
    ...PLATE_DEFAULTS,
    kind: 'majorPlate',
    minScale: 130,
    maxScale: REGIONAL_SCALE,
    minFacingCosine: 0.62,
  },
  { ...CITY_STYLE, maxCount: 18 },
];
