import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import { listOutstandingTransactions, recordTransactions } from '../actions/record-transactions';
import type { StoreTransaction } from '../services/billing';
import { useHasPlus, useRenewalPollTime } from './use-account';
import { useIsOnline } from './use-is-online';
import { useLocalWrite } from './use-local-write';
import { useAppDependencies } from './use-services';

/** Records the transactions that complete outside the Paywall, and retries those that are unfinished. */
export function usePurchaseProcessing(): void {
  const dependencies = useAppDependencies();
  const runWrite = useLocalWrite();
  const isOnline = useIsOnline();
  const hasPlus = useHasPlus();
  const renewalPollTime = useRenewalPollTime();

  const sendTransactions = useEffectEvent((transactions: StoreTransaction[]) => {
    if (transactions.length === 0) return;
    void runWrite(async () => {
      await recordTransactions(dependencies, transactions);
    });
  });

  useEffect(
    () => dependencies.billing.subscribeToTransactions((transaction) => sendTransactions([transaction])),
    [dependencies],
  );

  // hasPlus is a dependency because a restored backup can switch to an account without the subscription.
  useEffect(() => {
    if (!isOnline) return;

    function retryTransactions(): void {
      // An unavailable store is asked again on the next foreground.
      listOutstandingTransactions(dependencies).then(sendTransactions, noop);
    }

    retryTransactions();
    return dependencies.device.subscribeToForeground(retryTransactions);
  }, [dependencies, isOnline, hasPlus, renewalPollTime]);
}
