import type { Database } from '../database/database';
import type { PlatformControls } from '../ui/platform-controls';
import type { Ads } from './ads';
import type { AiClient } from './ai-client';
import type { BackupCipher } from './backup-cipher';
import type { BarcodeScanner } from './barcode-scanner';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter';
import type { DatabaseFile } from './database-file';
import type { Device } from './device';
import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { FoodCatalog } from './food-catalog';
import type { HealthStore } from './health-store';
import type { HomeWidget } from './home-widget';
import type { InstallationStore } from './installation-store';
import type { Network } from './network';
import type { NotificationScheduler } from './notification-scheduler';
import type { PhotoPicker } from './photo-picker';
import type { ProductDatabase } from './product-database';
import type { PurchaseClient } from './purchase-client';
import type { ViewCapturer } from './view-capturer';

/** Everything outside the app's own code. An entry point passes it to `createApp`. */
export interface Services {
  ads: Ads;
  aiClient: AiClient;
  backupCipher: BackupCipher;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  /** The publisher's address. Only a development build lacks one. */
  contactEmail: string | undefined;
  controls: PlatformControls;
  crashReporter: CrashReporter;
  databaseFile: DatabaseFile;
  device: Device;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  foodCatalog: FoodCatalog;
  healthStore: HealthStore;
  homeWidget: HomeWidget;
  installationStore: InstallationStore;
  network: Network;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  productDatabase: ProductDatabase;
  purchaseClient: PurchaseClient;
  viewCapturer: ViewCapturer;
}

/** The services together with the open database. */
export interface AppDependencies extends Services {
  database: Database;
}
