import type { Database } from '../database/database';
import { saveEntries } from '../database/entries';
import { saveGoals } from '../database/goals';
import { saveProfile } from '../database/profile';
import type { WeightEntry } from '../domain/entries';
import type { Goals } from '../domain/goals';
import type { Profile } from '../domain/profile';

interface OnboardingAnswers {
  profile: Profile;
  goals: Goals;
  weightEntry: WeightEntry | null;
}

export function completeOnboarding(
  database: Database,
  { profile, goals, weightEntry }: OnboardingAnswers,
): void {
  database.transaction((transaction) => {
    saveProfile(transaction, profile);
    saveGoals(transaction, goals);
    if (weightEntry) saveEntries(transaction, [{ kind: 'weight', ...weightEntry }]);
  });
}
