import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../components/analysis/card-row';
import { METRIC_STYLES, SLOT_STYLES } from '../../components/icon-styles';
import { KcalText } from '../../components/kcal-text';
import { ShareableCard } from '../../components/sharing/shareable-card';
import { listMealEntries } from '../../database/meal-entries';
import { MEAL_SLOTS } from '../../domain/meal-slots';
import type { Period } from '../../domain/period';
import { useLocalQuery } from '../../hooks/use-local-query';
import { OpenTimelineButton } from './open-timeline-button';

/** `period` is one day. */
export function MealsCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const meals = useLocalQuery(['mealEntries', period], (database) => listMealEntries(database, period));
  return (
    <ShareableCard title={t('reports.meals.title')} iconStyle={METRIC_STYLES.intake} period={period}>
      {MEAL_SLOTS.map((slot) => {
        const slotMeals = meals.filter((meal) => meal.slot === slot);
        const names = slotMeals.map(({ name }) => name).join(t('reports.meals.separator'));
        return (
          <CardRow
            key={slot}
            iconStyle={SLOT_STYLES[slot]}
            title={t(`common.slots.${slot}`)}
            subtitle={names || t('reports.meals.none')}
          >
            {slotMeals.length > 0 && <KcalText kcal={sumBy(slotMeals, ({ kcal }) => kcal)} />}
          </CardRow>
        );
      })}
      <OpenTimelineButton localDate={period.startDate} />
    </ShareableCard>
  );
}
