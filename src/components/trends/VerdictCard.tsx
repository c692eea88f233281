import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { toPercentage } from '@/components/ui/AxisLabels';
import { Card } from '@/components/ui/Card';
import { getVerdict, TRENDS_MIN_MAGNITUDE, type Trends } from '@/domain/archive/trends';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { useAreaName } from './useAreaName';
import { getGaugePositions, UsualRangeGauge } from './UsualRangeGauge';

interface VerdictCardProps {
  trends: Trends;
  /** The last day of the figures, when that is in the past. */
  endDate: string | null;
}

export function VerdictCard({
  trends: { total, dominantEvent },
  endDate,
}: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const verdict = getVerdict(total);
  const area = useAreaName(verdict === 'busier' ? dominantEvent : null);
  const positions = getGaugePositions(total);
  const rangeCenter = (positions.usualLow + positions.usualHigh) / 2;
  // Centres the caption below the usual range, unless that would put it past the nearer edge.
  const captionStyle: TextStyle = {
    alignSelf: rangeCenter < 0.5 ? 'flex-start' : 'flex-end',
    minWidth: toPercentage(2 * Math.min(rangeCenter, 1 - rangeCenter)),
  };
  return (
    <Card style={styles.card}>
      <AppText color="secondaryText">{t('trends.question')}</AppText>
      <AppText role="heading" variant="headline">
        {t(`trends.verdict.${verdict}`)}
      </AppText>
      <View style={styles.sentences}>
        <AppText>
          <Trans
            i18nKey={endDate ? 'trends.pastCount' : 'trends.count'}
            count={total.count}
            values={{ count: total.count, magnitude: TRENDS_MIN_MAGNITUDE, date: endDate }}
            components={{ b: <AppText style={styles.count} /> }}
          />
        </AppText>
        {area && <AppText>{t('trends.dominantArea', { area })}</AppText>}
      </View>
      <UsualRangeGauge comparison={total} color={colors.accent} />
      <Caption align="center" isCompact style={captionStyle}>
        {t('trends.usualRange', { usualLow: total.usualLow, usualHigh: total.usualHigh })}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  sentences: { marginBottom: spacing.sm },
  count: { fontWeight: '600' },
});
