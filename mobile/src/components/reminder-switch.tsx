import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_LEAD_MINUTES } from '../domain/meal-reminders';
import { useSettings, useUpdateSettings } from '../hooks/use-settings';
import { ListGroup } from '../ui/list';
import { SwitchRow } from '../ui/switch-row';

export function ReminderSwitch({ onEnable }: { onEnable?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { areRemindersEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  async function setRemindersEnabled(isOn: boolean): Promise<void> {
    const isSaved = await updateSettings({ areRemindersEnabled: isOn });
    if (isSaved && isOn) onEnable?.();
  }

  return (
    <ListGroup>
      <SwitchRow
        iconStyle={{ icon: Bell, color: 'protein' }}
        title={t('reminders.title')}
        subtitle={t('reminders.subtitle', { minutes: REMINDER_LEAD_MINUTES })}
        isOn={areRemindersEnabled}
        onChange={setRemindersEnabled}
      />
    </ListGroup>
  );
}
