import { randomNormal } from 'd3-random';
import type { EnergyRecord } from '../../src/domain/energy-records';
import { roundTo } from '../../src/domain/rounding';

export const STANDARD_CONDITIONS = {
  dayCount: 90,
  unloggedProbability: 0.15,
  missingWeightProbability: 0.3,
  loggingErrorFraction: 0.1,
  waterDeviationKg: 0.5,
  waterAutocorrelation: 0.7,
  /** The standard deviation of one day's random change in expenditure. */
  driftKcal: 5,
  halfLoggedProbability: 0,
  /** Added to the weight of one of the last 28 days. */
  weightTypoKg: 0,
  firstWeekWaterLossKg: 0,
  /** Added to the expenditure from a day 3 to 8 weeks before the end. */
  activityChangeKcal: 0,
  /** Eaten in addition on unlogged days. */
  unloggedSurplusKcal: 0,
};

export type SimulationConditions = typeof STANDARD_CONDITIONS;

/** A day's record beside the true values on its morning. */
interface SimulatedDay extends EnergyRecord {
  trueMassKg: number;
  trueExpenditureKcal: number;
}

export interface SimulatedUser {
  priorKcal: number;
  /** `dayCount` recorded days, followed by `FORECAST_DAY_COUNT` days for checking the outlook. */
  days: SimulatedDay[];
}

export const FORECAST_DAY_COUNT = 56;

export function simulateUser(conditions: SimulationConditions, drawUniform: () => number): SimulatedUser {
  const { dayCount, waterDeviationKg, waterAutocorrelation } = conditions;
  const drawNormal = randomNormal.source(drawUniform)();
  let massKg = 55 + 45 * drawUniform();
  let expenditureKcal = 700 + 22 * massKg + 200 * drawNormal();
  let waterKg = waterDeviationKg * drawNormal();
  const priorKcal = expenditureKcal + 300 * drawNormal();
  const usualIntakeKcal = expenditureKcal - 600 + 800 * drawUniform();
  const typoDayIndex = dayCount - 1 - Math.floor(28 * drawUniform());
  const changeDayIndex = dayCount - 21 - Math.floor(35 * drawUniform());

  const days: SimulatedDay[] = [];
  for (let dayIndex = 0; dayIndex < dayCount + FORECAST_DAY_COUNT; dayIndex++) {
    if (dayIndex === changeDayIndex) expenditureKcal += conditions.activityChangeKcal;
    const isLogged = drawUniform() >= conditions.unloggedProbability;
    const intakeKcal =
      usualIntakeKcal * (1 + 0.15 * drawNormal()) + (isLogged ? 0 : conditions.unloggedSurplusKcal);
    const loggedFraction = drawUniform() < conditions.halfLoggedProbability ? 0.5 : 1;
    const loggedKcal = intakeKcal * loggedFraction * (1 + conditions.loggingErrorFraction * drawNormal());
    const typoKg = dayIndex === typoDayIndex ? conditions.weightTypoKg : 0;
    const hasWeight = drawUniform() >= conditions.missingWeightProbability || typoKg !== 0;
    const lostWaterKg = conditions.firstWeekWaterLossKg * Math.min(1, dayIndex / 7);
    const measuredKg = massKg + waterKg - lostWaterKg + typoKg + 0.1 * drawNormal();
    days.push({
      intakeKcal: isLogged ? Math.round(loggedKcal) : null,
      weightKg: hasWeight ? roundTo(measuredKg, 1) : null,
      trueMassKg: massKg - lostWaterKg,
      trueExpenditureKcal: expenditureKcal,
    });

    const massChangeKg = (intakeKcal - expenditureKcal) / 7700;
    massKg += massChangeKg;
    expenditureKcal += 22 * massChangeKg + conditions.driftKcal * drawNormal();
    waterKg =
      waterAutocorrelation * waterKg +
      waterDeviationKg * Math.sqrt(1 - waterAutocorrelation ** 2) * drawNormal();
  }
  return { priorKcal, days };
}
