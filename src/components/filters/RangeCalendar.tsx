import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DateTimePicker, { type CalendarComponents, type DateType } from 'react-native-ui-datepicker';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { DayRange } from '@/domain/filters/dayRange';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useTheme } from '@/theme/ThemeContext';
import { sizes, spacing } from '@/theme/tokens';

import { createCalendarStyles } from './calendarStyles';

dayjs.extend(utc);

/** The start of USGS's instrumental catalog. */
const MIN_DATE = dayjs.utc('1900-01-01');
const MONDAY = 1;
const MAX_WEEK_COUNT = 6;
const WEEKDAYS_HEIGHT = 28;
const FULL_GRID_HEIGHT = WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget;
/** The month and year buttons, with the picker's own padding. */
const HEADER_HEIGHT = 64;

function createComponents(onYearSelectorPress: () => void): CalendarComponents {
  return {
    IconPrev: <Icon name="chevron-left" />,
    IconNext: <Icon name="chevron-right" />,
    MonthSelector: ({ text, isOpen, onPress }) => (
      <Chip label={text} isSelected={isOpen} onPress={onPress} />
    ),
    YearSelector: ({ year, yearRange, isOpen, onPress }) => (
      <Chip
        label={isOpen ? yearRange : year}
        isSelected={isOpen}
        onPress={() => {
          onYearSelectorPress();
          onPress();
        }}
      />
    ),
  };
}

interface RangeCalendarProps {
  days: DayRange | null;
  maxDay: number;
  /** Must keep its identity: the picker calls the function that it received first. */
  onChange: (days: DayRange | null) => void;
}

function toDate(day: number | null | undefined): Dayjs | undefined {
  return typeof day === 'number' ? dayjs.utc(day) : undefined;
}

function toDay(date: DateType): number | null {
  return date ? dayjs.utc(date).startOf('day').valueOf() : null;
}

/**
 * The picker runs in UTC. It calls dayjs.tz(), which misreads zones such as GMT+9 on Hermes for
 * iOS (facebook/hermes#1601).
 */
export function RangeCalendar({ days, maxDay, onChange }: RangeCalendarProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const availableHeight = useSheetLayout().fullHeight - useSafeAreaInsets().bottom;
  const gridHeight = Math.min(FULL_GRID_HEIGHT, availableHeight - HEADER_HEIGHT);
  const [initialDate] = useState(() => dayjs.utc(days?.firstDay ?? maxDay));

  // The picker moves to `month` when the prop changes, so it is cleared before each choice of year.
  const [month, setMonth] = useState<number | undefined>(initialDate.month());
  const [components] = useState(() => createComponents(() => setMonth(undefined)));

  /** The picker keeps the month across years, which in the current year can be a future one. */
  function handleYearChange(year: number): void {
    const maxDate = dayjs.utc(maxDay);
    if (year === maxDate.year()) {
      setMonth(maxDate.month());
    }
  }

  function handleChange({ startDate, endDate }: { startDate: DateType; endDate: DateType }): void {
    const firstDay = toDay(startDate);
    onChange(firstDay === null ? null : { firstDay, lastDay: toDay(endDate) });
  }

  return (
    <DateTimePicker
      mode="range"
      timeZone="UTC"
      locale={i18n.language}
      startDate={toDate(days?.firstDay)}
      endDate={toDate(days?.lastDay)?.endOf('day')}
      minDate={MIN_DATE}
      maxDate={dayjs.utc(maxDay).endOf('day')}
      month={month}
      year={initialDate.year()}
      allowRangeReset
      firstDayOfWeek={MONDAY}
      navigationPosition="right"
      monthsFormat="short"
      monthCaptionFormat="short"
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={gridHeight}
      components={components}
      style={styles.calendar}
      styles={createCalendarStyles(colors, fontScale)}
      onChange={handleChange}
      onYearChange={handleYearChange}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: spacing.sm },
});
