import type { Database } from '../../database/database';
import { getSettings } from '../../database/settings';
import { resolveLanguage } from '../../domain/settings';
import { useServices } from '../../hooks/use-services';
import { createI18n } from '../../i18n/create-i18n';
import { useShowToast } from '../../ui/toast';

type MessageKey = 'backup.restore.restored' | 'backup.deleteAll.deleted';

/** Confirms a write that replaced the settings, in the language that is in force after it. */
export function useAnnounceReplacement(): (database: Database, messageKey: MessageKey) => void {
  const { controls, device } = useServices();
  const showToast = useShowToast();
  return (database, messageKey) => {
    const language = resolveLanguage(getSettings(database), device.getLanguage());
    controls.playHaptic('success');
    showToast({ message: createI18n(language).t(messageKey) });
  };
}
