import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRangeFraction, type TimeRange } from '@/domain/time';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { MAX_BAR_HEIGHT } from './TimelineChart';

const MIN_LABELED_WIDTH = 100;

interface TimelineGapProps {
  gap: TimeRange;
  range: TimeRange;
  chartWidth: number;
}

/** Outlines the part of the histogram whose events are not all loaded. */
export function TimelineGap({ gap, range, chartWidth }: TimelineGapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const left = getRangeFraction(range, gap.fromUtc) * chartWidth;
  const width = getRangeFraction(range, gap.toUtc) * chartWidth - left;
  return (
    <View style={[styles.gap, { left, width, borderColor: colors.strongFill }]}>
      {width >= MIN_LABELED_WIDTH && (
        <Caption isCompact numberOfLines={1}>
          {t('coverage.chartGap')}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    position: 'absolute',
    bottom: 0,
    height: MAX_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: spacing.sm,
  },
});
