import { calculateMealBudgets } from './daily-guide';
import { addDays, buildInstant, getLocalDate, listDates, MS_PER_DAY, type LocalDate } from './local-date';
import {
  listOpenSlots,
  MAIN_MEAL_SLOTS,
  type MainMealSlot,
  type MealSlot,
  type MealTimes,
} from './meal-slots';

export interface MealReminder {
  /** The date of the meal. A meal before 00:30 is announced on the date before. */
  localDate: LocalDate;
  slot: MainMealSlot;
  mealMinuteOfDay: number;
  /** Epoch milliseconds. */
  triggerAt: number;
  budgetKcal: number;
  /** How far the day's intake exceeds its goal, or 0. */
  excessKcal: number;
}

interface DayProgress {
  remainingKcal: number;
  loggedSlots: readonly MealSlot[];
}

interface ReminderInput {
  now: Date;
  mealTimes: MealTimes;
  intakeGoalKcal: number;
  todayProgress: DayProgress;
}

export const REMINDER_LEAD_MINUTES = 30;

/** Three reminders a day stay below the 64 pending notifications that iOS keeps. */
const SCHEDULED_DAY_COUNT = 14;

/** iOS rejects a trigger time that has passed by the time it is scheduled. */
const MIN_DELAY_MS = 5000;

function listDayReminders(localDate: LocalDate, mealTimes: MealTimes, progress: DayProgress): MealReminder[] {
  return MAIN_MEAL_SLOTS.flatMap((slot) => {
    const triggerMinute = mealTimes[slot] - REMINDER_LEAD_MINUTES;
    const openSlots = listOpenSlots(mealTimes, progress.loggedSlots, triggerMinute);
    const budget = calculateMealBudgets(progress.remainingKcal, openSlots).find((meal) => meal.slot === slot);
    if (!budget) return [];
    return {
      localDate,
      slot,
      mealMinuteOfDay: mealTimes[slot],
      triggerAt: buildInstant(localDate, triggerMinute).getTime(),
      budgetKcal: budget.kcal,
      excessKcal: Math.max(0, -progress.remainingKcal),
    };
  });
}

/** Lists the reminders of the next 14 days. Days after today have no intake yet. */
export function listMealReminders({
  now,
  mealTimes,
  intakeGoalKcal,
  todayProgress,
}: ReminderInput): MealReminder[] {
  const today = getLocalDate(now);
  const noProgress = { remainingKcal: intakeGoalKcal, loggedSlots: [] };
  return listDates({ startDate: today, endDate: addDays(today, SCHEDULED_DAY_COUNT) })
    .flatMap((localDate) =>
      listDayReminders(localDate, mealTimes, localDate === today ? todayProgress : noProgress),
    )
    .filter(({ triggerAt }) => {
      const delayMs = triggerAt - now.getTime();
      return delayMs >= MIN_DELAY_MS && delayMs <= SCHEDULED_DAY_COUNT * MS_PER_DAY;
    });
}
