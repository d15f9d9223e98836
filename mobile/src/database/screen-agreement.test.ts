import { range, sum } from 'es-toolkit/math';
import fc from 'fast-check';
import {
  buildExerciseEntry,
  buildHealthDay,
  buildMealEntry,
  buildWeightEntry,
  NOW,
} from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import { buildPeriodData } from '../domain/chart-buckets';
import { buildSeries } from '../domain/chart-series';
import { addDays, buildInstant, type LocalDate } from '../domain/local-date';
import { calculateStatistics, METRIC_SELECTORS } from '../domain/metrics';
import { getPeriod, shiftPeriod, type Period } from '../domain/period';
import { buildReport } from '../domain/report';
import { listDailySummaries } from './daily-summaries';
import type { Database } from './database';
import { setDayExcluded } from './excluded-days';
import { getTodayOverview } from './today-overview';

type EnergyMetric = 'balance' | 'intake' | 'expenditure';

const YEAR = getPeriod('year', '2026-01-01');
const MONTHS = range(12).map((monthIndex) => shiftPeriod(getPeriod('month', YEAR.startDate), monthIndex));
const RUN_OPTIONS = { numRuns: 40 };

// Half of the dates lie within a few days of Monday, June 1, so that records share days across boundaries.
const dateArbitrary = fc
  .oneof(fc.nat(364), fc.integer({ min: 148, max: 154 }))
  .map((dayIndex) => addDays(YEAR.startDate, dayIndex));
const kcalArbitrary = fc.nat(3000);
const metricArbitrary = fc.constantFrom<EnergyMetric>('balance', 'intake', 'expenditure');
const historyArbitrary = fc.record({
  meals: fc.array(fc.record({ localDate: dateArbitrary, kcal: kcalArbitrary }), { size: 'medium' }),
  exercises: fc.array(
    fc.record({ localDate: dateArbitrary, kcal: kcalArbitrary, isUntracked: fc.boolean() }),
  ),
  weights: fc.array(fc.record({ localDate: dateArbitrary, weightKg: fc.integer({ min: 20, max: 300 }) })),
  healthDays: fc.uniqueArray(
    fc.record({
      localDate: dateArbitrary,
      activeKcal: fc.option(kcalArbitrary),
      restingKcal: fc.option(kcalArbitrary),
    }),
    { selector: ({ localDate }) => localDate },
  ),
  excludedDates: fc.uniqueArray(dateArbitrary, { maxLength: 3 }),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createHistoryDatabase({ meals, exercises, weights, healthDays, excludedDates }: History) {
  const database = await createTestDatabase({
    meals: meals.map(buildMealEntry),
    exercises: exercises.map(buildExerciseEntry),
    weights: weights.map(buildWeightEntry),
    healthDays: healthDays.map(buildHealthDay),
  });
  for (const localDate of excludedDates) setDayExcluded(database, localDate, true);
  return database;
}

function addLoggedDay(history: History, localDate: LocalDate): History {
  return {
    ...history,
    meals: [...history.meals, { localDate, kcal: 650 }],
    excludedDates: history.excludedDates.filter((excludedDate) => excludedDate !== localDate),
  };
}

function getTrendsSeries(database: Database, period: Period, metric: EnergyMetric, now: Date) {
  return buildSeries(buildPeriodData(period, listDailySummaries(database, period, now)).buckets, metric);
}

function getReportTotal(database: Database, period: Period, metric: EnergyMetric, now: Date) {
  return buildReport(listDailySummaries(database, period, now))?.[metric].total ?? 0;
}

/** Returns the day's bar in the week and month views of Trends. */
function listTrendsValues(database: Database, localDate: LocalDate, metric: EnergyMetric, now: Date) {
  return (['week', 'month'] as const).map(
    (size) =>
      getTrendsSeries(database, getPeriod(size, localDate), metric, now).find(
        ({ bucket }) => bucket.startDate === localDate,
      )?.statistics?.total,
  );
}

describe('one logged day', () => {
  it('has the same value on Home, Trends and Reports at any minute of the day', async () => {
    const property = fc.asyncProperty(
      historyArbitrary,
      dateArbitrary,
      fc.nat(1439),
      metricArbitrary,
      async (history, today, minuteOfDay, metric) => {
        const database = await createHistoryDatabase(addLoggedDay(history, today));
        const now = buildInstant(today, minuteOfDay);

        const homeKcal = getTodayOverview(database, now).summary[`${metric}Kcal`];

        expect(listTrendsValues(database, today, metric, now)).toEqual([homeKcal, homeKcal]);
        expect(getReportTotal(database, getPeriod('day', today), metric, now)).toBe(homeKcal);
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('has the same value on Trends and Reports once it is over', async () => {
    const property = fc.asyncProperty(
      historyArbitrary,
      dateArbitrary,
      metricArbitrary,
      async (history, localDate, metric) => {
        const database = await createHistoryDatabase(addLoggedDay(history, localDate));

        const reportKcal = getReportTotal(database, getPeriod('day', localDate), metric, NOW);

        expect(listTrendsValues(database, localDate, metric, NOW)).toEqual([reportKcal, reportKcal]);
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });
});

describe('the total of a year', () => {
  function getYearTotal(database: Database, metric: EnergyMetric) {
    return calculateStatistics(listDailySummaries(database, YEAR, NOW), METRIC_SELECTORS[metric])?.total ?? 0;
  }

  it('is the sum of the months in Trends', async () => {
    const property = fc.asyncProperty(historyArbitrary, metricArbitrary, async (history, metric) => {
      const database = await createHistoryDatabase(history);

      const monthTotals = getTrendsSeries(database, YEAR, metric, NOW).map(
        ({ statistics }) => statistics?.total ?? 0,
      );

      expect(sum(monthTotals)).toBe(getYearTotal(database, metric));
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it('is the sum of the balances of the monthly Reports', async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const database = await createHistoryDatabase(history);

      const monthTotals = MONTHS.map((month) => getReportTotal(database, month, 'balance', NOW));

      expect(sum(monthTotals)).toBe(getYearTotal(database, 'balance'));
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
