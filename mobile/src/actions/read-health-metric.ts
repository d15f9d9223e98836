import { uniqBy } from 'es-toolkit/array';
import {
  isSampleMetric,
  type DailyMetric,
  type HealthMetric,
  type SampleMetric,
} from '../domain/health-metrics';
import type { DailyTotal, HealthSample } from '../domain/health-records';
import { LIMITS } from '../domain/limits';
import { addDays, type DateRange, type LocalDate } from '../domain/local-date';
import { roundTo } from '../domain/rounding';
import { sumSleepByWakeDate } from '../domain/sleep';
import type { AppDependencies } from '../services/services';

type Dependencies = Pick<AppDependencies, 'healthStore' | 'clock'>;

type HealthRecords =
  | { kind: 'samples'; metric: SampleMetric; samples: HealthSample[] }
  | { kind: 'totals'; metric: DailyMetric; totals: DailyTotal[] };

export interface HealthRead {
  records: HealthRecords;
  dateRange: DateRange;
  /** Before this date the platform may have withheld records, so a missing one is not a deletion. */
  completeFromDate: LocalDate;
}

const SAMPLE_LIMITS = { weight: LIMITS.weightKg, bodyFat: LIMITS.bodyFatPercent };

/** Applies the limits of a typed entry, so that a faulty scale cannot distort the estimates. */
async function readValidSamples(
  { healthStore, clock }: Dependencies,
  metric: SampleMetric,
  dateRange: DateRange,
): Promise<HealthSample[]> {
  const { min, max, fractionDigits } = SAMPLE_LIMITS[metric];
  const samples = await healthStore.readSamples(metric, dateRange);
  const nowMs = clock.getNow().getTime();
  return uniqBy(samples, ({ id }) => id)
    .map((sample) => ({ ...sample, value: roundTo(sample.value, fractionDigits) }))
    .filter(({ value, occurredAt }) => value >= min && value <= max && occurredAt <= nowMs);
}

async function readValidTotals(
  { healthStore }: Dependencies,
  metric: DailyMetric,
  { startDate, endDate }: DateRange,
): Promise<DailyTotal[]> {
  // The first night begins on the day before startDate.
  const totals =
    metric === 'sleep'
      ? sumSleepByWakeDate(
          await healthStore.readSleepIntervals({ startDate: addDays(startDate, -1), endDate }),
        )
      : await healthStore.readDailyTotals(metric, { startDate, endDate });
  return totals
    .map(({ localDate, value }) => ({ localDate, value: Math.round(value) }))
    .filter(({ localDate, value }) => value > 0 && localDate >= startDate && localDate <= endDate);
}

async function readRecords(
  dependencies: Dependencies,
  metric: HealthMetric,
  dateRange: DateRange,
): Promise<HealthRecords> {
  return isSampleMetric(metric)
    ? { kind: 'samples', metric, samples: await readValidSamples(dependencies, metric, dateRange) }
    : { kind: 'totals', metric, totals: await readValidTotals(dependencies, metric, dateRange) };
}

async function findFirstCompleteDate(
  { healthStore }: Dependencies,
  metric: HealthMetric,
): Promise<LocalDate | null> {
  const historyStartDate = await healthStore.getHistoryStartDate(metric);
  // The night that ends on historyStartDate began before it.
  return historyStartDate !== null && metric === 'sleep' ? addDays(historyStartDate, 1) : historyStartDate;
}

/** Reads as much of `dateRange` as the platform allows. */
export async function readHealthMetric(
  dependencies: Dependencies,
  metric: HealthMetric,
  dateRange: DateRange,
  { isFirstSync }: { isFirstSync: boolean },
): Promise<HealthRead> {
  const firstCompleteDate = await findFirstCompleteDate(dependencies, metric);
  if (firstCompleteDate === null || firstCompleteDate <= dateRange.startDate) {
    const records = await readRecords(dependencies, metric, dateRange);
    return { records, dateRange, completeFromDate: dateRange.startDate };
  }

  // The days since an earlier sync stay readable past the limit, unless access was revoked in between.
  const limitedRange = { ...dateRange, startDate: firstCompleteDate };
  const records = isFirstSync
    ? await readRecords(dependencies, metric, limitedRange)
    : await readRecords(dependencies, metric, dateRange).catch(() =>
        readRecords(dependencies, metric, limitedRange),
      );
  return { records, dateRange, completeFromDate: firstCompleteDate };
}
