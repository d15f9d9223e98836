import { ascending, ticks as listTicks, tickStep } from 'd3-array';
import { union } from 'es-toolkit/array';

interface ValueAxisInput {
  values: readonly number[];
  goalValues: readonly number[];
  minSpan: number;
  includesZero: boolean;
}

interface Scale {
  minValue: number;
  maxValue: number;
  ticks: number[];
  fractionDigits: number;
}

export interface ValueAxis extends Scale {
  /** The latest goal that lies outside the axis. */
  distantGoal: number | null;
}

type Extent = [low: number, high: number];

const USUAL_TICK_COUNT = 3;
const FINER_TICK_COUNT = 5;
const MAX_TICK_COUNT = 6;
/** A value closer to zero than this fraction of a step does not extend the axis to the next tick. */
const MIN_LABELED_STEP_FRACTION = 0.2;
/** A goal further from the data than this many times the data's span would flatten the series. */
const MAX_GOAL_DISTANCE_RATIO = 2;
const PADDING_RATIO = 0.08;
const EDGE_LABEL_PADDING_RATIO = 0.3;

function getDataExtent({ values, minSpan, includesZero }: ValueAxisInput): Extent {
  const coveredValues = includesZero || values.length === 0 ? [0, ...values] : values;
  const low = Math.min(...coveredValues);
  const high = Math.max(...coveredValues);
  const missingSpan = Math.max(0, minSpan - (high - low));
  if (includesZero && low === 0) return [0, high + missingSpan];
  if (includesZero && high === 0) return [low - missingSpan, 0];
  return [low - missingSpan / 2, high + missingSpan / 2];
}

/** Extends `[minValue, maxValue]` to the first tick on each side of zero that `dataExtent` reaches into. */
function buildScale([minValue, maxValue]: Extent, dataExtent: Extent, tickCountHint: number): Scale {
  const step = tickStep(minValue, maxValue, tickCountHint);
  const crossesZero = dataExtent[0] < 0 && dataExtent[1] > 0;
  const signTicks = dataExtent
    .filter((value) => crossesZero && Math.abs(value) >= MIN_LABELED_STEP_FRACTION * step)
    .map((value) => Math.sign(value) * step);
  return {
    minValue: Math.min(minValue, ...signTicks),
    maxValue: Math.max(maxValue, ...signTicks),
    ticks: union(listTicks(minValue, maxValue, tickCountHint), signTicks).sort(ascending),
    fractionDigits: Math.max(0, -Math.floor(Math.log10(step))),
  };
}

/** d3 treats the count as a hint. If it gives too few ticks, a finer step is used unless that gives too many. */
function chooseScale(paddedExtent: Extent, dataExtent: Extent): Scale {
  const usualScale = buildScale(paddedExtent, dataExtent, USUAL_TICK_COUNT);
  const finerScale = buildScale(paddedExtent, dataExtent, FINER_TICK_COUNT);
  const needsFinerStep =
    usualScale.ticks.length < USUAL_TICK_COUNT && finerScale.ticks.length <= MAX_TICK_COUNT;
  return needsFinerStep ? finerScale : usualScale;
}

/** Returns an axis with round ticks that covers `values` and the goals near them. */
export function calculateValueAxis(input: ValueAxisInput): ValueAxis {
  const [dataLow, dataHigh] = getDataExtent(input);
  const maxGoalDistance = (dataHigh - dataLow) * MAX_GOAL_DISTANCE_RATIO;
  const nearGoals = input.goalValues.filter(
    (goal) => goal >= dataLow - maxGoalDistance && goal <= dataHigh + maxGoalDistance,
  );
  const low = Math.min(dataLow, ...nearGoals);
  const high = Math.max(dataHigh, ...nearGoals);

  const getPadding = (hasEdgeLabel: boolean): number =>
    (high - low) * (hasEdgeLabel ? EDGE_LABEL_PADDING_RATIO : PADDING_RATIO);
  const hasGoalBelow = input.goalValues.some((goal) => goal < low);
  const startsAtZero = input.includesZero && low === 0 && !hasGoalBelow;
  const minValue = startsAtZero ? 0 : low - getPadding(hasGoalBelow);
  const maxValue = high + getPadding(input.goalValues.some((goal) => goal > high));
  const scale = chooseScale([minValue, maxValue], [low, high]);
  const distantGoal = input.goalValues.findLast((goal) => goal < scale.minValue || goal > scale.maxValue);
  return { ...scale, distantGoal: distantGoal ?? null };
}
