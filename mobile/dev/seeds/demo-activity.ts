import { randomLcg, randomUniform } from 'd3-random';
import type { DailyTotal } from '../../src/domain/health-records';
import {
  buildInstant,
  getLocalDate,
  getMinuteOfDay,
  getTrailingRange,
  listDates,
  MINUTES_PER_DAY,
  type LocalDate,
} from '../../src/domain/local-date';
import type { FakeHealthRecords } from '../fakes/fake-health-store';

const ACTIVITY_DAY_COUNT = 30;
const WAKE_MINUTE = 6 * 60 + 45;

/** The same date always gives the same value. */
function drawValue(localDate: LocalDate, min: number, max: number): number {
  return Math.round(randomUniform.source(randomLcg(Date.parse(localDate) / 1000))(min, max)());
}

/** Generates what a watch would have recorded up to `now`. It has no weights, which would be entries. */
export function generateDemoActivity(now: Date): FakeHealthRecords {
  const today = getLocalDate(now);
  const dates = listDates(getTrailingRange(today, ACTIVITY_DAY_COUNT));

  function generateTotals(min: number, max: number): DailyTotal[] {
    return dates.map((localDate) => {
      const elapsedFraction = localDate === today ? getMinuteOfDay(now) / MINUTES_PER_DAY : 1;
      return { localDate, value: drawValue(localDate, min, max) * elapsedFraction };
    });
  }

  const nights = dates.map((localDate) => ({
    startAt: buildInstant(localDate, WAKE_MINUTE - drawValue(localDate, 370, 470)).getTime(),
    endAt: buildInstant(localDate, WAKE_MINUTE).getTime(),
  }));
  return {
    activeEnergy: generateTotals(380, 680),
    restingEnergy: generateTotals(1540, 1580),
    steps: generateTotals(5500, 12_000),
    water: generateTotals(1400, 2300).map((total) => ({
      ...total,
      value: 50 * Math.round(total.value / 50),
    })),
    sleep: nights.filter(({ endAt }) => endAt <= now.getTime()),
  };
}
