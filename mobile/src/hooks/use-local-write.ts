import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { publishDailyState } from '../actions/publish-daily-state';
import type { AppDependencies } from '../services/services';
import { useShowToast } from '../ui/toast';
import { LOCAL_QUERY_KEY } from './use-local-query';
import { useAppDependencies } from './use-services';

/** Resolves to true if the write succeeded. After a failure the user has been told. */
export type RunWrite = (write: (dependencies: AppDependencies) => void | Promise<void>) => Promise<boolean>;

/** Every database write goes through this hook, so that nothing derived from the data goes stale. */
export function useLocalWrite(): RunWrite {
  const dependencies = useAppDependencies();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { t } = useTranslation();

  return useCallback(
    async (write) => {
      try {
        await write(dependencies);
        return true;
      } catch (error) {
        dependencies.crashReporter.reportError(error);
        dependencies.controls.playHaptic('error');
        showToast({ message: t('common.saveFailed'), isError: true });
        return false;
      } finally {
        // A query that nothing observes is dropped, so that a new screen never starts from old data.
        queryClient.removeQueries({
          queryKey: LOCAL_QUERY_KEY,
          predicate: (query) => query.getObserversCount() === 0,
        });
        await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
        void publishDailyState(dependencies);
      }
    },
    [dependencies, queryClient, showToast, t],
  );
}
