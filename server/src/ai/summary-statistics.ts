import type { DayTotals } from '@calorie-balance/contracts/summaries';
import { isNotNil, mean } from 'es-toolkit';

export interface SummaryStatistics {
  loggedDayCount: number;
  averageIntakeKcal: number | null;
  averageBalanceKcal: number | null;
}

/** Rounds half away from zero, as the app does. `Math.round` would turn -70.5 into -70. */
function calculateRoundedMean(values: (number | undefined)[]): number | null {
  const knownValues = values.filter(isNotNil);
  if (knownValues.length === 0) return null;
  const average = mean(knownValues);
  return Math.sign(average) * Math.round(Math.abs(average));
}

/** Averages the completed, logged days as the app does, so that the model need not do arithmetic. */
export function calculateSummaryStatistics(days: DayTotals[]): SummaryStatistics {
  const loggedDays = days.filter((day) => !day.isPartial && day.intakeKcal !== undefined);
  return {
    loggedDayCount: loggedDays.length,
    averageIntakeKcal: calculateRoundedMean(loggedDays.map((day) => day.intakeKcal)),
    averageBalanceKcal: calculateRoundedMean(loggedDays.map((day) => day.balanceKcal)),
  };
}
