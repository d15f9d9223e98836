import type { Database } from '../../database/database';
import { getSettings } from '../../database/settings';
import { useRequestNotificationPermissionWithDatabase } from '../../hooks/use-notification-permission';
import { useAnnounceReplacement } from './use-announce-replacement';

/** Returns a function that confirms a restore into `database`, and asks for the permission that it needs. */
export function useFinishRestore(): (database: Database) => void {
  const announceReplacement = useAnnounceReplacement();
  const requestNotificationPermission = useRequestNotificationPermissionWithDatabase();
  return (database) => {
    announceReplacement(database, 'backup.restore.restored');
    // On a new phone the restore skips the onboarding step that asks for this permission.
    if (getSettings(database).areRemindersEnabled) void requestNotificationPermission(database);
  };
}
