import { getLocalization } from '../../actions/localization';
import type { Database } from '../../database/database';
import { useServices } from '../../hooks/use-services';
import { useShowToast } from '../../ui/toast';

type MessageKey = 'backup.restore.restored' | 'backup.deleteAll.deleted';

/** Confirms a write that replaced the settings, in the language that is in force after it. */
export function useAnnounceReplacement(): (database: Database, messageKey: MessageKey) => void {
  const { controls, device } = useServices();
  const showToast = useShowToast();
  return (database, messageKey) => {
    const { t } = getLocalization({ database, device });
    controls.playHaptic('success');
    showToast({ message: t(messageKey) });
  };
}
