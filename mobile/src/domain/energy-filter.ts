import { Matrix } from 'ml-matrix';
import type { CleanedRecord } from './energy-records';
import { KCAL_PER_KG } from './units';

/** The change in daily expenditure that follows a change of 1 kg in body mass. */
export const EXPENDITURE_KCAL_PER_KG = 22;

interface FilterParameters {
  initialMassKg: number;
  priorKcal: number;
  /** The day on which a change of activity is assumed, if any. */
  changeDayIndex: number | null;
}

export interface EnergyState {
  /** Body weight without the water fluctuation. */
  massKg: number;
  massVariance: number;
  expenditureKcal: number;
  expenditureVariance: number;
  massExpenditureCovariance: number;
}

interface FilterResult extends EnergyState {
  /** The log-likelihood of the weights, up to a constant. */
  logLikelihood: number;
}

/** A normal distribution over the column vector [mass in kg, expenditure in kcal, water in kg]. */
interface FilterState {
  mean: Matrix;
  covariance: Matrix;
  logLikelihood: number;
}

const MASS_INDEX = 0;
const EXPENDITURE_INDEX = 1;

const INITIAL_MASS_VARIANCE = 10 ** 2;
const PRIOR_VARIANCE = 400 ** 2;
const DAILY_DRIFT_VARIANCE = 7 ** 2;
const ACTIVITY_CHANGE_VARIANCE = 300 ** 2;
const WATER_VARIANCE = 0.5 ** 2;
const WATER_AUTOCORRELATION = 0.7;
const SCALE_VARIANCE = 0.15 ** 2;

/** A new diet sheds glycogen and its water, so early changes in mass say little about energy. */
const INITIAL_PHASE_DAY_COUNT = 7;
const INITIAL_PHASE_MASS_VARIANCE = 0.3 ** 2;

const ADAPTATION_RATE = EXPENDITURE_KCAL_PER_KG / KCAL_PER_KG;
const TRANSITION = new Matrix([
  [1, -1 / KCAL_PER_KG, 0],
  [0, 1 - ADAPTATION_RATE, 0],
  [0, 0, WATER_AUTOCORRELATION],
]);
const TRANSITION_TRANSPOSE = TRANSITION.transpose();
const INTAKE_EFFECT = Matrix.columnVector([1 / KCAL_PER_KG, ADAPTATION_RATE, 0]);
/** The scale measures mass plus water. */
const OBSERVATION = Matrix.rowVector([1, 0, 1]);

function predictNextDay(state: FilterState, intakeKcal: number, processNoise: Matrix): FilterState {
  return {
    ...state,
    mean: TRANSITION.mmul(state.mean).add(Matrix.mul(INTAKE_EFFECT, intakeKcal)),
    covariance: TRANSITION.mmul(state.covariance).mmul(TRANSITION_TRANSPOSE).add(processNoise),
  };
}

function observeWeight({ mean, covariance, logLikelihood }: FilterState, weightKg: number): FilterState {
  const crossCovariance = OBSERVATION.mmul(covariance);
  const residualKg = weightKg - OBSERVATION.dot(mean);
  const residualVariance = crossCovariance.dot(OBSERVATION) + SCALE_VARIANCE;
  const gain = crossCovariance.transpose().div(residualVariance);
  return {
    mean: Matrix.mul(gain, residualKg).add(mean),
    covariance: Matrix.sub(covariance, gain.mmul(crossCovariance)),
    logLikelihood: logLikelihood - (Math.log(residualVariance) + residualKg ** 2 / residualVariance) / 2,
  };
}

function buildProcessNoise(record: CleanedRecord, dayIndex: number, changeDayIndex: number | null): Matrix {
  const initialPhaseVariance = dayIndex < INITIAL_PHASE_DAY_COUNT ? INITIAL_PHASE_MASS_VARIANCE : 0;
  return Matrix.diag([
    record.intakeVariance / KCAL_PER_KG ** 2 + initialPhaseVariance,
    dayIndex === changeDayIndex ? ACTIVITY_CHANGE_VARIANCE : DAILY_DRIFT_VARIANCE,
    WATER_VARIANCE * (1 - WATER_AUTOCORRELATION ** 2),
  ]);
}

/** Runs a Kalman filter over `records` and returns its estimate for the morning of the last day. */
export function runEnergyFilter(
  records: readonly CleanedRecord[],
  { initialMassKg, priorKcal, changeDayIndex }: FilterParameters,
): FilterResult {
  let state: FilterState = {
    mean: Matrix.columnVector([initialMassKg, priorKcal, 0]),
    covariance: Matrix.diag([INITIAL_MASS_VARIANCE, PRIOR_VARIANCE, WATER_VARIANCE]),
    logLikelihood: 0,
  };
  for (const [dayIndex, record] of records.entries()) {
    if (record.weightKg !== null) state = observeWeight(state, record.weightKg);
    if (dayIndex < records.length - 1) {
      state = predictNextDay(state, record.intakeKcal, buildProcessNoise(record, dayIndex, changeDayIndex));
    }
  }

  const { mean, covariance, logLikelihood } = state;
  return {
    massKg: mean.get(MASS_INDEX, 0),
    massVariance: covariance.get(MASS_INDEX, MASS_INDEX),
    expenditureKcal: mean.get(EXPENDITURE_INDEX, 0),
    expenditureVariance: covariance.get(EXPENDITURE_INDEX, EXPENDITURE_INDEX),
    massExpenditureCovariance: covariance.get(MASS_INDEX, EXPENDITURE_INDEX),
    logLikelihood,
  };
}
