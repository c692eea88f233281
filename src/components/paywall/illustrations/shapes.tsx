// Parts that the Paywall's illustrations share. The drawings show no real data and hold no text.
import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { getMagnitudeColor } from '@/theme/dataColors';
import { GLOBE_THEME } from '@/theme/themes';

/** Every coordinate is in these units. The top right corner stays empty for the close button. */
export const VIEW_BOX = '0 0 300 140';

export const { colors: COLORS } = GLOBE_THEME;

export type MarkerPoint = readonly [x: number, y: number, magnitude: number];

const MIN_RINGED_MAGNITUDE = 6;
const GOLDEN_RATIO = 1.618034;

/** A value in [0, 1) that looks random and is the same on each render. */
export function getJitter(index: number): number {
  return (index * index * GOLDEN_RATIO) % 1;
}

export function createItems<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

export function Markers({ points }: { points: readonly MarkerPoint[] }): ReactElement[] {
  return points.map(([x, y, magnitude], index) => {
    const color = getMagnitudeColor(magnitude);
    const radius = 1.1 * (magnitude - 1.5);
    return (
      <G key={index} fill={color}>
        {magnitude >= MIN_RINGED_MAGNITUDE && (
          <Circle
            cx={x}
            cy={y}
            r={2 * radius}
            fillOpacity={0.2}
            stroke={color}
            strokeOpacity={0.6}
          />
        )}
        <Circle cx={x} cy={y} r={radius} />
      </G>
    );
  });
}

/** A slider along the bottom edge, highlighted from `fromX` to `toX`. */
export function SliderTrack({
  fromX = 40,
  toX = 260,
  thumbX,
}: {
  fromX?: number;
  toX?: number;
  thumbX: number;
}): ReactElement {
  return (
    <G fill={COLORS.accent}>
      <Rect x={40} y={127} width={220} height={4} rx={2} fill={COLORS.strongFill} />
      <Rect x={fromX} y={127} width={toX - fromX} height={4} rx={2} />
      <Circle cx={thumbX} cy={129} r={8} />
    </G>
  );
}
