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

it.each([
  [
    [-750, 380],
    [-500, 0, 500],
  ],
  [
    [-200, 900],
    [-500, 0, 500],
  ],
  [
    [-1400, 20],
    [-1500, -1000, -500, 0],
  ],
])('gives signed values %j the ticks %j', (values, expectedTicks) => {
  const { ticks } = calculateValueAxis({ values, goalValues: [], minSpan: 400, includesZero: true });

  expect(ticks).toEqual(expectedTicks);
});

describe('for any input', () => {
  const valueArbitrary = fc.integer({ min: -100_000, max: 100_000 });
  const inputArbitrary = fc.record({
    values: fc.array(valueArbitrary, { minLength: 1 }),
    goalValues: fc.array(valueArbitrary),
    minSpan: fc.constant(1),
    includesZero: fc.boolean(),
  });

  it('covers every value', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { minValue, maxValue } = calculateValueAxis(input);

        expect(input.values.filter((value) => value < minValue || value > maxValue)).toEqual([]);
      }),
    );
  });

  it('has at least two ticks', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(calculateValueAxis(input).ticks.length).toBeGreaterThanOrEqual(2);
      }),
    );
  });
});
