import { maxBy, minBy } from 'es-toolkit/array';
import type { DailySummary } from './daily-summary';
import { isBalanceGoalMet, isIntakeGoalMet } from './goals';
import { calculateStatistics, listCountedDays, METRIC_SELECTORS, type MetricStatistics } from './metrics';

/** All three energies cover the same logged days, so intake minus expenditure is the balance. */
export interface Report {
  balance: MetricStatistics;
  intake: MetricStatistics;
  expenditure: MetricStatistics;
  /** The period's days before today. The other counts and the ranking cover only these. */
  completedDayCount: number;
  loggedDayCount: number;
  balanceGoalDayCount: number;
  intakeGoalDayCount: number;
  bestDay: DailySummary | null;
  /** Null unless a day is further from its goal than `bestDay`. */
  worstDay: DailySummary | null;
}

export function calculateGoalDifferenceKcal({ balanceKcal, goals }: DailySummary): number {
  return balanceKcal - goals.balanceKcal;
}

function calculateGoalDistanceKcal(day: DailySummary): number {
  return Math.abs(calculateGoalDifferenceKcal(day));
}

/** Returns null if no day is logged. */
export function buildReport(summaries: readonly DailySummary[]): Report | null {
  const countedDays = listCountedDays(summaries, METRIC_SELECTORS.balance);
  const balance = calculateStatistics(countedDays, METRIC_SELECTORS.balance);
  const intake = calculateStatistics(countedDays, METRIC_SELECTORS.intake);
  const expenditure = calculateStatistics(countedDays, METRIC_SELECTORS.expenditure);
  if (!balance || !intake || !expenditure) return null;

  const loggedDays = countedDays.filter(({ isToday }) => !isToday);
  const bestDay = minBy(loggedDays, calculateGoalDistanceKcal) ?? null;
  const worstDay = maxBy(loggedDays, calculateGoalDistanceKcal) ?? null;
  return {
    balance,
    intake,
    expenditure,
    completedDayCount: summaries.filter(({ isToday }) => !isToday).length,
    loggedDayCount: loggedDays.length,
    balanceGoalDayCount: loggedDays.filter((day) => isBalanceGoalMet(day.balanceKcal, day.goals.balanceKcal))
      .length,
    intakeGoalDayCount: loggedDays.filter((day) => isIntakeGoalMet(day.intakeKcal, day.goals)).length,
    bestDay,
    worstDay: worstDay === bestDay ? null : worstDay,
  };
}
