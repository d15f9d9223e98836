import type { Entitlement } from '@calorie-balance/contracts/account';
import type { TFunction } from 'i18next';
import { updateCachedAccount } from '../../src/database/account-cache';
import { TRIAL_DAY_COUNT } from '../../src/domain/store-products';
import type { ServerFailure } from '../../src/services/server-result';
import { buildRejection } from '../fakes/fake-ai-client';
import type { FakeStoreResponses } from '../fakes/fake-billing';
import { PLUS_ENTITLEMENT, setUpAccount } from './account-set-ups';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay, setUpNewUser } from './set-ups';
import { listSettingsSteps } from './settings-scenarios';

interface PurchaseState {
  entitlement?: Entitlement;
  points?: number;
  storeResponses?: Partial<FakeStoreResponses>;
  serverFailure?: ServerFailure;
  isOffline?: boolean;
}

const NEXT_WEEK = new Date('2027-01-21T09:00').getTime();
const LAST_WEEK = new Date('2027-01-07T09:00').getTime();
const TRIAL: Entitlement = { ...PLUS_ENTITLEMENT, plan: 'trial', expiresAt: NEXT_WEEK };
const ENDING: Entitlement = { ...PLUS_ENTITLEMENT, willRenew: false };
const GRACE_PERIOD: Entitlement = { ...PLUS_ENTITLEMENT, expiresAt: NEXT_WEEK, isInGracePeriod: true };
const RENEWAL_DUE: Entitlement = { ...PLUS_ENTITLEMENT, expiresAt: LAST_WEEK };
const LAPSED: Entitlement = { ...ENDING, plan: 'free', expiresAt: LAST_WEEK };

function listPaywallSteps(t: TFunction): ScenarioStep[] {
  return listSettingsSteps(t, t('plus.plan.seePlus'));
}

function listPurchaseSteps(t: TFunction): ScenarioStep[] {
  return [...listPaywallSteps(t), { press: t('plus.paywall.startTrial', { dayCount: TRIAL_DAY_COUNT }) }];
}

function listRestoreSteps(t: TFunction): ScenarioStep[] {
  return [...listPaywallSteps(t), { press: t('plus.links.restore') }];
}

function listPlanSteps(t: TFunction): ScenarioStep[] {
  return listSettingsSteps(t, t('plus.plan.title'));
}

function listPointPurchaseSteps(t: TFunction): ScenarioStep[] {
  return [...listPlanSteps(t), { press: t('plus.points.buyLabel', { pointCount: 50, price: '¥300' }) }];
}

function buildScenario(listSteps: Scenario['listSteps'], state: PurchaseState = {}): Scenario {
  const { entitlement, points, storeResponses, serverFailure = null, isOffline = false } = state;
  return {
    listSteps,
    async setUp(context) {
      const { billing, network, purchaseClient } = context.services;
      setUpDemoDay(context);
      await setUpAccount(context, { entitlement, points, usedCount: 3 });
      Object.assign(billing.responses, storeResponses);
      purchaseClient.setFailure(serverFailure);
      network.setOnline(!isOffline);
    },
  };
}

export const PLUS_SCENARIOS: ScenariosByName = {
  plus: {
    async setUp(context) {
      setUpDemo(context);
      await setUpAccount(context, { entitlement: PLUS_ENTITLEMENT, usedCount: 12, points: 120 });
    },
  },
  paywall: buildScenario(listPaywallSteps),
  'paywall-loading': buildScenario(listPaywallSteps, { storeResponses: { catalog: 'unanswered' } }),
  'paywall-offline': buildScenario(listPaywallSteps, { isOffline: true }),
  'paywall-store-unavailable': buildScenario(listPaywallSteps, {
    storeResponses: { catalog: 'unavailable' },
  }),
  'paywall-outside-japan': buildScenario(listPaywallSteps, { storeResponses: { catalog: 'outsideJapan' } }),
  'paywall-lapsed': buildScenario(listPaywallSteps, { entitlement: LAPSED }),
  'purchase-in-progress': buildScenario(listPurchaseSteps, { storeResponses: { purchase: 'unanswered' } }),
  'purchase-succeeded': buildScenario(listPurchaseSteps),
  'purchase-pending': buildScenario(listPurchaseSteps, { storeResponses: { purchase: 'pending' } }),
  'purchase-cancelled': buildScenario(listPurchaseSteps, { storeResponses: { purchase: 'cancelled' } }),
  'purchase-failed': buildScenario(listPurchaseSteps, { storeResponses: { purchase: 'failed' } }),
  'purchase-unconfirmed': buildScenario(listPurchaseSteps, { serverFailure: { reason: 'timeout' } }),
  'purchase-rejected': buildScenario(listPurchaseSteps, {
    serverFailure: buildRejection('invalid_purchase'),
  }),
  'purchase-nothing-to-restore': buildScenario(listRestoreSteps),
  'purchase-restore-failed': buildScenario(listRestoreSteps, { storeResponses: { sync: 'failed' } }),
  'plan-free': buildScenario(listPlanSteps),
  'plan-trial': buildScenario(listPlanSteps, { entitlement: TRIAL }),
  'plan-plus': buildScenario(listPlanSteps, { entitlement: PLUS_ENTITLEMENT, points: 120 }),
  'plan-ending': buildScenario(listPlanSteps, { entitlement: ENDING, points: 12_400 }),
  'plan-grace-period': buildScenario(listPlanSteps, { entitlement: GRACE_PERIOD }),
  'plan-renewal-due': {
    listSteps: listPlanSteps,
    setUp(context) {
      setUpDemoDay(context);
      updateCachedAccount(context.database, { entitlement: RENEWAL_DUE });
      context.services.network.setOnline(false);
    },
  },
  'plan-lapsed': buildScenario(listPlanSteps, { entitlement: LAPSED, points: 35 }),
  'plan-offline': buildScenario(listPlanSteps, { entitlement: PLUS_ENTITLEMENT, isOffline: true }),
  'points-purchased': buildScenario(listPointPurchaseSteps, { entitlement: PLUS_ENTITLEMENT }),
  'settings-plus': buildScenario((t) => [{ press: t('settings.title') }], {
    entitlement: PLUS_ENTITLEMENT,
    points: 120,
  }),
  'ad-banner': {
    setUp: setUpDemo,
    listSteps: (t) => [{ press: t('common.tabs.reports') }, { scrollTo: t('plus.ads.remove') }],
  },
  'ad-failed': {
    setUp(context) {
      setUpNewUser(context);
      context.services.ads.state.hasInventory = false;
    },
    listSteps: (t) => [{ press: t('common.tabs.reports') }],
  },
  'ad-privacy-choices': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.ads.state.consent = 'granted';
    },
    listSteps: (t) => [
      ...listSettingsSteps(t, t('settings.rows.privacy')),
      { scrollTo: t('plus.ads.free.title') },
    ],
  },
  terms: buildScenario((t) => [...listPaywallSteps(t), { press: t('plus.links.terms') }]),
  'privacy-policy': buildScenario((t) => [...listPaywallSteps(t), { press: t('plus.links.privacy') }]),
};
