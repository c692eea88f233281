import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { AxisLabels, toPercentage } from '@/components/ui/AxisLabels';
import { ARCHIVE_START_UTC } from '@/domain/archive/archiveParts';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { getRangeFraction } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { getMagnitudeColor, MAGNITUDE_COLORS } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { createDotsPath, MagnitudePlot } from '../sequence/MagnitudePlot';
import { HISTORY_MIN_MAGNITUDE } from './useLocalHistory';

const TICK_TIMES_UTC = [1900, 1950, 2000].map(year => Date.UTC(year, 0));

const PLOT_HEIGHT = 96;
/** The stem of the weakest event has this length, in magnitude units. */
const BASELINE_OFFSET = 0.5;
const MIN_TOP_MAGNITUDE = 8;
/** The dots are smaller in a chart with more events than this. */
const MAX_SPARSE_COUNT = 60;
const DOT_RADII = { sparse: 4, dense: 2.5 };
const TIMELINE_DOT_SIZES = { other: 12, selected: 18 };

/** Returns a function that maps a time to [0, 1], from 1900 to now. */
function useCenturyScale(): (timeUtc: number) => number {
  const range = { fromUtc: ARCHIVE_START_UTC, toUtc: useNowUtc() };
  return timeUtc => getRangeFraction(range, timeUtc);
}

function YearLabels({ text, position }: { text: string; position: number }): ReactElement {
  const { formatZonedTime } = useFormatters();
  const getPosition = useCenturyScale();
  const labels = TICK_TIMES_UTC.map(timeUtc => ({
    text: formatZonedTime(timeUtc, 'year', 'UTC'),
    position: getPosition(timeUtc),
  }));
  return <AxisLabels labels={labels} mainLabel={{ text, position }} />;
}

/** `event` and `otherEvents` as dots on one line. */
export function CenturyTimeline({
  event,
  otherEvents,
}: {
  event: QuakeEvent;
  otherEvents: readonly QuakeEvent[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getPosition = useCenturyScale();
  return (
    <View accessible role="img" aria-label={t('history.event.chartLabel')}>
      <View style={styles.timeline}>
        <View style={[styles.line, { backgroundColor: colors.strongFill }]} />
        {[...otherEvents, event].map(({ id, timeUtc, magnitude }) => {
          const size = TIMELINE_DOT_SIZES[id === event.id ? 'selected' : 'other'];
          const style = {
            left: toPercentage(getPosition(timeUtc)),
            width: size,
            height: size,
            marginLeft: -size / 2,
            backgroundColor: getMagnitudeColor(magnitude),
            borderColor: colors.accent,
          };
          return (
            <View key={id} style={[styles.dot, id === event.id && styles.selectedDot, style]} />
          );
        })}
      </View>
      <YearLabels text={t('history.event.thisOne')} position={getPosition(event.timeUtc)} />
    </View>
  );
}

function StemPlot({
  events,
  width,
}: {
  events: readonly QuakeEvent[];
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const getPosition = useCenturyScale();
  const topMagnitude = Math.max(MIN_TOP_MAGNITUDE, events[0].magnitude);
  const magnitudeSpan = topMagnitude - HISTORY_MIN_MAGNITUDE;
  const getY = (magnitude: number): number =>
    (PLOT_HEIGHT * (topMagnitude - magnitude)) / (magnitudeSpan + BASELINE_OFFSET);
  const gridLines = Array.from({ length: Math.floor(magnitudeSpan) + 1 }, (_, index) => ({
    magnitude: HISTORY_MIN_MAGNITUDE + index,
    y: getY(HISTORY_MIN_MAGNITUDE + index),
  }));
  const points = events.map(event => ({
    event,
    x: width * getPosition(event.timeUtc),
    y: getY(event.magnitude),
  }));
  const dotRadius = DOT_RADII[events.length > MAX_SPARSE_COUNT ? 'dense' : 'sparse'];
  const [peak] = points;
  const layout = { width, height: PLOT_HEIGHT, gridLines, peaks: [peak], selectedPoint: peak };

  return (
    <MagnitudePlot layout={layout}>
      <Path d={`M0,${PLOT_HEIGHT}H${width}`} stroke={colors.strongFill} />
      {MAGNITUDE_COLORS.map(color => {
        const dots = points.filter(({ event }) => getMagnitudeColor(event.magnitude) === color);
        const stemsPath = dots.map(({ x, y }) => `M${x},${y}V${PLOT_HEIGHT}`).join('');
        return (
          <G key={color}>
            <Path d={stemsPath} stroke={color} strokeOpacity={0.55} strokeWidth={dotRadius / 3} />
            <Path d={createDotsPath(dots, dotRadius)} fill={color} />
          </G>
        );
      })}
    </MagnitudePlot>
  );
}

/** Magnitude against time. `events` are sorted strongest first, and there is at least one. */
export const CenturyChart = memo(({ events }: { events: readonly QuakeEvent[] }): ReactElement => {
  const { t } = useTranslation();
  const { formatMagnitude, formatZonedTime } = useFormatters();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('history.place.chartLabel', {
        count: events.length,
        magnitude: formatMagnitude(events[0].magnitude),
        year: formatZonedTime(events[0].timeUtc, 'year', 'UTC'),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={styles.plot}>{width > 0 && <StemPlot events={events} width={width} />}</View>
      <YearLabels text={t('history.place.now')} position={1} />
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: {
    height: TIMELINE_DOT_SIZES.selected,
    justifyContent: 'center',
    marginRight: spacing.sm,
  },
  line: { height: spacing.xxs, borderRadius: radii.round },
  dot: { position: 'absolute', borderRadius: radii.round },
  selectedDot: { borderWidth: 2 },
  // The labels of the peak and of the magnitude axis overflow into the margins.
  chart: { marginTop: spacing.lg + spacing.xs, marginRight: spacing.xl + spacing.xs },
  plot: { height: PLOT_HEIGHT },
});
