import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MealTimesEditor } from '../../components/meal-times-editor';
import { ReminderSwitch } from '../../components/reminder-switch';
import { StackScreen } from '../../components/stack-screen';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/use-notification-permission';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/list';
import { StateCard } from '../../ui/state-card';

function MissingPermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <StateCard
      icon={permission === 'inexact' ? AlarmClock : BellOff}
      color="salt"
      title={t(`reminders.permissions.${permission}.title`)}
      message={t(`reminders.permissions.${permission}.message`)}
    >
      <Button
        isCompact
        tone="secondary"
        label={t(`reminders.permissions.${permission}.action`)}
        onPress={permission === 'denied' ? device.openAppSettings : requestPermission}
      />
    </StateCard>
  );
}

export function MealTimesScreen(): ReactElement {
  const { t } = useTranslation();
  const { areRemindersEnabled } = useSettings();
  const requestPermission = useRequestNotificationPermission();
  return (
    <StackScreen title={t('settings.rows.mealTimes')}>
      <MealTimesEditor />
      <Footnote>{t('settings.mealTimesNote')}</Footnote>
      <ReminderSwitch onEnable={requestPermission} />
      {areRemindersEnabled && <MissingPermissionCard />}
      <Footnote>{t('reminders.note')}</Footnote>
    </StackScreen>
  );
}
