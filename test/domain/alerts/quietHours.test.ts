import { isInQuietHours } from '@/domain/alerts/quietHours';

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
