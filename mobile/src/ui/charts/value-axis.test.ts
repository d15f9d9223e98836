import fc from 'fast-check';
import { calculateValueAxis } from './value-axis';

const WEIGHT_AXIS = { values: [69, 70.2], goalValues: [], minSpan: 1, includesZero: false };

it('extends to a goal near the data', () => {
  expect(calculateValueAxis({ ...WEIGHT_AXIS, goalValues: [67] })).toMatchObject({
    ticks: [67, 68, 69, 70],
    distantGoal: null,
  });
});

it('reports a distant goal instead of extending to it', () => {
  expect(calculateValueAxis({ ...WEIGHT_AXIS, goalValues: [60] })).toMatchObject({
    ticks: [69, 69.5, 70],
    fractionDigits: 1,
    distantGoal: 60,
  });
});

it('centers equal values', () => {
  expect(calculateValueAxis({ ...WEIGHT_AXIS, values: [70, 70] }).ticks).toEqual([69.5, 70, 70.5]);
});

it('starts at zero for positive bars', () => {
  expect(
    calculateValueAxis({ values: [1800, 2300], goalValues: [2000], minSpan: 1000, includesZero: true })
      .minValue,
  ).toBe(0);
});

it('covers every value and has at least two ticks', () => {
  const valueArbitrary = fc.integer({ min: -100_000, max: 100_000 });
  fc.assert(
    fc.property(
      fc.array(valueArbitrary, { minLength: 1 }),
      fc.array(valueArbitrary),
      fc.boolean(),
      (values, goalValues, includesZero) => {
        const { minValue, maxValue, ticks } = calculateValueAxis({
          values,
          goalValues,
          minSpan: 1,
          includesZero,
        });

        expect(minValue).toBeLessThanOrEqual(Math.min(...values));
        expect(maxValue).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.length).toBeGreaterThanOrEqual(2);
      },
    ),
  );
});
