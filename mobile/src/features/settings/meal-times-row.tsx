import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { useSettings } from '../../hooks/use-settings';
import { ListRow } from '../../ui/list';

export function MealTimesRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { areRemindersEnabled } = useSettings();
  const permission = useNotificationPermission();
  const isBlocked = permission === 'denied' || permission === 'requestable';
  const enabledText = t(isBlocked ? 'common.notAllowed' : 'common.on');
  return (
    <ListRow
      hasChevron
      iconStyle={{ icon: Bell, color: 'protein' }}
      title={t('settings.rows.mealTimes')}
      value={areRemindersEnabled ? enabledText : t('common.off')}
      onPress={() => navigate('MealTimes')}
    />
  );
}
