import { Platform } from 'react-native';
import type { BaseServices } from '../../services/base-services';
import type { HealthServices } from '../../services/health-services';
import { createHomeWidget } from '../widget/balance-widget';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';
import { createHealthConnectStore } from './health-connect-store';
import { createHealthKitStore } from './health-kit-store';

export function createHealthServices(base: BaseServices): HealthServices {
  return {
    healthStore: Platform.OS === 'ios' ? createHealthKitStore(base) : createHealthConnectStore(base),
    homeWidget: createHomeWidget(),
    notificationScheduler: createExpoNotificationScheduler(),
  };
}
