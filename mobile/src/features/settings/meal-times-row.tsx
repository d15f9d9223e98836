import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list';

export function MealTimesRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      hasChevron
      iconStyle={{ icon: Bell, color: 'protein' }}
      title={t('settings.rows.mealTimes')}
      onPress={() => navigate('MealTimes')}
    />
  );
}
