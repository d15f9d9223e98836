import { meanBy } from 'es-toolkit/math';
import type { DailySummary } from './daily-summary';
import type { EnergyRecord } from './energy-records';
import { listCompletedDays } from './metrics';

/** The recent daily expenditure as the other screens show it. */
export interface DisplayedExpenditure {
  kcal: number;
  source: 'health' | 'profile';
}

/** The input of both estimate cards. */
export interface EnergyHistory {
  records: EnergyRecord[];
  displayedExpenditure: DisplayedExpenditure;
}

export const HISTORY_DAY_COUNT = 90;
export const DISPLAYED_AVERAGE_DAY_COUNT = 28;

const MIN_HEALTH_DAY_COUNT = 7;

/** Today's intake is left out, because the day is not over. */
function buildEnergyRecord({ isLogged, isToday, intakeKcal, weightKg }: DailySummary): EnergyRecord {
  return { intakeKcal: isLogged && !isToday ? intakeKcal : null, weightKg };
}

function calculateDisplayedExpenditure(summaries: readonly DailySummary[]): DisplayedExpenditure {
  const recentDays = listCompletedDays(summaries).slice(-DISPLAYED_AVERAGE_DAY_COUNT);
  const healthDays = recentDays.filter(({ healthActiveKcal }) => healthActiveKcal !== null);
  const source = healthDays.length >= MIN_HEALTH_DAY_COUNT ? 'health' : 'profile';
  return {
    source,
    kcal: meanBy(source === 'health' ? healthDays : recentDays, (day) => day.expenditureKcal),
  };
}

/** `summaries` holds the `HISTORY_DAY_COUNT` days that end today. */
export function buildEnergyHistory(summaries: readonly DailySummary[]): EnergyHistory {
  return {
    records: summaries.map(buildEnergyRecord),
    displayedExpenditure: calculateDisplayedExpenditure(summaries),
  };
}
