import { buildDailySummaries } from '../../test/daily-summary-builders';
import { calculateWeightChangeKg } from './weight-change';

describe('calculateWeightChangeKg', () => {
  it('subtracts the first daily weight from the last', () => {
    const days = buildDailySummaries('2027-01-04', [
      {},
      { weightKg: 70 },
      { weightKg: 71 },
      { weightKg: 69.5 },
      {},
    ]);

    expect(calculateWeightChangeKg(days)).toBe(-0.5);
  });

  it('returns null for a single weight', () => {
    expect(calculateWeightChangeKg(buildDailySummaries('2027-01-04', [{ weightKg: 70 }, {}]))).toBeNull();
  });
});
