import type { DayTotals } from '@calorie-balance/contracts/summaries';
import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import type { DailySummary } from './daily-summary';
import { LIMITS } from './limits';
import { METRIC_SELECTORS, type Metric } from './metrics';
import { calculateNutrientCoverage } from './nutrient-coverage';
import type { Nutrient } from './nutrition';
import { roundTo } from './rounding';
import type { Settings } from './settings';

/** How many days of totals accompany a question in Ask. */
export const RECENT_DAY_COUNT = 28;

/** Returns what an AI request may say about a day, or null if nothing is known. */
export function buildDayTotals(day: DailySummary, settings: Settings): DayTotals | null {
  function readMetric(metric: Metric, fractionDigits = 0): number | undefined {
    const value = METRIC_SELECTORS[metric](day);
    return value === null ? undefined : roundTo(value, fractionDigits);
  }

  // The model would take the sum over a few of the meals for the whole day's amount.
  function readNutrient(nutrient: Nutrient): number | undefined {
    return calculateNutrientCoverage([day], nutrient).isSufficient ? readMetric(nutrient, 1) : undefined;
  }

  const restingKcal = readMetric('restingEnergy');
  const knownValues = omitBy(
    {
      intakeKcal: readMetric('intake'),
      activeKcal: day.activeKcal > 0 ? readMetric('activeEnergy') : undefined,
      restingKcal,
      isRestingEstimated: (restingKcal !== undefined && day.resting.source !== 'health') || undefined,
      balanceKcal: readMetric('balance'),
      proteinG: readNutrient('protein'),
      fatG: readNutrient('fat'),
      carbG: readNutrient('carb'),
      saltG: readNutrient('salt'),
      weightKg: readMetric('weight', LIMITS.weightKg.fractionDigits),
      stepCount: settings.isStepsEnabled ? readMetric('steps') : undefined,
      sleepMinutes: settings.isSleepEnabled ? readMetric('sleep') : undefined,
      waterMl: settings.isWaterEnabled ? readMetric('water') : undefined,
    },
    isUndefined,
  );
  if (Object.keys(knownValues).length === 0) return null;
  return { date: day.localDate, ...(day.isToday && { isPartial: true }), ...knownValues };
}
