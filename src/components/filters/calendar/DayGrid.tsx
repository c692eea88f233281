import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DAYS_PER_WEEK,
  getFirstWeekday,
  getMonthIndex,
  listGridWeeks,
} from '@/domain/filters/calendarMonth';
import { isDayInRange, type DayRange } from '@/domain/filters/dayRange';
import { useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import { Caption } from '../../ui/AppText';
import { CalendarCell } from './CalendarCell';

export const WEEKDAYS_HEIGHT = 28;

export interface DayGridProps {
  days: DayRange | null;
  maxDay: number;
  onDayPress: (day: number) => void;
}

export function DayGrid({
  monthIndex,
  days,
  maxDay,
  onDayPress,
}: DayGridProps & { monthIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { formatZonedTime } = useFormatters();
  const { countryCode } = useServices().deviceLocale.getLocaleSettings();
  const weeks = listGridWeeks(monthIndex, getFirstWeekday(countryCode));
  const isInMonth = (day: number): boolean => getMonthIndex(day) === monthIndex;
  const isSelected = (day: number): boolean =>
    days !== null && isInMonth(day) && isDayInRange(day, days);

  function renderRangeFill(week: number[]): ReactElement {
    const position = {
      left: `${(100 * week.findIndex(isSelected)) / DAYS_PER_WEEK}%`,
      width: `${(100 * week.filter(isSelected).length) / DAYS_PER_WEEK}%`,
    } as const;
    return <View style={[styles.rangeFill, position, { backgroundColor: colors.tonalFill }]} />;
  }

  function renderDay(day: number): ReactElement {
    return isInMonth(day) ? (
      <CalendarCell
        key={day}
        text={String(new Date(day).getUTCDate())}
        label={formatZonedTime(day, 'fullDate', 'UTC')}
        isFilled={day === days?.firstDay || day === days?.lastDay}
        isSelected={isSelected(day)}
        isDisabled={day > maxDay}
        onPress={() => onDayPress(day)}
      />
    ) : (
      <View key={day} style={styles.column} />
    );
  }

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(day => (
          <Caption key={day} align="center" isCompact style={styles.column}>
            {formatZonedTime(day, 'shortWeekday', 'UTC')}
          </Caption>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.some(isSelected) && renderRangeFill(week)}
          {week.map(renderDay)}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { height: WEEKDAYS_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  week: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  rangeFill: { position: 'absolute', top: 1, bottom: 1, borderRadius: radii.field },
});
