import { buildRejection } from '../../dev/fakes/fake-ai-client';
import { createPurchaseDependencies } from '../../test/purchase-set-ups';
import type { ServerFailure } from '../services/server-result';
import { recordTransaction, recordTransactions } from './record-transactions';

async function setUpUnfinishedTransaction() {
  const dependencies = await createPurchaseDependencies();
  dependencies.billing.addInterruptedPurchase('points_50');
  const [transaction] = await dependencies.billing.listUnfinishedTransactions();
  return { dependencies, transaction };
}

it('finishes a transaction that the server has recorded', async () => {
  const { dependencies, transaction } = await setUpUnfinishedTransaction();

  await recordTransaction(dependencies, transaction);

  expect(await dependencies.billing.listUnfinishedTransactions()).toEqual([]);
});

it.each<ServerFailure>([
  { reason: 'offline' },
  buildRejection('internal_error'),
  buildRejection('invalid_purchase'),
])('leaves a transaction unfinished after the server failure %j', async (failure) => {
  const { dependencies, transaction } = await setUpUnfinishedTransaction();
  dependencies.purchaseClient.setFailure(failure);

  await recordTransaction(dependencies, transaction);

  expect(await dependencies.billing.listUnfinishedTransactions()).toHaveLength(1);
});

it('leaves a transaction unfinished while the server reports it as pending', async () => {
  const { dependencies, transaction } = await setUpUnfinishedTransaction();
  dependencies.purchaseClient.recordPurchase = async () => ({
    status: 'succeeded',
    value: { status: 'pending', ...dependencies.account.getStatus() },
  });

  await recordTransaction(dependencies, transaction);

  expect(await dependencies.billing.listUnfinishedTransactions()).toHaveLength(1);
});

it('reports a transaction as recorded when only finishing it fails', async () => {
  const { dependencies, transaction } = await setUpUnfinishedTransaction();
  transaction.finishTransaction = () => Promise.reject(new Error('Service disconnected'));

  expect(await recordTransaction(dependencies, transaction)).toBe('recorded');
});

it('sends a transaction that is listed twice only once', async () => {
  const { dependencies, transaction } = await setUpUnfinishedTransaction();

  expect(await recordTransactions(dependencies, [transaction, { ...transaction }])).toEqual(['recorded']);
});
