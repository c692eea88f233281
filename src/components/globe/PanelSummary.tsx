import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorScale } from '@/components/legend/ColorScale';
import { AppText } from '@/components/ui/AppText';
import type { ButtonAction } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { formatLockedLabel, joinDetails } from '@/i18n/textFormat';
import { sizes, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { LockIcon } from '../ui/LockIcon';

interface PanelSummaryProps {
  /** null while it is unknown. */
  eventCount: number | null;
  detail: string;
  /** Makes the count a button. `label` names the charts that it opens. */
  action?: ButtonAction & { isLocked: boolean };
}

/** The heading of a panel over the globe, beside the marker colours, which open the Legend. */
export function PanelSummary({ eventCount, detail, action }: PanelSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowSheet();
  const navigation = useNavigation();
  const title =
    eventCount === null ? t('list.title') : t('common.eventCount', { count: eventCount });
  const texts = (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="section" style={styles.title} testID="event-count">
          {title}
        </AppText>
        {action && !isNarrow && <Icon name="bar-chart-2" size={14} color="secondaryText" />}
        {action?.isLocked && !isNarrow && <LockIcon />}
      </View>
      <Caption numberOfLines={2}>{detail}</Caption>
    </>
  );

  return (
    <View style={styles.summary}>
      {action ? (
        <ScalePressable
          aria-label={joinDetails(title, detail, formatLockedLabel(action.label, action.isLocked))}
          onPress={() => action.onPress()}
          style={styles.texts}
        >
          {texts}
        </ScalePressable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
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
  texts: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  legend: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingTop: spacing.sm },
});
