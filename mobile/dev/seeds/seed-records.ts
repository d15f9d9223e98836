import type { Database } from '../../src/database/database';
import { saveGoals } from '../../src/database/goals';
import { insertRows } from '../../src/database/insert-rows';
import { findProfile, saveProfile } from '../../src/database/profile';
import { upsertSavedItem } from '../../src/database/saved-items';
import { exerciseEntries, healthDays, mealEntries, weightEntries } from '../../src/database/schema';
import { updateSettings } from '../../src/database/settings';
import type { ExerciseEntry, MealEntry, WeightEntry } from '../../src/domain/entries';
import type { Goals } from '../../src/domain/goals';
import type { HealthDay } from '../../src/domain/health-day';
import type { Profile } from '../../src/domain/profile';
import type { SavedItem } from '../../src/domain/saved-items';
import type { Settings } from '../../src/domain/settings';
import { buildGoals, buildProfile } from './builders';

export interface SeedRecords {
  profile?: Profile;
  /** In date order. */
  goals?: Goals[];
  settings?: Partial<Settings>;
  meals?: MealEntry[];
  exercises?: ExerciseEntry[];
  weights?: WeightEntry[];
  healthDays?: HealthDay[];
  savedItems?: SavedItem[];
}

/** Adds `records`. An empty database also gets a default profile and goals, which skips onboarding. */
export function seedRecords(database: Database, records: SeedRecords = {}): void {
  const defaults = findProfile(database) ? {} : { profile: buildProfile(), goals: [buildGoals()] };
  const { profile, goals = [], settings = {}, savedItems = [] }: SeedRecords = { ...defaults, ...records };
  database.transaction((transaction) => {
    if (profile) saveProfile(transaction, profile);
    for (const datedGoals of goals) saveGoals(transaction, datedGoals);
    for (const item of savedItems) upsertSavedItem(transaction, item);
    updateSettings(transaction, settings);
    insertRows(transaction, mealEntries, records.meals ?? []);
    insertRows(transaction, exerciseEntries, records.exercises ?? []);
    insertRows(transaction, weightEntries, records.weights ?? []);
    insertRows(transaction, healthDays, records.healthDays ?? []);
  });
}
