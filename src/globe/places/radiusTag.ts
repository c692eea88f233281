import { getDestination } from '@/domain/geodesy';

import type { RadiusCircle } from '../globeView.types';
import type { TerrainHeights } from '../markers/markerSet';
import type { Font } from '../text/Font';
import type { TextLabel } from '../text/labelVertices';
import { toWorldPosition } from '../worldSpace';

export const TAG_HALF_HEIGHT_POINTS = 10.5;

const TEXT_SIZE_POINTS = 11;
const PADDING_POINTS = 9;

/** The capsule that gives the circle's radius, at its northernmost point. */
export function getRadiusTag(
  { center, radiusKm, label: text }: RadiusCircle,
  terrain: TerrainHeights,
  font: Font,
): { label: TextLabel; halfWidthPoints: number } {
  const anchor = getDestination(center, 0, radiusKm);
  const position = toWorldPosition(anchor, terrain.getRadius(anchor));
  return {
    label: { text, position, sizePoints: TEXT_SIZE_POINTS, color: 'white' },
    halfWidthPoints: (font.measureText(text).widthEm * TEXT_SIZE_POINTS) / 2 + PADDING_POINTS,
  };
}
