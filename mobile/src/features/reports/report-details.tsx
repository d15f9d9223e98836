import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceAndWeightCard } from '../../components/analysis/balance-and-weight-card';
import { PlusGate } from '../../components/plus-gate';
import { findSingleDay } from '../../domain/chart-buckets';
import { BodyCard } from './body-card';
import { DayGoalsCard } from './day-goals-card';
import { FourWeekCard } from './four-week-card';
import { MealsCard } from './meals-card';
import { NutrientsCard } from './nutrients-card';
import { ReportAiActions } from './report-ai-actions';
import type { ReportProps } from './report-props';
import { TotalsCard } from './totals-card';

export function ReportDetails({ data, report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { period } = data;
  const singleDay = findSingleDay(data);
  if (singleDay) {
    return (
      <>
        <MealsCard period={period} />
        <ReportAiActions period={period} />
        <DayGoalsCard period={period} day={singleDay} />
        <NutrientsCard data={data} report={report} />
        <BodyCard data={data} />
      </>
    );
  }
  return (
    <>
      <PlusGate title={t('reports.fourWeeks.lockTitle')}>
        <FourWeekCard period={period} />
      </PlusGate>
      <ReportAiActions period={period} />
      {report.loggedDayCount > 0 && <TotalsCard data={data} report={report} />}
      <NutrientsCard data={data} report={report} />
      <BodyCard data={data} />
      <PlusGate title={t('analysis.titles.balanceAndWeight')}>
        <BalanceAndWeightCard period={period} />
      </PlusGate>
    </>
  );
}
