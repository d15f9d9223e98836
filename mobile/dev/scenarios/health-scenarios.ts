import type { TFunction } from 'i18next';
import { syncHealthData } from '../../src/actions/sync-health-data';
import { HEALTH_METRICS } from '../../src/domain/health-metrics';
import type { NotificationPermission } from '../../src/services/notification-scheduler';
import type { FakeHealthStore } from '../fakes/fake-health-store';
import { TODAY } from '../seeds/builders';
import { buildDemoDay } from '../seeds/demo-day';
import { seedRecords } from '../seeds/seed-records';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemoDay, setUpHealthRecords, setUpNewUser } from './set-ups';

function listHealthSettingsSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('settings.title') }, { press: t('settings.rows.health') }];
}

/** Returns Home and the health settings for the demo day, with all health values coming from a sync. */
function buildHealthScenarios(
  name: string,
  configureStore: (healthStore: FakeHealthStore) => void,
): ScenariosByName {
  const setUp: Scenario['setUp'] = (context) => {
    seedRecords(context.database, { ...buildDemoDay(context.language), healthDays: [], weights: [] });
    setUpHealthRecords(context);
    configureStore(context.services.healthStore);
  };
  return { [name]: { setUp }, [`${name}-settings`]: { setUp, listSteps: listHealthSettingsSteps } };
}

function buildReminderScenario(permission: NotificationPermission): Scenario {
  return {
    setUp(context) {
      setUpDemoDay(context);
      context.services.notificationScheduler.setPermission(permission);
    },
    listSteps: (t) => [{ press: t('settings.title') }, { press: t('settings.rows.mealTimes') }],
  };
}

export const HEALTH_SCENARIOS: ScenariosByName = {
  ...buildHealthScenarios('health-connected', (store) => store.setPlatform('healthKit')),
  ...buildHealthScenarios('health-denied', (store) => store.denyMetrics(['steps'])),
  ...buildHealthScenarios('health-denied-ios', (store) => {
    store.setPlatform('healthKit');
    store.denyMetrics(['steps', 'bodyFat']);
  }),
  ...buildHealthScenarios('health-all-denied-ios', (store) => {
    store.setPlatform('healthKit');
    store.denyMetrics(HEALTH_METRICS);
  }),
  ...buildHealthScenarios('health-not-connected', (store) => store.resetPermissions()),
  ...buildHealthScenarios('health-syncing', (store) => store.suspendReads()),
  ...buildHealthScenarios('health-failed', (store) => store.failMetrics(['sleep'])),
  ...buildHealthScenarios('health-update-required', (store) => store.setAvailability('updateRequired')),
  ...buildHealthScenarios('health-unsupported', (store) => store.setAvailability('unsupported')),
  'health-stale-energy': {
    async setUp(context) {
      const { database, services } = context;
      setUpDemoDay(context);
      setUpHealthRecords(context);
      await syncHealthData({ ...services, database });
      services.healthStore.failMetrics(['restingEnergy']);
      services.clock.setNow(new Date(`${TODAY}T18:40`));
    },
  },
  'health-no-data': { setUp: setUpNewUser },
  'health-no-data-settings': { setUp: setUpNewUser, listSteps: listHealthSettingsSteps },
  'reminders-not-requested': buildReminderScenario('requestable'),
  'reminders-denied': buildReminderScenario('denied'),
  'reminders-inexact': buildReminderScenario('inexact'),
  'reminder-tapped': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.notificationScheduler.tapNotification('dinner');
    },
  },
};
