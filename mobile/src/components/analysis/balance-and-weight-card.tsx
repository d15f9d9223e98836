import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  analyzeBalanceAndWeight,
  getBalanceAndWeightRange,
  type WeightAgreement,
} from '../../domain/balance-and-weight';
import type { LocalDate } from '../../domain/local-date';
import type { Period } from '../../domain/period';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import type { IconStyle } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useWeightChangeFormatter } from '../charts/use-weight-change-formatter';
import { ShareableCard } from '../sharing/shareable-card';
import { Caption, Explanation } from './card-texts';
import { WeeklyBalanceTable } from './weekly-balance-table';

export const BALANCE_AND_WEIGHT_STYLE: IconStyle = { icon: ArrowLeftRight, color: 'weight' };

function AgreementText({
  agreement,
  startDate,
}: {
  agreement: WeightAgreement;
  startDate: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSignedNumber } = useFormatters();
  const formatChange = useWeightChangeFormatter();
  const { verdict } = agreement;
  return (
    <Column gap="xs">
      <Text variant="title">{t(`analysis.balanceAndWeight.verdicts.${verdict}`)}</Text>
      <Explanation>
        {t('analysis.balanceAndWeight.explanation', {
          date: formatDate(startDate, 'monthDay'),
          kcal: formatSignedNumber(agreement.averageBalanceKcal),
          expected: formatChange(agreement.expectedKgPerWeek),
          measured: formatChange(agreement.measuredKgPerWeek),
        })}
      </Explanation>
      {verdict !== 'matching' && (
        <Explanation>{t(`analysis.balanceAndWeight.causes.${verdict}`)}</Explanation>
      )}
    </Column>
  );
}

export function BalanceAndWeightCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const summaries = useDailySummaries(getBalanceAndWeightRange(period, useToday()));
  const { weeks, agreement } = analyzeBalanceAndWeight(summaries);
  return (
    <ShareableCard
      title={t('analysis.titles.balanceAndWeight')}
      iconStyle={BALANCE_AND_WEIGHT_STYLE}
      period={period}
      isEmpty={weeks.length === 0}
    >
      {agreement && weeks[0] && <AgreementText agreement={agreement} startDate={weeks[0].startDate} />}
      {weeks.length === 0 ? (
        <Explanation>{t('analysis.balanceAndWeight.empty')}</Explanation>
      ) : (
        <>
          <WeeklyBalanceTable weeks={weeks} />
          <Caption>{t('analysis.balanceAndWeight.footnote')}</Caption>
        </>
      )}
    </ShareableCard>
  );
}
