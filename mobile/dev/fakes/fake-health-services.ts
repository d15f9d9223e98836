import type { HealthServices } from '../../src/services/health-services';
import type { FakeBaseServices } from './fake-base-services';
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store';
import { createFakeHomeWidget, type FakeHomeWidget } from './fake-home-widget';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fake-notification-scheduler';

export interface FakeHealthServices extends HealthServices {
  healthStore: FakeHealthStore;
  homeWidget: FakeHomeWidget;
  notificationScheduler: FakeNotificationScheduler;
}

export function createFakeHealthServices(base: FakeBaseServices): FakeHealthServices {
  return {
    healthStore: createFakeHealthStore(base),
    homeWidget: createFakeHomeWidget(base.clock),
    notificationScheduler: createFakeNotificationScheduler(base.clock),
  };
}
