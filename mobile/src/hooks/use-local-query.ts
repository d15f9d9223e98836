import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import type { Database } from '../database/database';
import { ScreenFocusContext } from '../ui/screen-focus';
import { useAppDependencies } from './use-services';

export const LOCAL_QUERY_KEY = ['local'];

/** Keys that contain the current time are used for one minute only. */
const UNUSED_QUERY_LIFETIME_MS = 60_000;

/**
 * Reads from the database during the first render, so there is no loading state, and again after
 * every write. A covered screen rereads when it is next shown. `key` lists every input of `read`.
 */
export function useLocalQuery<Data>(key: readonly unknown[], read: (database: Database) => Data): Data {
  const { database } = useAppDependencies();
  // The wrapper object lets `read` return undefined, which TanStack Query reserves.
  const readResult = (): { value: Data } => ({ value: read(database) });
  const { data } = useQuery({
    queryKey: [...LOCAL_QUERY_KEY, ...key],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    gcTime: UNUSED_QUERY_LIFETIME_MS,
    enabled: use(ScreenFocusContext),
    throwOnError: true,
  });
  return data.value;
}
