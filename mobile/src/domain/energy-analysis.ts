import { meanBy } from 'es-toolkit/math';
import type { DailySummary } from './daily-summary';
import { buildEnergyRecord } from './energy-records';
import {
  countUsableRecords,
  fitEnergyModel,
  type EnergyModel,
  type RecordCounts,
} from './expenditure-estimate';

/** The daily expenditure that the other screens show. */
export interface DisplayedExpenditure {
  kcal: number;
  source: 'health' | 'profile';
}

export interface EnergyAnalysis {
  model: EnergyModel | null;
  recordCounts: RecordCounts;
  displayedExpenditure: DisplayedExpenditure;
}

export const ANALYZED_DAY_COUNT = 90;

const RECENT_DAY_COUNT = 28;
const MIN_HEALTH_DAY_COUNT = 7;

function calculateDisplayedExpenditure(summaries: readonly DailySummary[]): DisplayedExpenditure {
  const recentDays = summaries.filter(({ isToday }) => !isToday).slice(-RECENT_DAY_COUNT);
  const healthDays = recentDays.filter(({ healthActiveKcal }) => healthActiveKcal !== null);
  const source = healthDays.length >= MIN_HEALTH_DAY_COUNT ? 'health' : 'profile';
  return {
    source,
    kcal: meanBy(source === 'health' ? healthDays : recentDays, (day) => day.expenditureKcal),
  };
}

/** `summaries` holds the `ANALYZED_DAY_COUNT` days that end today. */
export function analyzeEnergy(summaries: readonly DailySummary[]): EnergyAnalysis {
  const records = summaries.map(buildEnergyRecord);
  const displayedExpenditure = calculateDisplayedExpenditure(summaries);
  return {
    model: fitEnergyModel(records, displayedExpenditure.kcal),
    recordCounts: countUsableRecords(records),
    displayedExpenditure,
  };
}
