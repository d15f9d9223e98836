import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_SUGGESTED_INTAKE_KCAL } from '../domain/goal-suggestion';
import { LIMITS, parseLimitedNumber } from '../domain/limits';
import type { Sex } from '../domain/profile';
import { useFormatters } from '../hooks/use-formatters';
import { StateCard } from '../ui/state-card';

export function isLowIntake(intakeText: string, sex: Sex): boolean {
  const intakeKcal = parseLimitedNumber(intakeText, LIMITS.intakeGoalKcal);
  return intakeKcal !== null && intakeKcal < MIN_SUGGESTED_INTAKE_KCAL[sex];
}

export function LowIntakeCaution({ intakeText, sex }: { intakeText: string; sex: Sex }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const minimumKcal = MIN_SUGGESTED_INTAKE_KCAL[sex];
  if (!isLowIntake(intakeText, sex)) return null;
  return (
    <StateCard
      icon={Info}
      color="plus"
      title={t('settings.goals.lowIntake.title')}
      message={t('settings.goals.lowIntake.message', { kcal: formatNumber(minimumKcal) })}
    />
  );
}
