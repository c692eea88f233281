import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MagnitudeLegend } from '@/components/events/MagnitudeLegend';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useFilteredEvents } from '@/hooks/useFilteredEvents';
import { useFilterSummary } from '@/hooks/useFilterSummary';
import { useResultState } from '@/hooks/useResultState';
import { sizes, spacing } from '@/theme/tokens';

export function HomeSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFilteredEvents().length;
  const filterSummary = useFilterSummary();
  const { isCountKnown } = useResultState();
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" testID="event-count">
          {isCountKnown ? t('common.eventCount', { count }) : t('list.title')}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {filterSummary}
        </AppText>
      </View>
      <ScalePressable
        aria-label={t('globe.controls.legend')}
        onPress={() => navigation.navigate('Legend')}
        style={styles.legend}
      >
        <MagnitudeLegend />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1 },
  legend: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingTop: spacing.sm },
});
