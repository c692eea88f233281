import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { countMatchesByInterval, type RuleMatches } from '@/domain/alerts/ruleMatching';
import { DAY_MS, getDurationMs } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const BAR_COUNT = 15;
const CHART_WIDTHS = { minWidth: 112, maxWidth: 240 };
const BAR_HEIGHTS = { empty: 2, min: 6, max: 26 };
/** So that a single match does not draw a bar of full height. */
const MIN_SCALE_COUNT = 4;

/** How many earthquakes a preset would have matched, and when. */
export function MatchChart({ matches }: { matches: RuleMatches }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDeviceTime } = useFormatters();
  const counts = countMatchesByInterval(matches, BAR_COUNT);
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...counts);

  function getBarStyle(count: number): { height: number; backgroundColor: string } {
    const height = Math.max(BAR_HEIGHTS.min, (count / scaleCount) * BAR_HEIGHTS.max);
    return count === 0
      ? { height: BAR_HEIGHTS.empty, backgroundColor: colors.strongFill }
      : { height, backgroundColor: colors.text };
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Caption>{t('alerts.presets.matchLabel')}</Caption>
        <AppText variant="label">
          {t('alerts.presets.matchCount', {
            matchCount: matches.events.length,
            count: Math.round(getDurationMs(matches.range) / DAY_MS),
          })}
        </AppText>
      </View>
      <View style={styles.chart}>
        <View style={styles.bars}>
          {counts.map((count, index) => (
            <View key={index} style={[styles.bar, getBarStyle(count)]} />
          ))}
        </View>
        <View style={styles.axis}>
          <Caption isCompact>{formatDeviceTime(matches.range.fromUtc, 'dayMonth')}</Caption>
          <Caption isCompact>{formatDeviceTime(matches.range.toUtc, 'dayMonth')}</Caption>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.xl,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
  chart: { ...CHART_WIDTHS, flexGrow: 1, gap: spacing.xxs },
  bars: { height: BAR_HEIGHTS.max, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { flex: 1, borderRadius: spacing.xxs },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
