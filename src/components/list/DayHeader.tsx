import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { DAY_MS } from '@/domain/time';
import { getStartOfDayUtc } from '@/domain/timeZone';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

export function DayHeader({ dayStartUtc }: { dayStartUtc: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatters();
  const todayStartUtc = useAppStore('time', state => getStartOfDayUtc(state.nowMs, state.timeZone));
  // Rounded, because a day has 23 or 25 hours when the clocks change.
  const daysAgo = Math.round((todayStartUtc - dayStartUtc) / DAY_MS);
  const relativeName: string | undefined = [t('list.today'), t('list.yesterday')][daysAgo];
  return (
    <View style={styles.header}>
      <SectionHeader
        title={relativeName ?? formatDeviceTime(dayStartUtc, 'weekday')}
        detail={formatDeviceTime(dayStartUtc, relativeName ? 'weekdayDate' : 'date')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
