import {
  calculateExerciseGuide,
  calculateMealBudgets,
  calculateRemainingKcal,
  type ExerciseGuide,
  type MealBudget,
} from '../domain/daily-guide';
import type { DailySummary } from '../domain/daily-summary';
import type { WeightEntry } from '../domain/entries';
import { getLocalDate, getMinuteOfDay } from '../domain/local-date';
import { listOpenSlots } from '../domain/meal-slots';
import { getDailySummary } from './daily-summaries';
import type { Database } from './database';
import { hasMealOrExercise } from './entries';
import { listLoggedSlots } from './meal-entries';
import { getSettings } from './settings';
import { findNearestWeight } from './weight-entries';

export interface TodayOverview {
  summary: DailySummary;
  /** True while no meal or exercise exists on any day. The balance is then shown as 0. */
  isFirstRun: boolean;
  remainingKcal: number;
  /** The open slots in time order. The first is the next meal. */
  mealBudgets: MealBudget[];
  exerciseGuide: ExerciseGuide;
  latestWeight: WeightEntry | null;
}

export function getTodayOverview(database: Database, now: Date): TodayOverview {
  const today = getLocalDate(now);
  const summary = getDailySummary(database, today, now);
  const remainingKcal = calculateRemainingKcal(summary);
  const openSlots = listOpenSlots(
    getSettings(database).mealTimes,
    listLoggedSlots(database, today),
    getMinuteOfDay(now),
  );
  return {
    summary,
    isFirstRun: !hasMealOrExercise(database),
    remainingKcal,
    mealBudgets: calculateMealBudgets(remainingKcal, openSlots),
    exerciseGuide: calculateExerciseGuide(summary),
    latestWeight: findNearestWeight(database, today),
  };
}
