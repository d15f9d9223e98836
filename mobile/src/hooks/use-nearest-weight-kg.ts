import { findNearestWeight } from '../database/weight-entries';
import type { LocalDate } from '../domain/local-date';
import { useLocalQuery } from './use-local-query';

/** Returns the latest weight on or before `localDate`, else the earliest after it. */
export function useNearestWeightKg(localDate: LocalDate): number | null {
  return useLocalQuery(
    ['nearestWeightKg', localDate],
    (database) => findNearestWeight(database, localDate)?.weightKg ?? null,
  );
}
