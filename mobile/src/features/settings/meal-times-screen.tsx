import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MealTimesEditor } from '../../components/meal-times-editor';
import { StackScreen } from '../../components/stack-screen';
import { Footnote } from '../../ui/list';

export function MealTimesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.rows.mealTimes')}>
      <MealTimesEditor />
      <Footnote>{t('settings.mealTimesNote')}</Footnote>
    </StackScreen>
  );
}
