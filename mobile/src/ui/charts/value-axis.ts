import { ticks as listTicks, tickStep } from 'd3-array';

interface ValueAxisInput {
  values: readonly number[];
  goalValues: readonly number[];
  minSpan: number;
  includesZero: boolean;
}

export interface ValueAxis {
  minValue: number;
  maxValue: number;
  ticks: number[];
  fractionDigits: number;
  /** The latest goal that lies outside the axis. */
  distantGoal: number | null;
}

type Extent = [low: number, high: number];

const USUAL_TICK_COUNT = 3;
const FINER_TICK_COUNT = 5;
const MAX_TICK_COUNT = 6;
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

/** d3 treats the count as a hint. If it gives too few ticks, a finer step is used unless that crowds the axis. */
function chooseTickCount(minValue: number, maxValue: number): number {
  const countTicks = (hint: number): number => listTicks(minValue, maxValue, hint).length;
  const needsFinerStep =
    countTicks(USUAL_TICK_COUNT) < USUAL_TICK_COUNT && countTicks(FINER_TICK_COUNT) <= MAX_TICK_COUNT;
  return needsFinerStep ? FINER_TICK_COUNT : USUAL_TICK_COUNT;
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
  const tickCount = chooseTickCount(minValue, maxValue);

  return {
    minValue,
    maxValue,
    ticks: listTicks(minValue, maxValue, tickCount),
    fractionDigits: Math.max(0, -Math.floor(Math.log10(tickStep(minValue, maxValue, tickCount)))),
    distantGoal: input.goalValues.findLast((goal) => goal < minValue || goal > maxValue) ?? null,
  };
}
