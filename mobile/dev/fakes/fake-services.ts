import { createBundledFoodCatalog } from '../../src/adapters/food/bundled-food-catalog';
import type { Database } from '../../src/database/database';
import type { Language } from '../../src/domain/settings';
import type { Services } from '../../src/services/services';
import type { PlatformControls } from '../../src/ui/platform-controls';
import { createFakeAccount, type FakeAccount } from './fake-account';
import { createFakeAds, type FakeAds } from './fake-ads';
import { createFakeAiClient, type FakeAiClient } from './fake-ai-client';
import { createFakeBackupCipher, type FakeBackupCipher } from './fake-backup-cipher';
import { createFakeBarcodeScanner, type FakeBarcodeScanner } from './fake-barcode-scanner';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeClipboard, type FakeClipboard } from './fake-clipboard';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeCrashReporter, type FakeCrashReporter } from './fake-crash-reporter';
import { createFakeDatabaseFile, type FakeDatabaseFile } from './fake-database-file';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeFilePicker, type FakeFilePicker } from './fake-file-picker';
import { createFakeFileSharer, type FakeFileSharer } from './fake-file-sharer';
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store';
import { createFakeHomeWidget, type FakeHomeWidget } from './fake-home-widget';
import { createFakeInstallationStore } from './fake-installation-store';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fake-notification-scheduler';
import { createFakePhotoPicker, type FakePhotoPicker } from './fake-photo-picker';
import { createFakeProductDatabase, type FakeProductDatabase } from './fake-product-database';
import { createFakePurchaseClient, type FakePurchaseClient } from './fake-purchase-client';
import { createFakeStoreAccount } from './fake-store-account';
import { createFakeViewCapturer } from './fake-view-capturer';

/** `Services` together with the methods that control each fake. */
export interface FakeServices extends Services {
  account: FakeAccount;
  ads: FakeAds;
  aiClient: FakeAiClient;
  backupCipher: FakeBackupCipher;
  barcodeScanner: FakeBarcodeScanner;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  databaseFile: FakeDatabaseFile;
  device: FakeDevice;
  filePicker: FakeFilePicker;
  fileSharer: FakeFileSharer;
  healthStore: FakeHealthStore;
  homeWidget: FakeHomeWidget;
  network: FakeNetwork;
  notificationScheduler: FakeNotificationScheduler;
  photoPicker: FakePhotoPicker;
  productDatabase: FakeProductDatabase;
  purchaseClient: FakePurchaseClient;
}

export interface FakeServiceOptions {
  controls: PlatformControls;
  createEmptyDatabase: () => Database;
  language: Language;
  now: Date;
}

export function createFakeServices({
  controls,
  createEmptyDatabase,
  language,
  now,
}: FakeServiceOptions): FakeServices {
  const clock = createFakeClock(now);
  const sharedFakes = {
    account: createFakeAccount(clock),
    clock,
    device: createFakeDevice(language),
    installationStore: createFakeInstallationStore(),
    network: createFakeNetwork(),
  };

  return {
    ...sharedFakes,
    ads: createFakeAds(),
    aiClient: createFakeAiClient(sharedFakes),
    backupCipher: createFakeBackupCipher(),
    barcodeScanner: createFakeBarcodeScanner(),
    billing: createFakeBilling(sharedFakes, createFakeStoreAccount()),
    clipboard: createFakeClipboard(),
    contactEmail: 'support@example.com',
    controls,
    crashReporter: createFakeCrashReporter(),
    databaseFile: createFakeDatabaseFile(createEmptyDatabase),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    foodCatalog: createBundledFoodCatalog(),
    healthStore: createFakeHealthStore(sharedFakes),
    homeWidget: createFakeHomeWidget(clock),
    notificationScheduler: createFakeNotificationScheduler(clock),
    photoPicker: createFakePhotoPicker(),
    productDatabase: createFakeProductDatabase(sharedFakes.network),
    purchaseClient: createFakePurchaseClient(sharedFakes),
    viewCapturer: createFakeViewCapturer(),
  };
}
