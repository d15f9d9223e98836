import { createFakeAccount } from '../dev/fakes/fake-account';
import { createFakeClock } from '../dev/fakes/fake-clock';
import { createFakeDevice } from '../dev/fakes/fake-device';
import { createFakeInstallationStore } from '../dev/fakes/fake-installation-store';
import { createFakeNetwork } from '../dev/fakes/fake-network';
import { createFakePurchaseClient } from '../dev/fakes/fake-purchase-client';
import { NOW } from '../dev/seeds/builders';
import { createScriptedBilling } from './fake-billing';
import { createTestDatabase } from './test-database';

export async function createPurchaseDependencies() {
  const clock = createFakeClock(NOW);
  const services = {
    clock,
    account: createFakeAccount(clock),
    device: createFakeDevice(),
    installationStore: createFakeInstallationStore(),
    network: createFakeNetwork(),
  };
  return {
    ...services,
    billing: createScriptedBilling(services),
    database: await createTestDatabase(),
    purchaseClient: createFakePurchaseClient(services),
  };
}
