import type { ExerciseEntry, MealEntry, WeightEntry } from '../../src/domain/entries';
import { buildEntryTime, type EntryTime } from '../../src/domain/entry-time';
import { buildInitialGoals, type Goals } from '../../src/domain/goals';
import type { HealthDay } from '../../src/domain/health-day';
import type { Profile } from '../../src/domain/profile';

/** The moment at which scenarios and tests start: a Thursday afternoon, in local time. */
export const TODAY = '2027-01-14';
export const NOW = new Date(`${TODAY}T15:20`);

/** `time` is the clock time as HH:mm. The default is noon of `TODAY`. */
type EntryOverrides<T> = Partial<T> & { time?: string };

let entryCount = 0;

function buildIdAndTime(localDate = TODAY, time = '12:00'): EntryTime & { id: string } {
  return { id: `entry-${++entryCount}`, ...buildEntryTime(new Date(`${localDate}T${time}`)) };
}

export function buildMealEntry({ time, ...overrides }: EntryOverrides<MealEntry> = {}): MealEntry {
  const nutrients = { proteinG: null, fatG: null, carbG: null, saltG: null };
  return {
    ...buildIdAndTime(overrides.localDate, time),
    ...nutrients,
    name: 'Rice bowl',
    kcal: 650,
    amountG: null,
    slot: 'lunch',
    source: 'manual',
    aiComment: null,
    ...overrides,
  };
}

export function buildExerciseEntry({
  time,
  ...overrides
}: EntryOverrides<ExerciseEntry> = {}): ExerciseEntry {
  return {
    ...buildIdAndTime(overrides.localDate, time),
    name: 'Running',
    durationMinutes: 40,
    kcal: 400,
    source: 'manual',
    isUntracked: false,
    ...overrides,
  };
}

export function buildWeightEntry({ time, ...overrides }: EntryOverrides<WeightEntry> = {}): WeightEntry {
  return {
    ...buildIdAndTime(overrides.localDate, time),
    weightKg: 70,
    bodyFatPercent: null,
    source: 'manual',
    healthSampleId: null,
    ...overrides,
  };
}

export function buildHealthDay(overrides: Partial<HealthDay> = {}): HealthDay {
  return {
    localDate: TODAY,
    activeKcal: null,
    restingKcal: null,
    stepCount: null,
    sleepMinutes: null,
    waterMl: null,
    syncedAt: NOW.getTime(),
    ...overrides,
  };
}

/** A man of 40 and 170 cm. At 70 kg his basal rate is 1,522 kcal, and 2,130 kcal with daily life. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { sex: 'male', birthYear: 1987, heightCm: 170, ...overrides };
}

export function buildGoals(overrides: Partial<Goals> = {}): Goals {
  const chosenGoals = {
    effectiveDate: '2027-01-01',
    intakeKcal: 2000,
    balanceKcal: -300,
    targetWeightKg: 70,
    startWeightKg: null,
  };
  return { ...buildInitialGoals('male', chosenGoals), ...overrides };
}
