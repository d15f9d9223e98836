import { useTranslation } from 'react-i18next';
import { useAllowance } from '../../hooks/use-allowance';

/** Describes what the next request spends: the day's allowance or, once that is used up, points. */
export function useAllowanceLabel(length: 'short' | 'long'): string {
  const { t } = useTranslation();
  const { remainingCount, dailyCount, points } = useAllowance();
  return remainingCount === 0 && points > 0
    ? t('ai.allowance.points', { count: points })
    : t(`ai.allowance.${length}`, { remainingCount, dailyCount });
}
