import { Mutex } from 'es-toolkit/promise';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordType,
} from 'react-native-health-connect';
import type { HealthMetric, HealthPermission } from '../../domain/health-metrics';
import type { HealthAvailability, HealthStore } from '../../services/health-store';
import type { Services } from '../../services/services';
import {
  getHistoryStartDate,
  readDailyTotals,
  readSamples,
  readSleepIntervals,
} from './health-connect-reads';

const RECORD_TYPES: Record<HealthMetric, RecordType> = {
  activeEnergy: 'ActiveCaloriesBurned',
  restingEnergy: 'BasalMetabolicRate',
  weight: 'Weight',
  bodyFat: 'BodyFat',
  steps: 'Steps',
  sleep: 'SleepSession',
  water: 'Hydration',
};

const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

// The library delivers the results of all permission dialogs through one channel.
const dialogMutex = new Mutex();

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unsupported';
  }
}

/** Also initializes the client, which every read needs. Android does not say whether it has asked before. */
async function getPermission(metric: HealthMetric): Promise<HealthPermission> {
  await initialize();
  const permissions = await getGrantedPermissions();
  const isGranted = permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[metric],
  );
  return isGranted ? 'granted' : 'denied';
}

async function requestPermissions(metrics: readonly HealthMetric[]): Promise<void> {
  // The library does not catch the error that an empty request raises.
  if (metrics.length === 0) return;
  await dialogMutex.acquire();
  try {
    await initialize();
    await requestPermission(
      metrics.map((metric) => ({ accessType: 'read', recordType: RECORD_TYPES[metric] })),
    );
  } finally {
    dialogMutex.release();
  }
}

export function createHealthConnectStore({ clock, device }: Pick<Services, 'clock' | 'device'>): HealthStore {
  return {
    getPlatform: () => 'healthConnect',
    getAvailability,
    getPermission,
    requestPermissions,
    getHistoryStartDate: async () => getHistoryStartDate(clock.getNow()),
    readDailyTotals: (metric, dateRange) => readDailyTotals(metric, dateRange, clock.getNow()),
    readSleepIntervals,
    readSamples,
    async openSystemApp() {
      if ((await getAvailability()) === 'available') openHealthConnectSettings();
      else await device.openUrl(PLAY_STORE_URL);
    },
  };
}
