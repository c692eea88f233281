import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import type { ChartPoint, SequenceChartLayout } from '@/domain/sequences/sequenceChart';
import { getMagnitudeColor, MAGNITUDE_COLORS, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';

/** Parallel to `MAGNITUDE_COLORS`. */
const DOT_RADII = [2.5, 3, 3.5, 4, 4.5];
const PEAK_RADIUS = 5.5;
/** The SVG extends this far beyond the plot, so that a dot on an edge is not clipped. */
const OVERFLOW = 8;

/** One path for all of `dots`, since each SVG element is a native view. */
export function createDotsPath(dots: readonly ChartPoint[], radius: number): string {
  const halfCircle = `a${radius},${radius} 0 1 0 `;
  const circle = `${halfCircle}${2 * radius},0${halfCircle}${-2 * radius},0`;
  return dots.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${circle}`).join('');
}

export function SequenceChartMarks({ layout }: { layout: SequenceChartLayout }): ReactElement {
  const { colors } = useTheme();
  const { width, height, gridLines, dotsByClass, peaks, selectedPoint } = layout;
  return (
    <Svg width={width + 2 * OVERFLOW} height={height + 2 * OVERFLOW} style={styles.svg}>
      <G transform={`translate(${OVERFLOW} ${OVERFLOW})`}>
        {gridLines.map(({ y }) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.hairline} />
        ))}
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
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
});
