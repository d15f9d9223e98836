import type { Bucket } from './chart-buckets';
import { calculateExpenditureGoal, type Goals } from './goals';
import { calculateStatistics, METRIC_SELECTORS, type Metric, type MetricStatistics } from './metrics';

type GoalSelector = (goals: Goals) => number | null;

export const GOAL_SELECTORS = {
  balance: (goals) => goals.balanceKcal,
  intake: (goals) => goals.intakeKcal,
  expenditure: calculateExpenditureGoal,
  weight: (goals) => goals.targetWeightKg,
  bodyFat: (goals) => goals.bodyFatPercent,
  salt: (goals) => goals.saltG,
  steps: (goals) => goals.stepCount,
  sleep: (goals) => goals.sleepMinutes,
  water: (goals) => goals.waterMl,
} satisfies Partial<Record<Metric, GoalSelector>>;

/** A metric that has a chart and a goal of its own. */
export type ChartMetric = keyof typeof GOAL_SELECTORS;

export interface SeriesItem {
  bucket: Bucket;
  /** Null if no day of the bucket has a value. */
  statistics: MetricStatistics | null;
  goal: number | null;
}

function calculateMeanGoal({ summaries }: Bucket, selectGoal: GoalSelector): number | null {
  let mean = 0;
  let goalCount = 0;
  for (const { goals } of summaries) {
    const goal = selectGoal(goals);
    // A running mean stays exact while the goal is constant; a sum divided by the count does not.
    if (goal !== null) mean += (goal - mean) / ++goalCount;
  }
  return goalCount === 0 ? null : mean;
}

/** Returns the mean of the goals in force on each bucket's days. Today's goal continues into the future. */
function listBucketGoals(buckets: readonly Bucket[], selectGoal: GoalSelector): (number | null)[] {
  const latestSummary = buckets.findLast(({ summaries }) => summaries.length > 0)?.summaries.at(-1);
  const futureGoal = latestSummary ? selectGoal(latestSummary.goals) : null;
  return buckets.map((bucket) =>
    bucket.summaries.length > 0 ? calculateMeanGoal(bucket, selectGoal) : futureGoal,
  );
}

export function buildSeries(buckets: readonly Bucket[], metric: ChartMetric): SeriesItem[] {
  const goals = listBucketGoals(buckets, GOAL_SELECTORS[metric]);
  return buckets.map((bucket, index) => ({
    bucket,
    statistics: calculateStatistics(bucket.summaries, METRIC_SELECTORS[metric]),
    goal: goals[index] ?? null,
  }));
}

/** True if the bucket has a completed day, so that the lack of a value is a gap in the records. */
export function hasCompletedDay({ summaries: [firstSummary] }: Bucket): boolean {
  return firstSummary !== undefined && !firstSummary.isToday;
}
