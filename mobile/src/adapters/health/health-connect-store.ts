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
import { getLocalDate } from '../../domain/local-date';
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

/** Resting energy is derived from the basal rate and active energy, so it needs both permissions. */
async function isMissingRelatedPermission(metric: HealthMetric): Promise<boolean> {
  return metric === 'restingEnergy' && (await getPermission('activeEnergy')) !== 'granted';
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
    async getHistoryStartDate(metric) {
      // A sync keeps the stored values of the days before this date.
      if (await isMissingRelatedPermission(metric)) return getLocalDate(clock.getNow());
      return getHistoryStartDate(clock.getNow());
    },
    async readDailyTotals(metric, dateRange) {
      if (await isMissingRelatedPermission(metric)) return [];
      return readDailyTotals(metric, dateRange, clock.getNow());
    },
    readSleepIntervals,
    readSamples,
    async openSystemApp() {
      if ((await getAvailability()) === 'available') openHealthConnectSettings();
      else await device.openUrl(PLAY_STORE_URL);
    },
  };
}
