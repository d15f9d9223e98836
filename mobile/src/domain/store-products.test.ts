import { calculateYearlySavingPercent } from './store-products';

it.each([
  [580, 4800, 31],
  [500, 5000, 16],
  [500, 4800, 20],
  [500, 6000, 0],
  [500, 7000, 0],
])(
  'a monthly price of %d and a yearly price of %d save %d percent',
  (monthlyPrice, yearlyPrice, expected) => {
    expect(calculateYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expected);
  },
);
