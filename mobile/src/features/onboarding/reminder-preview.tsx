import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readNumber } from '../../components/forms/field-text';
import { METRIC_STYLES } from '../../components/icon-styles';
import { calculateMealBudgets } from '../../domain/daily-guide';
import { LIMITS } from '../../domain/limits';
import { listOpenSlots } from '../../domain/meal-slots';
import { useFormatters } from '../../hooks/use-formatters';
import { useSettings } from '../../hooks/use-settings';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import type { OnboardingValues } from './onboarding-form';

/** Shows the day's first reminder for the goal and the meal times that the user has chosen. */
export function ReminderPreview(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const { mealTimes } = useSettings();
  const { getValues } = useFormContext<OnboardingValues>();
  const intakeGoalKcal = readNumber(getValues('intakeGoalKcal'), LIMITS.intakeGoalKcal);
  const [firstMeal] = calculateMealBudgets(intakeGoalKcal, listOpenSlots(mealTimes, [], 0));
  if (!firstMeal) return null;
  const { slot, kcal } = firstMeal;
  return (
    <>
      <SectionHeader title={t('reminders.preview')} />
      <ListGroup>
        <ListRow
          iconStyle={METRIC_STYLES.balance}
          title={t('reminders.notification.title', {
            meal: t(`common.slots.${slot}`),
            time: formatTime(mealTimes[slot]),
          })}
          subtitle={t(`reminders.notification.budgets.${slot}`, { kcal: formatNumber(kcal) })}
        />
      </ListGroup>
    </>
  );
}
