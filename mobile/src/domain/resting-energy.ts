import type { LocalDate } from './local-date';
import { calculateAge, type Profile, type Sex } from './profile';

/** `dailyLifeEstimate` includes everyday movement, because no device measured it. */
type RestingSource = 'health' | 'basalEstimate' | 'dailyLifeEstimate';

export interface RestingEnergy {
  kcal: number;
  source: RestingSource;
  /** The estimate for the hours of today that `kcal` does not cover. 0 on a completed day. */
  remainingKcal: number;
}

interface RestingEnergyInput {
  basalKcal: number;
  healthRestingKcal: number | null;
  hasHealthActiveEnergy: boolean;
  /** The part of the day that has passed, in [0, 1]. */
  elapsedFraction: number;
  /** The part of the day that `healthRestingKcal` covers, in [0, `elapsedFraction`]. */
  syncedFraction: number;
}

export const DAILY_LIFE_FACTOR = 1.4;

/** A completed day below this fraction of the basal rate means that the watch was not worn. */
const MIN_PLAUSIBLE_BASAL_FRACTION = 0.6;
const GANPULE_SEX_CONSTANTS: Record<Sex, number> = { male: 0.4235, female: 0.9708 };
const KCAL_PER_MJ = 1000 / 4.186;

/** Returns the unrounded basal rate in kcal a day, by the equation of Ganpule et al. (2007). */
export function calculateBasalKcal(profile: Profile, weightKg: number, localDate: LocalDate): number {
  const age = calculateAge(profile, localDate);
  const basalMj =
    0.0481 * weightKg + 0.0234 * profile.heightCm - 0.0138 * age - GANPULE_SEX_CONSTANTS[profile.sex];
  return Math.max(0, basalMj * KCAL_PER_MJ);
}

/** Returns the lowest health value that is preferred to an estimate. */
function getMinHealthKcal({ basalKcal, elapsedFraction, syncedFraction }: RestingEnergyInput): number {
  if (elapsedFraction < 1) return 1;
  // A value that was last read before its day ended lacks the remaining hours.
  return syncedFraction < 1 ? basalKcal : basalKcal * MIN_PLAUSIBLE_BASAL_FRACTION;
}

export function resolveRestingEnergy(input: RestingEnergyInput): RestingEnergy {
  const { basalKcal, healthRestingKcal, hasHealthActiveEnergy, elapsedFraction, syncedFraction } = input;
  if (healthRestingKcal !== null && healthRestingKcal >= getMinHealthKcal(input)) {
    return {
      kcal: healthRestingKcal,
      source: 'health',
      remainingKcal: Math.round(basalKcal * (1 - syncedFraction)),
    };
  }
  const fullDayKcal = hasHealthActiveEnergy ? basalKcal : basalKcal * DAILY_LIFE_FACTOR;
  const kcal = Math.round(fullDayKcal * elapsedFraction);
  return {
    kcal,
    source: hasHealthActiveEnergy ? 'basalEstimate' : 'dailyLifeEstimate',
    remainingKcal: Math.round(fullDayKcal) - kcal,
  };
}
