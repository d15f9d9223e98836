import type { HealthStore } from './health-store';
import type { HomeWidget } from './home-widget';
import type { NotificationScheduler } from './notification-scheduler';

export interface HealthServices {
  healthStore: HealthStore;
  homeWidget: HomeWidget;
  notificationScheduler: NotificationScheduler;
}
