import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SLIDER_INSET } from '@/components/ui/Slider';
import type { MagnitudeRange } from '@/domain/filters/filter';
import { isBinInRange, type MagnitudeBin } from '@/domain/filters/magnitudeHistogram';
import { useIsShortSheet } from '@/hooks/layout/useSheetLayout';
import { useFormatters } from '@/hooks/useFormatters';
import { formatScaleMagnitude } from '@/i18n/filterFormat';
import { getMagnitudeColor } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const REGULAR_HEIGHT = 72;
/** Keeps the next section in view, which shows that the sheet scrolls. */
const SHORT_HEIGHT = 24;
const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 4;

interface MagnitudeHistogramProps {
  bins: readonly MagnitudeBin[];
  range: MagnitudeRange;
}

/** Each bar is aligned with its magnitude on the slider below. */
export function MagnitudeHistogram({ bins, range }: MagnitudeHistogramProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const height = useIsShortSheet() ? SHORT_HEIGHT : REGULAR_HEIGHT;
  const strongestBin = bins.filter(bin => bin.eventCount > 0).at(-1);
  const maxEventCount = Math.max(...bins.map(bin => bin.eventCount));

  function getBarStyle(bin: MagnitudeBin): ViewStyle {
    return {
      // Counts fall tenfold per magnitude, so a linear scale would hide the strong events.
      height: Math.max(MIN_BAR_HEIGHT, height * Math.sqrt(bin.eventCount / maxEventCount)),
      backgroundColor: isBinInRange(bin, range)
        ? getMagnitudeColor(bin.magnitude)
        : colors.strongFill,
    };
  }

  if (!strongestBin) {
    return (
      <View style={[styles.histogram, styles.empty, { height }]}>
        <Caption isCompact>{t('filters.magnitude.emptyHistogram')}</Caption>
      </View>
    );
  }
  const label = t('filters.magnitude.histogramLabel', {
    count: bins.reduce((total, bin) => total + bin.eventCount, 0),
    magnitude: formatScaleMagnitude(strongestBin.magnitude, formatters),
  });
  return (
    <View accessible role="img" aria-label={label} style={[styles.histogram, { height }]}>
      {bins.map(bin => (
        <View key={bin.magnitude} style={[styles.bar, bin.eventCount > 0 && getBarStyle(bin)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginHorizontal: SLIDER_INSET - BAR_WIDTH / 2,
    marginBottom: -spacing.sm,
  },
  empty: { alignItems: 'center', justifyContent: 'center' },
  bar: { width: BAR_WIDTH, borderRadius: radii.round },
});
