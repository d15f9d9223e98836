import { meanBy, range } from 'es-toolkit/math';
import { EXPENDITURE_KCAL_PER_KG } from './energy-filter';
import { INTERVAL_Z_SCORE, type EnergyModel } from './expenditure-estimate';
import { isTargetWeightReached, type Goals } from './goals';
import type { LocalDate } from './local-date';
import { KCAL_PER_KG } from './units';

/** `lowerKg` and `upperKg` bound an 80% interval. */
interface ProjectedWeight {
  weightKg: number;
  lowerKg: number;
  upperKg: number;
}

/** `distant` means that the weight moves toward the target but levels off or needs over two years. */
type TargetForecast =
  { status: 'approaching'; dayCount: number } | { status: 'reached' | 'distant' | 'steady' | 'diverging' };

interface TargetWindow {
  firstDayCount: number;
  lastDayCount: number | null;
}

const RECENT_INTAKE_DAY_COUNT = 28;
const MAX_WEIGHT_AGE_DAYS = 14;
const MAX_FORECAST_DAY_COUNT = 730;
/** A daily balance below this is less than 0.1 kg a month. */
const STEADY_BALANCE_KCAL = 25;
/** The standard deviation of one day's lasting change in the balance. */
const BALANCE_DRIFT_KCAL = 10;

function summarizeRecentIntake({ records }: EnergyModel): {
  meanKcal: number;
  dailyVariance: number;
  meanVariance: number;
} {
  const recentRecords = records.slice(-RECENT_INTAKE_DAY_COUNT);
  const meanKcal = meanBy(recentRecords, ({ intakeKcal }) => intakeKcal);
  const dailyVariance = meanBy(recentRecords, ({ intakeKcal, intakeVariance, intakeStatus }) =>
    intakeStatus === 'logged' ? (intakeKcal - meanKcal) ** 2 : intakeVariance,
  );
  return { meanKcal, dailyVariance, meanVariance: dailyVariance / recentRecords.length };
}

/** Returns the weight in `dayCount` days if the recent intake continues. */
export function projectWeight(model: EnergyModel, dayCount: number): ProjectedWeight {
  const { state } = model;
  const intake = summarizeRecentIntake(model);
  // Expenditure follows the weight, so the effect of today's balance decays exponentially.
  const kgPerKcal =
    (1 - Math.exp((-dayCount * EXPENDITURE_KCAL_PER_KG) / KCAL_PER_KG)) / EXPENDITURE_KCAL_PER_KG;
  const weightKg = state.massKg + kgPerKcal * (intake.meanKcal - state.expenditureKcal);

  const estimationVariance =
    state.massVariance -
    2 * kgPerKcal * state.massExpenditureCovariance +
    kgPerKcal ** 2 * (state.expenditureVariance + intake.meanVariance);
  // The sum of a random walk over n days has the variance of one step times n³ / 3.
  const futureVariance =
    (dayCount * intake.dailyVariance + (BALANCE_DRIFT_KCAL ** 2 * dayCount ** 3) / 3) / KCAL_PER_KG ** 2;
  const marginKg = INTERVAL_Z_SCORE * Math.sqrt(estimationVariance + futureVariance);
  return { weightKg, lowerKg: weightKg - marginKg, upperKg: weightKg + marginKg };
}

/** Solves the curve of `projectWeight` for the day on which it meets the target. */
export function forecastTarget(model: EnergyModel, goals: Goals): TargetForecast {
  const { massKg, expenditureKcal } = model.state;
  if (isTargetWeightReached(massKg, goals)) return { status: 'reached' };
  const balanceKcal = summarizeRecentIntake(model).meanKcal - expenditureKcal;
  if (Math.abs(balanceKcal) < STEADY_BALANCE_KCAL) return { status: 'steady' };

  const equilibriumChangeKg = balanceKcal / EXPENDITURE_KCAL_PER_KG;
  const requiredFraction = (goals.targetWeightKg - massKg) / equilibriumChangeKg;
  if (requiredFraction < 0) return { status: 'diverging' };
  if (requiredFraction >= 1) return { status: 'distant' };
  const dayCount = Math.ceil((-Math.log(1 - requiredFraction) * KCAL_PER_KG) / EXPENDITURE_KCAL_PER_KG);
  return dayCount > MAX_FORECAST_DAY_COUNT ? { status: 'distant' } : { status: 'approaching', dayCount };
}

/** Returns the days on which the band contains the target, to the week. The end is null after two years. */
export function findTargetWindow(model: EnergyModel, targetWeightKg: number): TargetWindow {
  const isLosing = targetWeightKg < model.state.massKg;
  const isPastTarget = (weightKg: number): boolean =>
    isLosing ? weightKg <= targetWeightKg : weightKg >= targetWeightKg;
  const weeks = range(0, MAX_FORECAST_DAY_COUNT, 7).map((dayCount) => {
    const { lowerKg, upperKg } = projectWeight(model, dayCount);
    return { dayCount, bounds: [lowerKg, upperKg] };
  });
  return {
    firstDayCount: weeks.find(({ bounds }) => bounds.some(isPastTarget))?.dayCount ?? MAX_FORECAST_DAY_COUNT,
    lastDayCount: weeks.find(({ bounds }) => bounds.every(isPastTarget))?.dayCount ?? null,
  };
}

/** Without a recent weight, even the starting point of the outlook would be an extrapolation. */
export function hasRecentWeight({ records }: EnergyModel): boolean {
  return records.slice(-1 - MAX_WEIGHT_AGE_DAYS).some(({ weightKg }) => weightKg !== null);
}

export function getMonthPart(localDate: LocalDate): 'early' | 'middle' | 'late' {
  const dayOfMonth = Number(localDate.slice(8));
  if (dayOfMonth <= 10) return 'early';
  return dayOfMonth <= 20 ? 'middle' : 'late';
}
