import type { AccountStatus } from '@calorie-balance/contracts/account';
import { createFakeAccount } from '../../dev/fakes/fake-account';
import { createFakeAiClient } from '../../dev/fakes/fake-ai-client';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeInstallationStore } from '../../dev/fakes/fake-installation-store';
import { createFakeNetwork } from '../../dev/fakes/fake-network';
import { NOW } from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import { updateCachedAccount } from '../database/account-cache';
import { fetchAccountUpdate } from './fetch-account-update';

async function createDependencies(token: string | null) {
  const services = {
    account: createFakeAccount(createFakeClock(NOW)),
    installationStore: createFakeInstallationStore(token),
    network: createFakeNetwork(),
  };
  return { ...services, aiClient: createFakeAiClient(services), database: await createTestDatabase() };
}

it('sends nothing before an installation token exists', async () => {
  const dependencies = await createDependencies(null);
  const getUsage = jest.spyOn(dependencies.aiClient, 'getUsage');

  await fetchAccountUpdate(dependencies);

  expect(getUsage).not.toHaveBeenCalled();
});

it('returns null if the cache is current', async () => {
  const dependencies = await createDependencies('token');
  updateCachedAccount(dependencies.database, dependencies.account.getStatus());

  expect(await fetchAccountUpdate(dependencies)).toBeNull();
});

it('discards a response that is older than a purchase cached during the request', async () => {
  const dependencies = await createDependencies('token');
  const { account, aiClient, database } = dependencies;
  jest.spyOn(aiClient, 'getUsage').mockImplementationOnce(async () => {
    const staleStatus: AccountStatus = account.getStatus();
    account.addPoints(50);
    updateCachedAccount(database, account.getStatus());
    return { status: 'succeeded', value: staleStatus };
  });

  expect(await fetchAccountUpdate(dependencies)).toBeNull();
});
