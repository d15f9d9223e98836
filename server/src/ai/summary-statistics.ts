import type { DayTotals } from '@calorie-balance/contracts/summaries';
import { isNotNil, mean } from 'es-toolkit';

export interface SummaryStatistics {
  loggedDayCount: number;
  averageIntakeKcal: number | null;
  averageBalanceKcal: number | null;
}

function calculateRoundedMean(values: (number | undefined)[]): number | null {
  const knownValues = values.filter(isNotNil);
  return knownValues.length === 0 ? null : Math.round(mean(knownValues));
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
