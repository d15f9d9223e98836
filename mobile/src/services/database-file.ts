import type { Database } from '../database/database';

export type DatabaseFailure =
  'keyUnavailable' | 'keyMissing' | 'encryptionUnavailable' | 'openFailed' | 'migrationFailed';

export type OpenDatabaseResult =
  { status: 'opened'; database: Database } | { status: 'failed'; reason: DatabaseFailure };

export interface DatabaseFile {
  /** Opens the database, creating it if there is none. A failure leaves the file untouched. */
  openDatabase: () => Promise<OpenDatabaseResult>;
  /** Deletes the file. Call it only after the user has confirmed. */
  deleteDatabase: () => Promise<void>;
}
