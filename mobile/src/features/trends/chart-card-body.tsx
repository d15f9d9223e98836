import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardConfig } from '../../domain/card-configs';
import { findSingleDay, type PeriodData } from '../../domain/chart-buckets';
import type { EntryKind } from '../../domain/entries';
import { calculateStatistics, METRIC_SELECTORS } from '../../domain/metrics';
import { useHealthAccess } from '../../hooks/use-health-access';
import { useOpenTimeline } from '../../hooks/use-open-timeline';
import { DenialNote, EmptyChart } from './card-states';
import type { ChartCardDefinition } from './chart-cards';
import { CoverageNote } from './views/coverage-note';

export interface ChartCardProps {
  definition: ChartCardDefinition;
  config: CardConfig;
  data: PeriodData;
}

function NoEntriesState({ kind, data }: { kind: EntryKind; data: PeriodData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTimeline = useOpenTimeline();
  const singleDay = findSingleDay(data);
  if (kind === 'meal' && singleDay?.isExcluded) {
    return (
      <EmptyChart
        message={t('trends.excludedDay')}
        action={{ label: t('trends.openTimeline'), onPress: () => openTimeline(singleDay.localDate) }}
      />
    );
  }
  const openAddEntry = (): void =>
    navigation.navigate('AddEntry', { kind, localDate: data.summaries.at(-1)?.localDate });
  return (
    <EmptyChart
      message={t('trends.noData')}
      action={{ label: t(`trends.add.${kind}`), onPress: openAddEntry }}
    />
  );
}

/** A card's headline and chart, or the reason why it has none. */
export function ChartCardBody({ definition, config, data }: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDenialText, openHealthSettings } = useHealthAccess();
  const {
    metric,
    PeriodView,
    DayView,
    hasData = () => true,
    entryKind,
    healthMetrics = [],
    nutrients,
  } = definition;
  const { period, summaries } = data;
  const statistics = hasData(summaries) ? calculateStatistics(summaries, METRIC_SELECTORS[metric]) : null;
  const denialText = healthMetrics.map(getDenialText).find((text) => text !== null);
  const settingsAction = {
    label: t(denialText ? 'common.openSettings' : 'trends.checkHealthData'),
    onPress: openHealthSettings,
  };
  const denialNote = denialText !== undefined && (
    <DenialNote message={t('trends.healthDenial', { status: denialText })} action={settingsAction} />
  );

  if (statistics === null) {
    if (entryKind === undefined)
      return <EmptyChart message={denialText ?? t('trends.noData')} action={settingsAction} />;
    return (
      <>
        <NoEntriesState kind={entryKind} data={data} />
        {denialNote}
      </>
    );
  }

  const singleDay = findSingleDay(data);
  return (
    <>
      {singleDay ? (
        <DayView metric={metric} summary={singleDay} value={statistics.total} />
      ) : (
        <PeriodView key={period.size} metric={metric} data={data} statistics={statistics} config={config} />
      )}
      {nutrients && <CoverageNote summaries={summaries} nutrients={nutrients} />}
      {denialNote}
    </>
  );
}
