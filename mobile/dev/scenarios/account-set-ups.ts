import type { Entitlement } from '@calorie-balance/contracts/account';
import { SUBSCRIPTION_PRODUCT_IDS } from '@calorie-balance/contracts/purchases';
import { updateCachedAccount } from '../../src/database/account-cache';
import type { ScenarioContext } from './scenario';

interface AccountState {
  entitlement?: Partial<Entitlement>;
  usedCount?: number;
  points?: number;
}

export const PLUS_ENTITLEMENT: Entitlement = {
  plan: 'plus',
  productId: SUBSCRIPTION_PRODUCT_IDS.yearly,
  expiresAt: new Date('2027-11-02T09:00').getTime(),
  willRenew: true,
  isInGracePeriod: false,
  hasUsedTrial: true,
};

/** A registered installation whose cache agrees with the fake server. */
export async function setUpAccount(
  { services, database }: ScenarioContext,
  { entitlement = {}, usedCount = 0, points = 0 }: AccountState,
): Promise<void> {
  const { account, billing, installationStore } = services;
  billing.storeAccount.hasUsedTrial = entitlement.hasUsedTrial ?? false;
  account.updateEntitlement(entitlement);
  account.setUsedCount(usedCount);
  account.addPoints(points);
  updateCachedAccount(database, account.getStatus());
  await installationStore.writeToken('fake-installation-token');
}

export function setUpPlus(context: ScenarioContext): Promise<void> {
  return setUpAccount(context, { entitlement: PLUS_ENTITLEMENT });
}
