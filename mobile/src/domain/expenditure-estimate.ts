import { sumBy } from 'es-toolkit/math';
import { runEnergyFilter, type EnergyState } from './energy-filter';
import { cleanRecords, listPlausibleWeights, type CleanedRecord, type EnergyRecord } from './energy-records';

/** `lowerKcal` and `upperKcal` bound an 80% interval. */
export interface ExpenditureEstimate {
  kcal: number;
  lowerKcal: number;
  upperKcal: number;
}

interface RecordCounts {
  /** Only days from the first weight to the last, because no measured weight change covers the others. */
  loggedDayCount: number;
  weightCount: number;
}

export interface EnergyModel {
  state: EnergyState;
  records: CleanedRecord[];
}

interface Hypothesis extends EnergyState {
  /** The logarithm of the posterior probability, up to a constant. */
  logProbability: number;
}

export const REQUIRED_RECORD_COUNTS: RecordCounts = { loggedDayCount: 14, weightCount: 6 };

/** 80% of a normal distribution lies within this many standard deviations of its mean. */
export const INTERVAL_Z_SCORE = 1.2816;

/** Either expenditure only drifted, or a change of activity moved it about `changeAgeDays` ago. */
const ACTIVITY_HYPOTHESES = [
  { changeAgeDays: null, priorProbability: 0.7 },
  { changeAgeDays: 21, priorProbability: 0.1 },
  { changeAgeDays: 35, priorProbability: 0.1 },
  { changeAgeDays: 49, priorProbability: 0.1 },
];

export function countUsableRecords(dailyRecords: readonly EnergyRecord[]): RecordCounts {
  const readings = listPlausibleWeights(dailyRecords);
  const [firstReading, lastReading] = [readings.at(0), readings.at(-1)];
  if (!firstReading || !lastReading) return { loggedDayCount: 0, weightCount: 0 };
  const enclosedRecords = dailyRecords.slice(firstReading.dayIndex, lastReading.dayIndex + 1);
  return {
    loggedDayCount: enclosedRecords.filter(({ intakeKcal }) => intakeKcal !== null).length,
    weightCount: readings.length,
  };
}

/** Returns the mean and covariance of the mixture, so disagreement between hypotheses adds variance. */
function mergeHypotheses(hypotheses: readonly Hypothesis[]): EnergyState {
  const maxLogProbability = Math.max(...hypotheses.map(({ logProbability }) => logProbability));
  const getOdds = ({ logProbability }: Hypothesis): number => Math.exp(logProbability - maxLogProbability);
  const calculateMean = (selectValue: (state: EnergyState) => number): number =>
    sumBy(hypotheses, (hypothesis) => getOdds(hypothesis) * selectValue(hypothesis)) /
    sumBy(hypotheses, getOdds);

  const massKg = calculateMean((state) => state.massKg);
  const expenditureKcal = calculateMean((state) => state.expenditureKcal);
  return {
    massKg,
    expenditureKcal,
    massVariance: calculateMean((state) => state.massVariance + (state.massKg - massKg) ** 2),
    expenditureVariance: calculateMean(
      (state) => state.expenditureVariance + (state.expenditureKcal - expenditureKcal) ** 2,
    ),
    massExpenditureCovariance: calculateMean(
      (state) =>
        state.massExpenditureCovariance + (state.massKg - massKg) * (state.expenditureKcal - expenditureKcal),
    ),
  };
}

/** Returns null below `REQUIRED_RECORD_COUNTS`. docs/estimates.md describes the method. */
export function fitEnergyModel(dailyRecords: readonly EnergyRecord[], priorKcal: number): EnergyModel | null {
  const { loggedDayCount, weightCount } = countUsableRecords(dailyRecords);
  const [firstReading] = listPlausibleWeights(dailyRecords);
  const hasEnoughRecords =
    loggedDayCount >= REQUIRED_RECORD_COUNTS.loggedDayCount &&
    weightCount >= REQUIRED_RECORD_COUNTS.weightCount;
  if (!firstReading || !hasEnoughRecords) return null;

  const records = cleanRecords(dailyRecords).slice(firstReading.dayIndex);
  const hypotheses = ACTIVITY_HYPOTHESES.map(({ changeAgeDays, priorProbability }) => {
    const changeDayIndex = changeAgeDays === null ? null : records.length - changeAgeDays;
    const result = runEnergyFilter(records, {
      initialMassKg: firstReading.weightKg,
      priorKcal,
      changeDayIndex,
    });
    return { ...result, logProbability: result.logLikelihood + Math.log(priorProbability) };
  });
  return { state: mergeHypotheses(hypotheses), records };
}

export function getExpenditureEstimate({
  expenditureKcal,
  expenditureVariance,
}: EnergyState): ExpenditureEstimate {
  const marginKcal = INTERVAL_Z_SCORE * Math.sqrt(expenditureVariance);
  return {
    kcal: Math.round(expenditureKcal),
    lowerKcal: Math.round(expenditureKcal - marginKcal),
    upperKcal: Math.round(expenditureKcal + marginKcal),
  };
}

/**
 * Estimates the daily expenditure on the last of the consecutive `dailyRecords`, or returns null with
 * too few records. `priorKcal` is the starting assumption; its influence fades as records accumulate.
 */
export function estimateExpenditure(
  dailyRecords: readonly EnergyRecord[],
  priorKcal: number,
): ExpenditureEstimate | null {
  const model = fitEnergyModel(dailyRecords, priorKcal);
  return model && getExpenditureEstimate(model.state);
}
