import { sortBy } from 'es-toolkit/array';
import { AppState } from 'react-native';
import {
  aggregateGroupByPeriod,
  readRecords,
  SleepStageType,
  type AggregateResult,
  type AggregateResultRecordType,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type { SampleMetric } from '../../domain/health-metrics';
import type { DailyTotal, HealthSample, SleepInterval } from '../../domain/health-records';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getMinuteOfDay,
  listDates,
  MINUTES_PER_DAY,
  type DateRange,
  type LocalDate,
} from '../../domain/local-date';
import type { AggregatedMetric } from '../../services/health-store';
import { getInstantRange } from './instant-range';

/** An app can read from 30 days before it was first granted access. */
const HISTORY_DAY_COUNT = 30;

/** With the usual sync's 7 days this fits in HISTORY_DAY_COUNT, so later syncs find the same rate for a day. */
const MAX_BASAL_RATE_AGE_DAYS = 21;

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

export function getHistoryStartDate(now: Date): LocalDate {
  return addDays(getLocalDate(now), 1 - HISTORY_DAY_COUNT);
}

function buildTimeRangeFilter(dateRange: DateRange): ReadRecordsOptions['timeRangeFilter'] {
  const { startAt, endAt } = getInstantRange(dateRange);
  return { operator: 'between', startTime: startAt.toISOString(), endTime: endAt.toISOString() };
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  dateRange: DateRange,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = buildTimeRangeFilter(dateRange);
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is an empty string on Android 13 and earlier.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  // In the background, Health Connect omits other apps' records, which a sync would treat as deleted.
  if (AppState.currentState === 'background') {
    throw new Error(`readRecords for recordType ${recordType} ended while the app was in the background`);
  }
  return records;
}

async function aggregateByDay<Type extends AggregateResultRecordType>(
  recordType: Type,
  dateRange: DateRange,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<DailyTotal[]> {
  const buckets = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: buildTimeRangeFilter(dateRange),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // startTime is a local date-time without an offset. A day without records has the total 0.
  return buckets
    .map(({ startTime, result }) => ({ localDate: startTime.slice(0, 10), value: getValue(result) }))
    .filter(({ value }) => value > 0);
}

function readActiveEnergy(dateRange: DateRange): Promise<DailyTotal[]> {
  return aggregateByDay(
    'ActiveCaloriesBurned',
    dateRange,
    (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  );
}

/** Includes today if yesterday has active energy, as `summarizeDay` does. */
async function listDatesWithActiveEnergy(dateRange: DateRange, today: LocalDate): Promise<LocalDate[]> {
  const dates = new Set((await readActiveEnergy(dateRange)).map(({ localDate }) => localDate));
  if (dates.has(addDays(today, -1))) dates.add(today);
  return listDates(dateRange).filter((localDate) => dates.has(localDate));
}

/**
 * Uses recorded rates, because without any the aggregate is derived from a default body. A rate excludes
 * all movement, so a day without active energy gets no value and keeps the estimate that includes it.
 */
async function readRestingEnergy(dateRange: DateRange, now: Date): Promise<DailyTotal[]> {
  const historyStartDate = getHistoryStartDate(now);
  const startDate = dateRange.startDate < historyStartDate ? dateRange.startDate : historyStartDate;
  const records = await readAllPages('BasalMetabolicRate', { ...dateRange, startDate });
  const rates = sortBy(records, [({ time }) => Date.parse(time)]).map(({ time, basalMetabolicRate }) => ({
    localDate: getLocalDate(new Date(time)),
    kcalPerDay: basalMetabolicRate.inKilocaloriesPerDay,
  }));
  const today = getLocalDate(now);
  const dates = await listDatesWithActiveEnergy(dateRange, today);
  return dates.flatMap((localDate) => {
    const rate = rates.findLast((candidate) => candidate.localDate <= localDate);
    if (!rate || countDaysBetween(rate.localDate, localDate) > MAX_BASAL_RATE_AGE_DAYS) return [];
    const elapsedFraction = localDate === today ? getMinuteOfDay(now) / MINUTES_PER_DAY : 1;
    return { localDate, value: rate.kcalPerDay * elapsedFraction };
  });
}

export function readDailyTotals(
  metric: AggregatedMetric,
  dateRange: DateRange,
  now: Date,
): Promise<DailyTotal[]> {
  switch (metric) {
    case 'activeEnergy':
      return readActiveEnergy(dateRange);
    case 'restingEnergy':
      return readRestingEnergy(dateRange, now);
    case 'steps':
      return aggregateByDay('Steps', dateRange, (result) => result.COUNT_TOTAL);
    case 'water':
      return aggregateByDay('Hydration', dateRange, (result) => result.VOLUME_TOTAL.inMilliliters);
  }
}

export async function readSleepIntervals(dateRange: DateRange): Promise<SleepInterval[]> {
  const sessions = await readAllPages('SleepSession', dateRange);
  return sessions.flatMap((session) => {
    const knownStages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
    const asleepPeriods =
      knownStages.length === 0 ? [session] : knownStages.filter(({ stage }) => ASLEEP_STAGES.includes(stage));
    return asleepPeriods.map(({ startTime, endTime }) => ({
      startAt: Date.parse(startTime),
      endAt: Date.parse(endTime),
    }));
  });
}

export async function readSamples(metric: SampleMetric, dateRange: DateRange): Promise<HealthSample[]> {
  const records =
    metric === 'weight' ? await readAllPages('Weight', dateRange) : await readAllPages('BodyFat', dateRange);
  return records.flatMap((record) => {
    const id = record.metadata?.id;
    const value = 'weight' in record ? record.weight.inKilograms : record.percentage;
    return id ? { id, occurredAt: Date.parse(record.time), value } : [];
  });
}
