import type { Profile } from '../domain/profile';
import type { Database } from './database';
import { profiles, SINGLETON_ID } from './schema';

/** Returns null until onboarding is complete. */
export function findProfile(database: Database): Profile | null {
  const { sex, birthYear, heightCm } = profiles;
  return database.select({ sex, birthYear, heightCm }).from(profiles).get() ?? null;
}

export function getProfile(database: Database): Profile {
  const profile = findProfile(database);
  if (profile === null) throw new Error('Table profiles has no row: onboarding is not complete');
  return profile;
}

export function saveProfile(database: Database, profile: Profile): void {
  database
    .insert(profiles)
    .values({ id: SINGLETON_ID, ...profile })
    .onConflictDoUpdate({ target: profiles.id, set: profile })
    .run();
}
