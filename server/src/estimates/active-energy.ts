import type { ExerciseEstimateRequest } from '@calorie-balance/contracts/estimates';

/** One MET is 1 kcal per kg and hour. The first is resting energy, which the app counts separately. */
export function calculateActiveKcal(
  met: number,
  { weightKg, durationMinutes }: ExerciseEstimateRequest,
): number {
  return Math.round(((met - 1) * weightKg * durationMinutes) / 60);
}
