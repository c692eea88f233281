import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { TimelineTickLabels } from '@/components/playback/TimelineTickLabels';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Sequence } from '@/domain/sequence';
import { layOutSequenceChart, type ChartPoint } from '@/domain/sequenceChart';
import { getWallClockMs } from '@/domain/timeZone';
import { useAppStore } from '@/hooks/useAppContext';
import { formatMagnitude } from '@/i18n/textFormat';
import { MAGNITUDE_COLORS, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';

import { MagnitudeAxis } from './MagnitudeAxis';
import { SequenceChartPeak } from './SequenceChartPeak';

const PLOT_HEIGHT = 124;
/** Room for the peaks' labels and the magnitude axis. */
const MARGINS = { top: 32, right: 28, bottom: 8 };
const SVG_HEIGHT = MARGINS.top + PLOT_HEIGHT + MARGINS.bottom;

/** Parallel to `MAGNITUDE_COLORS`. */
const DOT_RADII = [2.5, 3, 3.5, 4, 4.5];

/** One path for all of `dots`, since each SVG element is a native view. */
function createDotsPath(dots: readonly ChartPoint[], radius: number): string {
  const halfCircle = `a${radius},${radius} 0 1 0 `;
  const circle = `${halfCircle}${2 * radius},0${halfCircle}${-2 * radius},0`;
  return dots.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${circle}`).join('');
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
  const plotSize = { width: width - MARGINS.right, height: PLOT_HEIGHT };
  const { timeRange, gridLines, dotsByClass, peaks } = layOutSequenceChart(
    sequence,
    selectedEvent,
    plotSize,
  );
  const timeZone = useAppStore('time', state => state.timeZone);
  const wallClockRange = {
    fromUtc: getWallClockMs(timeRange.fromUtc, timeZone),
    toUtc: getWallClockMs(timeRange.toUtc, timeZone),
  };
  return (
    <>
      <Svg width={width} height={SVG_HEIGHT}>
        <G transform={`translate(0 ${MARGINS.top})`}>
          <MagnitudeAxis gridLines={gridLines} plotSize={plotSize} />
          {dotsByClass.map((dots, classIndex) => (
            <Path
              key={classIndex}
              d={createDotsPath(dots, DOT_RADII[classIndex])}
              fill={MAGNITUDE_COLORS[classIndex]}
              stroke={ON_MAGNITUDE_COLOR}
              strokeOpacity={0.35}
              strokeWidth={0.5}
            />
          ))}
          {peaks.map(peak => (
            <SequenceChartPeak
              key={peak.event.id}
              point={peak}
              baselineY={PLOT_HEIGHT}
              isSelected={peak.event === selectedEvent}
            />
          ))}
        </G>
      </Svg>
      <TimelineTickLabels range={wallClockRange} width={plotSize.width} />
    </>
  );
}

/** Magnitude against time. */
export const SequenceChart = memo(
  ({ sequence, selectedEvent }: SequenceChartProps): ReactElement => {
    const { t } = useTranslation();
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
  chart: { minHeight: SVG_HEIGHT },
});
