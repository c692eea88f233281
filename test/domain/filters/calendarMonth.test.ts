import { getFirstWeekday, getMonthIndex, listGridWeeks } from '@/domain/filters/calendarMonth';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

it.each([
  ['US', SUNDAY],
  ['JP', SUNDAY],
  ['MX', SUNDAY],
  ['ES', MONDAY],
  ['TR', MONDAY],
  ['IR', SATURDAY],
  ['ZZ', MONDAY],
])('starts the week in %s on weekday %d', (countryCode, expected) => {
  expect(getFirstWeekday(countryCode)).toBe(expected);
});

it.each([
  ['2026-11', SUNDAY, '2026-11-01'],
  ['2026-11', MONDAY, '2026-10-26'],
  ['2026-11', SATURDAY, '2026-10-31'],
  ['1906-04', MONDAY, '1906-03-26'],
])('starts the grid of %s, with first weekday %d, on %s', (month, firstWeekday, expectedDate) => {
  const [[firstDay]] = listGridWeeks(getMonthIndex(Date.parse(month)), firstWeekday);

  expect(firstDay).toBe(Date.parse(expectedDate));
});
