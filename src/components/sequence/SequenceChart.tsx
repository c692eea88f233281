import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path } from 'react-native-svg';

import { TimelineTickLabels } from '@/components/playback/TimelineTickLabels';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Sequence } from '@/domain/sequences/sequence';
import type { SequenceChartLayout } from '@/domain/sequences/sequenceChart';
import { layOutSequenceChart } from '@/domain/sequences/sequenceChart';
import { getWallClockUtc } from '@/domain/timeZone';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { getMagnitudeColor, MAGNITUDE_COLORS, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { createDotsPath, MagnitudePlot } from './MagnitudePlot';

const PLOT_HEIGHT = 136;
/** Parallel to `MAGNITUDE_COLORS`. */
const DOT_RADII = [2.5, 3, 3.5, 4, 4.5];
const PEAK_RADIUS = 5.5;

function SequenceChartMarks({ layout }: { layout: SequenceChartLayout }): ReactElement {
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

interface SequenceChartProps {
  sequence: Sequence;
  selectedEvent: QuakeEvent;
}

function SequencePlot({
  sequence,
  selectedEvent,
  width,
}: SequenceChartProps & { width: number }): ReactElement {
  const timeZone = useAppStore('time', state => state.timeZone);
  const layout = layOutSequenceChart(sequence, selectedEvent, { width, height: PLOT_HEIGHT });
  const wallClockRange = {
    fromUtc: getWallClockUtc(layout.timeRange.fromUtc, timeZone),
    toUtc: getWallClockUtc(layout.timeRange.toUtc, timeZone),
  };
  return (
    <>
      <MagnitudePlot layout={layout}>
        <SequenceChartMarks layout={layout} />
      </MagnitudePlot>
      <TimelineTickLabels range={wallClockRange} width={width} />
    </>
  );
}

/** Magnitude against time. */
export const SequenceChart = memo(
  ({ sequence, selectedEvent }: SequenceChartProps): ReactElement => {
    const { t } = useTranslation();
    const { formatMagnitude } = useFormatters();
    const [width, setWidth] = useState(0);
    return (
      <View
        accessible
        role="img"
        aria-label={t('sequence.chartLabel', {
          count: sequence.events.length,
          magnitude: formatMagnitude(sequence.mainshock.magnitude),
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <SequencePlot sequence={sequence} selectedEvent={selectedEvent} width={width} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // The labels of the peaks and of the magnitude axis overflow into the margins.
  chart: { minHeight: PLOT_HEIGHT, marginTop: spacing.xxl + spacing.xs, marginRight: spacing.xl },
});
