import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimelineTickLabels } from '@/components/playback/TimelineTickLabels';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Sequence } from '@/domain/sequences/sequence';
import { layOutSequenceChart } from '@/domain/sequences/sequenceChart';
import { getWallClockMs } from '@/domain/timeZone';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { MagnitudePlot } from './MagnitudePlot';
import { SequenceChartMarks } from './SequenceChartMarks';

const PLOT_HEIGHT = 136;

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
    fromUtc: getWallClockMs(layout.timeRange.fromUtc, timeZone),
    toUtc: getWallClockMs(layout.timeRange.toUtc, timeZone),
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
