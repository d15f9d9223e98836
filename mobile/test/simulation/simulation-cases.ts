import type { SimulationConditions } from './simulated-user';

/** Each case changes `STANDARD_CONDITIONS` in one way that real logs do. */
export const SIMULATION_CASES = {
  standard: {},
  '15% of days half logged': { halfLoggedProbability: 0.15 },
  'one weight mistyped by 9 kg': { weightTypoKg: 9 },
  '1.5 kg first-week water drop': { firstWeekWaterLossKg: 1.5 },
  '1.5 kg first-week water drop, day 28': { firstWeekWaterLossKg: 1.5, dayCount: 28 },
  'activity up 300 kcal': { activityChangeKcal: 300 },
  '500 kcal more on unlogged days': { unloggedSurplusKcal: 500 },
  'larger, slower water swings': { waterDeviationKg: 0.8, waterAutocorrelation: 0.85 },
  'three times the drift': { driftKcal: 15 },
} satisfies Record<string, Partial<SimulationConditions>>;
