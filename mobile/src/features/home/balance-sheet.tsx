import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/bottom-sheet';
import { METRIC_STYLES } from '../../components/icon-styles';
import { KcalText } from '../../components/kcal-text';
import type { DailySummary } from '../../domain/daily-summary';
import { useFormatters } from '../../hooks/use-formatters';
import { Button } from '../../ui/button';
import { Footnote, ListGroup, ListRow } from '../../ui/list';

/** Shows the balance's arithmetic and the source of each term. */
export function BalanceSheet({
  summary,
  onClose,
}: {
  summary: DailySummary;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { meals, resting, healthActiveKcal, countedExerciseKcal } = summary;
  const uncountedExerciseKcal = summary.exercise.kcal - countedExerciseKcal;

  function describeActiveSource(): string {
    if (healthActiveKcal === null)
      return t(`home.explanation.activeSources.${countedExerciseKcal > 0 ? 'exercise' : 'none'}`);
    if (countedExerciseKcal === 0) return t('home.explanation.activeSources.health');
    return t('home.explanation.activeSources.healthAndExercise', {
      health: formatNumber(healthActiveKcal),
      exercise: formatNumber(countedExerciseKcal),
    });
  }

  return (
    <BottomSheet
      title={t('home.explanation.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          iconStyle={METRIC_STYLES.intake}
          title={t('common.metrics.intake')}
          subtitle={
            meals.mealCount > 0
              ? t('home.explanation.meals', { count: meals.mealCount })
              : t('home.explanation.noMeals')
          }
          value={<KcalText kcal={summary.intakeKcal} />}
        />
        <ListRow
          iconStyle={METRIC_STYLES.restingEnergy}
          title={t(
            resting.source === 'dailyLifeEstimate'
              ? 'home.explanation.restingAndDailyLife'
              : 'common.metrics.restingEnergy',
          )}
          subtitle={t(`home.explanation.restingSources.${resting.source}`)}
          value={<KcalText kcal={-resting.kcal} />}
        />
        <ListRow
          iconStyle={METRIC_STYLES.activeEnergy}
          title={t('common.metrics.activeEnergy')}
          subtitle={describeActiveSource()}
          value={<KcalText kcal={-summary.activeKcal} />}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('home.balance')}
          value={<KcalText variant="value" kcal={summary.balanceKcal} isSigned />}
        />
      </ListGroup>
      {uncountedExerciseKcal > 0 && (
        <Footnote>
          {t('home.explanation.exerciseInHealthTotal', { kcal: formatNumber(uncountedExerciseKcal) })}
        </Footnote>
      )}
      <Footnote>{t('home.explanation.partialDay')}</Footnote>
    </BottomSheet>
  );
}
