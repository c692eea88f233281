import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import {
  getFirstDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  WEEKS_PER_GRID,
} from '@/domain/filters/calendarMonth';
import { clamp } from '@/domain/math';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useFormatters } from '@/hooks/useFormatters';
import type { TimePattern } from '@/i18n/timeFormat';
import { sizes, spacing } from '@/theme/tokens';

import { CalendarCell } from './CalendarCell';
import { DayGrid, WEEKDAYS_HEIGHT, type DayGridProps } from './DayGrid';

const FULL_GRID_HEIGHT = WEEKDAYS_HEIGHT + WEEKS_PER_GRID * sizes.touchTarget;
const HEADER_HEIGHT = sizes.touchTarget + spacing.lg;
const YEARS_PER_PAGE = 20;
const PERIOD_COLUMN_COUNT = 4;

/** The number of months that one page of each view spans. */
const MONTHS_PER_PAGE = {
  days: 1,
  months: MONTHS_PER_YEAR,
  years: YEARS_PER_PAGE * MONTHS_PER_YEAR,
};

type CalendarView = keyof typeof MONTHS_PER_PAGE;

/** One month of days. Its title opens a choice of year, and then of month. */
export function RangeCalendar(dayGridProps: DayGridProps): ReactElement {
  const { days, maxDay } = dayGridProps;
  const { t } = useTranslation();
  const { formatZonedTime } = useFormatters();
  const availableHeight = useSheetLayout().fullHeight - useSafeAreaInsets().bottom;
  const gridHeight = Math.min(FULL_GRID_HEIGHT, availableHeight - HEADER_HEIGHT);
  const [view, setView] = useState<CalendarView>('days');
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(days?.firstDay ?? maxDay));
  const maxMonthIndex = getMonthIndex(maxDay);
  const monthsPerPage = MONTHS_PER_PAGE[view];
  const pageStartIndex = getPageStartIndex(monthIndex);

  /** The last page ends with the current year, so the first page can start at a negative index. */
  function getPageStartIndex(index: number): number {
    const endIndex = maxMonthIndex - (maxMonthIndex % MONTHS_PER_YEAR) + MONTHS_PER_YEAR;
    return endIndex - Math.ceil((endIndex - index) / monthsPerPage) * monthsPerPage;
  }

  function formatMonth(index: number, pattern: TimePattern): string {
    return formatZonedTime(getFirstDayOfMonth(index), pattern, 'UTC');
  }

  function formatPageTitle(index: number): string {
    if (view !== 'years') {
      return formatMonth(index, view === 'days' ? 'longMonthYear' : 'year');
    }
    return t('filters.summary.dayRange', {
      from: formatMonth(getPageStartIndex(index), 'year'),
      to: formatMonth(getPageStartIndex(index) + monthsPerPage - 1, 'year'),
    });
  }

  function changePage(pageOffset: 1 | -1): void {
    const nextMonthIndex = clamp(monthIndex + pageOffset * monthsPerPage, 0, maxMonthIndex);
    setMonthIndex(nextMonthIndex);
    AccessibilityInfo.announceForAccessibility(formatPageTitle(nextMonthIndex));
  }

  function renderPeriods(
    monthsPerCell: number,
    pattern: TimePattern,
    nextView: CalendarView,
  ): ReactElement {
    const startIndices = Array.from(
      { length: monthsPerPage / monthsPerCell },
      (_, cellIndex) => pageStartIndex + cellIndex * monthsPerCell,
    );
    const monthOffset = monthIndex % monthsPerCell;
    return (
      <View style={styles.periods}>
        {startIndices.map(startIndex => (
          <View key={startIndex} style={styles.period}>
            <CalendarCell
              text={formatMonth(startIndex, pattern)}
              isFilled={startIndex + monthOffset === monthIndex}
              isDisabled={startIndex < 0 || startIndex > maxMonthIndex}
              onPress={() => {
                setMonthIndex(Math.min(startIndex + monthOffset, maxMonthIndex));
                setView(nextView);
              }}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Chip
            icon="calendar"
            label={formatPageTitle(monthIndex)}
            isSelected={view !== 'days'}
            onPress={() => setView(view === 'years' ? 'days' : 'years')}
          />
        </View>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t(`filters.dates.previous.${view}`)}
          isDisabled={pageStartIndex <= 0}
          onPress={() => changePage(-1)}
        />
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t(`filters.dates.next.${view}`)}
          isDisabled={pageStartIndex + monthsPerPage > maxMonthIndex}
          onPress={() => changePage(1)}
        />
      </View>
      <View style={{ height: gridHeight }}>
        {view === 'days' && <DayGrid monthIndex={monthIndex} {...dayGridProps} />}
        {view === 'months' && renderPeriods(1, 'month', 'days')}
        {view === 'years' && renderPeriods(MONTHS_PER_YEAR, 'year', 'months')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: spacing.xs + spacing.xxs },
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, alignItems: 'flex-start', paddingLeft: spacing.sm + spacing.xxs },
  periods: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  period: {
    width: `${100 / PERIOD_COLUMN_COUNT}%`,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
