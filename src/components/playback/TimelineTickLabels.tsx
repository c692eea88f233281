import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getTimelineTicks,
  type TickUnit,
  type TimelineTicks,
} from '@/domain/playback/timelineTicks';
import { getRangeFraction, type TimeRange } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/formatters';
import { type TimePattern } from '@/i18n/timeFormat';
import { fontScaleLimits, spacing, typography } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const MIN_TICK_SPACING = 44;
const LABEL_WIDTH = 64;

const TICK_PATTERNS: Record<TickUnit, TimePattern> = {
  minute: 'clock',
  hour: 'clock',
  day: 'dayMonth',
  month: 'month',
  year: 'year',
};

/** A day names its month only when that differs from the previous tick's. */
function formatTick(
  { unit, timesUtc }: TimelineTicks,
  index: number,
  { formatZonedTime }: Formatters,
): string {
  const isMonthRepeated =
    unit === 'day' &&
    index > 0 &&
    new Date(timesUtc[index - 1]).getUTCMonth() === new Date(timesUtc[index]).getUTCMonth();
  return formatZonedTime(timesUtc[index], isMonthRepeated ? 'day' : TICK_PATTERNS[unit], 'UTC');
}

interface TimelineTickLabelsProps {
  range: TimeRange;
  width: number;
}

export function TimelineTickLabels({ range, width }: TimelineTickLabelsProps): ReactElement {
  const formatters = useFormatters();
  const maxTickCount = Math.floor(width / MIN_TICK_SPACING);
  const ticks = useMemo(() => getTimelineTicks(range, maxTickCount), [range, maxTickCount]);
  return (
    <View aria-hidden style={styles.row}>
      {ticks.timesUtc.map((timeUtc, index) => (
        <Caption
          key={timeUtc}
          align="center"
          isCompact
          style={[
            styles.label,
            { left: getRangeFraction(range, timeUtc) * width - LABEL_WIDTH / 2 },
          ]}
        >
          {formatTick(ticks, index, formatters)}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: typography.caption.lineHeight * fontScaleLimits.compact,
    marginTop: spacing.xs + spacing.xxs,
    pointerEvents: 'none',
  },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
