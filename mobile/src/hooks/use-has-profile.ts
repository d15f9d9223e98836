import { findProfile } from '../database/profile';
import { useLocalQuery } from './use-local-query';

/** True once onboarding is complete. Daily summaries exist only then. */
export function useHasProfile(): boolean {
  return useLocalQuery(['hasProfile'], (database) => findProfile(database) !== null);
}
