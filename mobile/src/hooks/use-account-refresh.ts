import { useEffect, useEffectEvent } from 'react';
import { fetchAccountUpdate } from '../actions/fetch-account-update';
import { updateCachedAccount } from '../database/account-cache';
import { useRenewalPollTime } from './use-account';
import { useHasProfile } from './use-has-profile';
import { useIsOnline } from './use-is-online';
import { useLocalWrite } from './use-local-write';
import { useAppDependencies, useServices } from './use-services';

/** Returns a function that updates the cached plan and usage. On any failure it keeps the cache. */
export function useRefreshAccount(): () => Promise<void> {
  const dependencies = useAppDependencies();
  const runWrite = useLocalWrite();
  return async () => {
    const account = await fetchAccountUpdate(dependencies).catch(dependencies.crashReporter.reportError);
    if (account) await runWrite(({ database }) => updateCachedAccount(database, account));
  };
}

/** Refreshes on launch, foreground and reconnection, when a profile appears, and while a renewal is awaited. */
export function useAccountRefresh(): void {
  const { device } = useServices();
  const refreshAccount = useEffectEvent(useRefreshAccount());
  const isOnline = useIsOnline();
  const hasProfile = useHasProfile();
  const renewalPollTime = useRenewalPollTime();

  useEffect(() => void refreshAccount(), [isOnline, hasProfile, renewalPollTime]);
  useEffect(() => device.subscribeToForeground(() => void refreshAccount()), [device]);
}
