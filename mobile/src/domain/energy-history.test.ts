import { range } from 'es-toolkit/math';
import { buildBalanceDays, buildDailySummaries } from '../../test/daily-summary-builders';
import { buildEnergyHistory } from './energy-history';

describe('buildEnergyHistory', () => {
  it("keeps today's weight and omits today's intake", () => {
    const days = buildDailySummaries('2027-01-13', [
      { balanceKcal: -100 },
      { balanceKcal: -1400, weightKg: 70 },
    ]);

    expect(buildEnergyHistory(days).records).toEqual([
      { intakeKcal: 1900, weightKg: null },
      { intakeKcal: null, weightKg: 70 },
    ]);
  });

  it('attributes the displayed expenditure to the health store after 7 days of active energy', () => {
    const days = buildBalanceDays(
      '2027-01-07',
      range(8).map(() => null),
    );

    expect(buildEnergyHistory(days).displayedExpenditure).toEqual({ source: 'health', kcal: 2000 });
  });
});
