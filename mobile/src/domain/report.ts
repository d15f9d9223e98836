import { maxBy, minBy } from 'es-toolkit/array';
import { GOAL_SELECTORS } from './chart-series';
import type { DailySummary } from './daily-summary';
import { isBalanceGoalMet, isIntakeGoalMet } from './goals';
import {
  calculateStatistics,
  listCompletedDays,
  listCountedDays,
  METRIC_SELECTORS,
  type MetricStatistics,
} from './metrics';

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
  /** Null with fewer than two logged days. */
  bestDay: DailySummary | null;
  /** Null unless a day is further from its goal than `bestDay`. */
  worstDay: DailySummary | null;
}

export type GoalMetric = 'balance' | 'intake' | 'expenditure' | 'steps' | 'sleep' | 'water';

/** Today and a day without a value meet no goal. */
export function isGoalMet(day: DailySummary, metric: GoalMetric): boolean {
  const value = METRIC_SELECTORS[metric](day);
  if (day.isToday || value === null) return false;
  if (metric === 'balance') return isBalanceGoalMet(value, day.goals.balanceKcal);
  if (metric === 'intake') return isIntakeGoalMet(value, day.goals);
  return value >= GOAL_SELECTORS[metric](day.goals);
}

export function countGoalDays(summaries: readonly DailySummary[], metric: GoalMetric): number {
  return summaries.filter((day) => isGoalMet(day, metric)).length;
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

  const loggedDays = listCompletedDays(countedDays);
  const rankedDays = loggedDays.length > 1 ? loggedDays : [];
  const bestDay = minBy(rankedDays, calculateGoalDistanceKcal) ?? null;
  const worstDay = maxBy(rankedDays, calculateGoalDistanceKcal) ?? null;
  return {
    balance,
    intake,
    expenditure,
    completedDayCount: listCompletedDays(summaries).length,
    loggedDayCount: loggedDays.length,
    balanceGoalDayCount: countGoalDays(loggedDays, 'balance'),
    intakeGoalDayCount: countGoalDays(loggedDays, 'intake'),
    bestDay,
    worstDay: worstDay === bestDay ? null : worstDay,
  };
}
