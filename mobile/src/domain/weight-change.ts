import { isNotNil } from 'es-toolkit/predicate';
import type { DailySummary } from './daily-summary';

/** Returns the last daily weight minus the first, or null if fewer than 2 days have a weight. */
export function calculateWeightChangeKg(summaries: readonly DailySummary[]): number | null {
  const [firstKg, ...laterWeights] = summaries.map(({ weightKg }) => weightKg).filter(isNotNil);
  const lastKg = laterWeights.at(-1);
  return firstKg === undefined || lastKg === undefined ? null : lastKg - firstKg;
}
