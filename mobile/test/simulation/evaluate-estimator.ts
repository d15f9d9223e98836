import { randomLcg } from 'd3-random';
import { mean, meanBy, medianBy } from 'es-toolkit/math';
import { isNotNil } from 'es-toolkit/predicate';
import { listWeightReadings, type EnergyRecord } from '../../src/domain/energy-records';
import { fitEnergyModel, getExpenditureEstimate } from '../../src/domain/expenditure-estimate';
import { KCAL_PER_KG } from '../../src/domain/units';
import { projectWeight } from '../../src/domain/weight-outlook';
import { fitWeightTrend } from '../../src/domain/weight-trend';
import {
  FORECAST_DAY_COUNT,
  simulateUser,
  STANDARD_CONDITIONS,
  type SimulatedUser,
  type SimulationConditions,
} from './simulated-user';

/** Reserved for tests and published figures. Tune the estimator's constants on other seeds. */
const EVALUATION_SEED = 20_270_114;

/** Errors and margins are medians over the users who had enough records for an estimate. */
interface Evaluation {
  errorKcal: number;
  baselineErrorKcal: number;
  marginKcal: number;
  coveragePercent: number;
  outlookCoveragePercent: number;
}

/** The baseline: mean intake minus the energy of the weight's slope, over the last 28 days. */
function estimateByRegression(records: readonly EnergyRecord[]): number {
  const recentRecords = records.slice(-28);
  const meanIntakeKcal = mean(recentRecords.map(({ intakeKcal }) => intakeKcal).filter(isNotNil));
  return meanIntakeKcal - KCAL_PER_KG * fitWeightTrend(listWeightReadings(recentRecords)).kgPerDay;
}

function evaluateUser({ days, priorKcal }: SimulatedUser): Evaluation | null {
  const records = days.slice(0, -FORECAST_DAY_COUNT);
  const model = fitEnergyModel(records, priorKcal);
  const trueKcal = records.at(-1)?.trueExpenditureKcal;
  const futureMassKg = days.at(-1)?.trueMassKg;
  if (!model || trueKcal === undefined || futureMassKg === undefined) return null;

  const { kcal, lowerKcal, upperKcal } = getExpenditureEstimate(model.state);
  const { lowerKg, upperKg } = projectWeight(model, FORECAST_DAY_COUNT);
  return {
    errorKcal: Math.abs(kcal - trueKcal),
    baselineErrorKcal: Math.abs(estimateByRegression(records) - trueKcal),
    marginKcal: (upperKcal - lowerKcal) / 2,
    coveragePercent: lowerKcal <= trueKcal && trueKcal <= upperKcal ? 100 : 0,
    outlookCoveragePercent: lowerKg <= futureMassKg && futureMassKg <= upperKg ? 100 : 0,
  };
}

export function evaluateEstimator(
  conditionOverrides: Partial<SimulationConditions>,
  userCount: number,
  seed = EVALUATION_SEED,
): Evaluation {
  const drawUniform = randomLcg(seed);
  const conditions = { ...STANDARD_CONDITIONS, ...conditionOverrides };
  const users = Array.from({ length: userCount }, () => simulateUser(conditions, drawUniform));
  const results = users.map(evaluateUser).filter(isNotNil);
  return {
    errorKcal: medianBy(results, ({ errorKcal }) => errorKcal),
    baselineErrorKcal: medianBy(results, ({ baselineErrorKcal }) => baselineErrorKcal),
    marginKcal: medianBy(results, ({ marginKcal }) => marginKcal),
    coveragePercent: meanBy(results, ({ coveragePercent }) => coveragePercent),
    outlookCoveragePercent: meanBy(results, ({ outlookCoveragePercent }) => outlookCoveragePercent),
  };
}
