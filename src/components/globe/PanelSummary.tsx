import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorScale } from '@/components/legend/ColorScale';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { sizes, spacing } from '@/theme/tokens';

interface PanelSummaryProps {
  /** null while it is unknown. */
  eventCount: number | null;
  detail: string;
}

/** The heading of a panel over the globe, beside the marker colours, which open the Legend. */
export function PanelSummary({ eventCount, detail }: PanelSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" testID="event-count">
          {eventCount === null ? t('list.title') : t('common.eventCount', { count: eventCount })}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <ScalePressable
        aria-label={t('globe.controls.legend')}
        onPress={() => navigation.navigate('Legend')}
        style={styles.legend}
      >
        <ColorScale isCompact />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  legend: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingTop: spacing.sm },
});
