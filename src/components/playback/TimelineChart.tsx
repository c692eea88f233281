import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export const TRACK_HEIGHT = 4;
export const CHART_HEIGHT = 50;

export const MAX_BAR_HEIGHT = 38;
/** The rest of a bucket's width is the gap between bars. */
const BAR_WIDTH_RATIO = 0.62;

interface TimelineChartProps {
  bucketCounts: readonly number[];
  width: number;
  trackColor: string;
  barColor: string;
}

/** The scrubber's track, and the histogram under it. */
export const TimelineChart = memo(function TimelineChartContent({
  bucketCounts,
  width,
  trackColor,
  barColor,
}: TimelineChartProps): ReactElement {
  const bucketWidth = width / bucketCounts.length;
  const barWidth = bucketWidth * BAR_WIDTH_RATIO;
  // Each bar is a stroke whose round caps add `barWidth` to its length.
  const lengthPerEvent = (MAX_BAR_HEIGHT - barWidth) / Math.max(...bucketCounts);
  const baseY = CHART_HEIGHT - barWidth / 2;
  const barPath = bucketCounts
    .map((count, index) =>
      count > 0 ? `M${(index + 0.5) * bucketWidth} ${baseY}v${-count * lengthPerEvent}` : '',
    )
    .join('');

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Rect width={width} height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={trackColor} />
      <Path d={barPath} stroke={barColor} strokeWidth={barWidth} strokeLinecap="round" />
    </Svg>
  );
});
