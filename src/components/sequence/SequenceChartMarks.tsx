import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import type { SequenceChartLayout } from '@/domain/sequences/sequenceChart';
import { getMagnitudeColor, MAGNITUDE_COLORS, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';

import { createDotsPath } from './MagnitudePlot';

/** Parallel to `MAGNITUDE_COLORS`. */
const DOT_RADII = [2.5, 3, 3.5, 4, 4.5];
const PEAK_RADIUS = 5.5;

export function SequenceChartMarks({ layout }: { layout: SequenceChartLayout }): ReactElement {
  const { colors } = useTheme();
  const { height, dotsByClass, peaks, selectedPoint } = layout;
  return (
    <>
      {peaks.map(({ event, x, y }) => (
        <Line
          key={event.id}
          x1={x}
          x2={x}
          y1={y}
          y2={height}
          stroke={getMagnitudeColor(event.magnitude)}
          strokeOpacity={0.7}
        />
      ))}
      <G stroke={ON_MAGNITUDE_COLOR} strokeOpacity={0.35} strokeWidth={0.5}>
        {MAGNITUDE_COLORS.map((color, classIndex) => (
          <Path
            key={color}
            d={createDotsPath(dotsByClass[classIndex], DOT_RADII[classIndex])}
            fill={color}
          />
        ))}
        {peaks.map(({ event, x, y }) => (
          <Circle
            key={event.id}
            cx={x}
            cy={y}
            r={PEAK_RADIUS}
            fill={getMagnitudeColor(event.magnitude)}
          />
        ))}
      </G>
      <Circle
        cx={selectedPoint.x}
        cy={selectedPoint.y}
        r={PEAK_RADIUS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
    </>
  );
}
