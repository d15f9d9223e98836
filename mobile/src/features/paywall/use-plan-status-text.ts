import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/local-date';
import { usePlanStatus } from '../../hooks/use-account';
import { useFormatters } from '../../hooks/use-formatters';

/** Returns a sentence such as "Renews on Nov 2, 2027". */
export function usePlanStatusText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = usePlanStatus();
  if (status.kind === 'free') return t('plus.plan.statuses.free');
  return t(`plus.plan.statuses.${status.kind}`, {
    date: formatDate(getLocalDate(status.endsAt), 'yearMonthDay'),
  });
}
