import { calculateWeightPace } from './weight-trend';

function buildDays(weights: (number | null)[]) {
  return weights.map((weightKg) => ({ weightKg }));
}

describe('calculateWeightPace', () => {
  it('gives the weekly slope in kg and as a percentage of the mean weight', () => {
    const days = buildDays([70.4, null, null, null, 70, null, null, null, 69.6]);

    expect(calculateWeightPace(days)).toEqual({
      kgPerWeek: expect.closeTo(-0.7),
      percentPerWeek: expect.closeTo(-1),
    });
  });

  it('follows the trend when the first and last readings are equal', () => {
    const days = buildDays([70, 70.6, 70.4, 70.2, 70, 69.8, 69.6, 69.4, 70]);

    expect(calculateWeightPace(days)?.kgPerWeek).toBeCloseTo(-0.65);
  });

  it('ignores a mistyped reading', () => {
    expect(calculateWeightPace(buildDays([68, 68, 68, 68, 68, 68, 68, 68, 86]))?.kgPerWeek).toBe(0);
  });

  it.each([
    ['no readings', []],
    ['two readings', [70, null, null, null, null, null, null, 69]],
    ['readings that span under a week', [70, 69.8, 69.5, 69]],
  ])('returns null for %s', (_description, weights) => {
    expect(calculateWeightPace(buildDays(weights))).toBeNull();
  });
});
