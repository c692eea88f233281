import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { HistoryEntry } from '@/domain/alerts/alertLog';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMagnitude, joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { IconCaption } from './IconCaption';

const STATUS_ICONS: Record<HistoryEntry['status'], IconName> = {
  sent: 'check',
  deferred: 'moon',
  withdrawn: 'slash',
};

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDeviceTime, formatPlaceParts } = useFormatters();
  const { report, status, ruleName } = entry;

  const magnitude = formatMagnitude(report.magnitude);
  const placeName = formatPlaceParts(report.place).name;
  const details = joinDetails(formatDeviceTime(report.timeUtc, 'dayMonthClock'), ruleName);
  const statusText = t(`alerts.history.status.${status}`);

  return (
    <ScalePressable
      aria-label={joinDetails(
        t('common.magnitudeLabel', { magnitude }),
        placeName,
        details,
        statusText,
      )}
      onPress={() => navigation.navigate('Event', { eventId: report.id })}
      style={[styles.row, { backgroundColor: colors.group }]}
    >
      <MagnitudeBadge magnitude={report.magnitude} />
      <View style={styles.texts}>
        <AppText variant="row" style={status === 'withdrawn' && styles.withdrawn}>
          {placeName}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
          <IconCaption icon={STATUS_ICONS[status]} text={statusText} />
        </View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.inner,
  },
  texts: { flex: 1, gap: spacing.xxs },
  withdrawn: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
