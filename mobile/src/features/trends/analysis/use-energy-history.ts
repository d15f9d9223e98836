import { listDailySummaries } from '../../../database/daily-summaries';
import { buildEnergyHistory, HISTORY_DAY_COUNT, type EnergyHistory } from '../../../domain/energy-history';
import { buildInstant, getTrailingRange } from '../../../domain/local-date';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useToday } from '../../../hooks/use-now';

/** The history does not depend on the time of day, so the estimates are not refitted every minute. */
export function useEnergyHistory(): EnergyHistory {
  const today = useToday();
  return useLocalQuery(['energyHistory', today], (database) =>
    buildEnergyHistory(
      listDailySummaries(database, getTrailingRange(today, HISTORY_DAY_COUNT), buildInstant(today)),
    ),
  );
}
