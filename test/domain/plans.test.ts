import { getSavingPercent } from '@/domain/plans';

const YEARLY = { id: 'yearly', price: 19.99 };
const MONTHLY = { id: 'monthly', price: 2.99 };

it('compares the yearly plan with twelve monthly payments', () => {
  expect(getSavingPercent(YEARLY, [YEARLY, MONTHLY])).toBe(44);
});

it('rounds the saving down', () => {
  const yearly = { ...YEARLY, price: 17.99 };

  expect(getSavingPercent(yearly, [yearly, MONTHLY])).toBe(49);
});

it('gives no saving for the most expensive plan', () => {
  expect(getSavingPercent(MONTHLY, [YEARLY, MONTHLY])).toBe(0);
});

it('gives no saving when there is one plan', () => {
  expect(getSavingPercent(YEARLY, [YEARLY])).toBe(0);
});
