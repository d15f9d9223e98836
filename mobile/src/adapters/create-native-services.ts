import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { FOOD_DATA_SOURCE_URLS } from '../domain/food-data-sources';
import type { Services } from '../services/services';
import { createExpoClipboard } from './ai/expo-clipboard';
import { createExpoPhotoPicker } from './ai/expo-photo-picker';
import { createHttpAiClient } from './ai/http-ai-client';
import { createApiClient } from './api-client';
import { CONTACT_EMAIL, SENTRY_DSN, SERVER_URL } from './build-settings';
import { createNativeControls } from './controls/native-controls';
import { createExpoFilePicker } from './data/expo-file-picker';
import { createQuickCryptoCipher } from './data/quick-crypto-cipher';
import { createSentryCrashReporter } from './data/sentry-crash-reporter';
import { createExpoDevice } from './expo-device';
import { createExpoNetwork } from './expo-network';
import { createBundledFoodCatalog } from './food/bundled-food-catalog';
import { createExpoBarcodeScanner } from './food/expo-barcode-scanner';
import { createOpenFoodFactsClient } from './food/open-food-facts-client';
import { createExpoNotificationScheduler } from './health/expo-notification-scheduler';
import { createHealthConnectStore } from './health/health-connect-store';
import { createHealthKitStore } from './health/health-kit-store';
import { createExpoIapBilling } from './plus/expo-iap-billing';
import { createGoogleMobileAds } from './plus/google-mobile-ads';
import { createHttpPurchaseClient } from './plus/http-purchase-client';
import { createSecureInstallationStore } from './secure-installation-store';
import { createExpoFileSharer } from './sharing/expo-file-sharer';
import { createViewShotCapturer } from './sharing/view-shot-capturer';
import { createEncryptedDatabaseFile } from './sqlcipher/encrypted-database-file';
import { createSystemClock } from './system-clock';
import { createHomeWidget } from './widget/balance-widget';

export function createNativeServices(): Services {
  const clock = createSystemClock();
  const device = createExpoDevice();
  const installationStore = createSecureInstallationStore();
  const apiClient = createApiClient({ serverUrl: SERVER_URL, installationStore, device });

  return {
    ads: createGoogleMobileAds(),
    aiClient: createHttpAiClient(apiClient),
    backupCipher: createQuickCryptoCipher(),
    barcodeScanner: createExpoBarcodeScanner(),
    billing: createExpoIapBilling(),
    clipboard: createExpoClipboard(),
    clock,
    contactEmail: CONTACT_EMAIL,
    controls: createNativeControls(),
    crashReporter: createSentryCrashReporter(SENTRY_DSN),
    databaseFile: createEncryptedDatabaseFile(),
    device,
    filePicker: createExpoFilePicker(),
    fileSharer: createExpoFileSharer(),
    foodCatalog: createBundledFoodCatalog(),
    healthStore:
      Platform.OS === 'ios'
        ? createHealthKitStore({ clock, device })
        : createHealthConnectStore({ clock, device }),
    homeWidget: createHomeWidget(),
    installationStore,
    network: createExpoNetwork(),
    notificationScheduler: createExpoNotificationScheduler(),
    photoPicker: createExpoPhotoPicker((uri) => new File(uri).delete()),
    productDatabase: createOpenFoodFactsClient({
      baseUrl: FOOD_DATA_SOURCE_URLS.openFoodFacts,
      appVersion: version,
      contactEmail: CONTACT_EMAIL,
      clock,
    }),
    purchaseClient: createHttpPurchaseClient(apiClient),
    viewCapturer: createViewShotCapturer(),
  };
}
