import { range } from 'es-toolkit/math';
import type { EnergyRecord } from './energy-records';
import { countUsableRecords, estimateExpenditure } from './expenditure-estimate';

/** By default a person who maintains 70 kg on 2,200 kcal. */
function buildRecords(
  dayCount: number,
  getOverrides: (dayIndex: number) => Partial<EnergyRecord> = () => ({}),
) {
  return range(dayCount).map((dayIndex) => ({ intakeKcal: 2200, weightKg: 70, ...getOverrides(dayIndex) }));
}

/** The precision argument of `toBeCloseTo` for a tolerance of 50. */
const WITHIN_50_KCAL = -2;

describe('estimateExpenditure', () => {
  it.each([1600, 2200, 2900])('finds the maintenance intake from a prior of %d kcal', (priorKcal) => {
    expect(estimateExpenditure(buildRecords(90), priorKcal)?.kcal).toBeCloseTo(2200, WITHIN_50_KCAL);
  });

  it('adds the energy of lost weight to the intake', () => {
    const records = buildRecords(90, (dayIndex) => ({ weightKg: 70 - (dayIndex * 300) / 7700 }));

    expect(estimateExpenditure(records, 2200)?.kcal).toBeCloseTo(2500, WITHIN_50_KCAL);
  });

  it('narrows the interval as records accumulate', () => {
    const earlyEstimate = estimateExpenditure(buildRecords(21), 2200);
    const lateEstimate = estimateExpenditure(buildRecords(90), 2200);

    expect(earlyEstimate?.upperKcal).toBeGreaterThan(2450);
    expect(lateEstimate?.upperKcal).toBeLessThan(2320);
  });

  it.each([0, 45, 89])('ignores a weight mistyped on day %d', (typoDayIndex) => {
    const records = buildRecords(90).with(typoDayIndex, { intakeKcal: 2200, weightKg: 79 });

    expect(estimateExpenditure(records, 2200)?.kcal).toBe(2200);
  });

  it('does not count unlogged days as 0 kcal', () => {
    const records = buildRecords(90, (dayIndex) => (dayIndex % 3 === 0 ? { intakeKcal: null } : {}));

    expect(estimateExpenditure(records, 2200)?.kcal).toBe(2200);
  });

  it('treats half-logged days as unlogged', () => {
    const records = buildRecords(90, (dayIndex) => (dayIndex % 5 === 0 ? { intakeKcal: 1100 } : {}));

    expect(estimateExpenditure(records, 2200)?.kcal).toBe(2200);
  });

  it('counts a weekly fast of 0 kcal', () => {
    const records = buildRecords(90, (dayIndex) => (dayIndex % 7 === 0 ? { intakeKcal: 0 } : {}));

    expect(estimateExpenditure(records, 2200)?.kcal).toBeCloseTo(1886, WITHIN_50_KCAL);
  });

  it('counts the 500 kcal days of a 5:2 diet', () => {
    const records = buildRecords(90, (dayIndex) =>
      [0, 3].includes(dayIndex % 7) ? { intakeKcal: 500 } : {},
    );

    expect(estimateExpenditure(records, 2200)?.kcal).toBeCloseTo(1714, WITHIN_50_KCAL);
  });

  it('works with one weight a week', () => {
    const records = buildRecords(90, (dayIndex) => (dayIndex % 7 === 0 ? {} : { weightKg: null }));

    expect(estimateExpenditure(records, 2600)?.kcal).toBeCloseTo(2200, WITHIN_50_KCAL);
  });

  it.each([
    ['no records', []],
    ['13 days', buildRecords(13)],
    ['no intake', buildRecords(90, () => ({ intakeKcal: null }))],
    ['5 weights', buildRecords(90, (dayIndex) => (dayIndex % 20 === 0 ? {} : { weightKg: null }))],
  ])('returns null for %s', (_description, records) => {
    expect(estimateExpenditure(records, 2200)).toBeNull();
  });
});

describe('countUsableRecords', () => {
  it('counts only the logged days from the first weight to the last', () => {
    const records = buildRecords(30, (dayIndex) => ([10, 14].includes(dayIndex) ? {} : { weightKg: null }));

    expect(countUsableRecords(records)).toEqual({ loggedDayCount: 5, weightCount: 2 });
  });
});
