import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MagnitudeLegend } from '@/components/events/MagnitudeLegend';
import { AppText } from '@/components/ui/AppText';
import { getMaxDepthKm, type Hypocenter } from '@/domain/depth/depthSection';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

const NO_BREAK_SPACE = '\u00A0';

interface DepthSummaryProps {
  hypocenters: readonly Hypocenter[];
  period: 'year' | 'cache';
}

export function DepthSummary({ hypocenters, period }: DepthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const count = hypocenters.length;
  const maxDepth = t('depth.maxDepth', { depth: formatDistance(getMaxDepthKm(hypocenters)) });
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="section">{t('common.eventCount', { count })}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(
            t(`depth.periods.${period}`),
            count > 0 && maxDepth.replaceAll(' ', NO_BREAK_SPACE),
          )}
        </AppText>
      </View>
      <MagnitudeLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
