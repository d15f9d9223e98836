import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation, Headline } from '../../../components/analysis/card-texts';
import type { EnergyModel } from '../../../domain/expenditure-estimate';
import { addDays } from '../../../domain/local-date';
import { findTargetWindow, getMonthPart } from '../../../domain/weight-outlook';
import { useFormatters } from '../../../hooks/use-formatters';
import { useToday } from '../../../hooks/use-now';
import { Column } from '../../../ui/layout';

interface TargetDateProps {
  model: EnergyModel;
  targetWeightKg: number;
  /** The days until the projected weight meets the target. */
  dayCount: number;
}

/** A later date is given as a month only. */
const MAX_MONTH_PART_DAY_COUNT = 182;

export function TargetDate({ model, targetWeightKg, dayCount }: TargetDateProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeight, weightUnit } = useFormatters();
  const today = useToday();

  function formatApproximateDate(daysFromToday: number): string {
    const localDate = addDays(today, daysFromToday);
    if (daysFromToday > MAX_MONTH_PART_DAY_COUNT) return formatDate(localDate, 'yearMonth');
    return t(`analysis.outlook.monthParts.${getMonthPart(localDate)}`, {
      month: formatDate(localDate, 'month'),
    });
  }

  const { firstDayCount, lastDayCount } = findTargetWindow(model, targetWeightKg);
  const first = formatApproximateDate(firstDayCount);
  const last = lastDayCount === null ? null : formatApproximateDate(lastDayCount);
  return (
    <Column>
      <Headline
        value={formatApproximateDate(dayCount)}
        unit={t('analysis.outlook.atTarget', {
          weight: `${formatWeight(targetWeightKg)}\u00A0${weightUnit}`,
        })}
        context={t('analysis.outlook.atCurrentPace')}
      />
      {first !== last && (
        <Explanation>
          {last === null
            ? t('analysis.outlook.openWindow', { first })
            : t('analysis.outlook.window', { first, last })}
        </Explanation>
      )}
    </Column>
  );
}
