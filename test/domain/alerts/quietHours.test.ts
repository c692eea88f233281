import { isInQuietHours, parseTimeOfDay } from '@/domain/alerts/quietHours';

describe('parseTimeOfDay', () => {
  it.each([
    ['22:00', '22:00'],
    [' 7 ', '07:00'],
    ['730', '07:30'],
    ['130', '01:30'],
    ['2215', '22:15'],
    ['22.15', '22:15'],
    ['22,15', '22:15'],
    ['7h30', '07:30'],
    ['10pm', '22:00'],
    ['10:30 P.M.', '22:30'],
    ['12 am', '00:00'],
    ['12 pm', '12:00'],
    ['24:00', '00:00'],
    ['２２：００', '22:00'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseTimeOfDay(text)).toBe(expected);
  });

  it.each(['', 'late', '25:00', '24:30', '22:60', '13pm', '0am', '7:5', '-1', '12345'])(
    'rejects "%s"',
    text => {
      expect(parseTimeOfDay(text)).toBeNull();
    },
  );
});

describe('isInQuietHours', () => {
  it.each([
    ['21:59', false],
    ['22:00', true],
    ['00:00', true],
    ['06:59', true],
    ['07:00', false],
  ])('at %s in a period from 22:00 to 07:00 is %s', (timeOfDay, expected) => {
    expect(isInQuietHours({ quietStart: '22:00', quietEnd: '07:00' }, timeOfDay)).toBe(expected);
  });

  it.each([
    ['08:59', false],
    ['09:00', true],
    ['17:00', false],
  ])('at %s in a period from 09:00 to 17:00 is %s', (timeOfDay, expected) => {
    expect(isInQuietHours({ quietStart: '09:00', quietEnd: '17:00' }, timeOfDay)).toBe(expected);
  });

  it('is false for a rule without quiet hours', () => {
    expect(isInQuietHours({ quietStart: null, quietEnd: null }, '03:00')).toBe(false);
  });
});
