import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionCard } from '@/components/eventSheet/SheetSection';
import { ValueBar } from '@/components/eventSheet/ValueBar';
import { AppText } from '@/components/ui/AppText';
import {
  selectForecastBins,
  type ForecastBin,
  type ForecastWindow,
} from '@/domain/impact/aftershocks';
import { DAY_MS, getDurationMs, YEAR_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { formatProbability } from '@/i18n/eventFormat';
import type { TimePattern } from '@/i18n/timeFormat';
import { getMagnitudeColor } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const LABEL_WIDTH = 58;

/** The shortest pattern in which a window's two ends differ and are exact enough. */
function selectTimePattern(durationMs: number): TimePattern {
  if (durationMs <= DAY_MS) {
    return 'dayMonthClock';
  }
  return durationMs < YEAR_MS / 2 ? 'dayMonth' : 'date';
}

function ChanceRow({ magnitude, probability }: ForecastBin): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const texts = {
    magnitude: formatters.formatNumber(magnitude, 1),
    chance: formatProbability(probability, formatters),
  };
  return (
    <View accessible aria-label={t('sequence.forecast.spokenChance', texts)} style={styles.row}>
      <AppText isCompact style={styles.label}>
        {t('sequence.forecast.minMagnitude', texts)}
      </AppText>
      <ValueBar
        fraction={probability}
        color={getMagnitudeColor(magnitude)}
        trackColor={colors.tonalFill}
      />
      <AppText variant="row" align="right" isCompact style={styles.label}>
        {texts.chance}
      </AppText>
    </View>
  );
}

export function ForecastCard(forecastWindow: ForecastWindow): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatters();
  const pattern = selectTimePattern(getDurationMs(forecastWindow));
  return (
    <SectionCard>
      <View style={styles.titles}>
        <AppText role="heading" variant="row">
          {t('sequence.forecast.title')}
        </AppText>
        <Caption>
          {t('sequence.forecast.period', {
            from: formatDeviceTime(forecastWindow.fromUtc, pattern),
            to: formatDeviceTime(forecastWindow.toUtc, pattern),
          })}
        </Caption>
      </View>
      {selectForecastBins(forecastWindow).map(bin => (
        <ChanceRow key={bin.magnitude} {...bin} />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: LABEL_WIDTH },
});
