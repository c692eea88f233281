import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { countDays, toDayRange, toTimeRange, type DayRange } from '@/domain/filters/dayRange';
import { MAX_CUSTOM_RANGE_DAYS, validateDateRange } from '@/domain/filters/filterValidation';
import type { TimeRange } from '@/domain/time';
import { getCalendarDay } from '@/domain/timeZone';
import { useIsShortSheet, useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDateRange } from '@/i18n/filterFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { RangeCalendar } from './calendar/RangeCalendar';

interface DateRangePickerProps {
  range: TimeRange | null;
  onConfirm: (range: TimeRange) => void;
  onClose: () => void;
}

/** A third tap starts a new range. Inside an overlong range, it shortens that range instead. */
function addPressedDay(days: DayRange | null, day: number): DayRange {
  if (days?.lastDay === null) {
    return { firstDay: Math.min(days.firstDay, day), lastDay: Math.max(days.firstDay, day) };
  }
  const isOverlong = days !== null && countDays(days) > MAX_CUSTOM_RANGE_DAYS;
  return isOverlong && day > days.firstDay && day < days.lastDay
    ? { firstDay: days.firstDay, lastDay: day }
    : { firstDay: day, lastDay: null };
}

/** Chooses whole days of the device's time zone. */
export function DateRangePicker({ range, onConfirm, onClose }: DateRangePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasTwoColumns = useIsShortSheet();
  const { bottomPadding } = useSheetLayout();
  const timeZone = useAppStore('time', state => state.timeZone);
  const today = useAppStore('time', state => getCalendarDay(state.nowUtc, state.timeZone));
  const [days, setDays] = useState<DayRange | null>(range && toDayRange(range, timeZone));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const selectedRange = days && toTimeRange(days, timeZone);
  const error = days !== null || hasSubmitted ? validateDateRange(selectedRange) : null;
  const summary = selectedRange
    ? formatDateRange(selectedRange, formatters)
    : t('filters.dates.limit');
  const detail = days ? formatDayCount(days) : t('filters.dates.firstDayHint');
  useAnnouncement(joinDetails(summary, detail));

  function formatDayCount(selectedDays: DayRange): string {
    return joinDetails(
      t('filters.dates.dayCount', { count: countDays(selectedDays) }),
      selectedDays.lastDay === null && t('filters.dates.lastDayHint'),
    );
  }

  function handleApplyPress(): void {
    setHasSubmitted(true);
    if (selectedRange && !error) {
      onConfirm(selectedRange);
      onClose();
    }
  }

  const calendar = (
    <RangeCalendar
      days={days}
      maxDay={today}
      onDayPress={day => setDays(addPressedDay(days, day))}
    />
  );
  return (
    <ModalSheet
      title={t('filters.dates.title')}
      isFullHeight={hasTwoColumns}
      sideColumn={hasTwoColumns && calendar}
      onClose={onClose}
    >
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.summary}>
          <AppText variant="section">{summary}</AppText>
          {error ? (
            <FieldError message={t(`filters.errors.${error}`)} />
          ) : (
            <AppText variant="label" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {!hasTwoColumns && calendar}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
        <Button variant="filled" label={t('filters.apply')} onPress={handleApplyPress} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
