import { evaluateEstimator } from '../../test/simulation/evaluate-estimator';
import { SIMULATION_CASES } from '../../test/simulation/simulation-cases';

const USER_COUNT = 200;

describe.each([
  'standard',
  '15% of days half logged',
  'one weight mistyped by 9 kg',
  '1.5 kg first-week water drop',
] as const)('simulated users at day 90: %s', (caseName) => {
  const evaluation = evaluateEstimator(SIMULATION_CASES[caseName], USER_COUNT);

  it('has at most half the median error of the 28-day regression', () => {
    expect(evaluation.errorKcal / evaluation.baselineErrorKcal).toBeLessThanOrEqual(0.5);
  });

  it('covers the true expenditure for at least 70% of users', () => {
    expect(evaluation.coveragePercent).toBeGreaterThanOrEqual(70);
  });

  it('has a median interval within 200 kcal of the estimate', () => {
    expect(evaluation.marginKcal).toBeLessThanOrEqual(200);
  });

  it('covers the true weight 8 weeks later for at least 70% of users', () => {
    expect(evaluation.outlookCoveragePercent).toBeGreaterThanOrEqual(70);
  });
});

it.each(['activity up 300 kcal', '1.5 kg first-week water drop, day 28'] as const)(
  'has a lower median error than the 28-day regression for simulated users with %s',
  (caseName) => {
    const { errorKcal, baselineErrorKcal } = evaluateEstimator(SIMULATION_CASES[caseName], USER_COUNT);

    expect(errorKcal).toBeLessThan(baselineErrorKcal);
  },
);
